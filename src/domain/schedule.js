import { sortBy } from './collections';
import { isAsNeeded, isCourseFinished, isMedicineActive, listFixedSchedules } from './medicine';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  getIsoWeekday,
  getLaterValue,
  getPeriod,
  joinDateTime,
} from './time';

const WEEK_DAYS = 7;
const BATCH_DAYS = 14;
const LOOKAHEAD_DAYS = 2 * 366;

function getCycleLength({ cycleActiveDays, cycleInactiveDays }) {
  return cycleActiveDays ? cycleActiveDays + cycleInactiveDays : 1;
}

/** Returns a predicate over day offsets from baseDate. Integer offsets avoid parsing each date. */
function createDayPredicate(schedule, baseDate) {
  const startOffset = countDaysBetween(baseDate, schedule.startDate);
  const endOffset = schedule.endDate ? countDaysBetween(baseDate, schedule.endDate) : Infinity;
  const baseWeekday = getIsoWeekday(baseDate);
  const cycleLength = getCycleLength(schedule);
  const activeDayCount = schedule.cycleActiveDays ?? 1;

  return (dayOffset) => {
    const weekday = ((baseWeekday - 1 + dayOffset) % WEEK_DAYS) + 1;
    return (
      dayOffset >= startOffset &&
      dayOffset <= endOffset &&
      (dayOffset - startOffset) % cycleLength < activeDayCount &&
      schedule.daysOfWeek.includes(weekday)
    );
  };
}

/**
 * Returns `{ scheduledLocalDateTime, amount, remindersOn }` for each dose that the medicine's
 * schedules produce in the inclusive period, in time order. Ignores archived, paused and
 * scheduleEffectiveFrom; listPlannedDoses applies those.
 */
export function expandSchedule(medicine, { startDate, endDate }) {
  const lastOffset = countDaysBetween(startDate, endDate);
  const plannedDoses = [];
  for (const schedule of listFixedSchedules(medicine)) {
    const isScheduledDay = createDayPredicate(schedule, startDate);
    for (let dayOffset = 0; dayOffset <= lastOffset; dayOffset += 1) {
      if (isScheduledDay(dayOffset)) {
        const date = addDays(startDate, dayOffset);
        plannedDoses.push(
          ...schedule.times.map((time) => ({
            scheduledLocalDateTime: joinDateTime(date, time),
            amount: schedule.doseAmount ?? medicine.doseAmount,
            remindersOn: schedule.remindersOn,
          })),
        );
      }
    }
  }
  return sortBy(plannedDoses, (dose) => dose.scheduledLocalDateTime);
}

/** Returns the dose of expandSchedule at the wall-clock time of a dose event, or undefined. */
export function findScheduledDose(medicine, { scheduledLocalDateTime }) {
  return expandSchedule(medicine, getPeriod(getDatePart(scheduledLocalDateTime), 1)).find(
    (dose) => dose.scheduledLocalDateTime === scheduledLocalDateTime,
  );
}

/** The doses of expandSchedule that are to be taken, given the medicine's current state. */
export function listPlannedDoses(medicine, period) {
  if (!isMedicineActive(medicine)) {
    return [];
  }
  return expandSchedule(medicine, period).filter(
    (dose) => dose.scheduledLocalDateTime >= medicine.scheduleEffectiveFrom,
  );
}

/** Yields up to two years of planned doses from startDate on, computing only as many as are read. */
export function* iteratePlannedDoses(medicine, startDate) {
  if (!isMedicineActive(medicine) || isAsNeeded(medicine)) {
    return;
  }
  for (let dayOffset = 0; dayOffset < LOOKAHEAD_DAYS; dayOffset += BATCH_DAYS) {
    const period = getPeriod(addDays(startDate, dayOffset + BATCH_DAYS - 1), BATCH_DAYS);
    if (isCourseFinished(medicine, period.startDate)) {
      return;
    }
    yield* listPlannedDoses(medicine, period);
  }
}

/** Returns the first maxCount planned doses from startDate on. */
export function listNextDoses(medicine, startDate, maxCount) {
  const nextDoses = [];
  for (const dose of iteratePlannedDoses(medicine, startDate)) {
    nextDoses.push(dose);
    if (nextDoses.length === maxCount) {
      break;
    }
  }
  return nextDoses;
}

function findFirstSharedDate(first, second) {
  const baseDate = getLaterValue(first.startDate, second.startDate);
  const isFirstDay = createDayPredicate(first, baseDate);
  const isSecondDay = createDayPredicate(second, baseDate);
  // The combined pattern of weekdays and both cycles repeats within this many days.
  const dayCount = WEEK_DAYS * getCycleLength(first) * getCycleLength(second);
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset += 1) {
    if (isFirstDay(dayOffset) && isSecondDay(dayOffset)) {
      return addDays(baseDate, dayOffset);
    }
  }
  return null;
}

/**
 * Returns `{ scheduleIndex, date, time }` for the first schedule that produces the same date and
 * time as an earlier one in the array, or null.
 */
export function findScheduleOverlap(schedules) {
  for (const [scheduleIndex, schedule] of schedules.entries()) {
    for (const other of schedules.slice(0, scheduleIndex)) {
      const areBothFixed = schedule.type === 'fixed' && other.type === 'fixed';
      const time = schedule.times.find((candidate) => other.times.includes(candidate));
      const date = areBothFixed && time ? findFirstSharedDate(schedule, other) : null;
      if (date) {
        return { scheduleIndex, date, time };
      }
    }
  }
  return null;
}
