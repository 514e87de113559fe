import { sortBy } from './collections';
import { normalizeText } from './text';

export const MEDICINE_FORMS = [
  'tablet',
  'capsule',
  'liquid',
  'injection',
  'inhaler',
  'drops',
  'cream',
  'other',
];

export function isMedicineActive(medicine) {
  return !medicine.archived && !medicine.paused;
}

export function listFixedSchedules(medicine) {
  return medicine.schedules.filter((schedule) => schedule.type === 'fixed');
}

export function isAsNeeded(medicine) {
  return listFixedSchedules(medicine).length === 0;
}

export function hasReminders(medicine) {
  return listFixedSchedules(medicine).some((schedule) => schedule.remindersOn);
}

export function isScheduleCurrent({ startDate, endDate }, today) {
  return startDate <= today && (endDate === null || endDate >= today);
}

export function isCourseFinished({ schedules }, today) {
  return schedules.length > 0 && schedules.every(({ endDate }) => endDate && endDate < today);
}

export function omitEndedSchedules(medicine, today) {
  const schedules = medicine.schedules.filter(({ endDate }) => !endDate || endDate >= today);
  return { ...medicine, schedules };
}

/** A medicine is usable through the whole of its expiryDate. */
export function isExpired({ expiryDate }, date) {
  return Boolean(expiryDate) && expiryDate < date;
}

/** "Metformin 500 mg" */
export function formatMedicineName({ name, strength }) {
  return strength ? `${name} ${strength}` : name;
}

export function sortByName(records) {
  return sortBy(records, (record) => normalizeText(record.name));
}
