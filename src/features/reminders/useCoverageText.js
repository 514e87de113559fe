import { useSelector } from 'react-redux';

import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { countDaysBetween, toLocalDate } from '../../domain/time';
import { selectReminderStatus } from './reminders.slice';

const MAX_DAYS_WITHOUT_YEAR = 300;

/** Returns "Set until 24 January", or null when no reminder is scheduled. */
export function useCoverageText() {
  const { formatLongDate, formatLongDateWithYear } = useFormatter();
  const today = useToday();
  const { lastTrigger } = useSelector(selectReminderStatus);
  if (!lastTrigger) {
    return null;
  }
  const date = toLocalDate(lastTrigger.timestamp);
  const needsYear = countDaysBetween(today, date) > MAX_DAYS_WITHOUT_YEAR;
  return `Set until ${needsYear ? formatLongDateWithYear(date) : formatLongDate(date)}`;
}
