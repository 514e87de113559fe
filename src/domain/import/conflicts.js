// Differences that the merge resolves silently, but that a carer must know about.
import { isDoseEditable, isExtraDose } from '../doseEvent';
import { DUPLICATE_WINDOW_MINUTES } from '../doseWarnings';
import { getElapsedMinutes } from '../time';
import { isNewerRecord } from './precedence';

function isTakenAtTwoTimes({ stored, imported }) {
  return (
    Boolean(stored?.takenAt && imported?.takenAt) &&
    !isExtraDose(stored) &&
    Math.abs(getElapsedMinutes(stored.takenAt, imported.takenAt)) > DUPLICATE_WINDOW_MINUTES
  );
}

/**
 * `medicineOutcomes` are those of planImport. Returns:
 *   doseConflicts  `{ medicineName, stored, imported }` for each recent scheduled dose that the two
 *                  sides took at different times, and so may have given twice
 *   keptMedicines  `{ stored, imported }` for each medicine whose stored version is the newer
 */
export function findImportConflicts(medicineOutcomes, now) {
  return {
    doseConflicts: medicineOutcomes.flatMap(({ merged, doseOutcomes }) =>
      doseOutcomes
        .filter((outcome) => isTakenAtTwoTimes(outcome) && isDoseEditable(outcome.stored, now))
        .map(({ stored, imported }) => ({ medicineName: merged.name, stored, imported })),
    ),
    keptMedicines: medicineOutcomes
      .filter(({ stored, imported }) => stored && isNewerRecord(stored, imported))
      .map(({ stored, imported }) => ({ stored, imported })),
  };
}
