// What the app must show, given the model's medicines.
import { addDays, getNow, getToday, toInstant } from './calendar';
import { getDate, isPending, listMissingDoses } from './medicine';

export function predictAdherence(medicines, dayCount) {
  const today = getToday();
  const resolvedDoses = medicines
    .flatMap((medicine) => medicine.doses)
    .filter((dose) => getDate(dose) > addDays(today, -dayCount) && getDate(dose) <= today)
    .filter((dose) => !isPending(dose));
  const takenCount = resolvedDoses.filter((dose) => dose.status === 'taken').length;
  return resolvedDoses.length > 0 ? Math.round((100 * takenCount) / resolvedDoses.length) : null;
}

/** Returns the scheduledLocalDateTime of the medicine's due dose, or null. */
export function predictDueTime({ doses }) {
  const [latestDose] = doses
    .filter((dose) => dose.scheduledAt <= getNow())
    .sort((first, second) =>
      second.scheduledLocalDateTime.localeCompare(first.scheduledLocalDateTime),
    );
  return latestDose?.status === 'pending' ? latestDose.scheduledLocalDateTime : null;
}

/** Returns the doses, stored or not, that need a reminder between now and endInstant. */
export function predictRemindedDoses(medicine, endInstant) {
  if (!medicine.schedules.some((schedule) => schedule.remindersOn)) {
    return [];
  }
  const doses = medicine.doses.filter(isPending);
  let date = addDays(getToday(), 1);
  while (toInstant(`${date}T00:00`) < endInstant) {
    doses.push(...listMissingDoses(medicine, date));
    date = addDays(date, 1);
  }
  return doses.filter((dose) => dose.scheduledAt > getNow() && dose.scheduledAt < endInstant);
}
