import { formatDecimalInput } from './decimal';
import { inflectDoseUnit } from './doseUnits';
import { addDays, countDaysBetween, getDatePart, getTimePart } from './time';

const MAX_FRACTION_DIGITS = 6;
const REFERENCE_MONDAY = '2024-01-01';
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

// On Hermes each Intl constructor and format call crosses into native code.
function memoizeByArgument(compute) {
  const cache = new Map();
  return (argument) => {
    if (!cache.has(argument)) {
      cache.set(argument, compute(argument));
    }
    return cache.get(argument);
  };
}

/** Returns the functions that turn dates, times and numbers into text for one locale. */
export function createFormatter({ languageTag, uses24HourClock }) {
  const getDateTimeFormat = memoizeByArgument(
    (options) => new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }),
  );
  const getNumberFormat = memoizeByArgument(
    (maximumFractionDigits) =>
      new Intl.NumberFormat(languageTag, { maximumFractionDigits, useGrouping: false }),
  );

  // Parsing and formatting both in UTC prints the wall-clock fields unchanged in any time zone.
  function formatWallClock(date, time, options) {
    return getDateTimeFormat(options).format(new Date(`${date}T${time}:00Z`));
  }

  function createDateFormat(options) {
    return memoizeByArgument((date) => formatWallClock(date, '12:00', options));
  }

  const timeOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const formatTime = memoizeByArgument((time) =>
    formatWallClock(REFERENCE_MONDAY, time, timeOptions),
  );
  const formatShortDate = createDateFormat({ day: 'numeric', month: 'short' });
  const formatShortDateWithYear = createDateFormat({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const formatWeekday = createDateFormat({ weekday: 'long' });
  const formatShortWeekday = createDateFormat({ weekday: 'short' });

  function formatNumber(value, maximumFractionDigits = MAX_FRACTION_DIGITS) {
    return getNumberFormat(maximumFractionDigits).format(value);
  }

  const decimalSeparator = formatNumber(0.5).includes(',') ? ',' : '.';

  function formatDate(date, today) {
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return isSameYear ? formatShortDate(date) : formatShortDateWithYear(date);
  }

  function formatRelativeDate(date, today) {
    const dayOffset = countDaysBetween(today, date);
    if (RELATIVE_DAY_NAMES.has(dayOffset)) {
      return RELATIVE_DAY_NAMES.get(dayOffset);
    }
    const isInPastWeek = dayOffset < 0 && dayOffset > -7;
    return isInPastWeek ? formatWeekday(date) : formatDate(date, today);
  }

  function formatTimePart(localDateTime) {
    return formatTime(getTimePart(localDateTime));
  }

  function formatRelativeDateTime(localDateTime, today) {
    const day = formatRelativeDate(getDatePart(localDateTime), today);
    return `${day} at ${formatTimePart(localDateTime)}`;
  }

  return {
    decimalSeparator,
    /** "08:00" or "8:00 AM", from a time. */
    formatTime,
    /** The same, from a localDateTime. */
    formatTimePart,
    /** "12 Jan" */
    formatShortDate,
    /** "12 Jan 2027" */
    formatShortDateWithYear,
    /** "12 Jan", with the year when it differs from today's. */
    formatDate,
    /** "12 January" */
    formatLongDate: createDateFormat({ day: 'numeric', month: 'long' }),
    /** "12 January 2027" */
    formatLongDateWithYear: createDateFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    /** "Tuesday 12 January" */
    formatWeekdayDate: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** "January 2027" */
    formatMonth: createDateFormat({ month: 'long', year: 'numeric' }),
    /** "Tue", from a date. */
    formatShortWeekday,
    /** "Tuesday", from 2. */
    formatIsoWeekday: (weekday) => formatWeekday(addDays(REFERENCE_MONDAY, weekday - 1)),
    /** "Tue", from 2. */
    formatShortIsoWeekday: (weekday) => formatShortWeekday(addDays(REFERENCE_MONDAY, weekday - 1)),
    /** "today", "yesterday", "tomorrow", "Sunday" (in the past week) or "3 Nov". */
    formatRelativeDate,
    /** "yesterday at 10:40" */
    formatRelativeDateTime,
    /** The same, but "at 10:40" for today. */
    formatTimePhrase: (localDateTime, today) =>
      getDatePart(localDateTime) === today
        ? `at ${formatTimePart(localDateTime)}`
        : formatRelativeDateTime(localDateTime, today),
    /** Never grouped, because "1,000 mg" reads as 1 mg in some regions. */
    formatNumber,
    /** The initial text of a number input; empty for null. */
    formatNumberInput: (value) =>
      value === null ? '' : formatDecimalInput(value, decimalSeparator),
    /** "2 tablets" */
    formatDoseAmount: (amount, doseUnit) =>
      `${formatNumber(amount)} ${inflectDoseUnit(doseUnit, amount)}`,
  };
}
