import { capitalizeText } from '../../domain/text';
import { countDaysBetween, getDatePart } from '../../domain/time';
import { VITAL_METRICS } from '../../domain/vitals';

export const FUTURE_DATE_MESSAGE = 'That day hasn’t come yet';

/** The metric's label inside a sentence: "blood pressure", but "SpO2". */
export function formatMetricName(metric) {
  const { label } = VITAL_METRICS[metric];
  return metric === 'spo2' ? label : label.toLowerCase();
}

/** "Today, 07:50" */
export function formatReadingTime({ measuredLocalDateTime }, formatter, today) {
  const day = formatter.formatRelativeDate(getDatePart(measuredLocalDateTime), today);
  return `${capitalizeText(day)}, ${formatter.formatTimePart(measuredLocalDateTime)}`;
}

/** "Today", "Yesterday", "Sunday 10 January" or, in another year, "30 December 2026". */
export function formatDiaryDate(date, formatter, today) {
  if (Math.abs(countDaysBetween(date, today)) <= 1) {
    return capitalizeText(formatter.formatRelativeDate(date, today));
  }
  return date.slice(0, 4) === today.slice(0, 4)
    ? formatter.formatWeekdayDate(date)
    : formatter.formatLongDateWithYear(date);
}
