import { buildMedicine, buildProfile } from '../../../../test/builders';
import { setTimeZone } from '../../../../test/clock';
import { createTestApp } from '../../../../test/createTestApp';
import {
  findDose,
  listDoseStatuses,
  refreshDosesAt,
  saveMedicine,
  takeDoseOnTime,
} from '../../../../test/doseActions';
import { calculateAdherence, countDoseStatuses } from '../../../domain/adherence';
import { listDates } from '../../../domain/time';

function createAppWithTimes(times, generatedThroughDate = '2027-01-11') {
  return createTestApp({
    medicines: [buildMedicine({ schedules: [{ times }], generatedThroughDate })],
  });
}

describe('generation', () => {
  it('creates the doses of every profile for today only', async () => {
    const app = await createTestApp({
      profiles: [buildProfile(), buildProfile({ id: 'dad' })],
      medicines: [
        buildMedicine(),
        buildMedicine({ id: 'warfarin', profileId: 'dad', schedules: [{ times: ['18:00'] }] }),
      ],
    });

    await refreshDosesAt(app, '2027-01-12T09:00');

    expect(await listDoseStatuses(app)).toEqual([
      '2027-01-12T08:00 pending',
      '2027-01-12T18:00 pending',
      '2027-01-12T20:00 pending',
    ]);
  });

  it('gives 42 missed, 2 pending and 25% after three weeks away', async () => {
    const app = await createAppWithTimes(['08:00', '20:00'], '2026-12-31');
    for (const date of listDates({ startDate: '2027-01-01', endDate: '2027-01-07' })) {
      await takeDoseOnTime(app, `${date}T08:00`);
      await takeDoseOnTime(app, `${date}T20:00`);
    }

    await refreshDosesAt(app, '2027-01-29T09:00');

    const counts = countDoseStatuses((await app.readRecords()).doseEvents);
    expect({ ...counts, adherence: calculateAdherence(counts) }).toMatchObject({
      missedCount: 42,
      pendingCount: 2,
      adherence: 25,
    });
  });

  it('inserts a year of doses in batches', async () => {
    const app = await createAppWithTimes(['08:00', '14:00', '20:00']);

    await refreshDosesAt(app, '2028-01-11T09:00');

    expect((await app.readRecords()).doseEvents).toHaveLength(1095);
    expect(
      app.database.statements.filter((sql) => sql.startsWith('INSERT INTO doseEvents')),
    ).toHaveLength(3);
  });

  it('removes the future doses left by a clock that was set too far ahead', async () => {
    const app = await createAppWithTimes(['20:00']);
    await refreshDosesAt(app, '2027-03-01T09:00');

    await refreshDosesAt(app, '2027-01-12T09:00');

    expect(await listDoseStatuses(app)).toEqual(['2027-01-12T20:00 pending']);
  });
});

describe('12-hour rule', () => {
  it.each([
    ['2027-01-12T19:59:59', 'pending'],
    ['2027-01-12T20:00:00', 'missed'],
  ])('at %s leaves the 08:00 dose %s', async (dateTime, expectedStatus) => {
    const app = await createAppWithTimes(['08:00']);

    await refreshDosesAt(app, dateTime);

    expect(await listDoseStatuses(app)).toEqual([`2027-01-12T08:00 ${expectedStatus}`]);
  });
});

describe('daylight saving time in London', () => {
  it.each([
    ['does not exist', '2027-03-27', '2027-03-28', '2027-03-28T01:30:00.000Z'],
    ['occurs twice', '2027-10-30', '2027-10-31', '2027-10-31T00:30:00.000Z'],
  ])('creates one dose when 01:30 %s', async (_description, previousDate, date, scheduledAt) => {
    const app = await createAppWithTimes(['01:30'], previousDate);

    await refreshDosesAt(app, `${date}T09:00`);

    expect((await app.readRecords()).doseEvents).toMatchObject([
      { scheduledAt, scheduledLocalDateTime: `${date}T01:30` },
    ]);
  });
});

describe('time zone change', () => {
  it('creates no second Monday dose after travel from Tokyo to Los Angeles', async () => {
    const app = await createAppWithTimes(['08:00'], '2027-01-10');
    setTimeZone('Asia/Tokyo');
    await takeDoseOnTime(app, '2027-01-11T08:00');
    await refreshDosesAt(app, '2027-01-12T00:30');

    setTimeZone('America/Los_Angeles');
    await refreshDosesAt(app, '2027-01-11T18:00');

    expect(await listDoseStatuses(app)).toEqual(['2027-01-11T08:00 taken']);
  });

  it('creates no second Monday dose when the time was changed on Tuesday in Tokyo', async () => {
    const app = await createAppWithTimes(['08:00', '20:00'], '2027-01-10');
    setTimeZone('Asia/Tokyo');
    await takeDoseOnTime(app, '2027-01-11T08:00');
    await refreshDosesAt(app, '2027-01-12T00:30');
    const schedules = [{ times: ['09:00', '20:00'] }];
    await saveMedicine(app, { schedules }, { medicineId: 'metformin' });

    setTimeZone('America/Los_Angeles');
    await refreshDosesAt(app, '2027-01-11T18:00');

    expect(await listDoseStatuses(app)).toEqual([
      '2027-01-11T08:00 taken',
      '2027-01-11T20:00 pending',
    ]);
  });

  it('leaves Monday’s missed dose missed when it is Monday again', async () => {
    const app = await createAppWithTimes(['08:00'], '2027-01-10');
    setTimeZone('Asia/Tokyo');
    await refreshDosesAt(app, '2027-01-12T00:30');

    setTimeZone('America/Los_Angeles');
    await refreshDosesAt(app, '2027-01-11T18:00');

    expect(await listDoseStatuses(app)).toEqual(['2027-01-11T08:00 missed']);
  });

  it('recomputes a pending dose before deciding that it is missed', async () => {
    const app = await createAppWithTimes(['08:00']);
    await refreshDosesAt(app, '2027-01-12T07:00');

    setTimeZone('America/Los_Angeles');
    await refreshDosesAt(app, '2027-01-12T13:00');

    expect(await findDose(app, '2027-01-12T08:00')).toMatchObject({
      status: 'pending',
      scheduledAt: '2027-01-12T16:00:00.000Z',
    });
  });

  it('marks nothing missed while the runtime still has the old time zone', async () => {
    const app = await createAppWithTimes(['08:00']);
    app.services.device.hasTimeZoneChanged.mockReturnValue(true);

    await refreshDosesAt(app, '2027-01-12T21:00');

    expect(await listDoseStatuses(app)).toEqual(['2027-01-12T08:00 pending']);
  });

  it('leaves a taken dose unchanged', async () => {
    const app = await createAppWithTimes(['08:00']);
    await takeDoseOnTime(app, '2027-01-12T08:00');
    const takenDose = await findDose(app, '2027-01-12T08:00');

    setTimeZone('America/Los_Angeles');
    await refreshDosesAt(app, '2027-01-12T13:00');

    expect(await findDose(app, '2027-01-12T08:00')).toEqual(takenDose);
  });
});
