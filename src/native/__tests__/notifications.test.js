import { Linking, Platform } from 'react-native';

import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifeeModule,
  resetNotifeeModule,
  setNotificationSettings,
} from '../../../test/fakes/fakeNotifeeModule';
import { notifications } from '../notifications';
import { getSystemStatus, scheduleTrigger, TRIGGER } from './notificationActions';

const { EventType, RepeatFrequency, TriggerType } = jest.requireActual('@notifee/react-native');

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
