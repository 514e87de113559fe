import { indexById } from '../collections';
import { isExtraDose } from '../doseEvent';
import { assertDistinctDoseMatches, getScheduledDoseKey } from './integrity';
import { isNewerDose } from './precedence';

function createStoredDoseFinder(storedDoses) {
  const dosesById = indexById(storedDoses);
  const dosesByKey = new Map(
    storedDoses
      .filter((dose) => !isExtraDose(dose))
      .map((dose) => [getScheduledDoseKey(dose), dose]),
  );
  // The time comes first: two phones generate the same scheduled dose under different ids.
  return (dose) => dosesByKey.get(getScheduledDoseKey(dose)) ?? dosesById.get(dose.id);
}

function createMatch(stored, imported) {
  if (!stored) {
    return { stored, imported, side: 'imported', dose: imported };
  }
  // The stored id stays, because an open screen or an Undo action can refer to it.
  return imported && isNewerDose(imported, stored)
    ? { stored, imported, side: 'imported', dose: { ...imported, id: stored.id } }
    : { stored, imported, side: 'stored', dose: stored };
}

/**
 * Pairs the envelope's doses with storedDoses. Returns a match for every dose of either side:
 *   stored, imported  the two versions, one of which can be undefined
 *   dose              the version that wins
 *   side              'stored' or 'imported', the origin of `dose`
 */
export function matchDoses(envelope, storedDoses) {
  const findStoredDose = createStoredDoseFinder(storedDoses);
  assertDistinctDoseMatches(envelope, findStoredDose);

  const matches = envelope.doseEvents.map((dose) => createMatch(findStoredDose(dose), dose));
  const matchedDoses = new Set(matches.map((match) => match.stored));
  const unmatchedDoses = storedDoses.filter((dose) => !matchedDoses.has(dose));
  return matches.concat(unmatchedDoses.map((dose) => createMatch(dose, undefined)));
}
