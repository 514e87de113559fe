// The model of one medicine, which holds its own doses. Each function changes it in place.
import {
  addDays,
  countDays,
  getCurrentLocalDateTime,
  getMinutesSince,
  getNow,
  getToday,
  getWeekday,
  toInstant,
} from './calendar';

export const MISSED_MINUTES = 12 * 60;

export const isActive = (medicine) => !medicine.paused && !medicine.archived;
export const isPending = (dose) => dose.status === 'pending';
export const getDate = (dose) => dose.scheduledLocalDateTime.slice(0, 10);

export function findSameDose(doses, { scheduledLocalDateTime }) {
  return doses.find((dose) => dose.scheduledLocalDateTime === scheduledLocalDateTime);
}

function isScheduledDate(schedule, date) {
  const { startDate, endDate, daysOfWeek, cycleActiveDays, cycleInactiveDays } = schedule;
  const isActiveCycleDay =
    !cycleActiveDays ||
    countDays(startDate, date) % (cycleActiveDays + cycleInactiveDays) < cycleActiveDays;
  const isInCourse = date >= startDate && date <= (endDate ?? date);
  return isInCourse && isActiveCycleDay && daysOfWeek.includes(getWeekday(date));
}

/** Returns the pending doses that the schedules produce on `date`, whatever the medicine's state. */
export function listPrescribedDoses(medicine, date) {
  return medicine.schedules
    .filter((schedule) => isScheduledDate(schedule, date))
    .flatMap((schedule) =>
      schedule.times.map((time) => ({
        scheduledLocalDateTime: `${date}T${time}`,
        scheduledAt: toInstant(`${date}T${time}`),
        status: 'pending',
        amount: schedule.doseAmount ?? medicine.doseAmount,
        strength: medicine.strength,
        takenAt: null,
        updatedAt: null,
      })),
    );
}

export function listMissingDoses(medicine, date) {
  return listPrescribedDoses(medicine, date).filter(
    (dose) =>
      isActive(medicine) &&
      dose.scheduledLocalDateTime >= medicine.effectiveFrom &&
      !findSameDose(medicine.doses, dose),
  );
}

/** Returns what a pending dose becomes under the medicine as it is now, or null if it is removed. */
export function reconcileDose(medicine, dose) {
  if (!isActive(medicine)) {
    return null;
  }
  if (getDate(dose) < getToday() || dose.scheduledLocalDateTime < medicine.effectiveFrom) {
    return dose;
  }
  const prescribed = findSameDose(listPrescribedDoses(medicine, getToday()), dose);
  return prescribed ? { ...dose, amount: prescribed.amount, strength: prescribed.strength } : null;
}

export function reconcileDoses(medicine) {
  const today = getToday();
  const hasAnswerAtRemovedTime = medicine.doses
    .filter((dose) => getDate(dose) === today && ['taken', 'skipped'].includes(dose.status))
    .some((dose) => !findSameDose(listPrescribedDoses(medicine, today), dose));
  if (hasAnswerAtRemovedTime) {
    advanceEffectiveFrom(medicine, `${addDays(today, 1)}T00:00`);
  }
  medicine.doses = medicine.doses
    .map((dose) => (isPending(dose) ? reconcileDose(medicine, dose) : dose))
    .filter(Boolean)
    .concat(listMissingDoses(medicine, today));
}

function advanceEffectiveFrom(medicine, localDateTime) {
  if (localDateTime > medicine.effectiveFrom) {
    medicine.effectiveFrom = localDateTime;
  }
}

function generateDoses(medicine) {
  const today = getToday();
  if (medicine.generatedThrough > today) {
    reconcileDoses(medicine);
  }
  for (let date = addDays(medicine.generatedThrough, 1); date <= today; date = addDays(date, 1)) {
    medicine.doses.push(...listMissingDoses(medicine, date));
  }
  medicine.generatedThrough = today;
}

export function refreshDoses(medicine) {
  generateDoses(medicine);
  for (const dose of medicine.doses.filter(isPending)) {
    dose.scheduledAt = toInstant(dose.scheduledLocalDateTime);
    dose.status = getMinutesSince(dose.scheduledAt) >= MISSED_MINUTES ? 'missed' : 'pending';
  }
}

export function createMedicine(fields, includesEarlierDoses) {
  const medicine = {
    ...fields,
    paused: false,
    archived: false,
    effectiveFrom: includesEarlierDoses ? `${getToday()}T00:00` : getCurrentLocalDateTime(),
    generatedThrough: getToday(),
    updatedAt: getNow(),
    stockCount: null,
    doses: [],
    extraDoses: [],
  };
  reconcileDoses(medicine);
  return medicine;
}

function hasChanges(medicine, fields) {
  return JSON.stringify({ ...medicine, ...fields }) !== JSON.stringify(medicine);
}

export function editMedicine(medicine, fields) {
  if (hasChanges(medicine, fields)) {
    Object.assign(medicine, fields, { updatedAt: getNow() });
    reconcileDoses(medicine);
  }
}

/** Returns the Undo function, which returns false when it refuses, or null when nothing changed. */
export function setState(medicine, state) {
  if (!hasChanges(medicine, state)) {
    return null;
  }
  const { paused, archived, effectiveFrom, generatedThrough, updatedAt } = medicine;
  const pendingDoses = medicine.doses.filter(isPending);
  const changedAt = getNow();
  Object.assign(medicine, state, { updatedAt: changedAt });
  if (isActive(medicine)) {
    advanceEffectiveFrom(medicine, getCurrentLocalDateTime());
  }
  reconcileDoses(medicine);

  return () => {
    if (medicine.updatedAt !== changedAt) {
      return false;
    }
    Object.assign(medicine, { paused, archived, effectiveFrom, generatedThrough, updatedAt });
    medicine.doses = medicine.doses.filter((dose) => !isPending(dose)).concat(pendingDoses);
    generateDoses(medicine);
    return true;
  };
}
