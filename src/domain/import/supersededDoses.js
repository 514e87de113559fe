// Two phones that followed different schedules generated different doses for the same days. These
// rules find the automatic doses that would double a dose, or count as missed although they were
// never due. A "match" is an item of matchDoses' result.
import { groupBy } from '../collections';
import { getDoseDate, isAutomaticDose, isRecordedDose } from '../doseEvent';
import { expandSchedule, listPlannedDoses } from '../schedule';
import { toLocalDate } from '../time';

/** `listDoses` is listPlannedDoses or expandSchedule. */
function findDoseAtSameTime(listDoses, regimen, dose) {
  const date = getDoseDate(dose);
  return listDoses(regimen, { startDate: date, endDate: date }).find(
    ({ scheduledLocalDateTime }) => scheduledLocalDateTime === dose.scheduledLocalDateTime,
  );
}

export function findPlannedDose(regimen, dose) {
  return findDoseAtSameTime(listPlannedDoses, regimen, dose);
}

function isOneSidedAutomatic({ stored, imported, dose }) {
  return !(stored && imported) && isAutomaticDose(dose);
}

function isRecordedOnOneSide({ stored, imported, dose }) {
  return isRecordedDose(dose) && ![stored, imported].every((item) => item && isRecordedDose(item));
}

/**
 * Returns each run of automatic doses that lies between two consecutive doses of the newer side.
 * updatedAt dates only the last edit, so such a run is the only trace of a pause that has ended.
 */
function listUnansweredGaps(matches, newerSide) {
  const runs = [];
  for (const match of matches) {
    if (match[newerSide]) {
      runs.push([]);
    } else {
      runs.at(-1)?.push(match);
    }
  }
  const enclosedRuns = runs.slice(0, -1);
  return enclosedRuns.filter((run) => run.every(isOneSidedAutomatic)).flat();
}

/** Returns the automatic doses that the older side generated after its regimen was replaced. */
function listOutdatedMatches(matches, { regimen, newerSide }) {
  if (!newerSide) {
    return [];
  }
  const editDate = toLocalDate(regimen.updatedAt);
  const gapMatches = new Set(listUnansweredGaps(matches, newerSide));
  return matches
    .filter((match) => match.side !== newerSide && isOneSidedAutomatic(match))
    .filter((match) => getDoseDate(match.dose) >= editDate || gapMatches.has(match))
    .filter((match) => !findPlannedDose(regimen, match.dose));
}

function listSupersededMatchesOfDay(dayMatches, regimen, outdatedMatches) {
  const automaticMatches = dayMatches.filter(isOneSidedAutomatic);
  if (automaticMatches.length === 0) {
    return [];
  }
  const isOffSchedule = ({ dose }) => !findDoseAtSameTime(expandSchedule, regimen, dose);
  const recordedMatches = dayMatches.filter(isRecordedOnOneSide);
  const recordingSides = new Set(recordedMatches.map((match) => match.side));
  const offScheduleCount = recordedMatches.filter(isOffSchedule).length;

  // As after an edit: when a dose is recorded at a removed time, that side's day stays as it is.
  if (offScheduleCount > 0 && recordingSides.size === 1) {
    return automaticMatches.filter((match) => !recordingSides.has(match.side));
  }

  const isRecordedByOtherSide = ({ side }) => recordedMatches.some((match) => match.side !== side);
  const isObsolete = (match) =>
    outdatedMatches.has(match) || (isRecordedByOtherSide(match) && isOffSchedule(match));
  // Each dose recorded at a removed time replaces one of the regimen's, earliest first.
  const replacedMatches = automaticMatches
    .filter((match) => !isObsolete(match))
    .slice(0, offScheduleCount);
  return [...automaticMatches.filter(isObsolete), ...replacedMatches];
}

/**
 * Returns the matches to drop. `matches` are those of one medicine's scheduled doses, in time
 * order, and `medicineMerge` is the result of mergeMedicine.
 */
export function listSupersededMatches(matches, medicineMerge) {
  const outdatedMatches = new Set(listOutdatedMatches(matches, medicineMerge));
  const matchesByDate = groupBy(matches, (match) => getDoseDate(match.dose));
  return [...matchesByDate.values()].flatMap((dayMatches) =>
    listSupersededMatchesOfDay(dayMatches, medicineMerge.regimen, outdatedMatches),
  );
}
