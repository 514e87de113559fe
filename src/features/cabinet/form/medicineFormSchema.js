// Parses the form's text values, then applies the record schemas that the importer also uses.
import { z } from 'zod/v3';

import {
  createIntegerSchema,
  createNumberInputSchema,
  makeOptional,
} from '../../../domain/schemas/fields';
import {
  MAX_CYCLE_DAYS,
  MAX_INTERVAL_MINUTES,
  medicineFieldsSchema,
  refineSchedule,
  scheduleFieldsSchema,
} from '../../../domain/schemas/medicineSchema';
import { findScheduleOverlap } from '../../../domain/schedule';
import { HOUR_MINUTES } from '../../../domain/time';

const medicineShape = medicineFieldsSchema.shape;
const scheduleShape = scheduleFieldsSchema.shape;
const MAX_INTERVAL_HOURS = MAX_INTERVAL_MINUTES / HOUR_MINUTES;
const INTERVAL_MESSAGE = `Enter from 0.1 to ${MAX_INTERVAL_HOURS} hours`;

function createDayCountSchema(min) {
  return createNumberInputSchema(createIntegerSchema(min, MAX_CYCLE_DAYS));
}

function getCycleFields({ repeatMode, intervalDays, cycleActiveDays, cycleInactiveDays }) {
  if (repeatMode === 'interval') {
    return { cycleActiveDays: 1, cycleInactiveDays: intervalDays - 1 };
  }
  return { cycleActiveDays: cycleActiveDays ?? null, cycleInactiveDays: cycleInactiveDays ?? null };
}

const sharedScheduleSchema = scheduleFieldsSchema
  .pick({ daysOfWeek: true, startDate: true, endDate: true })
  .extend({
    scheduleId: z.string().nullable(),
    times: z
      .array(z.string())
      .refine((times) => new Set(times).size === times.length, 'Two of these times are the same')
      .pipe(scheduleShape.times),
    doseAmount: createNumberInputSchema(scheduleShape.doseAmount),
  });

// The unions validate only the fields that the chosen mode shows.
const fixedScheduleSchema = z
  .discriminatedUnion('repeatMode', [
    sharedScheduleSchema.extend({ repeatMode: z.enum(['weekdays', 'weekly']) }),
    sharedScheduleSchema.extend({
      repeatMode: z.literal('interval'),
      intervalDays: createDayCountSchema(1),
    }),
    sharedScheduleSchema.extend({
      repeatMode: z.literal('cycle'),
      cycleActiveDays: createDayCountSchema(1),
      cycleInactiveDays: createDayCountSchema(0),
    }),
  ])
  .transform((values) => {
    const { scheduleId, times, daysOfWeek, startDate, endDate, doseAmount } = values;
    return {
      id: scheduleId,
      type: 'fixed',
      times,
      daysOfWeek,
      startDate,
      endDate,
      doseAmount,
      ...getCycleFields(values),
    };
  })
  .superRefine(refineSchedule);

const doseSchema = z.object({
  doseAmount: createNumberInputSchema(medicineShape.doseAmount),
  doseUnit: medicineShape.doseUnit,
});

function addSchedules(objectSchema, formatter) {
  const schedulesSchema = z.array(fixedScheduleSchema).transform((schedules, context) => {
    const overlap = findScheduleOverlap(schedules);
    if (overlap) {
      context.addIssue({
        code: 'custom',
        path: [overlap.scheduleIndex, 'times'],
        message: `Two schedules clash on ${formatter.formatWeekdayDate(overlap.date)} at ${formatter.formatTime(overlap.time)}`,
      });
    }
    return schedules;
  });

  return z.discriminatedUnion('scheduleType', [
    objectSchema.extend({ scheduleType: z.literal('fixed'), schedules: schedulesSchema }),
    objectSchema.extend({ scheduleType: z.literal('asNeeded') }),
  ]);
}

/** The part of the form that the regimen sentence needs. `schedules` is absent when as needed. */
export function createRegimenSchema(formatter) {
  return addSchedules(doseSchema, formatter);
}

export function createMedicineFormSchema(formatter) {
  const fieldsSchema = medicineFieldsSchema
    .omit({ minIntervalMinutes: true })
    .merge(doseSchema)
    .extend({
      minIntervalHours: createNumberInputSchema(
        makeOptional(
          z.number().min(0.1, INTERVAL_MESSAGE).max(MAX_INTERVAL_HOURS, INTERVAL_MESSAGE),
        ),
      ),
      maxDosesPer24Hours: createNumberInputSchema(medicineShape.maxDosesPer24Hours),
      stockAmount: createNumberInputSchema(medicineShape.stockAmount),
      photos: z.array(z.unknown()),
      remindersOn: z.boolean(),
      includesEarlierDoses: z.boolean(),
    });
  return addSchedules(fieldsSchema, formatter);
}
