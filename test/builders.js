// Each builder returns a valid record. By default they all belong to profile 'sam', and doses and
// schedules to medicine 'metformin'.
import { getDatePart, ISO_WEEKDAYS, toInstant } from '../src/domain/time';
import { DEFAULT_LOCAL_DATE_TIME } from './clock';

const TODAY = getDatePart(DEFAULT_LOCAL_DATE_TIME);
const TIMESTAMPS = { createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-01-01T00:00:00.000Z' };

export function buildProfile(overrides) {
  return {
    id: 'sam',
    name: 'Sam',
    birthYear: null,
    color: 'teal',
    allergies: null,
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildSchedule(overrides) {
  return {
    id: 'metformin-schedule-0',
    medicineId: 'metformin',
    type: 'fixed',
    times: ['08:00', '20:00'],
    daysOfWeek: ISO_WEEKDAYS,
    startDate: '2027-01-01',
    endDate: null,
    remindersOn: true,
    doseAmount: null,
    cycleActiveDays: null,
    cycleInactiveDays: null,
    ...overrides,
  };
}

/** `schedules` are overrides for buildSchedule. A refresh generates doses from the default day. */
export function buildMedicine({ id = 'metformin', schedules = [{}], ...overrides } = {}) {
  return {
    id,
    profileId: 'sam',
    name: 'Metformin',
    strength: '500 mg',
    form: 'tablet',
    doseAmount: 1,
    doseUnit: 'tablet',
    usage: null,
    notes: null,
    color: 'violet',
    archived: false,
    paused: false,
    minIntervalMinutes: null,
    maxDosesPer24Hours: null,
    stockAmount: null,
    stockCountedAt: null,
    expiryDate: null,
    scheduleEffectiveFrom: '2027-01-01T00:00',
    generatedThroughDate: '2027-01-11',
    ...TIMESTAMPS,
    ...overrides,
    schedules: schedules.map((schedule, index) =>
      buildSchedule({ id: `${id}-schedule-${index}`, medicineId: id, ...schedule }),
    ),
  };
}

export function buildAsNeededMedicine(overrides) {
  return buildMedicine({
    id: 'paracetamol',
    name: 'Paracetamol',
    schedules: [{ type: 'asNeeded', times: [], remindersOn: false }],
    ...overrides,
  });
}

/** The instants derive from the local times. A taken dose is taken on time by default. */
export function buildDoseEvent({
  medicineId = 'metformin',
  scheduledLocalDateTime = `${TODAY}T08:00`,
  status = 'pending',
  takenLocalDateTime = status === 'taken' ? scheduledLocalDateTime : null,
  ...overrides
} = {}) {
  const scheduledAt = scheduledLocalDateTime && toInstant(scheduledLocalDateTime);
  const takenAt = takenLocalDateTime && toInstant(takenLocalDateTime);
  return {
    id: `${medicineId}-${scheduledLocalDateTime ?? `extra-${takenLocalDateTime}`}`,
    medicineId,
    profileId: 'sam',
    scheduledAt,
    scheduledLocalDateTime,
    takenAt,
    takenLocalDateTime,
    status,
    amount: 1,
    doseUnit: 'tablet',
    strength: '500 mg',
    note: null,
    snoozedUntil: null,
    updatedAt: status === 'skipped' ? scheduledAt : takenAt,
    ...overrides,
  };
}

export function buildExtraDose(takenLocalDateTime, overrides) {
  return buildDoseEvent({
    medicineId: 'paracetamol',
    scheduledLocalDateTime: null,
    status: 'taken',
    takenLocalDateTime,
    ...overrides,
  });
}

export function buildVitalReading({
  metric = 'bp',
  measuredLocalDateTime = `${TODAY}T07:50`,
  ...overrides
} = {}) {
  const measuredAt = toInstant(measuredLocalDateTime);
  return {
    id: `${metric}-${measuredLocalDateTime}`,
    profileId: 'sam',
    metric,
    value1: 120,
    value2: metric === 'bp' ? 80 : null,
    unit: 'mmHg',
    measuredAt,
    measuredLocalDateTime,
    note: null,
    updatedAt: measuredAt,
    ...overrides,
  };
}

export function buildSymptomEntry({ date = TODAY, ...overrides } = {}) {
  return {
    id: `entry-${date}`,
    profileId: 'sam',
    date,
    mood: 3,
    tags: [],
    severity: null,
    text: null,
    ...TIMESTAMPS,
    ...overrides,
  };
}
