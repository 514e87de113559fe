import { screen } from '@testing-library/react-native';

import { buildMedicine, buildProfile } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import {
  mountApp,
  openTab,
  pressButton,
  returnToForeground,
  runAndSettle,
} from '../../../../test/renderApp';
import { profilesApi } from '../../profiles/profiles.api';
import { createReminderApp } from './createReminderApp';

describe('opening the app', () => {
  it('rewrites every trigger at launch', async () => {
    const app = await createReminderApp();
    const scheduleTriggers = jest.spyOn(app.notifications, 'scheduleTriggers');

    await mountApp(app);

    expect(scheduleTriggers.mock.calls.flat(2)).toHaveLength(64);
  });

  it('rewrites every trigger on return to the foreground', async () => {
    const app = await createReminderApp();
    await mountApp(app);
    const scheduleTriggers = jest.spyOn(app.notifications, 'scheduleTriggers');

    await returnToForeground();

    expect(scheduleTriggers.mock.calls.flat(2)).toHaveLength(64);
  });

  it('does not request the permission', async () => {
    const app = await createReminderApp();
    app.notifications.setSystemState({ permission: 'notRequested' });

    await mountApp(app);

    expect(app.notifications.getSnapshot().permission).toBe('notRequested');
  });
});

describe('pressing a notification', () => {
  /** Sam is active. Dad's 23:00 reminder was delivered on Tuesday, and it is now Wednesday. */
  async function createAppWithReminder() {
    const app = await createReminderApp({
      profiles: [buildProfile(), buildProfile({ id: 'dad', name: 'Dad' })],
      medicines: [buildMedicine({ profileId: 'dad', schedules: [{ times: ['23:00'] }] })],
    });
    const notification = await app.deliverTriggersAt('2027-01-12T23:00');
    setSystemTime('2027-01-13T00:10');
    return { app, notification };
  }

  function expectTodayScreen(profileName, dateText) {
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(screen.getByRole('button', { name: `${profileName}, switch profile` })).toBeVisible();
    expect(screen.getByText(dateText)).toBeVisible();
  }

  it('opens its profile and day from another screen', async () => {
    const { app, notification } = await createAppWithReminder();
    await mountApp(app);
    await openTab('Settings');
    await pressButton(/Notifications/);

    await runAndSettle(() => app.notifications.pressNotification(notification));

    expectTodayScreen('Dad', 'Tuesday 12 January');
  });

  it('opens its profile and day when the event arrives before the UI', async () => {
    const { app, notification } = await createAppWithReminder();

    await app.notifications.pressNotification(notification);
    await mountApp(app);

    expectTodayScreen('Dad', 'Tuesday 12 January');
  });

  it('opens its profile and day when it is the launch notification', async () => {
    const { app, notification } = await createAppWithReminder();

    app.notifications.setSystemState({ launchNotification: notification });
    await mountApp(app);

    expectTodayScreen('Dad', 'Tuesday 12 January');
  });

  it('opens the current day when its profile was deleted', async () => {
    const { app, notification } = await createAppWithReminder();
    await app.runMutation(profilesApi.endpoints.deleteProfile, 'dad');

    await app.notifications.pressNotification(notification);
    await mountApp(app);

    expectTodayScreen('Sam', 'Wednesday 13 January');
  });
});
