import appConfig from '../../../app.json';
import { notifeeModule, resetNotifeeModule } from '../../../test/fakes/fakeNotifeeModule';
import { scheduleTrigger } from './notificationActions';

beforeEach(resetNotifeeModule);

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
