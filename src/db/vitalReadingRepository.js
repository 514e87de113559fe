import { getEndOfDay, getStartOfDay } from '../domain/time';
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
