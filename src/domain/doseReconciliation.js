import { getDoseDate, isRecordedDose, reconcilePendingDose } from './doseEvent';
import { expandSchedule, listPlannedDoses } from './schedule';
import { addDays, getLaterValue, getStartOfDay } from './time';

function indexByScheduledTime(doses) {
  return new Map(doses.map((dose) => [dose.scheduledLocalDateTime, dose]));
}

/**
 * Computes the writes that make a medicine's pending doses match its schedules.
 *
 * `doseEvents` are the medicine's scheduled doses that are pending or dated today or later.
 * `isDeferred` is true when the schedules take effect tomorrow and today's doses stay unchanged.
 */
export function planDoseReconciliation(medicine, doseEvents, today) {
  const period = { startDate: today, endDate: today };
  const plannedDosesByTime = indexByScheduledTime(expandSchedule(medicine, period));
  const startOfTomorrow = getStartOfDay(addDays(today, 1));

  // Moving the time of a dose that was already recorded would schedule it twice today.
  const removesRecordedTime = doseEvents.some(
    (dose) =>
      isRecordedDose(dose) &&
      getDoseDate(dose) === today &&
      !plannedDosesByTime.has(dose.scheduledLocalDateTime),
  );
  const scheduleEffectiveFrom = removesRecordedTime
    ? getLaterValue(medicine.scheduleEffectiveFrom, startOfTomorrow)
    : medicine.scheduleEffectiveFrom;
  const effectiveMedicine = { ...medicine, scheduleEffectiveFrom };

  const storedDosesByTime = indexByScheduledTime(doseEvents);
  const changes = doseEvents
    .filter((dose) => dose.status === 'pending')
    .map((dose) => ({
      previous: dose,
      current: reconcilePendingDose(dose, effectiveMedicine, today),
    }))
    .filter(({ previous, current }) => current !== previous);
  return {
    scheduleEffectiveFrom,
    isDeferred: scheduleEffectiveFrom >= startOfTomorrow,
    dosesToCreate: listPlannedDoses(effectiveMedicine, period).filter(
      (dose) => !storedDosesByTime.has(dose.scheduledLocalDateTime),
    ),
    dosesToUpdate: changes.map((change) => change.current).filter(Boolean),
    dosesToDelete: changes.filter((change) => !change.current).map((change) => change.previous),
  };
}
