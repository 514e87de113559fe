// The model of what a user records. Each write returns its Undo function, or null when nothing
// changed. An Undo function returns false when it refuses.
import { getMinutesSince, getNow, toInstant } from './calendar';
import {
  findSameDose,
  getDate,
  isPending,
  listPrescribedDoses,
  MISSED_MINUTES,
  reconcileDose,
} from './medicine';

const DUPLICATE_MINUTES = 30;
const EDITABLE_MINUTES = 168 * 60;

function listTakenDoses({ doses, extraDoses }) {
  return [...doses, ...extraDoses].filter((dose) => dose.status === 'taken');
}

export function isPossibleDuplicate(medicine) {
  return listTakenDoses(medicine).some(
    (dose) => getMinutesSince(dose.takenAt) <= DUPLICATE_MINUTES,
  );
}

export function canSetStatus(medicine, dose, status) {
  const ageMinutes = getMinutesSince(dose.scheduledAt);
  if (status === 'pending' && !isPending(dose)) {
    return ageMinutes < MISSED_MINUTES && reconcileDose(medicine, dose) !== null;
  }
  return ageMinutes <= EDITABLE_MINUTES;
}

function getPendingFields(medicine, dose) {
  const isRegimenOfThatDay = getDate(dose) >= medicine.effectiveFrom.slice(0, 10);
  const prescribedDoses = isRegimenOfThatDay ? listPrescribedDoses(medicine, getDate(dose)) : [];
  const { amount, strength } = findSameDose(prescribedDoses, dose) ?? dose;
  return { amount, strength, scheduledAt: toInstant(dose.scheduledLocalDateTime) };
}

function replaceDose(medicine, dose, replacement) {
  medicine.doses = medicine.doses.filter((other) => other !== dose).concat(replacement ?? []);
}

export function updateDose(medicine, dose, { status, amount = dose.amount }) {
  if (status === dose.status && amount === dose.amount) {
    return null;
  }
  const updatedAt = getNow();
  const takenAt = status === 'taken' ? (dose.takenAt ?? updatedAt) : null;
  const pendingFields = status === 'pending' && getPendingFields(medicine, dose);
  replaceDose(medicine, dose, { ...dose, status, amount, takenAt, updatedAt, ...pendingFields });

  return () => {
    const current = findSameDose(medicine.doses, dose);
    if (current?.updatedAt !== updatedAt) {
      return false;
    }
    replaceDose(medicine, current, isPending(dose) ? reconcileDose(medicine, dose) : dose);
    return true;
  };
}

export function addExtraDose(medicine, amount) {
  const extraDose = {
    scheduledLocalDateTime: null,
    scheduledAt: null,
    status: 'taken',
    amount,
    strength: medicine.strength,
    takenAt: getNow(),
    updatedAt: getNow(),
  };
  medicine.extraDoses.push(extraDose);
  return () => {
    medicine.extraDoses = medicine.extraDoses.filter((dose) => dose !== extraDose);
    return true;
  };
}

export function getStock(medicine) {
  if (!medicine.stockCount) {
    return null;
  }
  const balance = listTakenDoses(medicine)
    .filter((dose) => dose.takenAt > medicine.stockCount.countedAt)
    .reduce((amount, dose) => amount - dose.amount, medicine.stockCount.amount);
  return Math.max(0, balance);
}

export function refillStock(medicine, amount) {
  const { stockCount } = medicine;
  medicine.stockCount = { amount: (getStock(medicine) ?? 0) + amount, countedAt: getNow() };
  return () => {
    medicine.stockCount = stockCount;
    return true;
  };
}
