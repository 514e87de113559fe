// Four string types represent time, and each sorts chronologically as text:
//   instant        2027-01-12T08:00:00.000Z  (UTC; `now` is an instant)
//   localDateTime  2027-01-12T08:00          (wall clock)
//   date           2027-01-12
//   time           08:00
import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;
export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// Noon, because a DST transition removes midnight in some time zones.
function parseDate(date) {
  return dayjs(`${date}T12:00`);
}

export function toLocalDate(instant) {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function toLocalDateTime(instant) {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm');
}

/** A skipped or repeated localDateTime resolves with the offset in force before the transition. */
export function toInstant(localDateTime) {
  return dayjs(localDateTime).toISOString();
}

export function getDatePart(localDateTime) {
  return localDateTime.slice(0, 10);
}

export function getTimePart(localDateTime) {
  return localDateTime.slice(11, 16);
}

export function joinDateTime(date, time) {
  return `${date}T${time}`;
}

export function getStartOfDay(date) {
  return joinDateTime(date, '00:00');
}

export function getEndOfDay(date) {
  return joinDateTime(date, '23:59');
}

export function addDays(date, dayCount) {
  return toLocalDate(parseDate(date).add(dayCount, 'day'));
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(startDate, endDate) {
  return Math.round(parseDate(endDate).diff(parseDate(startDate), 'day', true));
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date) {
  return parseDate(date).day() || 7;
}

/** Includes both startDate and endDate. */
export function listDates({ startDate, endDate }) {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns the inclusive range of dayCount days that ends on endDate. */
export function getPeriod(endDate, dayCount) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function addMinutes(instant, minuteCount) {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

/** Fractional, and negative when endInstant is before startInstant. */
export function getElapsedMinutes(startInstant, endInstant) {
  return (Date.parse(endInstant) - Date.parse(startInstant)) / MINUTE_MS;
}

/** The minutes between the two clock times as they are shown, without their seconds. */
export function countClockMinutes(startInstant, endInstant) {
  const toMinuteIndex = (instant) => Math.floor(Date.parse(instant) / MINUTE_MS);
  return toMinuteIndex(endInstant) - toMinuteIndex(startInstant);
}

/** Both values must be of the same time type. */
export function getLaterValue(first, second) {
  return first > second ? first : second;
}
