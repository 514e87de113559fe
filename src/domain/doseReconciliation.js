import { getDoseDate, getPrescribedFields, isRecordedDose } from './doseEvent';
import { isMedicineActive } from './medicine';
import { expandSchedule } from './schedule';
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
  const plannedDoses = expandSchedule(medicine, { startDate: today, endDate: today });
  const plannedDosesByTime = indexByScheduledTime(plannedDoses);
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
  const timing = { scheduleEffectiveFrom, isDeferred: scheduleEffectiveFrom >= startOfTomorrow };

  const pendingDoses = doseEvents.filter((dose) => dose.status === 'pending');
  if (!isMedicineActive(medicine)) {
    return { ...timing, dosesToCreate: [], dosesToUpdate: [], dosesToDelete: pendingDoses };
  }

  const isInEffect = (dose) => dose.scheduledLocalDateTime >= scheduleEffectiveFrom;
  const findPlannedDose = (dose) => plannedDosesByTime.get(dose.scheduledLocalDateTime);
  const storedDosesByTime = indexByScheduledTime(doseEvents);
  const affectedDoses = pendingDoses.filter(
    (dose) => isInEffect(dose) && getDoseDate(dose) >= today,
  );
  return {
    ...timing,
    dosesToCreate: plannedDoses.filter(
      (dose) => isInEffect(dose) && !storedDosesByTime.has(dose.scheduledLocalDateTime),
    ),
    dosesToUpdate: affectedDoses
      .filter(findPlannedDose)
      .map((dose) => ({ ...dose, ...getPrescribedFields(medicine, findPlannedDose(dose)) })),
    dosesToDelete: affectedDoses.filter((dose) => !findPlannedDose(dose)),
  };
}
