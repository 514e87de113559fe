// Each command returns the result that doseChanges.commands.js describes.
import { listMedicinesByIds } from '../../db/medicineRepository';
import { doseEventTable, medicineTable } from '../../db/tables';
import {
  canReturnToPending,
  getDoseDate,
  getPrescribedFields,
  isDoseEditable,
  isExtraDose,
  isRecordedDose,
} from '../../domain/doseEvent';
import { UserFacingError } from '../../domain/errors';
import { hasChangedFields } from '../../domain/records';
import { findScheduledDose } from '../../domain/schedule';
import { getDatePart, toInstant, toLocalDateTime } from '../../domain/time';
import { applyDoseChanges } from './doseChanges.commands';

export const FUTURE_TIME_MESSAGE = 'That time hasn’t come yet. Choose an earlier time or day.';
export const LOCKED_DOSE_MESSAGE = 'This dose is more than 7 days old, so it can’t be changed.';

const NOT_TAKEN_FIELDS = { takenAt: null, takenLocalDateTime: null };

/** A null or undefined takenLocalDateTime means `now`. */
function getTakenFields(takenLocalDateTime, now) {
  const currentLocalDateTime = toLocalDateTime(now);
  if (!takenLocalDateTime || takenLocalDateTime === currentLocalDateTime) {
    return { takenAt: now, takenLocalDateTime: currentLocalDateTime };
  }
  const takenAt = toInstant(takenLocalDateTime);
  if (takenAt > now) {
    throw new UserFacingError(
      `takenAt is in the future: takenAt=${takenAt}, now=${now}`,
      FUTURE_TIME_MESSAGE,
    );
  }
  return { takenAt, takenLocalDateTime };
}

// Ignoring recorded, locked and deleted doses makes a repeated tap or notification action a no-op.
async function answerDoses(context, { doseEventIds, isConfirmed }, getFields) {
  const doseEvents = await doseEventTable.listByIds(context.database, doseEventIds);
  const proposedChanges = doseEvents
    .filter((dose) => !isRecordedDose(dose) && isDoseEditable(dose, context.now))
    .map((dose) => ({ previous: dose, current: { ...dose, ...getFields(dose) } }));
  return applyDoseChanges(context, proposedChanges, isConfirmed);
}

/**
 * Marks pending or missed doses taken: now, or with `isOnTime` at their scheduled times.
 * `request` is `{ doseEventIds, isOnTime, isConfirmed }`.
 */
export function markDosesTaken(context, request) {
  return answerDoses(context, request, (dose) => ({
    status: 'taken',
    ...getTakenFields(request.isOnTime ? dose.scheduledLocalDateTime : null, context.now),
  }));
}

/** Marks pending or missed doses skipped. `request` is `{ doseEventIds }`. */
export function markDosesSkipped(context, request) {
  return answerDoses(context, request, () => ({ status: 'skipped' }));
}

async function getEditableDose({ database, now }, doseEventId) {
  const doseEvent = await doseEventTable.findById(database, doseEventId);
  if (!doseEvent) {
    throw new Error(`Dose event not found: id=${doseEventId}`);
  }
  if (!isDoseEditable(doseEvent, now)) {
    throw new UserFacingError(
      `Dose event is outside the edit window: id=${doseEventId}`,
      LOCKED_DOSE_MESSAGE,
    );
  }
  return doseEvent;
}

// A pending dose shows what to take, so it gets the prescribed amount, not the one last recorded.
async function getPendingFields({ database, now }, doseEvent) {
  const [medicine] = await listMedicinesByIds(database, [doseEvent.medicineId]);
  if (!canReturnToPending(doseEvent, medicine, now)) {
    throw new UserFacingError(
      `Dose event cannot return to pending: id=${doseEvent.id}`,
      'This dose can’t go back to pending. Mark it as skipped or missed instead.',
    );
  }
  // Compared by date, because a resume advances scheduleEffectiveFrom without changing any amount.
  const isRegimenInEffect = getDoseDate(doseEvent) >= getDatePart(medicine.scheduleEffectiveFrom);
  const plannedDose = isRegimenInEffect && findScheduledDose(medicine, doseEvent);
  return {
    ...NOT_TAKEN_FIELDS,
    ...(plannedDose && getPrescribedFields(medicine, plannedDose)),
    // The time zone may have changed since the dose was recorded.
    scheduledAt: toInstant(doseEvent.scheduledLocalDateTime),
  };
}

async function getStatusFields(context, doseEvent, { status, takenLocalDateTime }) {
  if (status === 'pending' && doseEvent.status !== 'pending') {
    return getPendingFields(context, doseEvent);
  }
  if (status !== 'taken') {
    return NOT_TAKEN_FIELDS;
  }
  const isTimeUnchanged =
    doseEvent.status === 'taken' && takenLocalDateTime === doseEvent.takenLocalDateTime;
  return isTimeUnchanged ? {} : getTakenFields(takenLocalDateTime, context.now);
}

/** `fields` holds any of status, takenLocalDateTime, amount and note. */
export async function updateDoseEvent(context, { doseEventId, fields, isConfirmed }) {
  const previous = await getEditableDose(context, doseEventId);
  const edited = { ...previous, ...fields };
  const current = { ...edited, ...(await getStatusFields(context, previous, edited)) };
  const proposedChanges = hasChangedFields(previous, current) ? [{ previous, current }] : [];
  return applyDoseChanges(context, proposedChanges, isConfirmed);
}

/** `fields` holds any of takenLocalDateTime, amount and note. */
export async function logExtraDose(context, { medicineId, fields = {}, isConfirmed }) {
  const medicine = await medicineTable.findById(context.database, medicineId);
  if (!medicine) {
    throw new Error(`Medicine not found: id=${medicineId}`);
  }
  const current = {
    id: context.services.createId(),
    medicineId,
    profileId: medicine.profileId,
    scheduledAt: null,
    scheduledLocalDateTime: null,
    ...getTakenFields(fields.takenLocalDateTime, context.now),
    status: 'taken',
    amount: fields.amount ?? medicine.doseAmount,
    doseUnit: medicine.doseUnit,
    strength: medicine.strength,
    note: fields.note ?? null,
  };
  return applyDoseChanges(context, [{ previous: null, current }], isConfirmed);
}

export async function deleteExtraDose(context, { doseEventId }) {
  const previous = await getEditableDose(context, doseEventId);
  if (!isExtraDose(previous)) {
    throw new Error(`Cannot delete a scheduled dose event: id=${doseEventId}`);
  }
  await doseEventTable.deleteByIds(context.database, [doseEventId]);
  return { changes: [{ previous, current: null }], unconfirmedDoses: [] };
}
