// The only module that imports Notifee. src/domain/reminderNotifications.js defines a notification.
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { escapeHtml } from '../domain/html';
import { REMINDER_ACTIONS } from '../domain/reminderActions';
import { lightTheme } from '../styles/theme';

const IS_ANDROID = Platform.OS === 'android';
const CATEGORY_ID = 'dose';
const DEFAULT_ACTION_ID = 'default';
// Notifee throws for a timestamp that is not in the future, and iOS drops its milliseconds.
const TRIGGER_MARGIN_MS = 3000;

// Android fixes the sound and the importance at creation: changing either needs a new id.
const CHANNEL = {
  id: 'dose-reminders',
  name: 'Dose reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const EVENT_TYPES = {
  [EventType.PRESS]: 'press',
  [EventType.ACTION_PRESS]: 'action',
  [EventType.DELIVERED]: 'delivery',
};

const SETTINGS_PAGES = {
  notifications: () => (IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings()),
  alarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

/** Android parses a notification's text as HTML. */
function encodeText(text) {
  return IS_ANDROID ? escapeHtml(text).replace(/\n/g, '<br>') : text;
}

function serializeNotification(notification) {
  const { id, title, body, hasActions } = notification;
  const actions = hasActions ? REMINDER_ACTIONS : [];
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    // One string returns from both platforms unchanged, so the sync can compare it.
    data: { json: JSON.stringify(notification) },
    android: {
      channelId: CHANNEL.id,
      category: AndroidCategory.REMINDER,
      // Android 7 has no channels and reads these two from the notification.
      importance: CHANNEL.importance,
      sound: CHANNEL.sound,
      smallIcon: 'notification_icon',
      color: lightTheme.colors.brand,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      pressAction: { id: DEFAULT_ACTION_ID },
      actions: actions.map((action) => ({ title: action.title, pressAction: { id: action.id } })),
    },
    ios: {
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      ...(hasActions && { categoryId: CATEGORY_ID }),
    },
  };
}

function parseNotification({ id, data }) {
  return data?.json ? JSON.parse(data.json) : { id };
}

async function registerChannelAndCategory() {
  await notifee.createChannel(CHANNEL);
  await notifee.setNotificationCategories([{ id: CATEGORY_ID, actions: REMINDER_ACTIONS }]);
}

function areExactAlarmsAllowed(settings) {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function getPermission({ authorizationStatus }, wasPermissionRequested) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'notRequested';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android also reports DENIED before the first request.
    return IS_ANDROID && !wasPermissionRequested ? 'notRequested' : 'denied';
  }
  return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'allowed';
}

export const notifications = {
  maxTriggerCount: IS_ANDROID ? 50 : 64,

  async getSystemStatus({ wasPermissionRequested }) {
    const settings = await notifee.getNotificationSettings();
    return {
      permission: await getPermission(settings, wasPermissionRequested),
      androidSettings: IS_ANDROID
        ? {
            areExactAlarmsAllowed: areExactAlarmsAllowed(settings),
            isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
          }
        : null,
    };
  },

  requestPermission: () => notifee.requestPermission(),
  openSystemSettings: (page) => SETTINGS_PAGES[page](),

  /** Creates or overwrites each trigger by id. Resolves with the ids of those that failed. */
  async scheduleTriggers(triggers) {
    await registerChannelAndCategory();
    // Without the permission, an exact trigger reports success and sets no alarm.
    const alarmType = areExactAlarmsAllowed(await notifee.getNotificationSettings())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

    const failedIds = [];
    for (const trigger of triggers) {
      try {
        await notifee.createTriggerNotification(serializeNotification(trigger), {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(trigger.timestamp, Date.now() + TRIGGER_MARGIN_MS),
          alarmManager: { type: alarmType },
        });
      } catch {
        failedIds.push(trigger.id);
      }
    }
    return failedIds;
  },

  async displayNotification(notification) {
    await registerChannelAndCategory();
    await notifee.displayNotification(serializeNotification(notification));
  },

  async listTriggers() {
    const items = await notifee.getTriggerNotifications();
    return items.map((item) => parseNotification(item.notification));
  },

  /** Omits what the app did not post: cancelling Android's own group summary clears the group. */
  async listDisplayedNotifications() {
    const items = await notifee.getDisplayedNotifications();
    return items.map((item) => parseNotification(item.notification)).filter(({ kind }) => kind);
  },

  cancelTrigger: async (id) => notifee.cancelTriggerNotification(id),
  cancelDisplayedNotification: async (id) => notifee.cancelDisplayedNotification(id),

  /** `handleEvent` receives `{ type: 'press' | 'action' | 'delivery', notification, actionId }`. */
  setEventHandler(handleEvent) {
    async function forwardEvent({ type, detail }) {
      if (EVENT_TYPES[type]) {
        await handleEvent({
          type: EVENT_TYPES[type],
          notification: parseNotification(detail.notification),
          actionId: detail.pressAction?.id,
        });
      }
    }
    notifee.onBackgroundEvent(forwardEvent);
    notifee.onForegroundEvent(forwardEvent);
  },

  /** The notification whose press launched the app, or null. Actions reach the event handler. */
  async getLaunchNotification() {
    const initial = await notifee.getInitialNotification();
    const isPress = initial && (initial.pressAction?.id ?? DEFAULT_ACTION_ID) === DEFAULT_ACTION_ID;
    return isPress ? parseNotification(initial.notification) : null;
  },
};
