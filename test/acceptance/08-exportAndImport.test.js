import { screen } from '@testing-library/react-native';

import {
  buildDoseEvent,
  buildMedicine,
  buildProfile,
  buildSymptomEntry,
  buildVitalReading,
} from '../builders';
import { fillField, openTab, pressButton, renderApp, selectOption } from '../renderApp';

async function exportEraseAndPaste() {
  const app = await renderApp({
    profiles: [buildProfile(), buildProfile({ id: 'dad', name: 'Dad' })],
    medicines: [buildMedicine()],
    medicinePhotos: [
      { id: 'box', medicineId: 'metformin', fileUri: 'box.jpg', width: 8, height: 6, sortOrder: 0 },
    ],
    doseEvents: [buildDoseEvent({ scheduledLocalDateTime: '2027-01-11T20:00', status: 'taken' })],
    vitalReadings: [buildVitalReading({ profileId: 'dad' })],
    symptomEntries: [buildSymptomEntry()],
  });
  const exportedRecords = await app.readRecords();

  await openTab('Settings');
  await pressButton(/^Export/);
  await selectOption('All profiles');
  await pressButton('Copy to clipboard');
  await pressButton('Copy');

  await pressButton(/^Erase all data/);
  await fillField('Type “erase” to confirm', 'erase');
  await pressButton('Erase');

  await pressButton('Import my records');
  await pressButton('Paste from clipboard');
  return { app, exportedRecords };
}

describe('acceptance check 8: export and import', () => {
  it('previews counts that match the exported records', async () => {
    await exportEraseAndPaste();

    const countRows = screen.getAllByLabelText(/ new, /);

    expect(countRows.map((row) => row.props['aria-label'])).toEqual([
      'Profiles: 2 new, 0 updated, 0 skipped',
      'Medicines: 1 new, 0 updated, 0 skipped',
      'Schedules: 1 new, 0 updated, 0 skipped',
      'Doses: 3 new, 0 updated, 0 skipped',
      'Readings: 1 new, 0 updated, 0 skipped',
      'Diary: 1 new, 0 updated, 0 skipped',
    ]);
  });

  it('restores all records except photos', async () => {
    const { app, exportedRecords } = await exportEraseAndPaste();

    await pressButton('Confirm import');

    expect(await app.readRecords()).toEqual({ ...exportedRecords, medicinePhotos: [] });
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });
});
