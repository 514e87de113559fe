import { existsSync } from 'node:fs';
import path from 'node:path';

import { Linking, Platform } from 'react-native';

import appConfig from '../../../app.json';
import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifeeModule,
  resetNotifeeModule,
  setNotificationSettings,
} from '../../../test/fakes/fakeNotifeeModule';
import { notifications } from '../notifications';

const { AlarmType, AndroidImportance, EventType, RepeatFrequency, TriggerType } =
  jest.requireActual('@notifee/react-native');

const TRIGGER = {
  id: 'dose/sam/2027-01-12T20:00',
  kind: 'dose',
  title: 'Time for Sam’s medicine',
  body: '1 medicine due at 20:00',
  timestamp: Date.parse('2027-01-12T20:00:00Z'),
  hasActions: true,
};

/** Resolves with what the native module received, after Notifee's validation. */
async function scheduleTrigger(overrides) {
  await notifications.scheduleTriggers([{ ...TRIGGER, ...overrides }]);
  const [notification, trigger] = notifeeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function getSystemStatus(wasPermissionRequested = true) {
  return notifications.getSystemStatus({ wasPermissionRequested });
}

beforeEach(resetNotifeeModule);

describe('triggers', () => {
  it('creates a one-shot trigger at the timestamp', async () => {
    const { trigger } = await scheduleTrigger();

    expect(trigger).toMatchObject({
      type: TriggerType.TIMESTAMP,
      timestamp: TRIGGER.timestamp,
      repeatFrequency: RepeatFrequency.NONE,
    });
  });

  it('moves a timestamp that Notifee would reject 3 seconds into the future', async () => {
    const { trigger } = await scheduleTrigger({ timestamp: Date.now() });

    expect(trigger.timestamp).toBe(Date.parse('2027-01-12T09:00:03Z'));
  });

  it('schedules the remaining triggers after one throws', async () => {
    const failedIds = await notifications.scheduleTriggers([{ ...TRIGGER, id: '' }, TRIGGER]);

    expect(failedIds).toEqual(['']);
    expect(await notifications.listTriggers()).toEqual([TRIGGER]);
  });

  it('escapes markup only on Android, which parses it', async () => {
    const { notification } = await scheduleTrigger({ title: '<b>Al</b>', body: 'A & B\nC' });

    expect(notification).toMatchObject(
      Platform.select({
        android: { title: '&lt;b&gt;Al&lt;/b&gt;', body: 'A &amp; B<br>C' },
        ios: { title: '<b>Al</b>', body: 'A & B\nC' },
      }),
    );
  });

  it('lists only the displayed notifications that the app posted', async () => {
    const { notification } = await scheduleTrigger();
    notifeeModule.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: '2147483647' } },
      { notification },
    ]);

    expect(await notifications.listDisplayedNotifications()).toEqual([TRIGGER]);
  });

  it('displays a notice without buttons', async () => {
    await notifications.displayNotification({ id: 'notice', title: 'Title', body: 'Body' });

    const [{ android, ios }] = notifeeModule.displayNotification.mock.lastCall;
    expect(android?.actions ?? ios?.categoryId).toBeUndefined();
  });
});

describe('permission', () => {
  it.each([
    [-1, 'notRequested'],
    [0, 'denied'],
    [1, 'allowed'],
    [2, 'allowed'],
  ])('maps authorizationStatus %i to %s', async (authorizationStatus, expectedPermission) => {
    setNotificationSettings({ authorizationStatus });

    expect((await getSystemStatus()).permission).toBe(expectedPermission);
  });

  it('reads a denial before any request as not requested only on Android', async () => {
    setNotificationSettings({ authorizationStatus: 0 });

    expect((await getSystemStatus(false)).permission).toBe(
      Platform.select({ android: 'notRequested', ios: 'denied' }),
    );
  });

  it('opens the system page that holds the notification permission', async () => {
    const openAppSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await notifications.openSystemSettings('notifications');

    expect(
      Platform.select({ android: notifeeModule.openNotificationSettings, ios: openAppSettings }),
    ).toHaveBeenCalledTimes(1);
  });
});

