import { sumBy } from '../collections';
import { RECORD_KINDS } from '../exportEnvelope';

/**
 * Splits `records`, an array per kind, into `{ kind, batch, progress }`, parents first. `progress`
 * is the fraction of all records that are in that batch or an earlier one.
 */
export function listRecordBatches(records, batchSize) {
  const totalCount = sumBy(RECORD_KINDS, (kind) => records[kind].length);
  const batches = [];
  let batchedCount = 0;
  for (const kind of RECORD_KINDS) {
    for (let startIndex = 0; startIndex < records[kind].length; startIndex += batchSize) {
      const batch = records[kind].slice(startIndex, startIndex + batchSize);
      batchedCount += batch.length;
      batches.push({ kind, batch, progress: batchedCount / totalCount });
    }
  }
  return batches;
}
