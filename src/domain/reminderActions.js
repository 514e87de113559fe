import { canAnswerDirectly, getMissedDeadline } from './doseEvent';
import { addMinutes, toLocalDate } from './time';

const SNOOZE_MINUTES = 10;

/** The buttons of a dose reminder, in display order. */
export const REMINDER_ACTIONS = [
  { id: 'taken', title: 'Taken' },
  { id: 'snooze', title: `Snooze ${SNOOZE_MINUTES} min` },
  { id: 'skip', title: 'Skip' },
];

export function getSnoozeEnd(now) {
  return addMinutes(now, SNOOZE_MINUTES);
}

/** True when it is too late to apply the action to a pending or missed dose. */
export function isActionExpired(actionId, doseEvent, now) {
  if (actionId === 'snooze') {
    return (
      doseEvent.status === 'missed' || getMissedDeadline(doseEvent.scheduledAt) <= getSnoozeEnd(now)
    );
  }
  // An earlier day's notification looks like today's, so its buttons must not record anything.
  return !canAnswerDirectly(doseEvent, toLocalDate(now));
}
