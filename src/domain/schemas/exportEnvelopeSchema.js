// Each record schema extends the one that its form uses, and derives the fields that a file may omit.
import { z } from 'zod/v3';

import { DOSE_STATUSES } from '../doseEvent';
import { mapRecordKinds } from '../exportEnvelope';
import { ISO_WEEKDAYS, toInstant, toLocalDateTime } from '../time';
import { getStoredUnit, toStoredValue, VITAL_METRICS } from '../vitals';
import { amountSchema, makeOptional, noteSchema } from './fields';
import { medicineFieldsSchema, refineSchedule, scheduleFieldsSchema } from './medicineSchema';
import { profileFieldsSchema } from './profileSchema';
import { symptomEntryFieldsSchema } from './symptomEntrySchema';
import { isUnitSpelling, refineVitalReading, vitalReadingFieldsSchema } from './vitalReadingSchema';

const DATE_TIME_MESSAGE = 'Expected a date and time, like 2027-01-12T08:00';
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)/;
// z.string().datetime() would compile this pattern again for every value.
const DATE_TIME_PATTERN = z.datetimeRegex({ local: true, offset: true });
const OFFSET_PATTERN = /T.*[Z+-]/;

/** `convert` receives ISO 8601 text, and returns the value to store or null to reject it. */
function createDateTimeSchema(convert) {
  return z.string().transform((input, context) => {
    // Databases and spreadsheets write a space for the T.
    const text = input.trim().replace(' ', 'T');
    const value =
      DATE_TIME_PATTERN.test(text) && SUPPORTED_YEAR_PATTERN.test(text) && convert(text);
    if (!value) {
      context.addIssue({ code: 'custom', message: DATE_TIME_MESSAGE, fatal: true });
      return z.NEVER;
    }
    return value;
  });
}

// Unlike toISOString, toJSON returns null for an invalid offset.
const instantSchema = createDateTimeSchema((text) => new Date(text).toJSON());

const localDateTimeSchema = createDateTimeSchema((text) =>
  OFFSET_PATTERN.test(text) ? null : text.slice(0, 'YYYY-MM-DDTHH:mm'.length),
);

const idSchema = z.string().min(1, 'An id can’t be empty');
const optionalInstantSchema = makeOptional(instantSchema);
const optionalLocalDateTimeSchema = makeOptional(localDateTimeSchema);

const MERGE_FIELDS = { id: idSchema, updatedAt: optionalInstantSchema };

/** Returns `[instant, localDateTime]`. A null one is derived from the other in the current zone. */
function completeTimePair(instant, localDateTime) {
  if (instant === null && localDateTime === null) {
    return [null, null];
  }
  return [instant ?? toInstant(localDateTime), localDateTime ?? toLocalDateTime(instant)];
}

function completeStockCount(medicine) {
  const { stockAmount, stockCountedAt, updatedAt, createdAt } = medicine;
  return stockAmount === null
    ? medicine
    : { ...medicine, stockCountedAt: stockCountedAt ?? updatedAt ?? createdAt };
}

function completeAsNeededSchedule(schedule) {
  return schedule?.type === 'asNeeded'
    ? { ...schedule, times: schedule.times ?? [], daysOfWeek: schedule.daysOfWeek ?? ISO_WEEKDAYS }
    : schedule;
}

function getTakenTimePair({ status, takenAt, takenLocalDateTime }, scheduledTimePair) {
  if (status !== 'taken') {
    return [null, null];
  }
  return takenAt || takenLocalDateTime
    ? completeTimePair(takenAt, takenLocalDateTime)
    : scheduledTimePair;
}

function completeDoseTimes(dose, context) {
  const scheduledTimePair = completeTimePair(dose.scheduledAt, dose.scheduledLocalDateTime);
  const [scheduledAt, scheduledLocalDateTime] = scheduledTimePair;
  const [takenAt, takenLocalDateTime] = getTakenTimePair(dose, scheduledTimePair);
  if (scheduledAt === null && takenAt === null) {
    context.addIssue({
      code: 'custom',
      path: [dose.status === 'taken' ? 'takenAt' : 'scheduledAt'],
      message: 'A dose needs a time',
    });
  }
  return { ...dose, scheduledAt, scheduledLocalDateTime, takenAt, takenLocalDateTime };
}

/** Leaves a reading in an unknown unit unchanged, for refineVitalReading to reject. */
function convertToStoredUnit(reading) {
  const { units } = VITAL_METRICS[reading.metric];
  // With a single unit, any text ("beats/min") can only be a name for it.
  const unit =
    units.length === 1
      ? units[0]
      : units.find((candidate) => isUnitSpelling(reading.unit, candidate));
  if (!unit) {
    return reading;
  }
  const value1 = toStoredValue(reading.value1, unit);
  return { ...reading, value1, unit: getStoredUnit(reading.metric).label };
}

function completeReadingTime(reading) {
  const { measuredAt, measuredLocalDateTime } = reading;
  return {
    ...reading,
    measuredLocalDateTime: measuredLocalDateTime ?? toLocalDateTime(measuredAt),
  };
}

/** The schema of one record, for each of RECORD_KINDS. */
export const RECORD_SCHEMAS = {
  profiles: profileFieldsSchema.extend({ ...MERGE_FIELDS, createdAt: instantSchema }),

  medicines: medicineFieldsSchema
    .extend({
      ...MERGE_FIELDS,
      profileId: idSchema,
      archived: z.boolean(),
      paused: makeOptional(z.boolean()).transform(Boolean),
      stockCountedAt: optionalInstantSchema,
      scheduleEffectiveFrom: optionalLocalDateTimeSchema,
      createdAt: instantSchema,
    })
    .transform(completeStockCount),

  schedules: z.preprocess(
    completeAsNeededSchedule,
    scheduleFieldsSchema.extend({ id: idSchema, medicineId: idSchema }).superRefine(refineSchedule),
  ),

  doseEvents: z
    .object({
      ...MERGE_FIELDS,
      medicineId: idSchema,
      profileId: idSchema,
      scheduledAt: optionalInstantSchema,
      scheduledLocalDateTime: optionalLocalDateTimeSchema,
      takenAt: optionalInstantSchema,
      takenLocalDateTime: optionalLocalDateTimeSchema,
      status: z.enum(DOSE_STATUSES),
      amount: amountSchema,
      doseUnit: makeOptional(medicineFieldsSchema.shape.doseUnit),
      strength: medicineFieldsSchema.shape.strength,
      note: noteSchema,
    })
    .transform(completeDoseTimes),

  vitals: vitalReadingFieldsSchema
    .extend({
      ...MERGE_FIELDS,
      profileId: idSchema,
      measuredAt: instantSchema,
      measuredLocalDateTime: optionalLocalDateTimeSchema,
    })
    .transform(completeReadingTime)
    .transform(convertToStoredUnit)
    .superRefine(refineVitalReading),

  symptoms: symptomEntryFieldsSchema.extend({
    ...MERGE_FIELDS,
    profileId: idSchema,
    createdAt: instantSchema,
  }),
};

// The items are validated separately, in batches.
const recordListSchema = z.custom(Array.isArray, 'Expected a list');

/** The envelope's fields other than `format` and `version`. */
export const exportEnvelopeSchema = z.object({
  exportedAt: instantSchema,
  ...mapRecordKinds(() => recordListSchema),
});
