import {
  createFirstProfile,
  getControl,
  openTab,
  pressButton,
  waitForText,
} from '../support/actions';

/** Changes the fake scheduler as the system settings would, then returns to the app. */
function setSystemState(page, systemState) {
  return page.evaluate((changes) => {
    globalThis.devServices.notifications.setSystemState(changes);
    document.dispatchEvent(new Event('visibilitychange'));
  }, systemState);
}

async function openReminders(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Notifications/);
}

async function openMedicineForm(page) {
  await openTab(page, 'Cabinet');
  await pressButton(page, 'Add medicine');
  await getControl(page, 'button', 'Open settings').scrollIntoViewIfNeeded();
}

async function showMedicineDetails(page) {
  await openReminders(page);
  await getControl(page, 'switch', 'Show medicine details').click();
  await waitForText(page, /not recorded yet\sMetformin/);
}

function createScene(name, systemState, openScreen) {
  return {
    name,
    sample: 'household',
    async prepare(page) {
      await setSystemState(page, systemState);
      await openScreen?.(page);
    },
  };
}

const ANDROID_DEFAULTS = { areExactAlarmsAllowed: false, isBatteryOptimized: true };
const ANDROID_UNRESTRICTED = { areExactAlarmsAllowed: true, isBatteryOptimized: false };

export const reminderScenes = [
  createScene('reminders-allowed', { permission: 'allowed' }, openReminders),
  createScene('reminders-details', { permission: 'allowed' }, showMedicineDetails),
  createScene('reminders-denied', { permission: 'denied' }, openReminders),
  createScene('reminders-not-requested', { permission: 'notRequested' }, openReminders),
  createScene('reminders-android-defaults', { androidSettings: ANDROID_DEFAULTS }, openReminders),
  createScene(
    'reminders-android-unrestricted',
    { androidSettings: ANDROID_UNRESTRICTED },
    openReminders,
  ),
  createScene('reminders-today-denied', { permission: 'denied' }),
  createScene('reminders-today-not-requested', { permission: 'notRequested' }),
  createScene('reminders-form-denied', { permission: 'denied' }, openMedicineForm),
  {
    name: 'reminders-empty',
    async prepare(page) {
      await createFirstProfile(page);
      await openReminders(page);
    },
  },
];
