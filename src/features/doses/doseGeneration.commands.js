import {
  findNextPendingInstant,
  listCurrentDoseEvents,
  listPendingDoseEvents,
  markDosesMissedThrough,
  markMissedDosesPendingAfter,
} from '../../db/doseEventRepository';
import { listMedicinesByIds, listMedicinesToGenerate } from '../../db/medicineRepository';
import { doseEventTable, medicineTable } from '../../db/tables';
import { groupBy } from '../../domain/collections';
import {
  createPendingDose,
  getMissedDeadline,
  MISSED_THRESHOLD_MINUTES,
} from '../../domain/doseEvent';
import { planDoseReconciliation } from '../../domain/doseReconciliation';
import { listPlannedDoses } from '../../domain/schedule';
import { addDays, addMinutes, getStartOfDay, toInstant, toLocalDate } from '../../domain/time';

/** Returns the latest scheduledAt at which an unanswered dose is missed by `now`. */
function getMissedCutoff(now) {
  return addMinutes(now, -MISSED_THRESHOLD_MINUTES);
}

/**
 * Handles a date that moved back, after travel to the west or a clock correction. Today is reconciled
 * and not generated again: its doses may have been recorded under schedules that changed since.
 */
async function applyEarlierDate(context, medicineIds) {
  const { database, now } = context;
  await markMissedDosesPendingAfter(database, medicineIds, getMissedCutoff(now));
  await reconcileDoseEvents(context, medicineIds);
}

/**
 * Creates the pending doses of every day after each medicine's generatedThroughDate, up to today.
 * Call it before changing a medicine, so that earlier days are generated from the old schedules.
 */
export async function generateDoseEvents(context) {
  const { database, services, now } = context;
  const today = toLocalDate(now);
  const medicines = await listMedicinesToGenerate(database, today);

  const medicineIdsAhead = medicines
    .filter((medicine) => medicine.generatedThroughDate > today)
    .map((medicine) => medicine.id);
  if (medicineIdsAhead.length > 0) {
    await applyEarlierDate(context, medicineIdsAhead);
  }

  const doseEvents = medicines.flatMap((medicine) => {
    const startDate = addDays(medicine.generatedThroughDate, 1);
    return listPlannedDoses(medicine, { startDate, endDate: today }).map((plannedDose) =>
      createPendingDose(services.createId(), medicine, plannedDose),
    );
  });
  await doseEventTable.insertMissingRecords(database, doseEvents);

  const medicineIds = medicines.map((medicine) => medicine.id);
  await medicineTable.updateByIds(database, medicineIds, { generatedThroughDate: today });
}

async function applyTimeZoneToPendingDoses(database) {
  const pendingDoses = await listPendingDoseEvents(database);
  const changedDoses = pendingDoses
    .filter((dose) => dose.scheduledAt !== toInstant(dose.scheduledLocalDateTime))
    .map((dose) => ({ ...dose, scheduledAt: toInstant(dose.scheduledLocalDateTime) }));
  await doseEventTable.upsertRecords(database, changedDoses);
}

/** Brings the doses of every profile up to the current time and time zone. */
export async function refreshDoseEvents(context) {
  const { database, now } = context;
  await applyTimeZoneToPendingDoses(database);
  await generateDoseEvents(context);
  // Until the app reloads, the deadlines would be those of the previous time zone.
  if (!context.services.device.hasTimeZoneChanged()) {
    await markDosesMissedThrough(database, getMissedCutoff(now));
  }
}

/** Returns the next midnight, or the next future missed deadline when that is earlier. */
export async function getNextRefreshInstant({ database, now }) {
  const midnight = toInstant(getStartOfDay(addDays(toLocalDate(now), 1)));
  const scheduledAt = await findNextPendingInstant(database, getMissedCutoff(now));
  const missedDeadline = scheduledAt ? getMissedDeadline(scheduledAt) : midnight;
  return missedDeadline < midnight ? missedDeadline : midnight;
}

/**
 * Makes the pending doses of the given medicines match what is stored for them. Call it after
 * creating, editing, archiving, pausing, resuming or importing them. It marks nothing missed.
 */
export async function reconcileDoseEvents({ database, services, now }, medicineIds) {
  const today = toLocalDate(now);
  const medicines = await listMedicinesByIds(database, medicineIds);
  const currentDoses = await listCurrentDoseEvents(database, today);
  const dosesByMedicineId = groupBy(currentDoses, (dose) => dose.medicineId);
  const plans = medicines.map((medicine) => ({
    medicine,
    ...planDoseReconciliation(medicine, dosesByMedicineId.get(medicine.id) ?? [], today),
  }));

  await doseEventTable.deleteByIds(
    database,
    plans.flatMap((plan) => plan.dosesToDelete.map((dose) => dose.id)),
  );
  await doseEventTable.upsertRecords(
    database,
    plans.flatMap(({ medicine, dosesToCreate, dosesToUpdate }) => [
      ...dosesToUpdate,
      ...dosesToCreate.map((dose) => createPendingDose(services.createId(), medicine, dose)),
    ]),
  );
  await medicineTable.upsertRecords(
    database,
    plans.map(({ medicine, scheduleEffectiveFrom }) => ({
      ...medicine,
      scheduleEffectiveFrom,
      generatedThroughDate: today,
    })),
  );
}
