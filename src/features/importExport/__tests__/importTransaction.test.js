import {
  buildDoseEvent,
  buildMedicine,
  buildProfile,
  buildSymptomEntry,
  buildVitalReading,
} from '../../../../test/builders';
import { createTestApp } from '../../../../test/createTestApp';
import { getSettings } from '../../../db/settingsRepository';
import { parseExportEnvelope } from '../../../domain/import/parseExportEnvelope';
import { dosesApi } from '../../doses/doses.api';
import { importExportApi } from '../importExport.api';
import {
  buildDailyDoses,
  buildExportText,
  createEmptyDevice,
  describeDay,
  importText,
  previewText,
} from './testDevices';

it('leaves the database unchanged when any one statement fails', async () => {
  const storedRecords = { medicines: [buildMedicine({ generatedThroughDate: '2027-01-09' })] };
  const updatedAt = '2027-01-11T07:00:00.000Z';
  const text = buildExportText({
    profiles: [buildProfile({ name: 'Samuel', updatedAt })],
    medicines: [buildMedicine({ updatedAt, schedules: [{ id: 'noon', times: ['12:00'] }] })],
    doseEvents: [buildDoseEvent({ scheduledLocalDateTime: '2027-01-10T08:00', status: 'taken' })],
    vitals: [buildVitalReading()],
    symptoms: [buildSymptomEntry()],
  });
  const referenceDevice = await createTestApp(storedRecords);
  await importText(referenceDevice, text);
  const { statements } = referenceDevice.database;
  const commitIndex = statements.lastIndexOf('COMMIT') - statements.lastIndexOf('BEGIN');

  const device = await createTestApp(storedRecords);
  const readState = async () => [await device.readRecords(), await getSettings(device.database)];
  const expectedState = await readState();
  await previewText(device, text);

  expect(commitIndex).toBeGreaterThan(20);
  for (let statementIndex = 0; statementIndex <= commitIndex; statementIndex += 1) {
    device.database.failAtStatement(statementIndex);

    await expect(importText(device, text)).rejects.toMatchObject({
      userMessage: 'Couldn’t import these records. Nothing was changed.',
    });
    expect(await readState()).toEqual(expectedState);
  }
});

it('writes 2,000 doses in fewer than 40 statements', async () => {
  const device = await createEmptyDevice();
  const text = buildExportText({ medicines: [buildMedicine()], doseEvents: buildDailyDoses(2000) });
  device.database.statements.length = 0;

  await importText(device, text);

  expect(device.database.statements.length).toBeLessThan(40);
  expect((await device.readRecords()).doseEvents).toHaveLength(2002);
});

it('keeps a dose that is taken while the import replaces it', async () => {
  const medicines = [buildMedicine()];
  const device = await createTestApp({ medicines, doseEvents: [buildDoseEvent({ id: 'local' })] });
  const importedDose = buildDoseEvent({ id: 'other', updatedAt: '2027-01-12T07:00:00.000Z' });
  const envelope = await parseExportEnvelope(
    buildExportText({ medicines, doseEvents: [importedDose] }),
  );

  await Promise.all([
    device.callEndpoint(importExportApi.endpoints.importEnvelope, { envelope }),
    device.callEndpoint(dosesApi.endpoints.markDosesTaken, { doseEventIds: ['local'] }),
  ]);

  expect(await describeDay(device, '2027-01-12')).toEqual(['08:00 taken', '20:00 pending']);
});

it('keeps the envelope out of the store', async () => {
  const device = await createEmptyDevice();
  const text = buildExportText({ symptoms: [buildSymptomEntry({ text: 'Private entry' })] });

  await previewText(device, text);
  await importText(device, text);

  expect(JSON.stringify(device.store.getState())).not.toContain('Private entry');
});
