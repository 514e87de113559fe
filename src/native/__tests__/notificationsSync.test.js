// The real store and handler over the real adapter, without any UI.
import { Platform } from 'react-native';

import { buildMedicine } from '../../../test/builders';
import { setSystemTime } from '../../../test/clock';
import { createTestApp } from '../../../test/createTestApp';
import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifeeModule,
  resetNotifeeModule,
} from '../../../test/fakes/fakeNotifeeModule';
import { registerNotificationHandler } from '../../features/reminders/notificationHandler';
import { syncReminders } from '../../features/reminders/reminderSync';
import { createStore } from '../../store/createStore';
import { settingsApi } from '../../store/settings.api';
import { notifications } from '../notifications';

const { EventType } = jest.requireActual('@notifee/react-native');

async function createSyncedApp() {
  resetNotifeeModule();
  const app = await createTestApp({ medicines: [buildMedicine()] });
  const services = { ...app.services, notifications };
  const store = createStore(services);
  await store.dispatch(syncReminders());
  notifeeModule.createTriggerNotification.mockClear();
  return { ...app, services, store };
}

it('fills the limit of 64 triggers on iOS and 50 on Android', async () => {
  await createSyncedApp();

  expect(await notifications.listTriggers()).toHaveLength(
    Platform.select({ ios: 64, android: 50 }),
  );
});

it('recognises the triggers that it reads back as unchanged', async () => {
  const { store } = await createSyncedApp();

  await store.dispatch(syncReminders());

  expect(notifeeModule.createTriggerNotification).not.toHaveBeenCalled();
});

it('overwrites every listed trigger under its own id in a full rewrite', async () => {
  const { store } = await createSyncedApp();
  const expectedIds = (await notifications.listTriggers()).map(({ id }) => id);

  await store.dispatch(syncReminders({ isFullRewrite: true }));

  const { calls } = notifeeModule.createTriggerNotification.mock;
  expect(calls.map(([{ id }]) => id)).toEqual(expectedIds);
});

it('cancels obsolete triggers by id rather than all at once', async () => {
  const { store } = await createSyncedApp();

  await store.dispatch(
    settingsApi.endpoints.updateSettings.initiate({ followUpRemindersOn: false }),
  );
  await store.dispatch(syncReminders());

  expect((await notifications.listTriggers()).map(({ kind }) => kind)).not.toContain('followUp');
  expect(notifeeModule.cancelTriggerNotifications).not.toHaveBeenCalled();
});

it('records one dose when an action reaches both the background and the foreground handler', async () => {
  const { services, store, readRecords } = await createSyncedApp();
  registerNotificationHandler(services, store);
  const [{ notification }] = await notifeeModule.getTriggerNotifications();
  const event = {
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: 'taken' } },
  };
  setSystemTime('2027-01-12T20:01');

  emitForegroundEvent(event);
  await emitBackgroundEvent(event);
  await jest.advanceTimersByTimeAsync(0);

  const { doseEvents } = await readRecords();
  expect(doseEvents.map((dose) => dose.takenLocalDateTime)).toEqual([null, '2027-01-12T20:01']);
  expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
});
