import { getEndOfDay, getStartOfDay } from '../domain/time';
import { METRIC_NAMES } from '../domain/vitals';
import { selectKeysetPage } from './keysetPage';
import { vitalReadingTable } from './tables';

const TIME_ORDER_COLUMNS = ['measuredLocalDateTime', 'measuredAt', 'id'];

/** Lists a profile's readings of one metric in the inclusive period, in time order. */
export function listVitalReadings(database, profileId, metric, { startDate, endDate }) {
  return vitalReadingTable.selectRecords(
    database,
    `WHERE profileId = ? AND metric = ? AND measuredLocalDateTime BETWEEN ? AND ?
     ORDER BY ${TIME_ORDER_COLUMNS.join(', ')}`,
    [profileId, metric, getStartOfDay(startDate), getEndOfDay(endDate)],
  );
}

/** Returns one page of a profile's readings of one metric, newest first. */
export function getVitalReadingPage(database, { profileId, metric }, cursor) {
  return selectKeysetPage(database, vitalReadingTable, {
    filter: { profileId, metric },
    keyColumns: TIME_ORDER_COLUMNS,
    cursor,
  });
}

/**
 * Lists `{ metric, lastLocalDateTime }` for every metric, in descending order of its reading count
 * from startDate on. Metrics without any reading come last, with a null lastLocalDateTime.
 */
export function listMetricUsage(database, profileId, startDate) {
  return database.getAllAsync(
    `SELECT metrics.value AS metric,
       (SELECT max(measuredLocalDateTime) FROM vitalReadings
        WHERE profileId = ?1 AND vitalReadings.metric = metrics.value) AS lastLocalDateTime
     FROM json_each(?2) AS metrics
     ORDER BY
       (SELECT count(*) FROM vitalReadings
        WHERE profileId = ?1 AND vitalReadings.metric = metrics.value
          AND measuredLocalDateTime >= ?3) DESC,
       lastLocalDateTime IS NULL, metrics.key`,
    [profileId, JSON.stringify(METRIC_NAMES), getStartOfDay(startDate)],
  );
}
