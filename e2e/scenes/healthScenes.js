import {
  createFirstProfile,
  fillField,
  getControl,
  openTab,
  pressButton,
  selectOption,
  switchProfile,
  waitForText,
} from '../support/actions';

const LONG_NOTE =
  'Measured twice on the left arm after ten minutes of rest, with the new cuff from the pharmacy.';

function defineScene(name, sample, prepare) {
  return {
    name: `health-${name}`,
    sample,
    async prepare(page) {
      if (!sample) {
        await createFirstProfile(page);
      }
      await openTab(page, 'Health');
      await prepare?.(page);
    },
  };
}

const defineEmptyScene = (name, prepare) => defineScene(name, undefined, prepare);
const defineHouseholdScene = (name, prepare) => defineScene(name, 'household', prepare);

async function submitFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(page, label, text);
  }
  await pressButton(page, 'Save');
}

async function submitReading(page, textByLabel) {
  await pressButton(page, 'Add reading');
  await submitFields(page, textByLabel);
}

async function openDiaryForm(page) {
  await selectOption(page, 'Symptoms');
  await pressButton(page, 'Add diary entry');
}

export const healthScenes = [
  defineEmptyScene('vitals-empty'),
  defineHouseholdScene('vitals'),
  defineHouseholdScene('vitals-touched', (page) =>
    getControl(page, 'img', /chart/).click({ position: { x: 150, y: 60 } }),
  ),
  defineHouseholdScene('vitals-dense', async (page) => {
    await switchProfile(page, 'Dad');
    await selectOption(page, '90 days');
  }),
  defineHouseholdScene('vitals-temperature', async (page) => {
    await switchProfile(page, 'Mia');
    await selectOption(page, '7 days');
  }),
  defineEmptyScene('vitals-one-reading', (page) =>
    submitReading(page, { Systolic: '188', Diastolic: '112', 'Note (optional)': LONG_NOTE }),
  ),
  defineEmptyScene('vitals-equal-values', async (page) => {
    await selectOption(page, 'Weight');
    await submitReading(page, { Weight: '102.5', Date: '2026-12-20' });
    await submitReading(page, { Weight: '102.5' });
  }),
  defineEmptyScene('vitals-empty-period', (page) =>
    submitReading(page, { Systolic: '120', Diastolic: '80', Date: '2026-11-03' }),
  ),
  defineHouseholdScene('vitals-deleted', async (page) => {
    await pressButton(page, /Today, 07:50/);
    await pressButton(page, 'Delete reading');
    await waitForText(page, 'Reading deleted');
  }),
  defineHouseholdScene('reading-form', (page) => pressButton(page, 'Add reading')),
  defineEmptyScene('reading-form-errors', (page) =>
    submitReading(page, { Systolic: '80', Diastolic: '120', Time: '23:00' }),
  ),
  defineHouseholdScene('reading-form-other-unit', async (page) => {
    await selectOption(page, 'Blood glucose');
    await pressButton(page, /Today, 07:40/);
    await selectOption(page, 'mg/dL');
    await fillField(page, 'Blood glucose', '112');
  }),
  defineEmptyScene('diary-empty', (page) => selectOption(page, 'Symptoms')),
  defineHouseholdScene('diary', (page) => selectOption(page, 'Symptoms')),
  defineScene('diary-long-text', 'crowded', async (page) => {
    await openDiaryForm(page);
    await selectOption(page, 'Awful');
    await selectOption(page, '10');
    await submitFields(page, {
      Date: '2027-01-06',
      'Another symptom': 'Pins and needles in the left hand and arm on waking, dizzy, nausea',
      'Notes (optional)': `${LONG_NOTE}\n${LONG_NOTE}`,
    });
  }),
  defineHouseholdScene('check-in-form', async (page) => {
    await openTab(page, 'Today');
    await selectOption(page, 'Good');
    await waitForText(page, 'Checked in as');
  }),
  defineEmptyScene('diary-form-errors', async (page) => {
    await openDiaryForm(page);
    await submitFields(page, { Date: '2027-01-20' });
  }),
  defineHouseholdScene('diary-form', async (page) => {
    await selectOption(page, 'Symptoms');
    await page
      .getByRole('button', { name: /Headache/ })
      .first()
      .click();
  }),
];
