// The checks that span several records. Each throws InvalidExportError.
import { groupBy, indexById } from '../collections';
import { RECORD_KINDS } from '../exportEnvelope';
import { findScheduleOverlap } from '../schedule';
import { assertEachRecord } from './importErrors';

// Bounds findScheduleOverlap, which compares every pair.
const MAX_SCHEDULES_PER_MEDICINE = 200;

const PROFILE_REFERENCE = { field: 'profileId', parentKind: 'profiles', parentLabel: 'profile' };
const MEDICINE_REFERENCE = {
  field: 'medicineId',
  parentKind: 'medicines',
  parentLabel: 'medicine',
};

const PARENT_REFERENCES = Object.entries({
  medicines: PROFILE_REFERENCE,
  schedules: MEDICINE_REFERENCE,
  doseEvents: MEDICINE_REFERENCE,
  vitals: PROFILE_REFERENCE,
  symptoms: PROFILE_REFERENCE,
});

function assertUniqueValues(envelope, kind, { getKey, ...issue }) {
  const seenKeys = new Set();
  function isFirstOccurrence(record) {
    const key = getKey(record);
    const isFirst = key === null || !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  }
  assertEachRecord(envelope, kind, { ...issue, isValid: isFirstOccurrence });
}

/** Returns the key by which a scheduled dose is unique, or null for an extra dose. */
export function getScheduledDoseKey({ scheduledLocalDateTime, medicineId }) {
  return scheduledLocalDateTime && scheduledLocalDateTime + medicineId;
}

function assertUniqueKeys(envelope) {
  for (const kind of RECORD_KINDS) {
    assertUniqueValues(envelope, kind, {
      field: 'id',
      message: 'An earlier record has the same id',
      getKey: (record) => record.id,
    });
  }
  assertUniqueValues(envelope, 'doseEvents', {
    field: 'scheduledAt',
    message: 'The medicine has another dose at that time',
    getKey: getScheduledDoseKey,
  });
}

function assertReferences(envelope) {
  for (const [kind, { field, parentKind, parentLabel }] of PARENT_REFERENCES) {
    const parentsById = indexById(envelope[parentKind]);
    assertEachRecord(envelope, kind, {
      field,
      message: `The export has no such ${parentLabel}`,
      isValid: (record) => parentsById.has(record[field]),
    });
  }
  const medicinesById = indexById(envelope.medicines);
  assertEachRecord(envelope, 'doseEvents', {
    field: 'profileId',
    message: 'Its medicine belongs to another profile',
    isValid: (dose) => dose.profileId === medicinesById.get(dose.medicineId).profileId,
  });
}

function assertDisjointSchedules(envelope) {
  const schedulesByMedicineId = groupBy(envelope.schedules, (schedule) => schedule.medicineId);
  assertEachRecord(envelope, 'schedules', {
    field: 'medicineId',
    message: `A medicine can have at most ${MAX_SCHEDULES_PER_MEDICINE} schedules`,
    isValid: ({ medicineId }) =>
      schedulesByMedicineId.get(medicineId).length <= MAX_SCHEDULES_PER_MEDICINE,
  });

  const overlappingSchedules = [...schedulesByMedicineId.values()].flatMap((schedules) => {
    const overlap = findScheduleOverlap(schedules);
    return overlap ? [schedules[overlap.scheduleIndex]] : [];
  });
  assertEachRecord(envelope, 'schedules', {
    field: 'times',
    message: 'Another schedule of the medicine has a dose on the same day at the same time',
    isValid: (schedule) => !overlappingSchedules.includes(schedule),
  });
}

export function assertEnvelopeIntegrity(envelope) {
  assertUniqueKeys(envelope);
  assertReferences(envelope);
  assertDisjointSchedules(envelope);
}

const ID_CONFLICT_ISSUE = { field: 'id', message: 'A different record on this phone has that id' };

/** No record moves to another parent, so the same id under two parents is two different records. */
export function assertMatchingParents(envelope, storedRecords) {
  for (const [kind, { field }] of PARENT_REFERENCES) {
    const storedById = indexById(storedRecords[kind]);
    assertEachRecord(envelope, kind, {
      ...ID_CONFLICT_ISSUE,
      isValid: (record) => (storedById.get(record.id) ?? record)[field] === record[field],
    });
  }
}

/** Rejects two doses that match the same stored dose, one by its time and one by its id. */
export function assertDistinctDoseMatches(envelope, findStoredDose) {
  assertUniqueValues(envelope, 'doseEvents', {
    ...ID_CONFLICT_ISSUE,
    getKey: (dose) => findStoredDose(dose)?.id ?? null,
  });
}
