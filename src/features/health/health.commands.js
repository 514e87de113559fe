// A save or a deletion returns `{ id, previousRecord }`. Undo passes previousRecord to restoreRecord.
import { getSymptomEntryPage, listSymptomEntries } from '../../db/symptomEntryRepository';
import { symptomEntryTable } from '../../db/tables';
import { listMetricUsage, listVitalReadings } from '../../db/vitalReadingRepository';
import { hasChangedFields } from '../../domain/records';
import { listSuggestedTags } from '../../domain/symptomTags';
import { getPeriod, toLocalDate } from '../../domain/time';

export const OVERVIEW_DAY_COUNT = 30;

export async function getHealthOverview({ database }, { profileId, today }) {
  const period = getPeriod(today, OVERVIEW_DAY_COUNT);
  const metricUsage = await listMetricUsage(database, profileId, period.startDate);
  const entries = await listSymptomEntries(database, profileId, period);
  return { metricUsage, entryCount: entries.length };
}

/** Repeats `metric` and `period`, because a screen shows this result while the next one loads. */
export async function getVitalTrend({ database }, { profileId, metric, period }) {
  return { metric, period, readings: await listVitalReadings(database, profileId, metric, period) };
}

export async function getSuggestedTags({ database }, profileId) {
  const { records } = await getSymptomEntryPage(database, profileId, null);
  return listSuggestedTags(records);
}

async function getRecord(table, database, id) {
  const record = await table.findById(database, id);
  if (!record) {
    throw new Error(`Record not found: table=${table.name}, id=${id}`);
  }
  return record;
}

/** Updates the record `id`, or creates one for profileId when `id` is undefined. */
export async function saveRecord(table, { database, services, now }, { id, profileId, fields }) {
  if (id === undefined) {
    const record = { ...fields, id: services.createId(), profileId };
    await table.upsertRecords(database, [{ ...record, createdAt: now, updatedAt: now }]);
    return { id: record.id, previousRecord: null };
  }
  const previousRecord = await getRecord(table, database, id);
  if (hasChangedFields(previousRecord, fields)) {
    await table.updateByIds(database, [id], { ...fields, updatedAt: now });
  }
  return { id, previousRecord };
}

export async function deleteRecord(table, { database }, id) {
  const previousRecord = await getRecord(table, database, id);
  await table.deleteByIds(database, [id]);
  return { id, previousRecord };
}

export function restoreRecord(table, { database }, record) {
  return table.upsertRecords(database, [record]);
}

/** The check-in is the first diary entry of its day. */
export async function findCheckIn({ database }, { profileId, date }) {
  const [entry] = await listSymptomEntries(database, profileId, getPeriod(date, 1));
  return entry ?? null;
}

/** Sets the mood of today's check-in, creating it if necessary, and returns that entry. */
export async function saveCheckIn(context, { profileId, mood }) {
  const date = toLocalDate(context.now);
  const entry = await findCheckIn(context, { profileId, date });
  const fields = entry ? { mood } : { date, mood, tags: [] };
  const { id } = await saveRecord(symptomEntryTable, context, { id: entry?.id, profileId, fields });
  return symptomEntryTable.findById(context.database, id);
}
