// Decides which of two versions of a record an import keeps.
import { isRecordedDose } from '../doseEvent';

/** A null instant is earlier than any other. */
export function isLaterInstant(instant, otherInstant) {
  return (instant ?? '') > (otherInstant ?? '');
}

export function isNewerRecord(record, otherRecord) {
  return isLaterInstant(record.updatedAt, otherRecord.updatedAt);
}

/** True for a dose that the app generated and no user changed. */
export function isAutomaticDose(dose) {
  return dose.updatedAt === null && !isRecordedDose(dose);
}

export function isNewerDose(dose, otherDose) {
  return isAutomaticDose(otherDose) ? !isAutomaticDose(dose) : isNewerRecord(dose, otherDose);
}
