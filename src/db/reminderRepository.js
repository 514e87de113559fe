import { JSON_LIST } from './defineTable';
import { attachSchedules } from './medicineRepository';
import { doseEventTable, medicineTable } from './tables';

/** Lists the active medicines of every profile, each with `schedules` and `profileName`. */
export async function listActiveMedicines(database) {
  const medicines = await medicineTable.queryRecords(
    database,
    `SELECT medicines.*, profiles.name AS profileName
     FROM medicines JOIN profiles ON profiles.id = medicines.profileId
     WHERE NOT archived AND NOT paused`,
  );
  return attachSchedules(database, medicines);
}

/** Lists the stored doses that a notification's target identifies. */
export function listTargetDoses(database, { medicineIds, scheduledLocalDateTime }) {
  return doseEventTable.selectRecords(
    database,
    `WHERE medicineId IN ${JSON_LIST} AND scheduledLocalDateTime = ?`,
    [JSON.stringify(medicineIds), scheduledLocalDateTime],
  );
}

/** Leaves a running snooze unchanged, and updatedAt too, because snoozedUntil is not exported. */
export async function snoozePendingDoses(database, doseEventIds, { now, snoozedUntil }) {
  await database.runAsync(
    `UPDATE doseEvents SET snoozedUntil = ?
     WHERE id IN ${JSON_LIST} AND status = 'pending'
       AND (snoozedUntil IS NULL OR snoozedUntil <= ?)`,
    [snoozedUntil, JSON.stringify(doseEventIds), now],
  );
}
