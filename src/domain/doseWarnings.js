import { sortBy } from './collections';
import { formatCount } from './text';
import {
  addMinutes,
  countClockMinutes,
  DAY_MINUTES,
  getElapsedMinutes,
  HOUR_MINUTES,
  toLocalDateTime,
} from './time';

export const DUPLICATE_WINDOW_MINUTES = 30;

/** The distance from a dose within which the medicine's other doses can cause a warning. */
export function getWarningWindowMinutes({ minIntervalMinutes }) {
  return Math.max(DAY_MINUTES, minIntervalMinutes ?? 0);
}

/** Counts the doses taken in the 24 hours up to and including endInstant. */
export function countDosesIn24Hours(takenDoses, endInstant) {
  const startInstant = addMinutes(endInstant, -DAY_MINUTES);
  return takenDoses.filter(({ takenAt }) => takenAt > startInstant && takenAt <= endInstant).length;
}

// A backdated dose can exceed the limit in a window that ends at a later dose.
function getMaxCountIn24Hours(takenAt, otherDoses) {
  const doses = [...otherDoses, { takenAt }];
  const windowLimit = addMinutes(takenAt, DAY_MINUTES);
  const counts = doses
    .filter((dose) => dose.takenAt >= takenAt && dose.takenAt < windowLimit)
    .map((dose) => countDosesIn24Hours(doses, dose.takenAt));
  return Math.max(...counts);
}

/** Lists the reasons to confirm a dose at takenAt, given the medicine's other taken doses. */
export function findDoseWarnings(medicine, takenAt, otherDoses) {
  const { minIntervalMinutes, maxDosesPer24Hours } = medicine;
  const getDistanceMinutes = (dose) => Math.abs(getElapsedMinutes(dose.takenAt, takenAt));
  const [nearestDose] = sortBy(otherDoses, getDistanceMinutes);
  if (!nearestDose) {
    return [];
  }

  const warnings = [];
  const otherLocalDateTime = nearestDose.takenLocalDateTime;
  if (getDistanceMinutes(nearestDose) <= DUPLICATE_WINDOW_MINUTES) {
    warnings.push({ type: 'duplicate', otherLocalDateTime });
  }
  // Clock minutes, so that a gap shown as ending at 03:30 has ended at 03:30:00.
  const gapMinutes = Math.abs(countClockMinutes(nearestDose.takenAt, takenAt));
  if (minIntervalMinutes && gapMinutes < minIntervalMinutes) {
    const endLocalDateTime = toLocalDateTime(addMinutes(nearestDose.takenAt, minIntervalMinutes));
    warnings.push(
      nearestDose.takenAt <= takenAt
        ? { type: 'intervalAfterDose', minIntervalMinutes, endLocalDateTime }
        : { type: 'intervalBeforeDose', minIntervalMinutes, otherLocalDateTime },
    );
  }
  const doseCount = getMaxCountIn24Hours(takenAt, otherDoses);
  if (maxDosesPer24Hours && doseCount > maxDosesPer24Hours) {
    warnings.push({ type: 'dailyLimit', doseCount, maxDosesPer24Hours });
  }
  return warnings;
}

function describeInterval(minutes) {
  return minutes % HOUR_MINUTES === 0
    ? `${minutes / HOUR_MINUTES}-hour gap`
    : `${minutes}-minute gap`;
}

/** "4-hour gap, at most 4 doses in 24 hours", or null when the medicine has no limit. */
export function describeDoseLimits({ minIntervalMinutes, maxDosesPer24Hours }) {
  const limits = [
    minIntervalMinutes && describeInterval(minIntervalMinutes),
    maxDosesPer24Hours && `at most ${formatCount(maxDosesPer24Hours, 'dose')} in 24 hours`,
  ];
  return limits.filter(Boolean).join(', ') || null;
}

/** Returns one sentence without a full stop. */
export function describeDoseWarning(warning, formatter, today) {
  const formatTime = (localDateTime) => formatter.formatTimePhrase(localDateTime, today);

  switch (warning.type) {
    case 'duplicate':
      return `A dose was already taken ${formatTime(warning.otherLocalDateTime)}`;
    case 'intervalAfterDose':
      return `Your ${describeInterval(warning.minIntervalMinutes)} ends ${formatTime(warning.endLocalDateTime)}`;
    case 'intervalBeforeDose':
      return `The dose taken ${formatTime(warning.otherLocalDateTime)} is inside your ${describeInterval(warning.minIntervalMinutes)}`;
    case 'dailyLimit':
      return `This makes ${formatCount(warning.doseCount, 'dose')} in 24 hours, and your limit is ${warning.maxDosesPer24Hours}`;
    default:
      throw new Error(`Unknown dose warning: type=${warning.type}`);
  }
}

export function getWarningTitle(warnings) {
  return warnings.some(({ type }) => type === 'duplicate')
    ? 'Possible duplicate'
    : 'Outside your limit';
}
