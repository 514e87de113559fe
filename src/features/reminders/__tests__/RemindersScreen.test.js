import { screen } from '@testing-library/react-native';

import { buildMedicine } from '../../../../test/builders';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
} from '../../../../test/renderApp';

async function renderSettings(systemState) {
  const { services } = await renderApp({ medicines: [buildMedicine()] });
  services.notifications.setSystemState(systemState);
  await returnToForeground();
  await openTab('Settings');
  return services.notifications;
}

async function renderRemindersScreen(systemState) {
  const notifications = await renderSettings(systemState);
  await pressButton(/Notifications/);
  return notifications;
}

const ANDROID_DEFAULTS = {
  androidSettings: { areExactAlarmsAllowed: false, isBatteryOptimized: true },
};

describe('the row in Settings', () => {
  it('shows the date through which reminders are set', async () => {
    await renderSettings();

    expect(screen.getByText('Set until 11 February')).toBeVisible();
  });

  it.each([
    ['Allowed', { permission: 'allowed' }],
    ['Blocked', { permission: 'denied' }],
    ['Not set up', { permission: 'notRequested' }],
    ['May be late', ANDROID_DEFAULTS],
  ])('shows the status %s', async (expectedLabel, systemState) => {
    await renderSettings(systemState);

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });
});

describe('the Reminders screen', () => {
  it('previews the medicine details once they are turned on', async () => {
    await renderRemindersScreen();

    await pressControl('switch', 'Show medicine details');

    expect(screen.getByText('1 medicine due at 20:00 Metformin 500 mg · 1 tablet')).toBeVisible();
  });

  it('cancels the follow-ups when they are turned off', async () => {
    const notifications = await renderRemindersScreen();

    await pressControl('switch', 'Remind again');

    expect((await notifications.listTriggers()).map(({ kind }) => kind)).not.toContain('followUp');
  });

  it('schedules a test reminder 5 seconds ahead', async () => {
    const notifications = await renderRemindersScreen();

    await pressButton('Send a test reminder');

    expect((await notifications.listTriggers())[0]).toMatchObject({
      title: 'Test reminder',
      timestamp: Date.parse('2027-01-12T09:00:05Z'),
    });
  });

  it.each([
    [/Exact alarms/, 'alarms'],
    [/Battery optimisation/, 'battery'],
  ])('opens the system page of the Android row %s', async (name, expectedPage) => {
    const notifications = await renderRemindersScreen(ANDROID_DEFAULTS);

    await pressButton(name);

    expect(notifications.openSystemSettings).toHaveBeenCalledWith(expectedPage);
  });

  it('requests a permission that was never requested', async () => {
    await renderRemindersScreen({ permission: 'notRequested' });

    await pressButton('Allow notifications');

    expect(screen.getByText('Reminders are on')).toBeVisible();
  });

  it('reports a trigger that the system refused until a retry succeeds', async () => {
    const notifications = await renderRemindersScreen();
    const scheduleTriggers = jest
      .spyOn(notifications, 'scheduleTriggers')
      .mockResolvedValue(['renewal']);

    await returnToForeground();
    expect(screen.getByText('Some reminders aren’t set')).toBeVisible();

    scheduleTriggers.mockRestore();
    await pressButton('Try again');
    expect(screen.getByText('Reminders are on')).toBeVisible();
  });
});

it('offers the exact alarm setting on Today while it is off', async () => {
  const notifications = await renderSettings(ANDROID_DEFAULTS);
  await openTab('Today');

  await pressButton('Allow alarms');

  expect(notifications.openSystemSettings).toHaveBeenCalledWith('alarms');
});
