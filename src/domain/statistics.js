// `counts` is `{ scheduledCount, takenCount, skippedCount, missedCount }` of scheduled doses.
import { calculateAdherence } from './adherence';
import { sortBy, sumBy } from './collections';
import { formatCount, joinDetails } from './text';

export const NO_VALUE_TEXT = '—';

export const ADHERENCE_DEFINITION =
  'Adherence is the doses taken out of those taken, skipped or missed. Pending and as-needed doses are left out.';

export function sumCounts(countsList) {
  return {
    scheduledCount: sumBy(countsList, (counts) => counts.scheduledCount),
    takenCount: sumBy(countsList, (counts) => counts.takenCount),
    skippedCount: sumBy(countsList, (counts) => counts.skippedCount),
    missedCount: sumBy(countsList, (counts) => counts.missedCount),
  };
}

function countResolvedDoses({ takenCount, skippedCount, missedCount }) {
  return takenCount + skippedCount + missedCount;
}

/** Returns the difference of the two rounded percentages, or null when either is null. */
export function calculateAdherenceChange(counts, previousCounts) {
  const adherence = calculateAdherence(counts);
  const previousAdherence = calculateAdherence(previousCounts);
  return adherence === null || previousAdherence === null ? null : adherence - previousAdherence;
}

/** Returns `{ medicine, counts }` items, lowest adherence first. Ties keep the order of `medicines`. */
export function rankMedicines(medicines, medicineCounts) {
  const countsById = new Map(
    medicineCounts.map(({ medicineId, ...counts }) => [medicineId, counts]),
  );
  const items = medicines
    .filter(({ id }) => countsById.has(id))
    .map((medicine) => ({ medicine, counts: countsById.get(medicine.id) }));
  return sortBy(items, ({ counts }) => calculateAdherence(counts) ?? Infinity);
}

/** "94%", or a dash for null. */
export function formatAdherence(adherence) {
  return adherence === null ? NO_VALUE_TEXT : `${adherence}%`;
}

/** "8 of 10 doses taken": the numerator and the denominator of the adherence. */
export function describeTakenDoses(counts) {
  const resolvedCount = countResolvedDoses(counts);
  if (resolvedCount > 0) {
    return `${counts.takenCount} of ${formatCount(resolvedCount, 'dose')} taken`;
  }
  return counts.scheduledCount > 0
    ? `${formatCount(counts.scheduledCount, 'dose')} pending`
    : 'No scheduled doses';
}

/** "1 skipped · 0 missed" */
export function describeUntakenDoses({ skippedCount, missedCount }) {
  return joinDetails([`${skippedCount} skipped`, `${missedCount} missed`]);
}

/** "3 of 5 taken · 1 missed · 1 pending". `counts` may also have an extraCount. */
export function describeDayCounts(counts) {
  const { scheduledCount, takenCount, skippedCount, missedCount, extraCount } = counts;
  const pendingCount = scheduledCount - countResolvedDoses(counts);
  const description = joinDetails([
    scheduledCount > 0 && `${takenCount} of ${scheduledCount} taken`,
    skippedCount > 0 && `${skippedCount} skipped`,
    missedCount > 0 && `${missedCount} missed`,
    pendingCount > 0 && `${pendingCount} pending`,
    extraCount > 0 && formatCount(extraCount, 'extra dose'),
  ]);
  return description || 'No scheduled doses';
}

/** Returns the item of dailyCounts for `date`, or zero counts. */
export function getDayCounts(dailyCounts, date) {
  return dailyCounts.find((counts) => counts.date === date) ?? sumCounts([]);
}
