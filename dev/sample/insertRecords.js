import { RECORD_TABLES } from '../../src/db/tables';

/** `records` maps table names to arrays. A medicine may carry its own `schedules`. */
export async function insertRecords(database, records) {
  const nestedSchedules = (records.medicines ?? []).flatMap((medicine) => medicine.schedules ?? []);
  const recordsByTable = {
    ...records,
    schedules: [...(records.schedules ?? []), ...nestedSchedules],
  };
  for (const table of RECORD_TABLES) {
    await table.upsertRecords(database, recordsByTable[table.name] ?? []);
  }
}
