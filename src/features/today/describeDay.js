import { formatCount, joinDetails } from '../../domain/text';

function describeNextDoses(scheduledDoses, medicines, formatter, now) {
  const upcomingDoses = scheduledDoses.filter(
    (dose) => dose.status === 'pending' && dose.scheduledAt > now,
  );
  if (upcomingDoses.length === 0) {
    return null;
  }
  const [{ scheduledLocalDateTime, medicineId }] = upcomingDoses;
  const doseCount = upcomingDoses.filter(
    (dose) => dose.scheduledLocalDateTime === scheduledLocalDateTime,
  ).length;
  return {
    subject:
      doseCount === 1
        ? medicines.find(({ id }) => id === medicineId).name
        : formatCount(doseCount, 'medicine'),
    time: formatter.formatTimePart(scheduledLocalDateTime),
  };
}

function describeOutcome(counts, isToday) {
  const { scheduledCount, takenCount, skippedCount, missedCount, pendingCount } = counts;
  if (takenCount === scheduledCount) {
    return {
      title: isToday ? 'All done for today' : 'Every dose taken',
      detail: `${formatCount(takenCount, 'dose')} taken`,
    };
  }
  return {
    title: `${takenCount} of ${formatCount(scheduledCount, 'dose')} taken`,
    detail: joinDetails([
      skippedCount > 0 && `${skippedCount} skipped`,
      missedCount > 0 && `${missedCount} missed`,
      pendingCount > 0 && `${pendingCount} not marked yet`,
    ]),
  };
}

/** Returns the summary card's `{ title, detail }`. `scheduledDoses` are the day's, in time order. */
export function describeDay(
  { scheduledDoses, counts, dueCount, medicines, isToday },
  formatter,
  now,
) {
  const next = describeNextDoses(scheduledDoses, medicines, formatter, now);
  if (dueCount > 0) {
    return {
      title: `${formatCount(dueCount, 'dose')} due now`,
      detail: next ? `Then ${next.subject} at ${next.time}` : 'Nothing later today',
    };
  }
  if (next) {
    return { title: `Next at ${next.time}`, detail: next.subject };
  }
  if (scheduledDoses.length === 0) {
    return isToday
      ? { title: 'Nothing scheduled today', detail: 'No doses fall on this day' }
      : { title: 'Nothing was scheduled', detail: 'No doses fell on this day' };
  }
  return describeOutcome(counts, isToday);
}
