import { screen } from '@testing-library/react-native';

import { buildMedicine } from '../builders';
import { openMedicineForm } from '../cabinetActions';
import { createTestApp } from '../createTestApp';
import { mountApp, openTab, pressButton, pressControl, returnToForeground } from '../renderApp';

const BANNER_TEXT = 'Notifications are turned off for Yarrow. You can still log doses.';

async function enableReminders(permission = 'denied') {
  const app = await createTestApp({
    medicines: [buildMedicine({ schedules: [{ times: ['08:00'], remindersOn: false }] })],
  });
  app.services.notifications.setSystemState({ permission, promptResult: 'denied' });
  jest.spyOn(app.services.notifications, 'requestPermission');
  await mountApp(app);
  await openMedicineForm('Metformin');
  await pressControl('switch', 'Reminders');
  return app;
}

async function saveAndOpenToday() {
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Today');
}

describe('acceptance check 10: reminder permission denied', () => {
  it('explains the denial in the form', async () => {
    await enableReminders();

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  it('still saves the medicine', async () => {
    const app = await enableReminders();

    await pressButton('Save');

    expect((await app.readRecords()).schedules).toMatchObject([{ remindersOn: true }]);
  });

  it('asks the system only once', async () => {
    const app = await enableReminders('notRequested');

    await pressButton('Save');

    expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('links to the system settings from Today', async () => {
    const app = await enableReminders();
    await saveAndOpenToday();

    await pressButton('Open settings');

    expect(app.services.notifications.openSystemSettings).toHaveBeenCalledWith('notifications');
  });

  it('still logs a dose', async () => {
    const app = await enableReminders();
    await saveAndOpenToday();

    await pressButton(/^Metformin/);

    expect((await app.readRecords()).doseEvents).toMatchObject([{ status: 'taken' }]);
  });

  it('removes the banner when the permission returns', async () => {
    const app = await enableReminders();

    app.services.notifications.setSystemState({ permission: 'allowed' });
    await returnToForeground();

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});
