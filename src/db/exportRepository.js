import { JSON_LIST } from './defineTable';
import {
  doseEventTable,
  medicineTable,
  profileTable,
  scheduleTable,
  symptomEntryTable,
  vitalReadingTable,
} from './tables';

/** `profileCondition` selects the rows of the profiles whose ids are bound to it. */
function defineSource(
  table,
  { profileCondition = `profileId IN ${JSON_LIST}`, deviceLocalColumns = [] } = {},
) {
  const exportedColumns = table.columns.filter((column) => !deviceLocalColumns.includes(column));
  return { table, profileCondition, exportedColumns };
}

/** The table behind each array of the envelope. */
const SOURCES = {
  profiles: defineSource(profileTable, { profileCondition: `id IN ${JSON_LIST}` }),
  medicines: defineSource(medicineTable, { deviceLocalColumns: ['generatedThroughDate'] }),
  schedules: defineSource(scheduleTable, {
    profileCondition: `medicineId IN (SELECT id FROM medicines WHERE profileId IN ${JSON_LIST})`,
  }),
  doseEvents: defineSource(doseEventTable, { deviceLocalColumns: ['snoozedUntil'] }),
  vitals: defineSource(vitalReadingTable),
  symptoms: defineSource(symptomEntryTable),
};

/** Returns the records of the given profiles by kind, without their device-local fields. */
export async function listExportRecords(database, profileIds) {
  const records = {};
  for (const [kind, { table, profileCondition, exportedColumns }] of Object.entries(SOURCES)) {
    records[kind] = await table.queryRecords(
      database,
      `SELECT ${exportedColumns.join(', ')} FROM ${table.name}
       WHERE rowid IN (SELECT rowid FROM ${table.name} WHERE ${profileCondition}) ORDER BY rowid`,
      [JSON.stringify(profileIds)],
    );
  }
  return records;
}

/** Returns by kind the stored records that belong to the envelope's profiles or have one of its ids. */
export async function listRecordsToMerge(database, envelope) {
  const serializeIds = (kind) => JSON.stringify(envelope[kind].map((record) => record.id));
  const records = {};
  for (const [kind, { table, profileCondition }] of Object.entries(SOURCES)) {
    // A join, because IN would first build an index of every id in the envelope.
    records[kind] = await table.selectRecords(
      database,
      `WHERE ${profileCondition} OR rowid IN (
         SELECT stored.rowid FROM json_each(?) CROSS JOIN ${table.name} AS stored ON stored.id = value
       )`,
      [serializeIds('profiles'), serializeIds(kind)],
    );
  }
  return records;
}

export function getTableOfKind(kind) {
  return SOURCES[kind].table;
}

/** Returns when the first medicine, reading or diary entry was saved, or null. Reads three rows. */
export async function findFirstRecordInstant(database) {
  const [{ instant }] = await database.getAllAsync(
    `SELECT min(instant) AS instant FROM (
       SELECT (SELECT createdAt FROM medicines ORDER BY rowid LIMIT 1) AS instant
       UNION ALL
       SELECT (SELECT coalesce(updatedAt, measuredAt) FROM vitalReadings ORDER BY rowid LIMIT 1)
       UNION ALL
       SELECT (SELECT createdAt FROM symptomEntries ORDER BY rowid LIMIT 1)
     )`,
    [],
  );
  return instant;
}
