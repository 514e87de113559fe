import { createPendingDose, getMissedDeadline } from '../../src/domain/doseEvent';
import { expandSchedule } from '../../src/domain/schedule';
import {
  addDays,
  addMinutes,
  getStartOfDay,
  ISO_WEEKDAYS,
  toInstant,
  toLocalDate,
  toLocalDateTime,
} from '../../src/domain/time';

// A dose scheduled more recently than this stays pending, so that Today has something due.
const ANSWER_DELAY_MINUTES = 150;
const MAX_LATENESS_MINUTES = 25;
const PAUSED_DAY_COUNT = 5;

function answerDose(dose, adherence, { now, getRandom }) {
  if (addMinutes(dose.scheduledAt, ANSWER_DELAY_MINUTES) > now) {
    return dose;
  }
  const answeredAt = addMinutes(dose.scheduledAt, Math.floor(getRandom() * MAX_LATENESS_MINUTES));
  if (getRandom() < adherence) {
    return {
      ...dose,
      status: 'taken',
      takenAt: answeredAt,
      takenLocalDateTime: toLocalDateTime(answeredAt),
      updatedAt: answeredAt,
    };
  }
  if (getRandom() < 0.35) {
    return { ...dose, status: 'skipped', updatedAt: answeredAt };
  }
  return getMissedDeadline(dose.scheduledAt) <= now ? { ...dose, status: 'missed' } : dose;
}

function createExtraDose(medicine, hoursAgo, { now, createId }) {
  const takenAt = addMinutes(now, -Math.round(hoursAgo * 60));
  return {
    id: createId(),
    medicineId: medicine.id,
    profileId: medicine.profileId,
    takenAt,
    takenLocalDateTime: toLocalDateTime(takenAt),
    status: 'taken',
    amount: medicine.doseAmount,
    doseUnit: medicine.doseUnit,
    strength: medicine.strength,
    updatedAt: takenAt,
  };
}

/** Expands a medicine definition into its record and dose history. `…Day` is an offset from today. */
export function generateMedicine(definition, profile, context) {
  const { now, createId } = context;
  const today = toLocalDate(now);
  const toDate = (dayOffset) => (dayOffset === undefined ? null : addDays(today, dayOffset));
  const {
    schedules = [{ type: 'asNeeded', times: [], remindersOn: false }],
    extraDoseHoursAgo = [],
    expiryDay,
    ...fields
  } = definition;

  const id = createId();
  const firstDate = toDate(schedules[0].startDay ?? -profile.historyDayCount);
  const createdAt = toInstant(getStartOfDay(firstDate));
  const medicine = {
    id,
    profileId: profile.id,
    form: 'tablet',
    doseAmount: 1,
    doseUnit: 'tablet',
    stockCountedAt: fields.stockAmount === undefined ? null : addMinutes(now, -1),
    expiryDate: toDate(expiryDay),
    scheduleEffectiveFrom: getStartOfDay(firstDate),
    generatedThroughDate: today,
    createdAt,
    updatedAt: createdAt,
    ...fields,
    schedules: schedules.map(({ startDay, endDay, ...scheduleFields }) => ({
      id: createId(),
      medicineId: id,
      type: 'fixed',
      daysOfWeek: ISO_WEEKDAYS,
      startDate: toDate(startDay) ?? firstDate,
      endDate: toDate(endDay),
      remindersOn: true,
      ...scheduleFields,
    })),
  };

  const endDate = medicine.paused ? toDate(-PAUSED_DAY_COUNT) : today;
  const scheduledDoses = expandSchedule(medicine, { startDate: firstDate, endDate }).map(
    (plannedDose) =>
      answerDose(createPendingDose(createId(), medicine, plannedDose), profile.adherence, context),
  );
  const extraDoses = extraDoseHoursAgo.map((hours) => createExtraDose(medicine, hours, context));
  return { medicine, doseEvents: [...scheduledDoses, ...extraDoses] };
}
