import { findScheduleOverlap } from '../schedule';
import { getLaterValue, getStartOfDay } from '../time';
import { isLaterInstant, isNewerRecord } from './precedence';

function findNewerSide(stored, imported) {
  if (isNewerRecord(imported, stored)) {
    return 'imported';
  }
  return isNewerRecord(stored, imported) ? 'stored' : null;
}

/** Adds each imported schedule that has a new id and doubles no dose. */
function combineSchedules(storedSchedules, importedSchedules) {
  const schedules = [...storedSchedules];
  for (const imported of importedSchedules) {
    const isDuplicate = storedSchedules.some(
      (stored) => stored.id === imported.id || findScheduleOverlap([stored, imported]),
    );
    if (!isDuplicate) {
      schedules.push(imported);
    }
  }
  return schedules;
}

function getNewerStockCount(stored, imported) {
  const isImportedNewer = isLaterInstant(imported.stockCountedAt, stored.stockCountedAt);
  const { stockAmount, stockCountedAt } = isImportedNewer ? imported : stored;
  return { stockAmount, stockCountedAt };
}

/**
 * Merges two versions of a medicine, each with its `schedules`. `stored` is undefined for a new one.
 *
 * Returns:
 *   medicine   the version to store
 *   newerSide  'stored', 'imported', or null for a tie or a new medicine
 *   regimen    the winning version before the merge, against which doses are checked
 */
export function mergeMedicine(stored, imported, today) {
  const scheduleEffectiveFrom =
    imported.scheduleEffectiveFrom ?? stored?.scheduleEffectiveFrom ?? getStartOfDay(today);
  // Generation starts today, so that the days since an old export do not become missed doses.
  const generatedThroughDate = stored?.generatedThroughDate ?? today;
  const importedMedicine = { ...imported, scheduleEffectiveFrom, generatedThroughDate };
  if (!stored) {
    return { medicine: importedMedicine, newerSide: null, regimen: importedMedicine };
  }

  const newerSide = findNewerSide(stored, imported);
  const regimen = newerSide
    ? { stored, imported: importedMedicine }[newerSide]
    : { ...stored, schedules: combineSchedules(stored.schedules, imported.schedules) };
  const medicine = {
    ...regimen,
    ...getNewerStockCount(stored, imported),
    scheduleEffectiveFrom: getLaterValue(
      regimen.scheduleEffectiveFrom,
      stored.scheduleEffectiveFrom,
    ),
  };
  return { medicine, newerSide, regimen };
}
