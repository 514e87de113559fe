import { groupBy, sortBy } from './collections';
import { getDoseDate, getPrescribedFields } from './doseEvent';
import { hasReminders, isCourseFinished, listFixedSchedules, sortByName } from './medicine';
import { expandSchedule, listPlannedDoses } from './schedule';
import { addDays, getLaterValue, getPeriod, toLocalDate, toLocalDateTime } from './time';

const BATCH_DAYS = 7;
// About five years. Ends the search for a schedule that rarely or never produces a dose.
const MAX_BATCH_COUNT = 260;

function getGroupKey({ medicine, scheduledLocalDateTime }) {
  return `${medicine.profileId}/${scheduledLocalDateTime}`;
}

function listReminderSchedules(medicine) {
  return listFixedSchedules(medicine).filter((schedule) => schedule.remindersOn);
}

// After an edit that takes effect tomorrow, today's doses keep times that no schedule produces.
function isReminderOn(medicine, doseEvent) {
  const plannedDose = expandSchedule(medicine, getPeriod(getDoseDate(doseEvent), 1)).find(
    (dose) => dose.scheduledLocalDateTime === doseEvent.scheduledLocalDateTime,
  );
  return plannedDose?.remindersOn ?? hasReminders(medicine);
}

/** Lists the doses in the period that generation has not stored yet. */
function listUngeneratedDoses(medicine, { startDate, endDate }) {
  const firstDate = getLaterValue(startDate, addDays(medicine.generatedThroughDate, 1));
  return listPlannedDoses(medicine, { startDate: firstDate, endDate }).map((plannedDose) => ({
    ...getPrescribedFields(medicine, plannedDose),
    medicine,
    scheduledLocalDateTime: plannedDose.scheduledLocalDateTime,
    snoozedUntil: null,
    needsReminder: true,
  }));
}

/** Expands the schedules until they end or produce minGroupCount groups after `now`. */
function listUpcomingDoses(medicines, { now, minGroupCount, isStored }) {
  const currentLocalDateTime = toLocalDateTime(now);
  const futureGroupKeys = new Set();
  const doses = [];
  let remainingMedicines = medicines
    .map((medicine) => ({ ...medicine, schedules: listReminderSchedules(medicine) }))
    .filter((medicine) => medicine.schedules.length > 0);

  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    // The first batch starts yesterday, because a dose stays pending past midnight.
    const startDate = addDays(toLocalDate(now), batchIndex * BATCH_DAYS - 1);
    const period = { startDate, endDate: addDays(startDate, BATCH_DAYS - 1) };
    remainingMedicines = remainingMedicines.filter(
      (medicine) => !isCourseFinished(medicine, startDate),
    );
    if (remainingMedicines.length === 0 || futureGroupKeys.size >= minGroupCount) {
      break;
    }
    const batch = remainingMedicines
      .flatMap((medicine) => listUngeneratedDoses(medicine, period))
      .filter((dose) => !isStored(dose));
    batch
      .filter((dose) => dose.scheduledLocalDateTime > currentLocalDateTime)
      .forEach((dose) => futureGroupKeys.add(getGroupKey(dose)));
    doses.push(...batch);
  }
  return doses;
}

/**
 * Returns the unanswered doses that have reminders on, as one array per profile and wall-clock time.
 * There are at least minGroupCount future groups, unless the schedules end sooner.
 *
 * A dose is `{ medicine, scheduledLocalDateTime, amount, doseUnit, strength, snoozedUntil,
 * nextLocalDateTime }`, where nextLocalDateTime is that of the medicine's following dose, or null.
 */
export function groupUnansweredDoses({ medicines, doseEvents, now, minGroupCount }) {
  const doseEventsByMedicineId = groupBy(doseEvents, (dose) => dose.medicineId);
  const listStoredDoses = (medicine) => doseEventsByMedicineId.get(medicine.id) ?? [];
  const isStored = ({ medicine, scheduledLocalDateTime }) =>
    listStoredDoses(medicine).some(
      (dose) => dose.scheduledLocalDateTime === scheduledLocalDateTime,
    );
  const upcomingDosesByMedicineId = groupBy(
    listUpcomingDoses(medicines, { now, minGroupCount, isStored }),
    (dose) => dose.medicine.id,
  );

  const unansweredDoses = sortByName(medicines).flatMap((medicine) => {
    const storedDoses = listStoredDoses(medicine).map((dose) => ({
      ...dose,
      medicine,
      needsReminder: dose.status === 'pending' && isReminderOn(medicine, dose),
    }));
    const upcomingDoses = upcomingDosesByMedicineId.get(medicine.id) ?? [];
    return sortBy([...storedDoses, ...upcomingDoses], (dose) => dose.scheduledLocalDateTime)
      .map((dose, index, doses) => ({
        ...dose,
        nextLocalDateTime: doses[index + 1]?.scheduledLocalDateTime ?? null,
      }))
      .filter((dose) => dose.needsReminder);
  });
  return [...groupBy(unansweredDoses, getGroupKey).values()];
}
