import { selectKeysetPage } from './keysetPage';
import { symptomEntryTable } from './tables';

const TIME_ORDER_COLUMNS = ['date', 'createdAt', 'id'];

/** Lists a profile's diary entries in the inclusive period, in time order. */
export function listSymptomEntries(database, profileId, { startDate, endDate }) {
  return symptomEntryTable.selectRecords(
    database,
    `WHERE profileId = ? AND date BETWEEN ? AND ? ORDER BY ${TIME_ORDER_COLUMNS.join(', ')}`,
    [profileId, startDate, endDate],
  );
}

/** Returns one page of a profile's diary entries, newest first. */
export function getSymptomEntryPage(database, profileId, cursor) {
  return selectKeysetPage(database, symptomEntryTable, {
    filter: { profileId },
    keyColumns: TIME_ORDER_COLUMNS,
    cursor,
  });
}
