import { isAsNeeded, listFixedSchedules } from './medicine';
import { formatCount, formatList } from './text';
import { ISO_WEEKDAYS } from './time';

function describeCycle({ cycleActiveDays, cycleInactiveDays }) {
  if (cycleActiveDays === 1) {
    return `every ${cycleInactiveDays + 1} days`;
  }
  return `for ${formatCount(cycleActiveDays, 'day')} on, ${formatCount(cycleInactiveDays, 'day')} off`;
}

/** "every day", "every Monday and Friday", "every 3 days" or "for 21 days on, 7 days off". */
function describeFrequency(schedule, formatter) {
  const otherWeekdays = ISO_WEEKDAYS.filter((weekday) => !schedule.daysOfWeek.includes(weekday));
  const weekdays = formatList(schedule.daysOfWeek.map(formatter.formatIsoWeekday));
  if (schedule.cycleInactiveDays) {
    const cycle = describeCycle(schedule);
    return otherWeekdays.length === 0 ? cycle : `${cycle}, only on ${weekdays}`;
  }
  if (otherWeekdays.length === 1) {
    return `every day except ${formatter.formatIsoWeekday(otherWeekdays[0])}`;
  }
  return otherWeekdays.length === 0 ? 'every day' : `every ${weekdays}`;
}

function describeDateRange({ startDate, endDate }, formatter, today) {
  const start = formatter.formatDate(startDate, today);
  if (!endDate) {
    return startDate > today ? `from ${start}` : '';
  }
  const end = formatter.formatDate(endDate, today);
  return startDate > today || endDate < today ? `from ${start} to ${end}` : `until ${end}`;
}

/** Returns the phrases that describe one fixed schedule. `dateRange` is empty when it is ongoing. */
export function getSchedulePhrases(medicine, schedule, formatter, today) {
  return {
    amount: formatter.formatDoseAmount(
      schedule.doseAmount ?? medicine.doseAmount,
      medicine.doseUnit,
    ),
    frequency: describeFrequency(schedule, formatter),
    times: `at ${formatList(schedule.times.map(formatter.formatTime))}`,
    dateRange: describeDateRange(schedule, formatter, today),
  };
}

/** Returns one sentence per schedule, such as "1 tablet every day at 08:00 and 20:00". */
export function describeRegimen(medicine, formatter, today) {
  if (isAsNeeded(medicine)) {
    return [`${formatter.formatDoseAmount(medicine.doseAmount, medicine.doseUnit)} as needed`];
  }
  return listFixedSchedules(medicine).map((schedule) => {
    const phrases = getSchedulePhrases(medicine, schedule, formatter, today);
    return `${phrases.amount} ${phrases.frequency} ${phrases.times} ${phrases.dateRange}`.trim();
  });
}
