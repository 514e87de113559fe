import { groupBy, indexById } from '../collections';
import { mapRecordKinds } from '../exportEnvelope';
import { hasChangedFields } from '../records';
import { toLocalDate } from '../time';
import { findImportConflicts } from './conflicts';
import { assertMatchingParents } from './integrity';
import { matchDoses } from './matchDoses';
import { mergeDoses } from './mergeDoses';
import { mergeMedicine } from './mergeMedicine';
import { isNewerRecord } from './precedence';

// An "outcome" is `{ stored, imported, merged }`: both versions of one record and the version to
// store. Each is undefined where the record does not exist.

function mergeById(storedRecords, importedRecords) {
  const storedById = indexById(storedRecords);
  return importedRecords.map((imported) => {
    const stored = storedById.get(imported.id);
    const merged = !stored || isNewerRecord(imported, stored) ? imported : stored;
    return { stored, imported, merged };
  });
}

function nestSchedules({ medicines, schedules }) {
  const schedulesByMedicineId = groupBy(schedules, (schedule) => schedule.medicineId);
  return medicines.map((medicine) => ({
    ...medicine,
    schedules: schedulesByMedicineId.get(medicine.id) ?? [],
  }));
}

function listScheduleOutcomes(medicineOutcome) {
  const [stored, imported, merged] = ['stored', 'imported', 'merged'].map((version) =>
    indexById(medicineOutcome[version]?.schedules ?? []),
  );
  return [...new Set([...stored.keys(), ...imported.keys()])].map((id) => ({
    stored: stored.get(id),
    imported: imported.get(id),
    merged: merged.get(id),
  }));
}

function classifyOutcomes(outcomes) {
  const changes = { added: [], updated: [], removed: [], skippedCount: 0 };
  for (const { stored, imported, merged } of outcomes) {
    if (merged && !stored) {
      changes.added.push(merged);
    } else if (stored && !merged) {
      changes.removed.push(stored);
    } else if (merged !== stored && hasChangedFields(stored, merged)) {
      changes.updated.push({ previous: stored, current: merged });
    } else if (imported) {
      changes.skippedCount += 1;
    }
  }
  return changes;
}

/**
 * Computes what importing a parsed envelope changes, without writing. For each record kind:
 *   added         the records to insert
 *   updated       `{ previous, current }` for each record to overwrite
 *   removed       the stored records to delete: replaced schedules and superseded automatic doses
 *   skippedCount  the number of the envelope's records that change nothing
 * Each medicine has its `schedules`, and `conflicts` is the result of findImportConflicts.
 * Throws InvalidExportError for an id that another record has.
 */
export function planImport(envelope, storedRecords, now) {
  const today = toLocalDate(now);
  assertMatchingParents(envelope, storedRecords);
  const storedMedicinesById = indexById(nestSchedules(storedRecords));
  const doseMatchesByMedicineId = groupBy(
    matchDoses(envelope, storedRecords.doseEvents),
    (match) => match.dose.medicineId,
  );

  const medicines = nestSchedules(envelope).map((imported) => {
    const stored = storedMedicinesById.get(imported.id);
    const medicineMerge = mergeMedicine(stored, imported, today);
    const doseMatches = doseMatchesByMedicineId.get(imported.id) ?? [];
    const doseOutcomes = mergeDoses(doseMatches, medicineMerge, today);
    return { stored, imported, merged: medicineMerge.medicine, doseOutcomes };
  });

  const outcomes = {
    profiles: mergeById(storedRecords.profiles, envelope.profiles),
    medicines,
    schedules: medicines.flatMap(listScheduleOutcomes),
    doseEvents: medicines.flatMap((outcome) => outcome.doseOutcomes),
    vitals: mergeById(storedRecords.vitals, envelope.vitals),
    symptoms: mergeById(storedRecords.symptoms, envelope.symptoms),
  };
  return {
    ...mapRecordKinds((kind) => classifyOutcomes(outcomes[kind])),
    conflicts: findImportConflicts(medicines, now),
  };
}
