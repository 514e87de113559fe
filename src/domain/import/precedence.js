// Decides which of two versions of a record an import keeps.
import { isAutomaticDose } from '../doseEvent';

/** A null instant is earlier than any other. */
export function isLaterInstant(instant, otherInstant) {
  return (instant ?? '') > (otherInstant ?? '');
}

export function isNewerRecord(record, otherRecord) {
  return isLaterInstant(record.updatedAt, otherRecord.updatedAt);
}

export function isNewerDose(dose, otherDose) {
  return isAutomaticDose(otherDose) ? !isAutomaticDose(dose) : isNewerRecord(dose, otherDose);
}
