import { z } from 'zod/v3';

import { MEDICINE_FORMS } from '../medicine';
import { DAY_MINUTES } from '../time';
import {
  amountSchema,
  colorSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  makeOptional,
  noteSchema,
  timeSchema,
} from './fields';

export const MAX_CYCLE_DAYS = 365;
export const MAX_INTERVAL_MINUTES = 7 * DAY_MINUTES;

export const stockAmountSchema = z.number().min(0).max(100_000_000, 'That amount is too large');

/** The fields of a medicine that a user enters. */
export const medicineFieldsSchema = z.object({
  name: createRequiredTextSchema(80, 'Enter the medicine’s name'),
  strength: createOptionalTextSchema(80),
  form: z.enum(MEDICINE_FORMS),
  doseAmount: amountSchema,
  doseUnit: createRequiredTextSchema(40, 'Enter a unit, like tablet or ml'),
  usage: createOptionalTextSchema(500),
  notes: noteSchema,
  color: makeOptional(colorSchema),
  minIntervalMinutes: makeOptional(createIntegerSchema(1, MAX_INTERVAL_MINUTES)),
  maxDosesPer24Hours: makeOptional(createIntegerSchema(1, 99)),
  stockAmount: makeOptional(stockAmountSchema),
  expiryDate: makeOptional(dateSchema),
});

function sortUniqueValues(values) {
  return [...new Set(values)].sort();
}

/** The fields of a schedule that a user enters. Apply refineSchedule after extending it. */
export const scheduleFieldsSchema = z.object({
  type: z.enum(['fixed', 'asNeeded']),
  times: z.array(timeSchema).max(24, 'Use at most 24 times a day').transform(sortUniqueValues),
  daysOfWeek: z.array(createIntegerSchema(1, 7)).transform(sortUniqueValues),
  startDate: dateSchema,
  endDate: makeOptional(dateSchema),
  remindersOn: z.boolean(),
  doseAmount: makeOptional(amountSchema),
  cycleActiveDays: makeOptional(createIntegerSchema(1, MAX_CYCLE_DAYS)),
  cycleInactiveDays: makeOptional(createIntegerSchema(0, MAX_CYCLE_DAYS)),
});

/** The rules that span several fields of one schedule, for zod's superRefine. */
export function refineSchedule(schedule, context) {
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [field], message });

  if (schedule.type === 'fixed' && schedule.times.length === 0) {
    addIssue('times', 'Add at least one time');
  }
  if (schedule.type === 'fixed' && schedule.daysOfWeek.length === 0) {
    addIssue('daysOfWeek', 'Choose at least one day');
  }
  if (schedule.endDate && schedule.endDate < schedule.startDate) {
    addIssue('endDate', 'The end date is before the start date');
  }
  if ((schedule.cycleActiveDays === null) !== (schedule.cycleInactiveDays === null)) {
    addIssue('cycleInactiveDays', 'Enter both the days on and the days off');
  }
}
