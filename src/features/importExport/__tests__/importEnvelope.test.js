import {
  buildDoseEvent,
  buildMedicine,
  buildProfile,
  buildSymptomEntry,
  buildVitalReading,
} from '../../../../test/builders';
import { createTestApp } from '../../../../test/createTestApp';
import { profilesApi } from '../../profiles/profiles.api';
import { buildExportText, describeDay, importText, previewText } from './testDevices';

const EARLIER = '2026-12-01T00:00:00.000Z';
const STORED = '2027-01-01T00:00:00.000Z';
const LATER = '2027-01-12T08:30:00.000Z';

async function mergeRecords(storedRecords, importedRecords) {
  const device = await createTestApp(storedRecords);
  await importText(device, buildExportText(importedRecords));
  return device.readRecords();
}

function mergeMedicines(stored, imported) {
  return mergeRecords(
    { medicines: [buildMedicine(stored)] },
    { medicines: [buildMedicine(imported)] },
  );
}

describe('records with the same id', () => {
  it.each([
    ['later', LATER, 'Imported'],
    ['later as an instant but not as text', '2026-12-31T20:00:00-05:00', 'Imported'],
    ['equal', STORED, 'Stored'],
    ['earlier', EARLIER, 'Stored'],
    ['absent', undefined, 'Stored'],
  ])('with an imported updatedAt that is %s (%s) keep “%s”', async (_name, updatedAt, expected) => {
    const stored = { name: 'Stored', note: 'Stored', text: 'Stored', updatedAt: STORED };
    const imported = { name: 'Imported', note: 'Imported', text: 'Imported', updatedAt };

    const records = await mergeRecords(
      {
        profiles: [buildProfile(stored)],
        vitalReadings: [buildVitalReading(stored)],
        symptomEntries: [buildSymptomEntry(stored)],
      },
      {
        profiles: [buildProfile(imported)],
        vitals: [buildVitalReading(imported)],
        symptoms: [buildSymptomEntry(imported)],
      },
    );

    expect(records).toMatchObject({
      profiles: [{ name: expected }],
      vitalReadings: [{ note: expected }],
      symptomEntries: [{ text: expected }],
    });
  });

  it('are refused when they belong to different profiles', async () => {
    const device = await createTestApp({ medicines: [buildMedicine()] });
    const text = buildExportText({
      profiles: [buildProfile({ id: 'dad' })],
      medicines: [buildMedicine({ profileId: 'dad', name: 'Warfarin', updatedAt: LATER })],
    });

    const { refusal } = await previewText(device, text);

    expect(refusal.explanation).toBe(
      'Medicine 1 (“Warfarin”): id is “metformin”. A different record on this phone has that id.',
    );
  });
});

