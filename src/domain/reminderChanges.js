import { indexById } from './collections';
import { isRecordedDose } from './doseEvent';
import {
  createReminderTrigger,
  createRenewalTrigger,
  getInstructionKey,
} from './reminderNotifications';
import { planReminders } from './reminderPlan';

function hasUnrecordedDose({ medicineIds, scheduledLocalDateTime }, { medicines, doseEvents }) {
  const recordedMedicineIds = doseEvents
    .filter((dose) => dose.scheduledLocalDateTime === scheduledLocalDateTime)
    .filter(isRecordedDose)
    .map((dose) => dose.medicineId);
  return medicines.some(({ id }) => medicineIds.includes(id) && !recordedMedicineIds.includes(id));
}

function listOutdatedNotifications(displayedNotifications, elapsedTriggers, records) {
  const currentKeys = new Set(elapsedTriggers.map(getInstructionKey));
  return displayedNotifications.filter((notification) => {
    switch (notification.kind) {
      case 'test':
        return false;
      case 'notice':
        return !hasUnrecordedDose(notification.target, records);
      default:
        // A reminder that still listed a recorded dose or an old amount could cause a wrong dose.
        return !currentKeys.has(getInstructionKey(notification));
    }
  });
}

/**
 * Compares the planned reminders with what the system holds.
 *
 * `records` is `{ settings, medicines, doseEvents }`. `testTrigger` is optional.
 * Returns every planned trigger, those that are new or changed, and the ids to cancel.
 */
export function planReminderChanges(
  records,
  { storedTriggers, displayedNotifications, testTrigger, maxTriggerCount, formatter, now },
) {
  const { settings, medicines, doseEvents } = records;
  const displayedById = indexById(displayedNotifications);
  const storedIds = storedTriggers.map((trigger) => trigger.id);
  const { reminders, renewalInstant, elapsedReminders } = planReminders({
    medicines,
    doseEvents,
    now,
    followUpRemindersOn: settings.followUpRemindersOn,
    maxTriggerCount: testTrigger ? maxTriggerCount - 1 : maxTriggerCount,
    undeliveredIds: new Set(storedIds.filter((id) => !displayedById.has(id))),
  });

  const toTrigger = (reminder) =>
    createReminderTrigger(reminder, { formatter, hasDetails: settings.reminderDetailsOn });
  const triggers = [
    testTrigger,
    ...reminders.map(toTrigger),
    renewalInstant && createRenewalTrigger(renewalInstant),
  ].filter(Boolean);

  const triggersById = indexById(triggers);
  const storedJson = new Set(storedTriggers.map((trigger) => JSON.stringify(trigger)));
  return {
    triggers,
    changedTriggers: triggers.filter((trigger) => !storedJson.has(JSON.stringify(trigger))),
    obsoleteTriggerIds: storedIds.filter((id) => !triggersById.has(id)),
    outdatedNotificationIds: listOutdatedNotifications(
      displayedNotifications,
      elapsedReminders.map(toTrigger),
      records,
    ).map((notification) => notification.id),
  };
}
