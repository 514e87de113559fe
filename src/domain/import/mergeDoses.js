import { sortBy } from '../collections';
import {
  getDoseDate,
  getMissedDeadline,
  getPrescribedFields,
  isAutomaticDose,
  isExtraDose,
} from '../doseEvent';
import { planDoseReconciliation } from '../doseReconciliation';
import { hasChangedFields } from '../records';
import { findPlannedDose, listSupersededMatches } from './supersededDoses';

/** Returns the amount, doseUnit and strength that the newer side has for a dose, or null. */
function findNewerPrescription(match, { regimen, newerSide }) {
  if (match[newerSide]) {
    const { amount, doseUnit, strength } = match[newerSide];
    return { amount, doseUnit, strength };
  }
  const wasMissedBeforeEdit = getMissedDeadline(match.dose.scheduledAt) <= regimen.updatedAt;
  const plannedDose = wasMissedBeforeEdit ? null : findPlannedDose(regimen, match.dose);
  return plannedDose ? getPrescribedFields(regimen, plannedDose) : null;
}

/** Corrects an automatic dose that the older side generated without knowing of the edit. */
function applyRegimen(match, medicineMerge) {
  const { dose, side } = match;
  const isFromOlderSide = medicineMerge.newerSide !== null && side !== medicineMerge.newerSide;
  if (!isFromOlderSide || !isAutomaticDose(dose)) {
    return dose;
  }
  const prescription = findNewerPrescription(match, medicineMerge);
  return prescription && hasChangedFields(dose, prescription) ? { ...dose, ...prescription } : dose;
}

/** Returns the new doses that the app would not keep: future ones, and those reconciliation deletes. */
function listUnstorableMatches(matches, medicine, today) {
  const currentMatches = matches.filter(
    ({ dose }) => dose.status === 'pending' || getDoseDate(dose) >= today,
  );
  const currentDoses = currentMatches.map((match) => match.dose);
  const dosesToDelete = new Set(
    planDoseReconciliation(medicine, currentDoses, today).dosesToDelete,
  );
  const isFutureDose = (dose) => isAutomaticDose(dose) && getDoseDate(dose) > today;
  return currentMatches.filter(
    ({ stored, dose }) => !stored && (dosesToDelete.has(dose) || isFutureDose(dose)),
  );
}

/**
 * Returns `{ stored, imported, merged }` for each of one medicine's matches. `merged` is the dose to
 * store: the `stored` object itself when nothing changes, and undefined when the dose is dropped.
 */
export function mergeDoses(matches, medicineMerge, today) {
  const scheduledMatches = sortBy(
    matches.filter((match) => !isExtraDose(match.dose)),
    (match) => match.dose.scheduledLocalDateTime,
  );
  const supersededMatches = new Set(listSupersededMatches(scheduledMatches, medicineMerge));
  const remainingMatches = scheduledMatches.filter((match) => !supersededMatches.has(match));
  const droppedMatches = new Set([
    ...supersededMatches,
    ...listUnstorableMatches(remainingMatches, medicineMerge.medicine, today),
  ]);

  return matches.map((match) => ({
    stored: match.stored,
    imported: match.imported,
    merged: droppedMatches.has(match) ? undefined : applyRegimen(match, medicineMerge),
  }));
}
