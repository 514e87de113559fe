import { existsSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../../app.json';
import {
  notifeeModule,
  resetNotifeeModule,
  setNotificationSettings,
} from '../../../test/fakes/fakeNotifeeModule';
import { notifications } from '../notifications';
import { getSystemStatus, scheduleTrigger } from './notificationActions';

const { AlarmType, AndroidImportance } = jest.requireActual('@notifee/react-native');

beforeEach(resetNotifeeModule);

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
  const [, { android }] = appConfig.expo.plugins.find(([name]) => name === 'expo-build-properties');

  const libraryPath = path.resolve('android/app', android.extraMavenRepos[0], 'app/notifee/core');
  expect(existsSync(libraryPath)).toBe(true);
});

it('uses the monochrome icon', async () => {
  const { notification } = await scheduleTrigger();

  expect(notification.android.smallIcon).toBe('notification_icon');
});
