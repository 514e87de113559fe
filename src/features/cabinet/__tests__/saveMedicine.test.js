import { buildDoseEvent, buildMedicine } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { createTestApp } from '../../../../test/createTestApp';
import {
  findDose,
  listDoseStatuses,
  refreshDosesAt,
  saveMedicine,
  takeDoseOnTime,
} from '../../../../test/doseActions';

function editMedicineAt(app, time, overrides) {
  setSystemTime(`2027-01-12T${time}`);
  return saveMedicine(app, overrides, { medicineId: 'metformin' });
}

function changeTimesAt(app, time, times) {
  return editMedicineAt(app, time, { schedules: [{ times }] });
}

async function createAppWithMorningDoseTaken(times) {
  const app = await createTestApp({ medicines: [buildMedicine({ schedules: [{ times }] })] });
  await takeDoseOnTime(app, '2027-01-12T08:00');
  return app;
}

describe('a new medicine saved at 21:00', () => {
  beforeEach(() => setSystemTime('2027-01-12T21:00'));

  it('has both of today’s doses pending, and none for the days since its start date', async () => {
    const app = await createTestApp();

    await saveMedicine(app);

    expect(await listDoseStatuses(app)).toEqual([
      '2027-01-12T08:00 pending',
      '2027-01-12T20:00 pending',
    ]);
  });

  it('has its 08:00 dose missed when the app reopens at 21:05', async () => {
    const app = await createTestApp();
    await saveMedicine(app);

    await refreshDosesAt(app, '2027-01-12T21:05');

    expect(await listDoseStatuses(app)).toEqual([
      '2027-01-12T08:00 missed',
      '2027-01-12T20:00 pending',
    ]);
  });

  it('has only later doses when earlier ones are excluded', async () => {
    const app = await createTestApp();

    await saveMedicine(
      app,
      { schedules: [{ times: ['08:00', '22:00'] }] },
      { includesEarlierDoses: false },
    );

    expect(await listDoseStatuses(app)).toEqual(['2027-01-12T22:00 pending']);
  });
});

describe('changing a time', () => {
  it('takes effect tomorrow when that time’s dose was taken today', async () => {
    const app = await createAppWithMorningDoseTaken(['08:00']);

    await changeTimesAt(app, '08:30', ['09:00']);
    await refreshDosesAt(app, '2027-01-13T07:00');

    expect(await listDoseStatuses(app)).toEqual([
      '2027-01-12T08:00 taken',
      '2027-01-13T09:00 pending',
    ]);
  });

  it('moves a later pending dose today', async () => {
    const app = await createAppWithMorningDoseTaken(['08:00', '20:00']);

    await changeTimesAt(app, '12:00', ['08:00', '21:00']);

    expect(await listDoseStatuses(app)).toEqual([
      '2027-01-12T08:00 taken',
      '2027-01-12T21:00 pending',
    ]);
  });

  it.each([
    ['a deferred change', ['08:00'], ['09:00'], ['2027-01-12T08:00 taken']],
    [
      'an immediate change',
      ['08:00', '20:00'],
      ['08:00', '21:00'],
      ['2027-01-12T08:00 taken', '2027-01-12T21:00 pending'],
    ],
  ])(
    'adds no dose on a second edit after %s',
    async (_description, initialTimes, times, expectedStatuses) => {
      const app = await createAppWithMorningDoseTaken(initialTimes);
      await changeTimesAt(app, '08:30', times);

      await editMedicineAt(app, '14:00', { name: 'Renamed', schedules: [{ times }] });

      expect(await listDoseStatuses(app)).toEqual(expectedStatuses);
    },
  );

  it('moves a pending dose whose time has passed', async () => {
    const app = await createTestApp({
      medicines: [buildMedicine({ schedules: [{ times: ['08:00'] }] })],
    });

    await changeTimesAt(app, '09:30', ['09:00']);

    expect(await listDoseStatuses(app)).toEqual(['2027-01-12T09:00 pending']);
  });

  it('keeps yesterday’s pending dose', async () => {
    const app = await createTestApp({
      medicines: [buildMedicine({ schedules: [{ times: ['22:00'] }] })],
      doseEvents: [buildDoseEvent({ scheduledLocalDateTime: '2027-01-11T22:00' })],
    });

    await changeTimesAt(app, '00:30', ['21:00']);

    expect(await listDoseStatuses(app)).toEqual([
      '2027-01-11T22:00 pending',
      '2027-01-12T21:00 pending',
    ]);
  });
});

describe('changing the strength and the amount', () => {
  it('leaves a recorded week at the old strength', async () => {
    const app = await createTestApp({
      medicines: [buildMedicine({ strength: '10 mg', generatedThroughDate: '2027-01-04' })],
    });
    await takeDoseOnTime(app, '2027-01-12T08:00');

    await editMedicineAt(app, '09:00', { strength: '20 mg' });

    const { doseEvents } = await app.readRecords();
    expect(doseEvents.map((dose) => dose.strength)).toEqual([...Array(15).fill('10 mg'), '20 mg']);
  });

  it('updates today’s pending dose', async () => {
    const app = await createAppWithMorningDoseTaken(['08:00', '20:00']);

    await editMedicineAt(app, '09:00', { doseAmount: 5, doseUnit: 'ml' });

    expect(await findDose(app, '2027-01-12T20:00')).toMatchObject({ amount: 5, doseUnit: 'ml' });
  });
});

describe('updatedAt', () => {
  it.each([
    ['stays after an unchanged save', {}, '2027-01-01T00:00:00.000Z'],
    [
      'changes with a schedule',
      { schedules: [{ remindersOn: false }] },
      '2027-01-12T09:00:00.000Z',
    ],
  ])('%s', async (_description, overrides, updatedAt) => {
    const app = await createTestApp({ medicines: [buildMedicine()] });

    await editMedicineAt(app, '09:00', overrides);

    expect((await app.readRecords()).medicines).toMatchObject([{ updatedAt }]);
  });
});
