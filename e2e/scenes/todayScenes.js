import {
  createFirstProfile,
  fillField,
  openTab,
  pressButton,
  selectOption,
  switchProfile,
  waitForText,
} from '../support/actions';
import { createHouseholdScene } from '../support/scene';

async function addMedicine(page, startDate) {
  await createFirstProfile(page);
  await openTab(page, 'Cabinet');
  await pressButton(page, 'Add medicine');
  await fillField(page, 'Name', 'Ramipril');
  await fillField(page, 'Start date', startDate);
  await pressButton(page, 'Save');
  await openTab(page, 'Today');
}

export const todayScenes = [
  { name: 'today', sample: 'household' },
  { name: 'today-empty', prepare: createFirstProfile },
  { name: 'today-crowded', sample: 'crowded' },
  { name: 'today-from-yesterday', sample: 'crowded', instant: '2027-01-12T00:20:00Z' },
  {
    name: 'today-nine-medicines',
    sample: 'household',
    instant: '2027-01-12T08:10:00Z',
    prepare: (page) => switchProfile(page, 'Dad'),
  },
  {
    name: 'today-as-needed',
    sample: 'household',
    instant: '2027-01-12T03:00:00Z',
    prepare: (page) => switchProfile(page, 'Mia'),
  },
  {
    name: 'today-earlier-day',
    sample: 'crowded',
    prepare: (page) => selectOption(page, /^Sun 10/),
  },
  { name: 'today-nothing-scheduled', prepare: (page) => addMedicine(page, '2027-01-15') },
  {
    name: 'today-all-done',
    async prepare(page) {
      await addMedicine(page, '2027-01-12');
      await pressButton(page, /^Ramipril.*Pending/);
      await waitForText(page, 'All done for today');
    },
  },
  createHouseholdScene('dose-sheet-pending', 'Today', ['Options for Metformin 500 mg at 13:00']),
  createHouseholdScene('dose-sheet-taken', 'Today', ['Options for Ramipril 5 mg at 08:00']),
  createHouseholdScene('dose-note-dialog', 'Today', [
    'Options for Ramipril 5 mg at 08:00',
    'Add a note',
  ]),
  createHouseholdScene('dose-sheet-locked', 'Stats', [
    /^Dose history/,
    'Previous month',
    /^Options for Ramipril.*Dec/,
  ]),
  createHouseholdScene('dose-amount-dialog', 'Today', [
    'Options for Ramipril 5 mg at 08:00',
    /type an amount/,
  ]),
  createHouseholdScene('dose-medicine-picker', 'Today', ['Log extra dose']),
  createHouseholdScene('dose-extra-sheet', 'Today', [/^Paracetamol 500 mg Last taken/]),
  createHouseholdScene('dose-limit-dialog', 'Today', [
    /^Paracetamol 500 mg Last taken/,
    'Log dose',
  ]),
  createHouseholdScene('dose-due-dialog', 'Today', [
    'Log extra dose',
    'Metformin 500 mg',
    'Log dose',
  ]),
];
