// Each statement reads only the time range of an index that it reports on, never the whole history.
import { getEndOfDay, getStartOfDay } from '../domain/time';
import { DOSE_LOCAL_DATE_TIME } from './doseEventRepository';

const DOSE_DATE = `substr(${DOSE_LOCAL_DATE_TIME}, 1, 10)`;
const IS_IN_PERIOD = `profileId = ?1 AND ${DOSE_LOCAL_DATE_TIME} BETWEEN ?2 AND ?3`;

// An extra dose has no scheduledAt, and its status is always 'taken'.
const STATUS_COUNTS = `
  count(scheduledAt) AS scheduledCount,
  count(scheduledAt) FILTER (WHERE status = 'taken') AS takenCount,
  count(*) FILTER (WHERE status = 'skipped') AS skippedCount,
  count(*) FILTER (WHERE status = 'missed') AS missedCount`;

function getPeriodParameters(profileId, { startDate, endDate }) {
  return [profileId, getStartOfDay(startDate), getEndOfDay(endDate)];
}

/** Lists the status counts of each day in the period that has a scheduled dose. */
export function listDailyCounts(database, profileId, { startDate, endDate }) {
  return database.getAllAsync(
    `SELECT date, scheduledCount, takenCount, skippedCount, missedCount FROM dailyDoseCounts
     WHERE profileId = ? AND date BETWEEN ? AND ? ORDER BY date`,
    [profileId, startDate, endDate],
  );
}

/** Lists the status counts of each medicine that has a scheduled dose in the period. */
export function listMedicineCounts(database, profileId, period) {
  return database.getAllAsync(
    `SELECT medicineId, ${STATUS_COUNTS} FROM doseEvents
     WHERE ${IS_IN_PERIOD} GROUP BY medicineId HAVING scheduledCount > 0`,
    getPeriodParameters(profileId, period),
  );
}

/** Like listDailyCounts, with each day's extraCount. A null medicineId selects every medicine. */
export function listCalendarCounts(database, profileId, medicineId, period) {
  return database.getAllAsync(
    `SELECT ${DOSE_DATE} AS date, ${STATUS_COUNTS}, count(*) - count(scheduledAt) AS extraCount
     FROM doseEvents WHERE ${IS_IN_PERIOD} AND (?4 IS NULL OR medicineId = ?4) GROUP BY date`,
    [...getPeriodParameters(profileId, period), medicineId],
  );
}

/** Counts the fully taken days after the latest past day that has a skipped or missed dose. */
export async function countStreakDays(database, profileId, today) {
  const [{ dayCount }] = await database.getAllAsync(
    `SELECT count(*) AS dayCount FROM dailyDoseCounts
     WHERE profileId = ?1 AND takenCount = scheduledCount AND date <= ?2 AND date > coalesce(
       (SELECT date FROM dailyDoseCounts
        WHERE profileId = ?1 AND date < ?2 AND skippedCount + missedCount > 0
        ORDER BY date DESC LIMIT 1),
       '')`,
    [profileId, today],
  );
  return dayCount;
}

/** Summarises extra doses. Amounts of different strengths or units are never added together. */
export function listExtraDoseTotals(database, profileId, period) {
  return database.getAllAsync(
    `SELECT medicineId, strength, doseUnit, count(*) AS dayCount, sum(doseCount) AS doseCount,
       total(amount) AS totalAmount, max(amount) AS maxDailyAmount,
       max(lastTakenLocalDateTime) AS lastTakenLocalDateTime
     FROM (
       SELECT medicineId, strength, doseUnit, count(*) AS doseCount, total(amount) AS amount,
         max(takenLocalDateTime) AS lastTakenLocalDateTime
       FROM doseEvents WHERE ${IS_IN_PERIOD} AND scheduledAt IS NULL
       GROUP BY medicineId, strength, doseUnit, ${DOSE_DATE}
     )
     GROUP BY medicineId, strength, doseUnit`,
    getPeriodParameters(profileId, period),
  );
}

/** Returns the medicine's latest scheduledLocalDateTime up to the end of `today`, or null. */
export async function findLastScheduledDateTime(database, medicineId, today) {
  const [{ localDateTime }] = await database.getAllAsync(
    `SELECT max(scheduledLocalDateTime) AS localDateTime FROM doseEvents
     WHERE medicineId = ? AND scheduledLocalDateTime <= ?`,
    [medicineId, getEndOfDay(today)],
  );
  return localDateTime;
}
