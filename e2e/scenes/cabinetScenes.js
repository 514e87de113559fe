import {
  createFirstProfile,
  fillField,
  openTab,
  pressButton,
  selectOption,
  switchProfile,
} from '../support/actions';
import { addLibraryPhotos } from '../support/photo';
import { createHouseholdScene } from '../support/scene';

function createCabinetScene(name, buttonNames) {
  return createHouseholdScene(name, 'Cabinet', buttonNames);
}

function createCrowdedScene(name, buttonNames) {
  return { ...createCabinetScene(name, buttonNames), sample: 'crowded' };
}

function extendScene(scene, prepare) {
  return {
    ...scene,
    async prepare(page) {
      await scene.prepare(page);
      await prepare(page);
    },
  };
}

function createFormScene(name, prepare) {
  return extendScene(createCabinetScene(name, ['Add medicine']), prepare);
}

async function fillAmoxicillin(page) {
  await fillField(page, 'Name', 'Amoxicillin');
  await fillField(page, 'Strength', '500 mg');
  await selectOption(page, 'Capsule');
  await selectOption(page, 'Twice');
  await addLibraryPhotos(page, 2);
}

async function openDadsCabinet(page) {
  await switchProfile(page, 'Dad');
  await openTab(page, 'Cabinet');
}

export const cabinetScenes = [
  createCabinetScene('cabinet'),
  createCabinetScene('cabinet-archive', [/^Archived/]),
  createCabinetScene('cabinet-pause-dialog', ['Pause all medicines']),
  createCabinetScene('cabinet-resume-sheet', [
    'Pause all medicines',
    'Pause all',
    'Review and resume',
  ]),
  createCrowdedScene('cabinet-crowded'),
  { name: 'cabinet-regimens', sample: 'household', prepare: openDadsCabinet },
  extendScene({ name: 'cabinet-empty', prepare: createFirstProfile }, (page) =>
    openTab(page, 'Cabinet'),
  ),
  extendScene(createCabinetScene('cabinet-no-results'), (page) =>
    fillField(page, 'Search medicines', 'aspirin'),
  ),

  createCabinetScene('medicine-detail', [/^Metformin/]),
  createCabinetScene('medicine-detail-as-needed', [/^Salbutamol/]),
  createCabinetScene('medicine-detail-archived', [/^Archived/, /^Doxycycline/]),
  createCrowdedScene('medicine-detail-long-name', [/^Beclometasone/]),
  createCrowdedScene('medicine-detail-finished', [/^Nitrofurantoin/]),
  extendScene(
    { name: 'medicine-detail-taper', sample: 'household', prepare: openDadsCabinet },
    (page) => pressButton(page, /^Prednisolone/),
  ),
  createFormScene('medicine-detail-photos', async (page) => {
    await fillAmoxicillin(page);
    await pressButton(page, 'Save');
    await pressButton(page, /Amoxicillin 500 mg/);
  }),
  createCabinetScene('medicine-refill-dialog', [/^Metformin/, 'Refill']),
  createCabinetScene('medicine-delete-dialog', [/^Metformin/, 'Delete']),
  createFormScene('medicine-photo-viewer', async (page) => {
    await addLibraryPhotos(page, 2);
    await pressButton(page, 'View photo 1');
  }),

  createCabinetScene('medicine-form', ['Add medicine']),
  createCabinetScene('medicine-form-as-needed', [/^Paracetamol/, 'Edit']),
  createFormScene('medicine-form-filled', fillAmoxicillin),
  createFormScene('medicine-form-errors', async (page) => {
    await fillField(page, 'Dose amount', '1,000');
    await pressButton(page, 'Save');
  }),
  createFormScene('medicine-form-camera-denied', async (page) => {
    await page.evaluate(() => {
      globalThis.devServices.imagePicker.setSourceAllowed('camera', false);
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await page.getByText('Allow in phone settings').scrollIntoViewIfNeeded();
  }),
  createCabinetScene('medicine-form-repeat-sheet', ['Add medicine', /^Repeats/]),
  createFormScene('medicine-form-cycle', async (page) => {
    await pressButton(page, /^Repeats/);
    await selectOption(page, /^Days on, days off/);
    await fillField(page, 'Days on', '21');
    await fillField(page, 'Days off', '7');
  }),
  createFormScene('medicine-form-taper', async (page) => {
    await fillField(page, 'Dose amount', '4');
    await fillField(page, 'End date', '2027-01-16');
    await pressButton(page, 'Amounts that vary');
    await pressButton(page, /^Add a step/);
    await fillField(page, 'Amount each time (tablets)', '3');
  }),
  extendScene(createCabinetScene('medicine-form-deferred', [/^Metformin/, 'Edit']), (page) =>
    fillField(page, 'Time 1', '09:00'),
  ),
];