describe('events', () => {
  const handleEvent = jest.fn();
  beforeAll(() => notifications.setEventHandler(handleEvent));
  beforeEach(() => handleEvent.mockClear());

  it.each([
    ['press', emitForegroundEvent, EventType.PRESS, 'default'],
    ['action', emitBackgroundEvent, EventType.ACTION_PRESS, 'taken'],
    ['delivery', emitBackgroundEvent, EventType.DELIVERED, undefined],
  ])('forwards the %s event', async (expectedType, emitEvent, type, actionId) => {
    const { notification } = await scheduleTrigger();

    await emitEvent({ type, detail: { notification, pressAction: actionId && { id: actionId } } });

    expect(handleEvent.mock.calls).toEqual([
      [{ type: expectedType, notification: TRIGGER, actionId }],
    ]);
  });

  it('ignores the event that its own scheduling causes', async () => {
    const { notification } = await scheduleTrigger();

    await emitBackgroundEvent({
      type: EventType.TRIGGER_NOTIFICATION_CREATED,
      detail: { notification },
    });

    expect(handleEvent).not.toHaveBeenCalled();
  });

  it.each([
    ['returns the notification that a press launched the app with', 'default', TRIGGER],
    ['does not repeat an action as the launch notification', 'snooze', null],
  ])('%s', async (_title, id, expectedNotification) => {
    const { notification } = await scheduleTrigger();
    notifeeModule.getInitialNotification.mockResolvedValue({ notification, pressAction: { id } });

    expect(await notifications.getLaunchNotification()).toEqual(expectedNotification);
  });
});

if (Platform.OS === 'android') {
  describe('Android', () => {
    it.each([
      [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
      [0, 'SET_AND_ALLOW_WHILE_IDLE'],
    ])('with the exact alarm setting %i uses %s', async (alarm, expectedType) => {
      setNotificationSettings({ alarm });

      const { trigger } = await scheduleTrigger();

      expect(trigger.alarmManager).toEqual({ type: AlarmType[expectedType] });
    });

    it('reports the exact alarm and battery settings', async () => {
      setNotificationSettings({ alarm: 0 });
      notifeeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);

      expect((await getSystemStatus()).androidSettings).toEqual({
        areExactAlarmsAllowed: false,
        isBatteryOptimized: true,
      });
    });

    it.each([
      ['alarms', 'openAlarmPermissionSettings'],
      ['battery', 'openBatteryOptimizationSettings'],
    ])('opens the %s page', async (page, methodName) => {
      await notifications.openSystemSettings(page);

      expect(notifeeModule[methodName]).toHaveBeenCalledTimes(1);
    });

    it('reads a blocked channel as denied', async () => {
      notifeeModule.isChannelBlocked.mockResolvedValue(true);

      expect((await getSystemStatus()).permission).toBe('denied');
    });

    it('posts to a channel with sound and high importance', async () => {
      const { notification } = await scheduleTrigger();

      expect(notifeeModule.createChannel.mock.lastCall[0]).toMatchObject({
        id: notification.android.channelId,
        sound: 'default',
        importance: AndroidImportance.HIGH,
      });
    });

    it('launches the app on a press', async () => {
      const { notification } = await scheduleTrigger();

      expect(notification.android.pressAction).toEqual({
        id: 'default',
        launchActivity: 'default',
      });
    });

    it('has three buttons that do not launch the app', async () => {
      const { notification } = await scheduleTrigger();

      expect(notification.android.actions).toEqual([
        { title: 'Taken', pressAction: { id: 'taken' } },
        { title: 'Snooze 10 min', pressAction: { id: 'snooze' } },
        { title: 'Skip', pressAction: { id: 'skip' } },
      ]);
    });

    it('gives Gradle a repository that holds Notifee’s core library', () => {
      const [, { android }] = appConfig.expo.plugins.find(
        ([name]) => name === 'expo-build-properties',
      );

      const libraryPath = path.resolve(
        'android/app',
        android.extraMavenRepos[0],
        'app/notifee/core',
      );
      expect(existsSync(libraryPath)).toBe(true);
    });

    it('uses the monochrome icon', async () => {
      const { notification } = await scheduleTrigger();

      expect(notification.android.smallIcon).toBe('notification_icon');
    });
  });
} else {
  describe('iOS', () => {
    it('is time sensitive and has a sound', async () => {
      const { notification } = await scheduleTrigger();

      expect(notification.ios).toMatchObject({
        sound: 'default',
        interruptionLevel: 'timeSensitive',
      });
    });

    it('has the time-sensitive entitlement', () => {
      expect(appConfig.expo.ios.entitlements).toMatchObject({
        'com.apple.developer.usernotifications.time-sensitive': true,
      });
    });

    it('registers the category of its buttons before scheduling', async () => {
      const { notification } = await scheduleTrigger();

      const { setNotificationCategories, createTriggerNotification } = notifeeModule;
      expect(setNotificationCategories.mock.lastCall[0]).toMatchObject([
        {
          id: notification.ios.categoryId,
          actions: [{ id: 'taken' }, { id: 'snooze' }, { id: 'skip' }],
        },
      ]);
      expect(setNotificationCategories.mock.invocationCallOrder[0]).toBeLessThan(
        createTriggerNotification.mock.invocationCallOrder[0],
      );
    });
  });
}
