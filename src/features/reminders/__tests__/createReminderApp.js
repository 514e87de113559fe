import { buildMedicine } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { createTestApp } from '../../../../test/createTestApp';
import { toLocalDateTime } from '../../../domain/time';
import { dosesApi } from '../../doses/doses.api';
import { registerNotificationHandler } from '../notificationHandler';

/**
 * Extends createTestApp with the notification handler, today's doses and a first sync, without any
 * UI. By default it is 07:00, and Sam takes Metformin at 08:00 and 20:00.
 */
export async function createReminderApp({ startTime = '2027-01-12T07:00', ...options } = {}) {
  setSystemTime(startTime);
  const app = await createTestApp({ medicines: [buildMedicine()], ...options });
  const { notifications } = app.services;
  registerNotificationHandler(app.services, app.store);

  /** Also waits for the sync that the mutation causes, if it causes one. */
  async function runMutation(endpoint, argument) {
    const result = await app.callEndpoint(endpoint, argument);
    await jest.advanceTimersByTimeAsync(0);
    return result;
  }

  await runMutation(dosesApi.endpoints.refreshDoseEvents);

  return {
    ...app,
    notifications,
    runMutation,
    listTriggers: () => notifications.getSnapshot().triggers,
    listDisplayed: () => notifications.getSnapshot().displayedNotifications,

    listTriggerTimes: (kind) =>
      notifications
        .getSnapshot()
        .triggers.filter((trigger) => trigger.kind === kind)
        .map((trigger) => toLocalDateTime(trigger.timestamp)),

    async listDoseStatuses() {
      const { doseEvents } = await app.readRecords();
      return doseEvents.map((dose) => dose.status);
    },

    /** Records the earliest stored dose as a screen would. */
    async takeFirstDose() {
      const { doseEvents } = await app.readRecords();
      return runMutation(dosesApi.endpoints.markDosesTaken, { doseEventIds: [doseEvents[0].id] });
    },

    /** Sets the clock, delivers what is due and resolves with the last displayed notification. */
    async deliverTriggersAt(localDateTime) {
      setSystemTime(localDateTime);
      await notifications.deliverDueTriggers();
      return notifications.getSnapshot().displayedNotifications.at(-1);
    },
  };
}
