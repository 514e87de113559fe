import { listCurrentDoseEvents } from '../../db/doseEventRepository';
import { listActiveMedicines } from '../../db/reminderRepository';
import { getSettings } from '../../db/settingsRepository';
import { createFormatter } from '../../domain/formatter';
import { planReminderChanges } from '../../domain/reminderChanges';
import { createTestTrigger } from '../../domain/reminderNotifications';
import { addDays, toLocalDate } from '../../domain/time';

/** At most four statements, whatever the number of records. */
async function loadRecords(database, now) {
  return {
    settings: await getSettings(database),
    medicines: await listActiveMedicines(database),
    doseEvents: await listCurrentDoseEvents(database, addDays(toLocalDate(now), -1)),
  };
}

/** Returns the result of planReminderChanges, with `settings`. Locks the database only to read. */
export async function loadReminderChanges({ connection, services }, { includesTest }) {
  const { device, notifications } = services;
  // Listed first, so that no notification is judged against records that are older than it.
  const [storedTriggers, displayedNotifications] = await Promise.all([
    notifications.listTriggers(),
    notifications.listDisplayedNotifications(),
  ]);
  const now = new Date().toISOString();
  const records = await connection.runExclusive((database) => loadRecords(database, now));

  const changes = planReminderChanges(records, {
    storedTriggers,
    displayedNotifications,
    testTrigger: includesTest
      ? createTestTrigger(now)
      : storedTriggers.find((trigger) => trigger.kind === 'test'),
    maxTriggerCount: notifications.maxTriggerCount,
    formatter: createFormatter(device.getLocale()),
    now,
  });
  return { ...changes, settings: records.settings };
}

/** Attempts every write even when some fail. Resolves with true when all succeeded. */
export async function applyReminderChanges(notifications, changes, { isFullRewrite }) {
  // Cancelled first, so that the number of triggers never exceeds the system's limit.
  const cancelResults = await Promise.allSettled([
    ...changes.obsoleteTriggerIds.map((id) => notifications.cancelTrigger(id)),
    ...changes.outdatedNotificationIds.map((id) => notifications.cancelDisplayedNotification(id)),
  ]);
  const failedIds = await notifications.scheduleTriggers(
    isFullRewrite ? changes.triggers : changes.changedTriggers,
  );
  return failedIds.length === 0 && cancelResults.every(({ status }) => status === 'fulfilled');
}
