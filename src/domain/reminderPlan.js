// A reminder is `{ id, kind, instant, doses }`. `kind` is 'dose', 'followUp' or 'snooze', and
// `doses` share one profile and one scheduledLocalDateTime.
import { groupBy, sortBy } from './collections';
import { getMissedDeadline } from './doseEvent';
import { groupUnansweredDoses } from './reminderDoses';
import { addMinutes, DAY_MINUTES, toInstant, toLocalDateTime } from './time';

export const FOLLOW_UP_MINUTES = 30;

function getReminderId({ kind, instant, doses: [{ medicine, scheduledLocalDateTime }] }) {
  const id = `${kind}/${medicine.profileId}/${scheduledLocalDateTime}`;
  // The doses of one group can be snoozed separately and repeatedly.
  return kind === 'snooze' ? `${id}/${instant}` : id;
}

/** Asking for a dose once the medicine's next one is due would prompt a double dose. */
function excludeSupersededDoses(doses, instant) {
  const localDateTime = toLocalDateTime(instant);
  return doses.filter((dose) => !dose.nextLocalDateTime || dose.nextLocalDateTime > localDateTime);
}

function excludeSnoozedDoses(doses, instant) {
  return doses.filter((dose) => !dose.snoozedUntil || dose.snoozedUntil < instant);
}

function listGroupReminders(groupDoses, { now, followUpRemindersOn }) {
  const scheduledAt = toInstant(groupDoses[0].scheduledLocalDateTime);
  if (getMissedDeadline(scheduledAt) <= now) {
    return [];
  }
  const doses = excludeSupersededDoses(groupDoses, now);
  const reminders = [
    { kind: 'dose', instant: scheduledAt, doses: excludeSnoozedDoses(doses, scheduledAt) },
  ];

  if (followUpRemindersOn && scheduledAt <= addMinutes(now, DAY_MINUTES)) {
    const instant = addMinutes(scheduledAt, FOLLOW_UP_MINUTES);
    const currentDoses = excludeSupersededDoses(doses, instant);
    reminders.push({
      kind: 'followUp',
      instant,
      doses: excludeSnoozedDoses(currentDoses, instant),
    });
  }

  const snoozedDoses = doses.filter((dose) => dose.snoozedUntil);
  for (const [instant, group] of groupBy(snoozedDoses, (dose) => dose.snoozedUntil)) {
    reminders.push({ kind: 'snooze', instant, doses: excludeSupersededDoses(group, instant) });
  }

  return reminders
    .filter((reminder) => reminder.doses.length > 0)
    .map((reminder) => ({ id: getReminderId(reminder), ...reminder }));
}

/**
 * Plans the reminders of every profile.
 *
 * `medicines` are the active ones. `doseEvents` are the scheduled doses from yesterday on.
 * `undeliveredIds` holds the ids of the triggers that the system has not delivered. Such a reminder
 * stays planned after its time, because Android can deliver an alarm late.
 *
 * Returns:
 *   reminders         those to schedule, earliest first
 *   renewalInstant    the time of the first reminder that does not fit, or null when all fit; one of
 *                     maxTriggerCount is left free for a notice at that time
 *   elapsedReminders  those whose time has passed and whose doses are still unanswered
 */
export function planReminders({
  medicines,
  doseEvents,
  now,
  followUpRemindersOn,
  maxTriggerCount,
  undeliveredIds,
}) {
  const minGroupCount = maxTriggerCount + 1;
  const allReminders = sortBy(
    groupUnansweredDoses({ medicines, doseEvents, now, minGroupCount }).flatMap((doses) =>
      listGroupReminders(doses, { now, followUpRemindersOn }),
    ),
    ({ instant, id }) => `${instant}/${id}`,
  );
  const isElapsed = ({ id, instant }) => instant <= now && !undeliveredIds.has(id);
  const reminders = allReminders.filter((reminder) => !isElapsed(reminder));
  const elapsedReminders = allReminders.filter(isElapsed);

  if (reminders.length <= maxTriggerCount) {
    return { reminders, renewalInstant: null, elapsedReminders };
  }
  const lastIndex = maxTriggerCount - 1;
  return {
    reminders: reminders.slice(0, lastIndex),
    renewalInstant: reminders[lastIndex].instant,
    elapsedReminders,
  };
}
