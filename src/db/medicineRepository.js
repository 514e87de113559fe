// Every medicine returned here has a `schedules` array.
import { groupBy } from '../domain/collections';
import { sortByName } from '../domain/medicine';
import { getStartOfDay } from '../domain/time';
import { JSON_LIST } from './defineTable';
import { medicinePhotoTable, medicineTable, scheduleTable } from './tables';

// ?1 is the start of today as a localDateTime.
const SELECT_SUMMARIES = `
  SELECT medicines.*,
    (SELECT fileUri FROM medicinePhotos WHERE medicineId = medicines.id
     ORDER BY sortOrder LIMIT 1) AS thumbnailUri,
    (SELECT total(amount) FROM doseEvents
     WHERE medicines.stockAmount IS NOT NULL AND medicineId = medicines.id
       AND takenAt > medicines.stockCountedAt) AS amountTakenSinceCount,
    (SELECT total(amount) FROM doseEvents
     WHERE medicineId = medicines.id AND scheduledLocalDateTime >= ?1
       AND status = 'pending') AS amountPendingToday,
    lastDose.takenAt AS lastTakenAt,
    lastDose.takenLocalDateTime AS lastTakenLocalDateTime
  FROM medicines
  LEFT JOIN doseEvents AS lastDose ON lastDose.rowid = (
    SELECT rowid FROM doseEvents WHERE medicineId = medicines.id AND takenAt IS NOT NULL
    ORDER BY takenAt DESC LIMIT 1
  )`;

export async function attachSchedules(database, medicines) {
  if (medicines.length === 0) {
    return [];
  }
  const schedules = await scheduleTable.selectRecords(
    database,
    `WHERE medicineId IN ${JSON_LIST} ORDER BY startDate, times, daysOfWeek, id`,
    [JSON.stringify(medicines.map((medicine) => medicine.id))],
  );
  const schedulesByMedicineId = groupBy(schedules, (schedule) => schedule.medicineId);
  return medicines.map((medicine) => ({
    ...medicine,
    schedules: schedulesByMedicineId.get(medicine.id) ?? [],
  }));
}

export async function listMedicinesByIds(database, medicineIds) {
  return attachSchedules(database, await medicineTable.listByIds(database, medicineIds));
}

/** Lists the medicines of every profile whose generatedThroughDate differs from `date`. */
export async function listMedicinesToGenerate(database, date) {
  const medicines = await medicineTable.selectRecords(database, 'WHERE generatedThroughDate <> ?', [
    date,
  ]);
  return attachSchedules(database, medicines);
}

async function querySummaries(database, column, value, today) {
  const medicines = await medicineTable.queryRecords(
    database,
    `${SELECT_SUMMARIES} WHERE medicines.${column} = ?2`,
    [getStartOfDay(today), value],
  );
  return attachSchedules(database, medicines);
}

/** Lists a profile's medicines by name, archived ones included, with the derived columns above. */
export async function listMedicineSummaries(database, profileId, today) {
  return sortByName(await querySummaries(database, 'profileId', profileId, today));
}

export async function findMedicineSummary(database, medicineId, today) {
  const [medicine] = await querySummaries(database, 'id', medicineId, today);
  return medicine ?? null;
}

async function replaceMedicineChildren(database, table, medicineId, records) {
  await database.runAsync(`DELETE FROM ${table.name} WHERE medicineId = ?`, [medicineId]);
  await table.upsertRecords(database, records);
}

export function replaceSchedules(database, medicineId, schedules) {
  return replaceMedicineChildren(database, scheduleTable, medicineId, schedules);
}

export function replaceMedicinePhotos(database, medicineId, photos) {
  return replaceMedicineChildren(database, medicinePhotoTable, medicineId, photos);
}

export function listMedicinePhotos(database, medicineId) {
  return medicinePhotoTable.selectRecords(database, 'WHERE medicineId = ? ORDER BY sortOrder', [
    medicineId,
  ]);
}
