// Replaces only Notifee's native module, so that its real JavaScript API and validators run.
// Import this file before anything that imports Notifee.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

const headlessTaskProviders = new Map();
AppRegistry.registerHeadlessTask = (name, provider) => headlessTaskProviders.set(name, provider);

export const notifeeModule = { ANDROID_API_LEVEL: 35, addListener() {}, removeListeners() {} };
NativeModules.NotifeeApiModule = notifeeModule;

export function setNotificationSettings({ authorizationStatus = 1, alarm = 1 } = {}) {
  notifeeModule.getNotificationSettings = async () => ({ authorizationStatus, android: { alarm } });
}

export function resetNotifeeModule() {
  const triggers = new Map();
  const createAsyncMock = (result) => jest.fn(async () => result);
  setNotificationSettings();
  Object.assign(notifeeModule, {
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger });
    }),
    getTriggerNotifications: async () => [...triggers.values()],
    cancelTriggerNotification: async (id) => triggers.delete(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => triggers.delete(id)),
    cancelTriggerNotifications: createAsyncMock(),
    createChannel: createAsyncMock(),
    displayNotification: createAsyncMock(),
    getDisplayedNotifications: createAsyncMock([]),
    getInitialNotification: createAsyncMock(null),
    isBatteryOptimizationEnabled: createAsyncMock(false),
    isChannelBlocked: createAsyncMock(false),
    openAlarmPermissionSettings: createAsyncMock(),
    openBatteryOptimizationSettings: createAsyncMock(),
    openNotificationSettings: createAsyncMock(),
    setNotificationCategories: createAsyncMock(),
  });
}

export function emitForegroundEvent(event) {
  DeviceEventEmitter.emit(EVENT_NAME, event);
}

/** On Android, resolves when the headless task ends. */
export async function emitBackgroundEvent(event) {
  if (Platform.OS === 'android') {
    await headlessTaskProviders.get(EVENT_NAME)()(event);
  } else {
    DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
  }
}
