// A run is `{ device, medicines, undo }`: the app, the model's medicines, and the last Undo on offer.
import {
  createEmptyDevice,
  exportText,
  importText,
  refreshDoses,
  transferRecords,
} from '../../src/features/importExport/__tests__/testDevices';
import { eraseApi } from '../../src/features/settings/erase.api';
import { createStore } from '../../src/store/createStore';
import { settingsApi } from '../../src/store/settings.api';
import { buildProfile } from '../builders';
import { DEFAULT_TIME_ZONE, setSystemTime, setTimeZone } from '../clock';
import { createTestApp } from '../createTestApp';
import { PROFILE_IDS } from './arbitraries';
import { MEDICINE_STEPS, saveForm } from './medicineSteps';
import { getToday } from './model/calendar';
import * as medicineModel from './model/medicine';

const HOUR_MS = 3_600_000;
const SETTINGS = { reminderDetailsOn: true, followUpRemindersOn: false };
// Below a phone's limit, so that each reminder sync is short.
const MAX_TRIGGER_COUNT = 8;

export async function createRun(startTime) {
  setTimeZone(DEFAULT_TIME_ZONE);
  setSystemTime(startTime);
  const device = await createTestApp({
    profiles: PROFILE_IDS.map((id) => buildProfile({ id, name: id })),
    settings: SETTINGS,
  });
  device.services.notifications.maxTriggerCount = MAX_TRIGGER_COUNT;
  return { device, medicines: [], undo: null };
}

function selectMedicine({ medicines }, { medicineIndex }) {
  return medicines.at(-1 - (medicineIndex % medicines.length));
}

async function refreshRun({ device, medicines }) {
  await refreshDoses(device);
  medicines.forEach(medicineModel.refreshDoses);
}

function restartApp(run) {
  // Replaced in place, because callEndpoint refers to this object.
  Object.assign(run.device.store, createStore(run.device.services));
  run.undo = null;
  return refreshRun(run);
}

const HOUSEHOLD_STEPS = {
  restartApp,

  async addMedicine({ device, medicines }, { profileId, regimen, includesEarlierDoses }) {
    const name = `Medicine ${medicines.length}`;
    const form = { ...regimen, name, profileId, startDate: getToday() };
    const fields = await saveForm(device, form, { includesEarlierDoses });
    medicines.push(medicineModel.createMedicine({ ...fields, form }, includesEarlierDoses));
  },

  // Unlike its toast, this Undo outlives edits, imports and any length of time.
  async undoLastWrite(run) {
    if (run.undo) {
      const { endpoint, argument, undoInModel } = run.undo;
      run.undo = null;
      const { error } = await run.device.store.dispatch(endpoint.initiate(argument));
      expect({ isUndone: !error }).toEqual({ isUndone: undoInModel() });
    }
  },

  async advanceClock(run, { hourCount }) {
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
    await run.device.services.notifications.deliverDueTriggers();
    await refreshRun(run);
  },

  changeTimeZone(run, { timeZone }) {
    setTimeZone(timeZone);
    return restartApp(run);
  },

  async importOwnExport(run, { erasesFirst }) {
    const text = await exportText(run.device);
    if (erasesFirst) {
      await run.device.callEndpoint(eraseApi.endpoints.eraseAllData);
      await run.device.callEndpoint(settingsApi.endpoints.updateSettings, SETTINGS);
      run.medicines.forEach(medicineModel.reconcileDoses);
    }
    await importText(run.device, text);
    run.medicines.forEach(medicineModel.refreshDoses);
  },

  // Importing a change must have the same result as making it on this device.
  async importFromSecondDevice(run, { step }) {
    const secondDevice = await createEmptyDevice();
    await transferRecords(run.device, secondDevice);
    run.medicines.forEach(medicineModel.refreshDoses);

    const medicine = selectMedicine(run, step);
    const previousJson = JSON.stringify(medicine);
    await MEDICINE_STEPS[step.type](secondDevice, medicine, step);
    if (JSON.stringify(medicine) !== previousJson) {
      medicineModel.reconcileDoses(medicine);
    }

    await transferRecords(secondDevice, run.device);
    medicineModel.refreshDoses(medicine);
    await secondDevice.database.closeAsync();
  },
};

/** Applies one step to the app and to the model, and waits for the reminder sync that it causes. */
export async function runStep(run, step) {
  // No two steps share an instant, as on a phone.
  jest.setSystemTime(Date.now() + 1);
  if (step.type in HOUSEHOLD_STEPS) {
    await HOUSEHOLD_STEPS[step.type](run, step);
  } else {
    const undo = await MEDICINE_STEPS[step.type](run.device, selectMedicine(run, step), step);
    run.undo = undo ?? run.undo;
  }
  await jest.advanceTimersByTimeAsync(0);
}
