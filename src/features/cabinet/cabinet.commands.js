import {
  listMedicineScheduledDoses,
  listPendingDoseEvents,
  listRecentDoseEvents,
} from '../../db/doseEventRepository';
import { findMedicineSummary, listMedicinePhotos } from '../../db/medicineRepository';
import { doseEventTable, medicineTable } from '../../db/tables';
import { indexById } from '../../domain/collections';
import { roundAmount } from '../../domain/doseUnits';
import { UserFacingError } from '../../domain/errors';
import { isMedicineActive } from '../../domain/medicine';
import { hasChangedFields } from '../../domain/records';
import { getRemainingStock } from '../../domain/stock';
import { getLaterValue, getPeriod, toLocalDate, toLocalDateTime } from '../../domain/time';
import { generateDoseEvents, reconcileDoseEvents } from '../doses/doseGeneration.commands';
import { runPhotoTransaction } from '../photos/photos.commands';

export const ADHERENCE_DAY_COUNT = 30;
const RECENT_DOSE_COUNT = 5;

/** Null when the medicine was deleted. `scheduledDoses` span the last ADHERENCE_DAY_COUNT days. */
export async function getMedicineDetail({ database }, { medicineId, today }) {
  const medicine = await findMedicineSummary(database, medicineId, today);
  if (!medicine) {
    return null;
  }
  const { startDate } = getPeriod(today, ADHERENCE_DAY_COUNT);
  return {
    medicine,
    photos: await listMedicinePhotos(database, medicineId),
    scheduledDoses: await listMedicineScheduledDoses(database, medicineId, startDate),
    recentDoses: await listRecentDoseEvents(database, medicineId, RECENT_DOSE_COUNT),
  };
}

async function listPendingDosesOf(database, medicineIds) {
  const pendingDoses = await listPendingDoseEvents(database);
  return pendingDoses.filter((dose) => medicineIds.includes(dose.medicineId));
}

function applyState(medicine, state, now) {
  const changed = { ...medicine, ...state, updatedAt: now };
  if (!isMedicineActive(changed)) {
    return changed;
  }
  // The time spent archived or paused produces no doses.
  const scheduleEffectiveFrom = getLaterValue(medicine.scheduleEffectiveFrom, toLocalDateTime(now));
  return { ...changed, scheduleEffectiveFrom };
}

/**
 * Archives, restores, pauses or resumes medicines: `state` holds `archived`, `paused` or both.
 * Returns the input of undoMedicinesState.
 */
export async function setMedicinesState(context, { medicineIds, state }) {
  const { database, now } = context;
  await generateDoseEvents(context);
  const medicines = await medicineTable.listByIds(database, medicineIds);
  const previousMedicines = medicines.filter((medicine) => hasChangedFields(medicine, state));
  const changedIds = previousMedicines.map((medicine) => medicine.id);
  const previousPendingDoses = await listPendingDosesOf(database, changedIds);

  await medicineTable.upsertRecords(
    database,
    previousMedicines.map((medicine) => applyState(medicine, state, now)),
  );
  await reconcileDoseEvents(context, changedIds);
  return { previousMedicines, previousPendingDoses, changedAt: now };
}

function restoreMedicine(previous, stored, changedAt) {
  // Restoring the row over a later edit would pair its old fields with the new schedules.
  if (stored?.updatedAt !== changedAt) {
    throw new UserFacingError(
      `Medicine changed after the write to undo: id=${previous.id}`,
      'This medicine has changed since then, so that can’t be undone.',
    );
  }
  // A stock count does not set updatedAt.
  return { ...previous, stockAmount: stored.stockAmount, stockCountedAt: stored.stockCountedAt };
}

export async function undoMedicinesState(
  context,
  { previousMedicines, previousPendingDoses, changedAt },
) {
  const { database } = context;
  const medicineIds = previousMedicines.map((medicine) => medicine.id);
  const storedMedicines = indexById(await medicineTable.listByIds(database, medicineIds));
  await medicineTable.upsertRecords(
    database,
    previousMedicines.map((medicine) =>
      restoreMedicine(medicine, storedMedicines.get(medicine.id), changedAt),
    ),
  );

  const pendingDoses = await listPendingDosesOf(database, medicineIds);
  await doseEventTable.deleteByIds(
    database,
    pendingDoses.map((dose) => dose.id),
  );
  await doseEventTable.insertMissingRecords(database, previousPendingDoses);
  // Midnight may have passed since the change.
  await generateDoseEvents(context);
}

/** A refill adds `amount` to what is left; a recount replaces it. Returns the input of undoStock. */
export async function setStock({ database, now }, { medicineId, amount, isRefill }) {
  const medicine = await findMedicineSummary(database, medicineId, toLocalDate(now));
  const remainingAmount = getRemainingStock(medicine) ?? 0;
  const stockAmount = isRefill ? roundAmount(remainingAmount + amount) : amount;
  await medicineTable.updateByIds(database, [medicineId], { stockAmount, stockCountedAt: now });
  return {
    medicineId,
    stockAmount,
    previousFields: { stockAmount: medicine.stockAmount, stockCountedAt: medicine.stockCountedAt },
  };
}

export function undoStock({ database }, { medicineId, previousFields }) {
  return medicineTable.updateByIds(database, [medicineId], previousFields);
}

/** Foreign keys cascade to the medicine's schedules, photo rows and dose events. */
export function deleteMedicine(context, medicineId) {
  return runPhotoTransaction(context, () =>
    medicineTable.deleteByIds(context.database, [medicineId]),
  );
}
