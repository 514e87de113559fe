// A command that records doses returns `{ changes, unconfirmedDoses }`:
//   changes           [{ previous, current }] for the rows written; the input of undoDoseChanges.
//                     `previous` is null for a new row and `current` is null for a deleted one.
//   unconfirmedDoses  [{ doseEvent, medicine, warnings }] for the rows not written. Repeat the
//                     command with `isConfirmed: true` to write them.
import { listTakenDoseEvents } from '../../db/doseEventRepository';
import { listMedicinesByIds } from '../../db/medicineRepository';
import { doseEventTable, medicineTable } from '../../db/tables';
import { indexById } from '../../domain/collections';
import { isAutomaticDose, reconcilePendingDose } from '../../domain/doseEvent';
import { findDoseWarnings, getWarningWindowMinutes } from '../../domain/doseWarnings';
import { UserFacingError } from '../../domain/errors';
import { addMinutes, toLocalDate } from '../../domain/time';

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
export async function applyDoseChanges({ database, now }, proposedChanges, isConfirmed) {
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
