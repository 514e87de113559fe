import { groupBy, sortBy } from './collections';
import { isMedicineActive } from './medicine';
import { findScheduledDose } from './schedule';
import {
  addMinutes,
  getDatePart,
  getElapsedMinutes,
  HOUR_MINUTES,
  toInstant,
  toLocalDate,
} from './time';

export const DOSE_STATUSES = ['pending', 'taken', 'skipped', 'missed'];
export const MISSED_THRESHOLD_MINUTES = 12 * HOUR_MINUTES;
const EDIT_WINDOW_MINUTES = 168 * HOUR_MINUTES;

export function isExtraDose(doseEvent) {
  return doseEvent.scheduledAt === null;
}

/** True for a dose that a user answered. */
export function isRecordedDose({ status }) {
  return status === 'taken' || status === 'skipped';
}

/** True for a dose that the app generated and no user changed. */
export function isAutomaticDose(dose) {
  return dose.updatedAt === null && !isRecordedDose(dose);
}

export function getDoseLocalDateTime(doseEvent) {
  return doseEvent.scheduledLocalDateTime ?? doseEvent.takenLocalDateTime;
}

/** A scheduled dose belongs to its scheduled day, even when it is taken after midnight. */
export function getDoseDate(doseEvent) {
  return getDatePart(getDoseLocalDateTime(doseEvent));
}

export function getMissedDeadline(scheduledAt) {
  return addMinutes(scheduledAt, MISSED_THRESHOLD_MINUTES);
}

export function isDoseEditable(doseEvent, now) {
  return getElapsedMinutes(doseEvent.scheduledAt ?? doseEvent.takenAt, now) <= EDIT_WINDOW_MINUTES;
}

/** True when one tap, on a row or a notification, may answer the dose without opening it. */
export function canAnswerDirectly(doseEvent, today) {
  const { status } = doseEvent;
  return status === 'pending' || (status === 'missed' && getDoseDate(doseEvent) === today);
}

/** Returns a pending dose as its medicine now prescribes it, or null when it is not to be taken. */
export function reconcilePendingDose(doseEvent, medicine, today) {
  if (!isMedicineActive(medicine)) {
    return null;
  }
  const date = getDoseDate(doseEvent);
  if (date < today || doseEvent.scheduledLocalDateTime < medicine.scheduleEffectiveFrom) {
    return doseEvent;
  }
  const plannedDose = date === today && findScheduledDose(medicine, doseEvent);
  return plannedDose ? { ...doseEvent, ...getPrescribedFields(medicine, plannedDose) } : null;
}

export function canReturnToPending(doseEvent, medicine, now) {
  return (
    !isExtraDose(doseEvent) &&
    now < getMissedDeadline(doseEvent.scheduledAt) &&
    reconcilePendingDose(doseEvent, medicine, toLocalDate(now)) !== null
  );
}

/**
 * Returns at most one dose per medicine: its latest dose whose time has come, if that is pending.
 * Answering that dose never makes an earlier one due, which would prompt a double dose.
 */
export function selectDueDoses(doseEvents, now) {
  const reachedDoses = doseEvents.filter((dose) => !isExtraDose(dose) && dose.scheduledAt <= now);
  const dosesByMedicineId = groupBy(
    sortBy(reachedDoses, getDoseLocalDateTime),
    (dose) => dose.medicineId,
  );
  return [...dosesByMedicineId.values()]
    .map((doses) => doses.at(-1))
    .filter((dose) => dose.status === 'pending');
}

/** The fields that a pending dose copies from its medicine and planned dose. */
export function getPrescribedFields(medicine, plannedDose) {
  return { amount: plannedDose.amount, doseUnit: medicine.doseUnit, strength: medicine.strength };
}

export function createPendingDose(id, medicine, plannedDose) {
  return {
    id,
    medicineId: medicine.id,
    profileId: medicine.profileId,
    scheduledAt: toInstant(plannedDose.scheduledLocalDateTime),
    scheduledLocalDateTime: plannedDose.scheduledLocalDateTime,
    takenAt: null,
    takenLocalDateTime: null,
    status: 'pending',
    ...getPrescribedFields(medicine, plannedDose),
    note: null,
    snoozedUntil: null,
    updatedAt: null,
  };
}
