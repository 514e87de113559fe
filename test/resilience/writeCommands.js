import { cabinetApi } from '../../src/features/cabinet/cabinet.api';
import { dosesApi } from '../../src/features/doses/doses.api';
import { healthApi } from '../../src/features/health/health.api';
import { profilesApi } from '../../src/features/profiles/profiles.api';
import { remindersApi } from '../../src/features/reminders/reminders.api';
import { eraseApi } from '../../src/features/settings/erase.api';
import {
  buildDoseEvent,
  buildExtraDose,
  buildMedicine,
  buildProfile,
  buildSymptomEntry,
  buildVitalReading,
} from '../builders';
import { DEFAULT_TIME_ZONE, setSystemTime, setTimeZone } from '../clock';
import { createTestApp } from '../createTestApp';
import { saveMedicine } from '../doseActions';

const cabinet = cabinetApi.endpoints;
const doses = dosesApi.endpoints;
const health = healthApi.endpoints;
const profiles = profilesApi.endpoints;

const PENDING_DOSE = buildDoseEvent();
const EXTRA_DOSE = buildExtraDose('2027-01-12T02:00', { medicineId: 'metformin' });
const READING = buildVitalReading();
const ENTRY = buildSymptomEntry();
const ANSWER_REQUEST = { doseEventIds: [PENDING_DOSE.id] };
const PAUSE_REQUEST = { medicineIds: ['metformin'], state: { paused: true } };
const REFILL_REQUEST = { medicineId: 'metformin', amount: 30, isRefill: true };

async function saveWithNewPhotos(app, overrides, request) {
  const { pickPhotos } = app.services.imagePicker;
  const photos = [...(await pickPhotos()), ...(await pickPhotos())];
  return saveMedicine(app, overrides, { ...request, photos });
}

/** Returns an app at 07:00 that has one record or more of each kind, and two photo files. */
export async function createHouseholdApp() {
  setTimeZone(DEFAULT_TIME_ZONE);
  setSystemTime('2027-01-12T07:00');
  const app = await createTestApp({
    medicines: [buildMedicine()],
    doseEvents: [PENDING_DOSE, EXTRA_DOSE],
    vitalReadings: [READING],
    symptomEntries: [ENTRY],
    settings: { activeProfileId: 'sam' },
  });
  await saveWithNewPhotos(app, {}, { medicineId: 'metformin' });
  return app;
}

function defineCall(endpoint, argument, prepareApp) {
  return async (app) => {
    await prepareApp?.(app);
    return () => app.callEndpoint(endpoint, argument);
  };
}

function defineUndo(undoEndpoint, runWrite) {
  return async (app) => {
    const argument = await runWrite(app);
    return () => app.callEndpoint(undoEndpoint, argument);
  };
}

const pauseMedicine = (app) => app.callEndpoint(cabinet.setMedicinesState, PAUSE_REQUEST);
const advanceThreeDays = () => setSystemTime('2027-01-15T07:00');

async function takeDose(app) {
  const { changes } = await app.callEndpoint(doses.markDosesTaken, ANSWER_REQUEST);
  return changes;
}

/** Each value prepares the result of createHouseholdApp and returns a function that runs the command. */
export const WRITE_COMMANDS = {
  'adding a profile': defineCall(profiles.createProfile, buildProfile({ name: 'Dad' })),
  'editing a profile': defineCall(profiles.updateProfile, {
    profileId: 'sam',
    fields: { name: 'Samuel' },
  }),
  'deleting a profile': defineCall(profiles.deleteProfile, 'sam'),

  'adding a medicine with photos': (app) => () => saveWithNewPhotos(app, { id: 'warfarin' }),
  'replacing a medicine’s times and photos': (app) => () =>
    saveWithNewPhotos(app, { schedules: [{ times: ['09:00'] }] }, { medicineId: 'metformin' }),
  'editing a medicine and its stock on a later day': defineCall(
    cabinet.saveMedicine,
    {
      medicineId: 'metformin',
      fields: { doseAmount: 2, stockAmount: 10 },
      schedules: buildMedicine().schedules,
    },
    advanceThreeDays,
  ),
  'pausing a medicine': defineCall(cabinet.setMedicinesState, PAUSE_REQUEST),
  'resuming a medicine': defineCall(
    cabinet.setMedicinesState,
    { ...PAUSE_REQUEST, state: { paused: false } },
    pauseMedicine,
  ),
  'undoing a pause': defineUndo(cabinet.undoMedicinesState, pauseMedicine),
  'deleting a medicine': defineCall(cabinet.deleteMedicine, 'metformin'),
  'refilling the stock': defineCall(cabinet.setStock, REFILL_REQUEST),
  'undoing a refill': defineUndo(cabinet.undoStock, (app) =>
    app.callEndpoint(cabinet.setStock, REFILL_REQUEST),
  ),

  'taking a dose': defineCall(doses.markDosesTaken, ANSWER_REQUEST),
  'skipping a dose': defineCall(doses.markDosesSkipped, ANSWER_REQUEST),
  'snoozing a dose': defineCall(remindersApi.endpoints.snoozeDoses, ANSWER_REQUEST),
  'returning a dose to pending': defineCall(
    doses.updateDoseEvent,
    { doseEventId: PENDING_DOSE.id, fields: { status: 'pending' } },
    takeDose,
  ),
  'undoing a taken dose': defineUndo(doses.undoDoseChanges, takeDose),
  'logging an extra dose': defineCall(doses.logExtraDose, { medicineId: 'metformin' }),
  'deleting an extra dose': defineCall(doses.deleteExtraDose, { doseEventId: EXTRA_DOSE.id }),
  'refreshing after three days': defineCall(doses.refreshDoseEvents, undefined, advanceThreeDays),
  'refreshing after travel to the west': defineCall(doses.refreshDoseEvents, undefined, () =>
    setTimeZone('America/Los_Angeles'),
  ),

  'adding a reading': defineCall(health.saveVitalReading, { profileId: 'sam', fields: READING }),
  'editing a reading': defineCall(health.saveVitalReading, {
    id: READING.id,
    fields: { value1: 130 },
  }),
  'deleting a reading': defineCall(health.deleteVitalReading, READING.id),
  'restoring a reading': defineCall(health.restoreVitalReading, { ...READING, id: 'deleted' }),
  'adding a diary entry': defineCall(health.saveSymptomEntry, { profileId: 'sam', fields: ENTRY }),
  'editing a diary entry': defineCall(health.saveSymptomEntry, {
    id: ENTRY.id,
    fields: { mood: 1 },
  }),
  'deleting a diary entry': defineCall(health.deleteSymptomEntry, ENTRY.id),
  'restoring a diary entry': defineCall(health.restoreSymptomEntry, { ...ENTRY, id: 'deleted' }),
  'checking in': defineCall(health.saveCheckIn, { profileId: 'sam', mood: 5 }),

  'erasing all data': defineCall(eraseApi.endpoints.eraseAllData),
};
