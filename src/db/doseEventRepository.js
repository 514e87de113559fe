import { getEndOfDay, getStartOfDay } from '../domain/time';
import { JSON_LIST } from './defineTable';
import { doseEventTable } from './tables';

/** Must equal the expression in the doseEventsByProfile index, or SQLite scans the profile. */
export const DOSE_LOCAL_DATE_TIME = 'coalesce(scheduledLocalDateTime, takenLocalDateTime)';

/** Lists a profile's scheduled and extra doses in the inclusive period, in time order. */
export function listDoseEvents(database, profileId, { startDate, endDate }) {
  return doseEventTable.selectRecords(
    database,
    `WHERE profileId = ? AND ${DOSE_LOCAL_DATE_TIME} BETWEEN ? AND ?
     ORDER BY ${DOSE_LOCAL_DATE_TIME}`,
    [profileId, getStartOfDay(startDate), getEndOfDay(endDate)],
  );
}

/** Lists the scheduled doses of every profile that are pending or dated startDate or later. */
export function listCurrentDoseEvents(database, startDate) {
  return doseEventTable.queryRecords(
    database,
    `SELECT * FROM doseEvents
     WHERE medicineId IN (SELECT id FROM medicines) AND scheduledLocalDateTime >= ?1
     UNION ALL
     SELECT * FROM doseEvents WHERE status = 'pending' AND scheduledLocalDateTime < ?1`,
    [getStartOfDay(startDate)],
  );
}

export function listMedicineScheduledDoses(database, medicineId, startDate) {
  return doseEventTable.selectRecords(
    database,
    'WHERE medicineId = ? AND scheduledLocalDateTime >= ? ORDER BY scheduledLocalDateTime',
    [medicineId, getStartOfDay(startDate)],
  );
}

/** Lists a medicine's latest doses that are not pending, newest first. */
export function listRecentDoseEvents(database, medicineId, maxCount) {
  // Each subquery reads at most maxCount rows from its own index.
  return doseEventTable.queryRecords(
    database,
    `SELECT * FROM (
       SELECT * FROM (
         SELECT * FROM doseEvents
         WHERE medicineId = ?1 AND scheduledLocalDateTime IS NOT NULL AND status <> 'pending'
         ORDER BY scheduledLocalDateTime DESC LIMIT ?2
       )
       UNION
       SELECT * FROM (
         SELECT * FROM doseEvents WHERE medicineId = ?1 AND takenAt IS NOT NULL
         ORDER BY takenAt DESC LIMIT ?2
       )
     ) ORDER BY ${DOSE_LOCAL_DATE_TIME} DESC LIMIT ?2`,
    [medicineId, maxCount],
  );
}

export async function countMedicineDoseEvents(database, medicineId) {
  const [{ doseEventCount }] = await database.getAllAsync(
    'SELECT count(*) AS doseEventCount FROM doseEvents WHERE medicineId = ?',
    [medicineId],
  );
  return doseEventCount;
}

export function listPendingDoseEvents(database) {
  return doseEventTable.selectRecords(database, `WHERE status = 'pending'`);
}

export function listTakenDoseEvents(database, medicineIds, startInstant, endInstant) {
  return doseEventTable.selectRecords(
    database,
    `WHERE medicineId IN ${JSON_LIST} AND takenAt BETWEEN ? AND ?`,
    [JSON.stringify(medicineIds), startInstant, endInstant],
  );
}

/** Returns the earliest scheduledAt of a pending dose that is after `instant`, or null. */
export async function findNextPendingInstant(database, instant) {
  const [{ scheduledAt }] = await database.getAllAsync(
    `SELECT min(scheduledAt) AS scheduledAt FROM doseEvents
     WHERE status = 'pending' AND scheduledAt > ?`,
    [instant],
  );
  return scheduledAt;
}

export async function markDosesMissedThrough(database, instant) {
  await database.runAsync(
    `UPDATE doseEvents SET status = 'missed', snoozedUntil = NULL
     WHERE status = 'pending' AND scheduledAt <= ?`,
    [instant],
  );
}

/** Reverses markDosesMissedThrough for the medicines' doses after `instant` that no user changed. */
export async function markMissedDosesPendingAfter(database, medicineIds, instant) {
  await database.runAsync(
    `UPDATE doseEvents SET status = 'pending'
     WHERE medicineId IN ${JSON_LIST} AND scheduledAt > ?
       AND status = 'missed' AND updatedAt IS NULL`,
    [JSON.stringify(medicineIds), instant],
  );
}
