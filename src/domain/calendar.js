import { addDays, getIsoWeekday, ISO_WEEKDAYS, listDates } from './time';

const WEEK_LENGTH = ISO_WEEKDAYS.length;
const MAX_MONTH_LENGTH = 31;

function getStartOfMonth(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

/** Returns the inclusive period of the month that contains `date`. */
export function getMonthPeriod(date) {
  const startDate = getStartOfMonth(date);
  const nextStartDate = getStartOfMonth(addDays(startDate, MAX_MONTH_LENGTH));
  return { startDate, endDate: addDays(nextStartDate, -1) };
}

/** Lists the ISO weekdays in column order. */
export function listWeekdays(firstIsoWeekday) {
  const startIndex = firstIsoWeekday - 1;
  return [...ISO_WEEKDAYS.slice(startIndex), ...ISO_WEEKDAYS.slice(0, startIndex)];
}

/** Returns the month that contains `date` as rows of seven dates, with null outside the month. */
export function listMonthWeeks(date, firstIsoWeekday) {
  const dates = listDates(getMonthPeriod(date));
  const leadingCellCount = listWeekdays(firstIsoWeekday).indexOf(getIsoWeekday(dates[0]));
  const weekCount = Math.ceil((leadingCellCount + dates.length) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    ISO_WEEKDAYS.map(
      (_weekday, columnIndex) =>
        dates[weekIndex * WEEK_LENGTH + columnIndex - leadingCellCount] ?? null,
    ),
  );
}

/** "14 Dec – 12 Jan", where `formatDate` formats each end. */
export function formatPeriod({ startDate, endDate }, formatDate) {
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
