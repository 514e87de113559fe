import { countDaysBetween, toLocalDate } from './time';

const EXPORT_REMINDER_INTERVAL_DAYS = 30;

/** The interval restarts at each export and each dismissal. Without records nothing is due. */
export function isExportReminderDue({ firstRecordAt, lastExportAt, exportCardDismissedAt }, today) {
  const hasIntervalElapsed = (instant) =>
    countDaysBetween(toLocalDate(instant), today) >= EXPORT_REMINDER_INTERVAL_DAYS;
  return (
    Boolean(firstRecordAt) &&
    [firstRecordAt, lastExportAt, exportCardDismissedAt].filter(Boolean).every(hasIntervalElapsed)
  );
}
