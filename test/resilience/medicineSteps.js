// The steps that act on one medicine, through a device's endpoints and on the model. Each resolves
// with `{ endpoint, argument, undoInModel }` when the app offers Undo for it.
import { cabinetApi } from '../../src/features/cabinet/cabinet.api';
import { dosesApi } from '../../src/features/doses/doses.api';
import { buildMedicine } from '../builders';
import { saveMedicine } from '../doseActions';
import { SCHEDULE_PATTERNS } from './arbitraries';
import * as doseModel from './model/doses';
import * as medicineModel from './model/medicine';

const { setMedicinesState, setStock, undoMedicinesState, undoStock } = cabinetApi.endpoints;
const { logExtraDose, markDosesSkipped, markDosesTaken, undoDoseChanges, updateDoseEvent } =
  dosesApi.endpoints;

/** Saves the medicine that `form` describes, and resolves with its fields for the model. */
export async function saveForm(device, form, request) {
  const { name, profileId, doseAmount, strength, pattern, times, startDate } = form;
  const fields = { profileId, doseAmount, strength };
  const { schedules } = buildMedicine({
    id: name,
    schedules: SCHEDULE_PATTERNS[pattern](times, startDate),
  });
  const id = await saveMedicine(device, { ...fields, name, schedules }, request);
  return { ...fields, id, schedules };
}

function createUndo(endpoint, argument, undoInModel) {
  return undoInModel ? { endpoint, argument, undoInModel } : null;
}

/** Calls `runStep` with the model's dose at step.doseIndex and the id of its row. */
function defineDoseStep(runStep) {
  return async (device, medicine, step) => {
    const rows = await device.database.getAllAsync(
      `SELECT id, scheduledLocalDateTime FROM doseEvents
       WHERE medicineId = ? AND scheduledAt IS NOT NULL ORDER BY scheduledLocalDateTime DESC`,
      [medicine.id],
    );
    if (rows.length === 0) {
      return null;
    }
    const row = rows[step.doseIndex % rows.length];
    const dose = medicineModel.findSameDose(medicine.doses, row);
    return runStep(device, medicine, { ...step, dose, doseEventId: row.id });
  };
}

function defineAnswerStep(endpoint, status) {
  return defineDoseStep(async (device, medicine, { dose, doseEventId, isConfirmed }) => {
    const request = { doseEventIds: [doseEventId], isConfirmed };
    const { changes } = await device.callEndpoint(endpoint, request);
    const isAccepted =
      ['pending', 'missed'].includes(dose.status) &&
      doseModel.canSetStatus(medicine, dose, status) &&
      (status === 'skipped' || isConfirmed || !doseModel.isPossibleDuplicate(medicine));
    const undoInModel = isAccepted && doseModel.updateDose(medicine, dose, { status });
    return createUndo(undoDoseChanges, changes, undoInModel);
  });
}

export const MEDICINE_STEPS = {
  takeDose: defineAnswerStep(markDosesTaken, 'taken'),
  skipDose: defineAnswerStep(markDosesSkipped, 'skipped'),

  correctDose: defineDoseStep(async (device, medicine, { dose, doseEventId, fields }) => {
    const write = device.callEndpoint(updateDoseEvent, { doseEventId, fields, isConfirmed: true });
    if (!doseModel.canSetStatus(medicine, dose, fields.status)) {
      await expect(write).rejects.toMatchObject({ name: 'UserFacingError' });
      return null;
    }
    const { changes } = await write;
    return createUndo(undoDoseChanges, changes, doseModel.updateDose(medicine, dose, fields));
  }),

  async logExtraDose(device, medicine, { amount, isConfirmed }) {
    const request = { medicineId: medicine.id, fields: { amount }, isConfirmed };
    const { changes } = await device.callEndpoint(logExtraDose, request);
    const isAccepted = isConfirmed || !doseModel.isPossibleDuplicate(medicine);
    const undoInModel = isAccepted && doseModel.addExtraDose(medicine, amount);
    return createUndo(undoDoseChanges, changes, undoInModel);
  },

  async editMedicine(device, medicine, { changes }) {
    Object.assign(medicine.form, changes);
    const fields = await saveForm(device, medicine.form, { medicineId: medicine.id });
    medicineModel.editMedicine(medicine, fields);
    return null;
  },

  async setState(device, medicine, { state }) {
    const request = { medicineIds: [medicine.id], state };
    const result = await device.callEndpoint(setMedicinesState, request);
    return createUndo(undoMedicinesState, result, medicineModel.setState(medicine, state));
  },

  async refillStock(device, medicine, { amount }) {
    const request = { medicineId: medicine.id, amount, isRefill: true };
    const result = await device.callEndpoint(setStock, request);
    return createUndo(undoStock, result, doseModel.refillStock(medicine, amount));
  },
};
