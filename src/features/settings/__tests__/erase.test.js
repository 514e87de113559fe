import { screen } from '@testing-library/react-native';

import {
  buildMedicine,
  buildProfile,
  buildSymptomEntry,
  buildVitalReading,
} from '../../../../test/builders';
import { startNewMedicine } from '../../../../test/cabinetActions';
import { fillField, openTab, pressButton, renderApp } from '../../../../test/renderApp';

const PRIVATE_TEXT = 'private-marker';
const RECORDS = {
  profiles: [buildProfile({ allergies: PRIVATE_TEXT })],
  medicines: [buildMedicine({ notes: PRIVATE_TEXT })],
  vitalReadings: [buildVitalReading({ note: PRIVATE_TEXT })],
  symptomEntries: [buildSymptomEntry({ text: PRIVATE_TEXT })],
};

async function openEraseDialog() {
  await openTab('Settings');
  await pressButton('Erase all data');
}

async function eraseAllData(typedText = 'Erase') {
  await openEraseDialog();
  await fillField('Type “erase” to confirm', typedText);
  await pressButton('Erase');
}

it.each([
  [null, /You have never exported all profiles\. Photos can’t be restored/],
  [
    '2027-01-03T20:00:00.000Z',
    /All profiles were last exported on 3 January 2027\. Photos can’t be restored/,
  ],
])(
  'states what cannot be restored when lastFullExportAt is %s',
  async (lastFullExportAt, expectedText) => {
    await renderApp({ settings: { lastFullExportAt } });

    await openEraseDialog();

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('erases nothing without the typed confirmation', async () => {
  const app = await renderApp(RECORDS);

  await eraseAllData('');

  expect((await app.readRecords()).profiles).toHaveLength(1);
});

it('leads to first run, which offers an import', async () => {
  await renderApp(RECORDS);

  await eraseAllData();

  expect(screen.getByRole('button', { name: 'Import my records' })).toBeVisible();
});

it('leaves no readable text in the database file', async () => {
  const app = await renderApp(RECORDS);
  const readDatabaseFile = () => Buffer.from(app.database.exportBytes());
  expect(readDatabaseFile().includes(PRIVATE_TEXT)).toBe(true);

  await eraseAllData();

  expect(readDatabaseFile().includes(PRIVATE_TEXT)).toBe(false);
});

it('deletes the photo files', async () => {
  const app = await renderApp();
  await startNewMedicine('Amoxicillin');
  await pressButton('Camera');
  await pressButton('Save');

  await eraseAllData();

  expect(await app.services.photoStorage.listFileUris()).toEqual([]);
});

it('clears the cached files', async () => {
  const { cache } = (await renderApp()).services;
  cache.clearAll.mockClear();

  await eraseAllData();

  expect(cache.clearAll).toHaveBeenCalledTimes(1);
});

it('removes the reminders', async () => {
  const { notifications } = (await renderApp(RECORDS)).services;
  expect(await notifications.listTriggers()).not.toEqual([]);

  await eraseAllData();

  expect(await notifications.listTriggers()).toEqual([]);
});

it('leaves the clipboard unchanged', async () => {
  const { clipboard } = (await renderApp()).services;
  await clipboard.writeText('an export');

  await eraseAllData();

  expect(await clipboard.readText()).toBe('an export');
});
