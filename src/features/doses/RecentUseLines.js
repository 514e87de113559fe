import { Text } from '../../components/ui';
import { useNow, useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import {
  countDosesIn24Hours,
  describeDoseWarning,
  findDoseWarnings,
} from '../../domain/doseWarnings';
import { formatCount, formatDuration } from '../../domain/text';
import { countClockMinutes, countDaysBetween, getDatePart, getLaterValue } from '../../domain/time';
import { ExpiryNotice } from './ExpiryNotice';

function describeLastDose({ lastTakenAt, lastTakenLocalDateTime }, formatter, now, today) {
  if (!lastTakenAt) {
    return 'No doses logged yet';
  }
  const date = getDatePart(lastTakenLocalDateTime);
  const dayCount = countDaysBetween(date, today);
  if (dayCount > 1) {
    return `Last taken ${formatter.formatShortDate(date)}, ${dayCount} days ago`;
  }
  const time =
    date === today
      ? formatter.formatTimePart(lastTakenLocalDateTime)
      : formatter.formatRelativeDateTime(lastTakenLocalDateTime, today);
  const minuteCount = countClockMinutes(lastTakenAt, now);
  const elapsedTime = minuteCount === 0 ? 'just now' : `${formatDuration(minuteCount)} ago`;
  // On one line, because the second line of "5 h 29 min ago" would read "29 min ago".
  return `Last taken ${time}, ${elapsedTime.replaceAll(' ', '\u00a0')}`;
}

function describeDoseCount(doseCount, maxDoseCount) {
  return maxDoseCount
    ? `${doseCount} of ${formatCount(maxDoseCount, 'dose')} in 24 hours`
    : `${formatCount(doseCount, 'dose')} in 24 hours`;
}

/** A medicine's last dose, its count in 24 hours, and the limits that another dose would exceed. */
export function RecentUseLines({ medicine, doseEvents }) {
  const formatter = useFormatter();
  const today = useToday();
  // The clock ticks once a minute, so a dose that was just logged can be later than it.
  const now = getLaterValue(useNow(), medicine.lastTakenAt ?? '');

  const takenDoses = doseEvents.filter(
    (dose) => dose.medicineId === medicine.id && dose.status === 'taken',
  );
  const doseCount = countDosesIn24Hours(takenDoses, now);
  const warnings = findDoseWarnings(medicine, now, takenDoses);
  const intervalWarning = warnings.find(({ type }) => type === 'intervalAfterDose');
  const isAtDailyLimit = warnings.some(({ type }) => type === 'dailyLimit');

  return (
    <>
      <Text variant="caption" color="textMuted">
        {describeLastDose(medicine, formatter, now, today)}
      </Text>
      {(doseCount > 0 || medicine.maxDosesPer24Hours !== null) && (
        <Text
          variant={isAtDailyLimit ? 'captionStrong' : 'caption'}
          color={isAtDailyLimit ? 'warning' : 'textMuted'}
        >
          {describeDoseCount(doseCount, medicine.maxDosesPer24Hours)}
        </Text>
      )}
      {intervalWarning && (
        <Text variant="captionStrong" color="warning">
          {describeDoseWarning(intervalWarning, formatter, today)}
        </Text>
      )}
      <ExpiryNotice medicine={medicine} />
    </>
  );
}
