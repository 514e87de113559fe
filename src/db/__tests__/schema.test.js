import { buildDoseEvent, buildMedicine, buildProfile } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { doseEventTable, medicineTable } from '../tables';

function createAppWithDose() {
  return createTestApp({
    profiles: [buildProfile(), buildProfile({ id: 'dad' })],
    medicines: [buildMedicine()],
    doseEvents: [buildDoseEvent()],
  });
}

it.each([
  ['a second dose at the same scheduled time', { id: 'copy' }, 'UNIQUE'],
  [
    'a new dose whose profile is not the medicine’s',
    { profileId: 'dad', scheduledLocalDateTime: '2027-01-12T20:00' },
    'FOREIGN KEY',
  ],
  ['a taken dose without takenAt', { status: 'taken', takenLocalDateTime: null }, 'CHECK'],
  ['an amount of zero', { amount: 0 }, 'CHECK'],
])('rejects %s', async (_description, fields, constraint) => {
  const { database } = await createAppWithDose();

  await expect(doseEventTable.upsertRecords(database, [buildDoseEvent(fields)])).rejects.toThrow(
    constraint,
  );
});

it('keeps the doses of a medicine that is upserted', async () => {
  const app = await createAppWithDose();

  await medicineTable.upsertRecords(app.database, [buildMedicine({ name: 'Renamed' })]);

  expect((await app.readRecords()).doseEvents).toHaveLength(1);
});

it('stores text that looks like SQL unchanged', async () => {
  const name = `'); DROP TABLE medicines; --`;

  const app = await createTestApp({ medicines: [buildMedicine({ name })] });

  expect((await app.readRecords()).medicines).toMatchObject([{ name }]);
});

describe('dailyDoseCounts', () => {
  it('follows a change of status', async () => {
    const { database } = await createAppWithDose();

    await doseEventTable.upsertRecords(database, [buildDoseEvent({ status: 'taken' })]);

    expect(await database.getAllAsync('SELECT * FROM dailyDoseCounts')).toEqual([
      {
        profileId: 'sam',
        date: '2027-01-12',
        scheduledCount: 1,
        takenCount: 1,
        skippedCount: 0,
        missedCount: 0,
      },
    ]);
  });

  it('has no row for a day whose doses were deleted by a cascade', async () => {
    const { database } = await createAppWithDose();

    await medicineTable.deleteByIds(database, ['metformin']);

    expect(await database.getAllAsync('SELECT * FROM dailyDoseCounts')).toEqual([]);
  });
});
