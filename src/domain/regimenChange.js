import { planDoseReconciliation } from './doseReconciliation';
import { listNextDoses } from './schedule';
import { countDaysBetween, getDatePart } from './time';

// Enough doses to include the shortest gap of any weekday pattern.
const SAMPLE_DOSE_COUNT = 16;

function findEarlyDoseDate({ lastTakenLocalDateTime }, nextDoses) {
  const dates = [...new Set(nextDoses.map((dose) => getDatePart(dose.scheduledLocalDateTime)))];
  if (!lastTakenLocalDateTime || dates.length < 2) {
    return null;
  }
  const usualGapDays = Math.min(
    ...dates.slice(1).map((date, index) => countDaysBetween(dates[index], date)),
  );
  const firstGapDays = countDaysBetween(getDatePart(lastTakenLocalDateTime), dates[0]);
  return usualGapDays > 1 && firstGapDays < usualGapDays ? dates[0] : null;
}

/**
 * Returns the effect of saving `medicine` as edited, given its recent scheduled doses:
 *   isDeferred     as in planDoseReconciliation
 *   earlyDoseDate  for a medicine that is not taken daily, the date of the next dose if it follows
 *                  the last one sooner than the schedule's own gaps; otherwise null
 */
export function previewRegimenChange(medicine, doseEvents, today) {
  const { scheduleEffectiveFrom, isDeferred } = planDoseReconciliation(medicine, doseEvents, today);
  const closedTimes = doseEvents
    .filter((dose) => dose.status !== 'pending')
    .map((dose) => dose.scheduledLocalDateTime);
  const nextDoses = listNextDoses(
    { ...medicine, scheduleEffectiveFrom },
    today,
    SAMPLE_DOSE_COUNT,
  ).filter((dose) => !closedTimes.includes(dose.scheduledLocalDateTime));
  return { isDeferred, earlyDoseDate: findEarlyDoseDate(medicine, nextDoses) };
}
