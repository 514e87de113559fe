import '../../src/features/stats/stats.api';

import { calculateAdherence } from '../../src/domain/adherence';
import { selectDueDoses } from '../../src/domain/doseEvent';
import { getRemainingStock } from '../../src/domain/stock';
import { todayApi } from '../../src/features/today/today.api';
import { baseApi } from '../../src/store/baseApi';
import { addDays, getNow, getToday, toInstant } from './model/calendar';
import { getStock } from './model/doses';
import { predictAdherence, predictDueTime, predictRemindedDoses } from './model/predictions';

const ADHERENCE_DAY_COUNT = 7;
// Longer than any generated course that has an end date.
const TRIGGER_HORIZON_DAYS = 10;
const DOSE_WRITING_STEPS = ['takeDose', 'skipDose', 'correctDose', 'undoLastWrite'];

export function assertNoRepeatedDose({ doseEvents }) {
  const keys = doseEvents
    .filter((dose) => dose.scheduledLocalDateTime)
    .map((dose) => `${dose.medicineId} ${dose.scheduledLocalDateTime}`);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
}

/** Only a step that writes a dose may change or remove a resolved one, and then only one. */
export function assertResolvedDosesKept(previousRecords, { doseEvents }, step) {
  const currentRows = new Set(doseEvents.map((dose) => JSON.stringify(dose)));
  const changedDoses = previousRecords.doseEvents.filter(
    (dose) => dose.status !== 'pending' && !currentRows.has(JSON.stringify(dose)),
  );
  const allowedCount = DOSE_WRITING_STEPS.includes((step.step ?? step).type) ? 1 : 0;
  expect(changedDoses.slice(allowedCount)).toEqual([]);
}

export async function assertNoOrphanRow({ device }) {
  expect(await device.database.getAllAsync('PRAGMA foreign_key_check')).toEqual([]);
}

function describeDose(medicineId, dose) {
  const { scheduledLocalDateTime, scheduledAt, status, amount, strength, takenAt } = dose;
  const instants = `scheduledAt=${scheduledAt} takenAt=${takenAt} updatedAt=${dose.updatedAt}`;
  return `${medicineId} ${scheduledLocalDateTime} ${status} ${amount} x ${strength} ${instants}`;
}

export function assertDosesMatchModel({ medicines }, { doseEvents }) {
  const expectedDoses = medicines.flatMap(({ id, doses, extraDoses }) =>
    [...doses, ...extraDoses].map((dose) => describeDose(id, dose)),
  );
  const storedDoses = doseEvents.map((dose) => describeDose(dose.medicineId, dose));
  expect(storedDoses.sort()).toEqual(expectedDoses.sort());
}

/** Compares one profile's adherence, and the stock and the due dose of each of its medicines. */
export async function assertProfileMatchesModel(run, profileId) {
  const { callEndpoint } = run.device;
  const request = { profileId, today: getToday() };
  const { medicines, doseEvents } = await callEndpoint(todayApi.endpoints.getToday, request);
  const { counts } = await callEndpoint(baseApi.endpoints.getStatistics, {
    ...request,
    dayCount: ADHERENCE_DAY_COUNT,
  });
  const dueDoses = selectDueDoses(doseEvents, getNow());
  const modelMedicines = run.medicines.filter((medicine) => medicine.profileId === profileId);
  const mapById = (records, getValue) =>
    Object.fromEntries(records.map((record) => [record.id, getValue(record)]));

  expect({
    adherence: calculateAdherence(counts),
    stock: mapById(medicines, getRemainingStock),
    dueTime: mapById(
      medicines,
      ({ id }) => dueDoses.find((dose) => dose.medicineId === id)?.scheduledLocalDateTime ?? null,
    ),
  }).toEqual({
    adherence: predictAdherence(modelMedicines, ADHERENCE_DAY_COUNT),
    stock: mapById(modelMedicines, getStock),
    dueTime: mapById(modelMedicines, predictDueTime),
  });
}

/** Compares the future triggers up to the one that asks the user to open the app, if there is one. */
export async function assertTriggersMatchModel({ device, medicines }) {
  const { notifications } = device.services;
  const triggers = await notifications.listTriggers();
  const renewalTrigger = triggers.find((trigger) => trigger.kind === 'renewal');
  const endInstant = toInstant(
    renewalTrigger?.timestamp ?? `${addDays(getToday(), TRIGGER_HORIZON_DAYS)}T00:00`,
  );
  const reminders = triggers
    .filter(({ timestamp }) => timestamp > Date.now() && timestamp < Date.parse(endInstant))
    .flatMap(({ timestamp, target, shownAmounts }) =>
      shownAmounts.map(
        ([strength, amount], index) =>
          `${toInstant(timestamp)} ${target.profileId} ${target.medicineIds[index]} ${amount} x ${strength}`,
      ),
    );
  const expectedReminders = medicines.flatMap((medicine) =>
    predictRemindedDoses(medicine, endInstant).map(
      ({ scheduledAt, amount, strength }) =>
        `${scheduledAt} ${medicine.profileId} ${medicine.id} ${amount} x ${strength}`,
    ),
  );

  expect(reminders.sort()).toEqual(expectedReminders.sort());
  expect(triggers.length).toBeLessThanOrEqual(notifications.maxTriggerCount);
  if (renewalTrigger) {
    expect(triggers).toHaveLength(notifications.maxTriggerCount);
  }
}
