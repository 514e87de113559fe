import { sortBy } from '../../src/domain/collections';

/**
 * An in-memory stand-in for src/native/notifications.js, for the preview and the tests. It starts
 * no timer: a trigger is delivered only by deliverDueTriggers.
 */
export function createFakeScheduler({ openSystemSettings = async () => {} } = {}) {
  const triggers = new Map();
  const displayedNotifications = new Map();
  const listeners = new Set();
  const system = {
    permission: 'allowed',
    /** The permission that results from the system's prompt. */
    promptResult: 'allowed',
    androidSettings: null,
    launchNotification: null,
  };
  let handleEvent = async () => {};
  let snapshot;

  function publishSnapshot() {
    snapshot = {
      ...system,
      triggers: sortBy(triggers.values(), (trigger) => trigger.timestamp),
      displayedNotifications: [...displayedNotifications.values()],
    };
    listeners.forEach((listener) => listener());
  }

  function setSystemState(changes) {
    Object.assign(system, changes);
    publishSnapshot();
  }

  async function displayNotification(notification) {
    if (system.permission === 'allowed') {
      displayedNotifications.set(notification.id, notification);
    }
    publishSnapshot();
  }

  async function cancelDisplayedNotification(id) {
    displayedNotifications.delete(id);
    publishSnapshot();
  }

  publishSnapshot();

  return {
    maxTriggerCount: 64,
    openSystemSettings,
    displayNotification,
    cancelDisplayedNotification,
    getSystemStatus: async () => ({
      permission: system.permission,
      androidSettings: system.androidSettings,
    }),
    requestPermission: async () => setSystemState({ permission: system.promptResult }),
    listTriggers: async () => snapshot.triggers,
    listDisplayedNotifications: async () => snapshot.displayedNotifications,
    getLaunchNotification: async () => system.launchNotification,

    async scheduleTriggers(newTriggers) {
      newTriggers.forEach((trigger) => triggers.set(trigger.id, trigger));
      publishSnapshot();
      return [];
    },
    async cancelTrigger(id) {
      triggers.delete(id);
      publishSnapshot();
    },
    setEventHandler(handler) {
      handleEvent = handler;
    },

    // For the preview panel and the tests: what the system or the user does on a phone.
    setSystemState,
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async deliverDueTriggers() {
      while (snapshot.triggers[0]?.timestamp <= Date.now()) {
        const [notification] = snapshot.triggers;
        triggers.delete(notification.id);
        await displayNotification(notification);
        await handleEvent({ type: 'delivery', notification });
      }
    },
    /** Presses the button with actionId, or else the notification itself. */
    async pressNotification(notification, actionId) {
      await cancelDisplayedNotification(notification.id);
      await handleEvent({ type: actionId ? 'action' : 'press', notification, actionId });
    },
  };
}
