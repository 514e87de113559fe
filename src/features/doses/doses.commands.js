// A command that records doses returns `{ changes, unconfirmedDoses }`:
//   changes           [{ previous, current }] for the rows written; the input of undoDoseChanges.
//                     `previous` is null for a new row and `current` is null for a deleted one.
//   unconfirmedDoses  [{ doseEvent, medicine, warnings }] for the rows not written. Repeat the
//                     command with `isConfirmed: true` to write them.
import { listTakenDoseEvents } from '../../db/doseEventRepository';
import { listMedicinesByIds } from '../../db/medicineRepository';
import { doseEventTable, medicineTable } from '../../db/tables';
import { indexById } from '../../domain/collections';
import {
  canReturnToPending,
  getDoseDate,
  getPrescribedFields,
  isDoseEditable,
  isExtraDose,
  isRecordedDose,
  reconcilePendingDose,
} from '../../domain/doseEvent';
import { findDoseWarnings, getWarningWindowMinutes } from '../../domain/doseWarnings';
import { UserFacingError } from '../../domain/errors';
import { isAutomaticDose } from '../../domain/import/precedence';
import { hasChangedFields } from '../../domain/records';
import { findScheduledDose } from '../../domain/schedule';
import {
  addMinutes,
  getDatePart,
  toInstant,
  toLocalDate,
  toLocalDateTime,
} from '../../domain/time';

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

async function findUnconfirmedDoses(database, takenDoses) {
  if (takenDoses.length === 0) {
    return [];
  }
  const medicineIds = takenDoses.map((dose) => dose.medicineId);
  const medicines = await medicineTable.listByIds(database, medicineIds);
  const windowMinutes = Math.max(...medicines.map(getWarningWindowMinutes));
  const instants = takenDoses.map((dose) => dose.takenAt).sort();
  const nearbyDoses = await listTakenDoseEvents(
    database,
    medicineIds,
    addMinutes(instants[0], -windowMinutes),
    addMinutes(instants.at(-1), windowMinutes),
  );

  const medicinesById = indexById(medicines);
  const unconfirmedDoses = [];
  for (const doseEvent of takenDoses) {
    const medicine = medicinesById.get(doseEvent.medicineId);
    const otherDoses = nearbyDoses.filter(
      (dose) => dose.medicineId === medicine.id && dose.id !== doseEvent.id,
    );
    const warnings = findDoseWarnings(medicine, doseEvent.takenAt, otherDoses);
    if (warnings.length > 0) {
      unconfirmedDoses.push({ doseEvent, medicine, warnings });
    } else {
      // The remaining doses of this batch are checked against this one too.
      nearbyDoses.push(doseEvent);
    }
  }
  return unconfirmedDoses;
}

// A note answers nothing, so in an import it must not outrank another phone's record of the dose.
function getUpdatedAt(previous, current, now) {
  return previous?.status === current.status && isAutomaticDose(previous) ? null : now;
}

/** The one path that writes a user's dose changes, so that no caller can omit the warnings. */
async function applyDoseChanges({ database, now }, proposedChanges, isConfirmed) {
  const newlyTakenDoses = proposedChanges
    .filter(({ previous, current }) => current.takenAt && current.takenAt !== previous?.takenAt)
    .map((change) => change.current);
  const unconfirmedDoses = isConfirmed ? [] : await findUnconfirmedDoses(database, newlyTakenDoses);
  const unconfirmedIds = unconfirmedDoses.map(({ doseEvent }) => doseEvent.id);

  const changes = proposedChanges
    .filter(({ current }) => !unconfirmedIds.includes(current.id))
    .map(({ previous, current }) => ({
      previous,
      current: { ...current, snoozedUntil: null, updatedAt: getUpdatedAt(previous, current, now) },
    }));
  await doseEventTable.upsertRecords(
    database,
    changes.map((change) => change.current),
  );
  return { changes, unconfirmedDoses };
}

// Ignoring recorded, locked and deleted doses makes a repeated tap or notification action a no-op.
async function answerDoses(context, { doseEventIds, isConfirmed }, fields) {
  const doseEvents = await doseEventTable.listByIds(context.database, doseEventIds);
  const proposedChanges = doseEvents
    .filter((dose) => !isRecordedDose(dose) && isDoseEditable(dose, context.now))
    .map((dose) => ({ previous: dose, current: { ...dose, ...fields } }));
  return applyDoseChanges(context, proposedChanges, isConfirmed);
}

/** Marks pending or missed doses taken now. `request` is `{ doseEventIds, isConfirmed }`. */
export function markDosesTaken(context, request) {
  return answerDoses(context, request, { status: 'taken', ...getTakenFields(null, context.now) });
}

/** Marks pending or missed doses skipped. `request` is `{ doseEventIds }`. */
export function markDosesSkipped(context, request) {
  return answerDoses(context, request, { status: 'skipped' });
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

// A notification action or an import can write a dose while its Undo is still offered.
async function assertDosesUnchanged(database, doseEventIds, changes) {
  const storedDoses = indexById(await doseEventTable.listByIds(database, doseEventIds));
  const changedId = doseEventIds.find(
    (id, index) => storedDoses.get(id)?.updatedAt !== changes[index].current?.updatedAt,
  );
  if (changedId) {
    throw new UserFacingError(
      `Dose event changed after the write to undo: id=${changedId}`,
      'This dose has changed since then, so that can’t be undone.',
    );
  }
}

/** Restores each previous row, updatedAt included. A pending one follows its medicine as it is now. */
export async function undoDoseChanges({ database, now }, changes) {
  const doseEventIds = changes.map(({ previous, current }) => (previous ?? current).id);
  await assertDosesUnchanged(database, doseEventIds, changes);

  const previousDoses = changes.map((change) => change.previous).filter(Boolean);
  const medicineIds = previousDoses.map((dose) => dose.medicineId);
  const medicinesById = indexById(await listMedicinesByIds(database, medicineIds));
  const restoredDoses = previousDoses.map((dose) =>
    dose.status === 'pending'
      ? reconcilePendingDose(dose, medicinesById.get(dose.medicineId), toLocalDate(now))
      : dose,
  );
  await doseEventTable.deleteByIds(database, doseEventIds);
  await doseEventTable.upsertRecords(database, restoredDoses.filter(Boolean));
}
