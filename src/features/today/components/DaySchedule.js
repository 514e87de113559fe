import { useNow, useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { groupBy } from '../../../domain/collections';
import {
  getDoseDate,
  getMissedDeadline,
  isExtraDose,
  selectDueDoses,
} from '../../../domain/doseEvent';
import { getTimePart, toLocalDate } from '../../../domain/time';
import { DaySummaryCard } from './DaySummaryCard';
import { DoseGroup } from './DoseGroup';

export const MORNING_START_TIME = '05:00';

function getTimeOfDayIcon(time) {
  if (time < MORNING_START_TIME || time >= '18:00') {
    return 'moon';
  }
  return time < '12:00' ? 'coffee' : 'cloud-sun';
}

// A dose answered since midnight stays listed, so that the rows do not move under a second tap.
function isCarriedOver(doseEvent, now, today) {
  if (getDoseDate(doseEvent) >= today) {
    return false;
  }
  const wasAnsweredToday = doseEvent.updatedAt && toLocalDate(doseEvent.updatedAt) === today;
  return (
    doseEvent.status === 'pending' ||
    (now < getMissedDeadline(doseEvent.scheduledAt) && wasAnsweredToday)
  );
}

/** The summary card and the scheduled doses of one date, grouped by time. */
export function DaySchedule({ date, doseEvents, medicines }) {
  const formatter = useFormatter();
  const now = useNow();
  const today = useToday();
  const isToday = date === today;

  // Until the refresh has generated this day, it would wrongly read as having nothing scheduled.
  if (medicines.some((medicine) => medicine.generatedThroughDate < date)) {
    return null;
  }

  const scheduledDoses = doseEvents.filter((dose) => !isExtraDose(dose));
  const dayDoses = scheduledDoses.filter((dose) => getDoseDate(dose) === date);
  const carriedOverDoses = isToday
    ? scheduledDoses.filter((dose) => isCarriedOver(dose, now, today))
    : [];
  const dueDoses = isToday ? selectDueDoses(scheduledDoses, now) : [];
  const dosesByTime = groupBy(dayDoses, (dose) => getTimePart(dose.scheduledLocalDateTime));

  return (
    <>
      <DaySummaryCard
        scheduledDoses={dayDoses}
        dueCount={dueDoses.length}
        medicines={medicines}
        isToday={isToday}
      />
      {carriedOverDoses.length > 0 && (
        <DoseGroup
          title="From yesterday"
          icon="history"
          doseEvents={carriedOverDoses}
          dueDoses={dueDoses}
          medicines={medicines}
          showsScheduledTime
        />
      )}
      {[...dosesByTime].map(([time, timeDoses]) => (
        <DoseGroup
          key={time}
          title={formatter.formatTime(time)}
          icon={getTimeOfDayIcon(time)}
          doseEvents={timeDoses}
          isPastDay={!isToday}
          dueDoses={dueDoses}
          medicines={medicines}
        />
      ))}
    </>
  );
}
