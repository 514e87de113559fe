// Runs without React when the app is closed.
import { isRecordedDose } from '../../domain/doseEvent';
import { getWarningTitle } from '../../domain/doseWarnings';
import { createFormatter } from '../../domain/formatter';
import { isActionExpired } from '../../domain/reminderActions';
import { createActionNotice } from '../../domain/reminderNotifications';
import { dosesApi } from '../doses/doses.api';
import { remindersApi } from './reminders.api';
import { setPressedNotification } from './reminders.slice';
import { syncReminders } from './reminderSync';

const ACTIONS = {
  taken: { endpoint: dosesApi.endpoints.markDosesTaken, outcome: 'recorded as taken' },
  skip: { endpoint: dosesApi.endpoints.markDosesSkipped, outcome: 'recorded as skipped' },
  snooze: { endpoint: remindersApi.endpoints.snoozeDoses, outcome: 'snoozed' },
};

function getNoticeTitle(unconfirmedDoses, expiredDoses) {
  if (unconfirmedDoses.length > 0) {
    return getWarningTitle(unconfirmedDoses.flatMap((dose) => dose.warnings));
  }
  return expiredDoses.length > 0 ? 'That reminder was too old' : 'That reminder has changed';
}

/** Resolves with `{ title, medicineIds }` for the doses that the action could not be applied to. */
async function applyAction(dispatch, actionId, target) {
  const mutate = (endpoint, argument) =>
    dispatch(endpoint.initiate(argument, { track: false })).unwrap();
  const listTargetDoses = () =>
    dispatch(
      remindersApi.endpoints.listTargetDoses.initiate(target, {
        forceRefetch: true,
        subscribe: false,
      }),
    ).unwrap();

  await mutate(dosesApi.endpoints.refreshDoseEvents);
  const now = new Date().toISOString();
  const doseEvents = (await listTargetDoses()).filter((dose) => !isRecordedDose(dose));
  const expiredDoses = doseEvents.filter((dose) => isActionExpired(actionId, dose, now));
  const doseEventIds = doseEvents
    .filter((dose) => !expiredDoses.includes(dose))
    .map((dose) => dose.id);
  const result = await mutate(ACTIONS[actionId].endpoint, { doseEventIds });
  const unconfirmedDoses = result?.unconfirmedDoses ?? [];

  // Read again, because an import can move a dose to another time until the write has the lock.
  const storedMedicineIds = (await listTargetDoses()).map((dose) => dose.medicineId);
  return {
    title: getNoticeTitle(unconfirmedDoses, expiredDoses),
    medicineIds: [
      ...unconfirmedDoses.map(({ medicine }) => medicine.id),
      ...expiredDoses.map((dose) => dose.medicineId),
      ...target.medicineIds.filter((id) => !storedMedicineIds.includes(id)),
    ],
  };
}

async function handleAction(dispatch, { device, notifications }, { actionId, notification }) {
  const { target } = notification;
  const displayNotice = (title, medicineIds) =>
    notifications.displayNotification(
      createActionNotice(
        { ...target, medicineIds },
        { title, outcome: ACTIONS[actionId].outcome },
        createFormatter(device.getLocale()),
      ),
    );

  try {
    const { title, medicineIds } = await applyAction(dispatch, actionId, target);
    if (medicineIds.length > 0) {
      await displayNotice(title, medicineIds);
    }
  } catch {
    await displayNotice('Couldn’t save your answer', target.medicineIds);
  }
}

/** Call once, from the entry file. The system keeps the app awake until the handler resolves. */
export function registerNotificationHandler(services, { dispatch }) {
  services.notifications.setEventHandler(async (event) => {
    if (event.type === 'press') {
      dispatch(setPressedNotification(event.notification));
    }
    if (event.type === 'action') {
      await handleAction(dispatch, services, event);
    }
    await dispatch(syncReminders());
  });
}
