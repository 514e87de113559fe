import { mapRecordKinds, RECORD_KINDS } from '../exportEnvelope';
import { sortByName } from '../medicine';
import { normalizeText } from '../text';

/** Returns what the preview shows of a plan. Its size does not depend on the length of the history. */
export function summarizeImport(plan, envelope, storedProfiles) {
  const storedNames = new Set(storedProfiles.map((profile) => normalizeText(profile.name)));
  return {
    exportedAt: envelope.exportedAt,
    profiles: envelope.profiles.map(({ id, name }) => ({ id, name })),
    hasChanges: RECORD_KINDS.map((kind) => plan[kind]).some(
      ({ added, updated, removed }) => added.length + updated.length + removed.length > 0,
    ),
    counts: mapRecordKinds((kind) => ({
      newCount: plan[kind].added.length,
      updatedCount: plan[kind].updated.length,
      skippedCount: plan[kind].skippedCount,
    })),
    conflicts: plan.conflicts,
    removedDoseCount: plan.doseEvents.removed.length,
    medicineChanges: [
      ...plan.medicines.updated,
      ...sortByName(plan.medicines.added).map((current) => ({ previous: null, current })),
    ],
    duplicateProfileNames: plan.profiles.added
      .map((profile) => profile.name)
      .filter((name) => storedNames.has(normalizeText(name))),
  };
}
