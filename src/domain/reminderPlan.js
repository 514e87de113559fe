// A reminder is `{ id, kind, instant, doses }`. `kind` is 'dose', 'followUp' or 'snooze', and
// `doses` share one profile and one scheduledLocalDateTime.
import { groupBy, sortBy } from './collections';
import { getMissedDeadline } from './doseEvent';
import { groupUnansweredDoses } from './reminderDoses';
import { addMinutes, DAY_MINUTES, getLaterValue, toInstant, toLocalDateTime } from './time';

export const FOLLOW_UP_MINUTES = 30;

function createReminder(kind, instant, doses) {
  const [{ medicine, scheduledLocalDateTime }] = doses;
  const id = `${kind}/${medicine.profileId}/${scheduledLocalDateTime}`;
  // The doses of one group can be snoozed separately and repeatedly.
  return { id: kind === 'snooze' ? `${id}/${instant}` : id, kind, instant, doses };
}

// Asking for a dose once the medicine's next one is due would prompt a double dose.
function isSuperseded({ nextLocalDateTime }, localDateTime) {
  return nextLocalDateTime !== null && nextLocalDateTime <= localDateTime;
}

function isSnoozed({ snoozedUntil }, instant) {
  return snoozedUntil !== null && snoozedUntil >= instant;
}

function listGroupReminders(doses, { now, followUpRemindersOn }) {
  const scheduledAt = toInstant(doses[0].scheduledLocalDateTime);
  if (getMissedDeadline(scheduledAt) <= now) {
    return [];
  }

  const reminders = [];
  function addReminder(kind, instant, deliveryInstant) {
    const localDateTime = toLocalDateTime(deliveryInstant);
    const includedDoses = doses.filter(
      (dose) => !isSnoozed(dose, instant) && !isSuperseded(dose, localDateTime),
    );
    if (includedDoses.length > 0) {
      reminders.push(createReminder(kind, instant, includedDoses));
    }
  }

  addReminder('dose', scheduledAt, now);

  const followUpAt = addMinutes(scheduledAt, FOLLOW_UP_MINUTES);
  if (followUpRemindersOn && scheduledAt <= addMinutes(now, DAY_MINUTES)) {
    addReminder('followUp', followUpAt, getLaterValue(followUpAt, now));
  }

  const snoozedDoses = doses.filter((dose) => dose.snoozedUntil);
  for (const [instant, group] of groupBy(snoozedDoses, (dose) => dose.snoozedUntil)) {
    reminders.push(createReminder('snooze', instant, group));
  }
  return reminders;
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
