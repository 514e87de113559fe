// Generates valid records of one profile, with a random value in every exported field.
import * as fc from 'fast-check';

import {
  buildDoseEvent,
  buildMedicine,
  buildProfile,
  buildSymptomEntry,
  buildVitalReading,
} from '../../../../test/builders';
import { MEDICINE_FORMS } from '../../../domain/medicine';
import { ISO_WEEKDAYS } from '../../../domain/time';
import { getStoredUnit, METRIC_NAMES, VITAL_METRICS } from '../../../domain/vitals';

const text = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 6 })
  .filter((value) => value === value.trim());
const optionalText = fc.option(text);
const amount = fc.double({ min: 0.001, max: 5000, noNaN: true });
const instant = fc
  .date({ min: new Date('2026-01-01'), max: new Date('2027-01-10'), noInvalidDate: true })
  .map((value) => value.toISOString());
const localDateTime = instant.map((value) => value.slice(0, 16));
const date = instant.map((value) => value.slice(0, 10));
const updatedAt = fc.option(instant);

const profile = fc
  .record({
    name: text,
    birthYear: fc.option(fc.integer({ min: 1900, max: 2027 })),
    color: text,
    allergies: optionalText,
    createdAt: instant,
    updatedAt,
  })
  .map(buildProfile);

const scheduleFields = fc.record({
  type: fc.constantFrom('fixed', 'asNeeded'),
  times: fc.subarray(['00:00', '08:00', '13:30', '23:59'], { minLength: 1 }),
  daysOfWeek: fc.subarray(ISO_WEEKDAYS, { minLength: 1 }),
  startDate: date,
  endDate: fc.constantFrom(null, '2027-01-11', '2028-02-29'),
  remindersOn: fc.boolean(),
  doseAmount: fc.option(amount),
  cycleActiveDays: fc.integer({ min: 1, max: 365 }),
  cycleInactiveDays: fc.nat(365),
});

const medicine = fc
  .record({
    name: text,
    strength: optionalText,
    form: fc.constantFrom(...MEDICINE_FORMS),
    doseAmount: amount,
    doseUnit: text,
    usage: optionalText,
    notes: optionalText,
    color: optionalText,
    archived: fc.boolean(),
    paused: fc.boolean(),
    minIntervalMinutes: fc.option(fc.integer({ min: 1, max: 1440 })),
    maxDosesPer24Hours: fc.option(fc.integer({ min: 1, max: 99 })),
    stockAmount: fc.option(amount),
    stockCountedAt: instant,
    expiryDate: fc.option(date),
    scheduleEffectiveFrom: localDateTime,
    createdAt: instant,
    updatedAt,
    schedules: fc.tuple(scheduleFields),
  })
  .map(buildMedicine);

const doseFields = {
  amount,
  doseUnit: text,
  strength: optionalText,
  note: optionalText,
  updatedAt,
};

const doseEvent = fc
  .oneof(
    fc.record({
      ...doseFields,
      status: fc.constant('taken'),
      scheduledLocalDateTime: fc.option(localDateTime),
      takenLocalDateTime: localDateTime,
      takenAt: instant,
    }),
    fc.record({
      ...doseFields,
      status: fc.constantFrom('skipped', 'missed'),
      scheduledLocalDateTime: localDateTime,
      scheduledAt: instant,
    }),
  )
  .map(buildDoseEvent);

const vitalReading = fc
  .constantFrom(...METRIC_NAMES)
  .chain((metric) => {
    const [{ min, max }] = VITAL_METRICS[metric].series;
    return fc.record({
      metric: fc.constant(metric),
      value1: fc.double({ min, max, noNaN: true }),
      value2: metric === 'bp' ? fc.integer({ min: 30, max: 49 }) : fc.constant(null),
      unit: fc.constant(getStoredUnit(metric).label),
      measuredLocalDateTime: localDateTime,
      measuredAt: instant,
      note: optionalText,
      updatedAt,
    });
  })
  .map(buildVitalReading);

const symptomEntry = fc
  .record({
    date,
    mood: fc.integer({ min: 1, max: 5 }),
    tags: fc.array(text),
    severity: fc.option(fc.integer({ min: 1, max: 10 })),
    text: optionalText,
    createdAt: instant,
    updatedAt,
  })
  .map(buildSymptomEntry);

const UNIQUE_BY_ID = { selector: (record) => record.id };

/** The options of createTestApp. */
export const recordsArbitrary = fc.record({
  profiles: fc.tuple(profile),
  medicines: fc.tuple(medicine),
  doseEvents: fc.uniqueArray(doseEvent, UNIQUE_BY_ID),
  vitalReadings: fc.uniqueArray(vitalReading, UNIQUE_BY_ID),
  symptomEntries: fc.uniqueArray(symptomEntry, UNIQUE_BY_ID),
});
