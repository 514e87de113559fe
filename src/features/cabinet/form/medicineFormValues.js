// Converts between stored records and the values of the medicine form.
import { DEFAULT_DOSE_UNITS, roundAmount } from '../../../domain/doseUnits';
import { hasReminders, isAsNeeded, listFixedSchedules } from '../../../domain/medicine';
import { getRemainingStock } from '../../../domain/stock';
import { addDays, countDaysBetween, HOUR_MINUTES, ISO_WEEKDAYS } from '../../../domain/time';

function createDefaultSchedule(today) {
  return {
    id: null,
    type: 'fixed',
    times: ['08:00'],
    daysOfWeek: ISO_WEEKDAYS,
    startDate: today,
    endDate: null,
    remindersOn: true,
    doseAmount: null,
    cycleActiveDays: null,
    cycleInactiveDays: null,
  };
}

/** The record that the form starts from for a new medicine. */
export function createDefaultMedicine({ profileId, color, today }) {
  return {
    profileId,
    name: '',
    form: 'tablet',
    doseAmount: 1,
    doseUnit: DEFAULT_DOSE_UNITS.tablet,
    color,
    minIntervalMinutes: null,
    maxDosesPer24Hours: null,
    stockAmount: null,
    expiryDate: null,
    schedules: [createDefaultSchedule(today)],
  };
}

function getRepeatValues({ daysOfWeek, cycleActiveDays, cycleInactiveDays }) {
  if (cycleActiveDays === null) {
    return { repeatMode: daysOfWeek.length === 1 ? 'weekly' : 'weekdays' };
  }
  if (cycleActiveDays === 1) {
    return { repeatMode: 'interval', intervalDays: String(cycleInactiveDays + 1) };
  }
  return {
    repeatMode: 'cycle',
    cycleActiveDays: String(cycleActiveDays),
    cycleInactiveDays: String(cycleInactiveDays),
  };
}

function toScheduleValues(schedule, formatter) {
  const { id, times, daysOfWeek, startDate, endDate, doseAmount } = schedule;
  return {
    // Not `id`, which useFieldArray overwrites.
    scheduleId: id,
    times,
    daysOfWeek,
    startDate,
    endDate,
    doseAmount: formatter.formatNumberInput(doseAmount),
    intervalDays: '',
    cycleActiveDays: '',
    cycleInactiveDays: '',
    ...getRepeatValues(schedule),
  };
}

export function toFormValues(medicine, formatter, today) {
  const { name, form, doseUnit, color, expiryDate, minIntervalMinutes } = medicine;
  const schedules = isAsNeeded(medicine)
    ? [createDefaultSchedule(today)]
    : listFixedSchedules(medicine);
  return {
    name,
    strength: medicine.strength ?? '',
    form,
    doseAmount: formatter.formatNumberInput(medicine.doseAmount),
    doseUnit,
    color,
    usage: medicine.usage ?? '',
    notes: medicine.notes ?? '',
    scheduleType: isAsNeeded(medicine) ? 'asNeeded' : 'fixed',
    schedules: schedules.map((schedule) => toScheduleValues(schedule, formatter)),
    remindersOn: hasReminders({ schedules }),
    includesEarlierDoses: true,
    minIntervalHours: formatter.formatNumberInput(
      minIntervalMinutes && roundAmount(minIntervalMinutes / HOUR_MINUTES),
    ),
    maxDosesPer24Hours: formatter.formatNumberInput(medicine.maxDosesPer24Hours),
    stockAmount: formatter.formatNumberInput(getRemainingStock(medicine)),
    expiryDate,
  };
}

/** Values for a schedule beside `previous`: on the weekdays it leaves free, or at another time. */
export function createParallelSchedule(previous) {
  const freeWeekdays = ISO_WEEKDAYS.filter((weekday) => !previous.daysOfWeek.includes(weekday));
  // A weekly medicine must not gain the other six days by default.
  if (previous.repeatMode === 'weekdays' && freeWeekdays.length > 0) {
    return { ...previous, scheduleId: null, daysOfWeek: freeWeekdays };
  }
  return { ...previous, scheduleId: null, times: [suggestTime(previous.times)] };
}

/** Values for a step of the same length that starts the day after `previous` ends. */
export function createNextStep(previous) {
  const startDate = addDays(previous.endDate, 1);
  const endDate = addDays(startDate, countDaysBetween(previous.startDate, previous.endDate));
  return { ...previous, scheduleId: null, startDate, endDate };
}

const SUGGESTED_TIMES = [
  '20:00',
  '08:00',
  '12:00',
  '16:00',
  '22:00',
  '06:00',
  '10:00',
  '14:00',
  '18:00',
];

export function suggestTime(usedTimes) {
  return SUGGESTED_TIMES.find((time) => !usedTimes.includes(time)) ?? '00:00';
}

function getAsNeededSchedules(medicine, today) {
  if (isAsNeeded(medicine)) {
    return medicine.schedules;
  }
  return [{ ...createDefaultSchedule(today), type: 'asNeeded', times: [], remindersOn: false }];
}

/** Returns the argument of saveMedicine. `medicine` is the record as it was when the form opened. */
export function toSaveRequest(parsedValues, medicine, today) {
  const {
    scheduleType,
    schedules,
    remindersOn,
    includesEarlierDoses,
    photos,
    minIntervalHours,
    stockAmount,
    ...fields
  } = parsedValues;
  return {
    medicineId: medicine.id,
    profileId: medicine.profileId,
    includesEarlierDoses,
    photos,
    fields: {
      ...fields,
      minIntervalMinutes: minIntervalHours && Math.round(minIntervalHours * HOUR_MINUTES),
      // An unchanged amount is not a recount.
      stockAmount: stockAmount === getRemainingStock(medicine) ? undefined : stockAmount,
    },
    schedules:
      scheduleType === 'fixed'
        ? schedules.map((schedule) => ({ ...schedule, remindersOn }))
        : getAsNeededSchedules(medicine, today),
  };
}