describe('a medicine', () => {
  it('changes tonight’s pending dose from 5 mg to 3 mg', async () => {
    const fields = { doseUnit: 'mg', schedules: [{ times: ['20:00'] }] };

    const { doseEvents } = await mergeMedicines(
      { ...fields, doseAmount: 5 },
      { ...fields, doseAmount: 3, updatedAt: LATER },
    );

    expect(doseEvents).toMatchObject([{ status: 'pending', amount: 3, doseUnit: 'mg' }]);
  });

  it('keeps its 5 doses and 1 photo when a newer version is imported', async () => {
    const schedules = [{ endDate: '2027-01-05' }];
    const doseEvents = ['taken', 'taken', 'skipped', 'missed', 'missed'].map((status, index) =>
      buildDoseEvent({ scheduledLocalDateTime: `2027-01-0${index + 1}T08:00`, status }),
    );
    const medicinePhotos = [
      { id: 'box', medicineId: 'metformin', fileUri: 'box.jpg', width: 8, height: 6, sortOrder: 0 },
    ];

    const records = await mergeRecords(
      { medicines: [buildMedicine({ schedules })], doseEvents, medicinePhotos },
      { medicines: [buildMedicine({ schedules, strength: '850 mg', updatedAt: LATER })] },
    );

    expect(records).toMatchObject({
      medicines: [{ strength: '850 mg' }],
      doseEvents,
      medicinePhotos,
    });
  });

  it.each([
    ['newer', LATER, ['other']],
    ['older', EARLIER, ['metformin-schedule-0']],
    ['tied', STORED, ['metformin-schedule-0', 'other']],
  ])('that is %s (%s) leaves the schedules %j', async (_name, updatedAt, expectedIds) => {
    const imported = { updatedAt, schedules: [{ id: 'other', times: ['12:00'] }] };

    const { schedules } = await mergeMedicines({}, imported);

    expect(schedules.map((schedule) => schedule.id)).toEqual(expectedIds);
  });

  it('that is tied gains no schedule that repeats a stored time', async () => {
    const { schedules } = await mergeMedicines({}, { schedules: [{ id: 'other' }] });

    expect(schedules).toMatchObject([{ id: 'metformin-schedule-0' }]);
  });

  it('never moves scheduleEffectiveFrom earlier', async () => {
    const stored = { scheduleEffectiveFrom: '2027-01-13T00:00' };

    const { medicines } = await mergeMedicines(stored, { updatedAt: LATER });

    expect(medicines).toMatchObject([{ ...stored, updatedAt: LATER }]);
  });
});

describe('a dose', () => {
  const medicines = [buildMedicine()];
  const buildDose = (id, day, overrides) =>
    buildDoseEvent({
      id,
      scheduledLocalDateTime: `2027-01-${day}T08:00`,
      status: 'taken',
      ...overrides,
    });

  async function mergeDoses(stored, imported) {
    const { doseEvents } = await mergeRecords(
      { medicines, doseEvents: stored },
      { medicines, doseEvents: imported },
    );
    return doseEvents.filter((dose) => dose.status !== 'pending');
  }

  it('that was recorded replaces an automatic one even without updatedAt', async () => {
    const doses = await mergeDoses(
      [buildDose('a', 10, { status: 'missed' })],
      [buildDose('b', 10, { updatedAt: null })],
    );

    expect(doses).toMatchObject([{ id: 'a', status: 'taken' }]);
  });

  it('that both sides recorded keeps the later answer', async () => {
    const doses = await mergeDoses(
      [buildDose('a', 10)],
      [buildDose('b', 10, { status: 'skipped', updatedAt: LATER })],
    );

    expect(doses).toMatchObject([{ status: 'skipped', takenAt: null }]);
  });

  it('matches by time before id, and leaves the dose that has its id unchanged', async () => {
    const doses = await mergeDoses(
      [buildDose('a', 10, { status: 'skipped' }), buildDose('b', 11, { status: 'missed' })],
      [buildDose('a', 11)],
    );

    expect(doses).toMatchObject([
      { id: 'a', status: 'skipped' },
      { id: 'b', status: 'taken' },
    ]);
  });

  it('is refused when its id is that of a dose which another one matches by time', async () => {
    const device = await createTestApp({ medicines, doseEvents: [buildDose('a', 10)] });
    const doseEvents = [buildDose('b', 10), buildDose('a', 11)];

    const { refusal } = await previewText(device, buildExportText({ medicines, doseEvents }));

    expect(refusal.explanation).toMatch(/^Dose 2: id is “a”/);
  });

  it.each(['pending', 'missed'])('that is %s on a future day is not stored', async (status) => {
    const device = await createTestApp();
    const doseEvents = [buildDose('a', 13, { status })];

    await importText(device, buildExportText({ medicines, doseEvents }));

    expect(await describeDay(device, '2027-01-13')).toEqual([]);
  });
});

it('keeps the active profile when an older one is imported', async () => {
  const device = await createTestApp();
  const profiles = [buildProfile({ id: 'dad', createdAt: EARLIER })];

  await importText(device, buildExportText({ profiles }));

  const { activeProfile } = await device.callEndpoint(profilesApi.endpoints.getHousehold);
  expect(activeProfile.id).toBe('sam');
});
