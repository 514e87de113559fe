import * as fc from 'fast-check';

import { addDays } from './model/calendar';

export const PROFILE_IDS = ['sam', 'dad'];

/** Each pattern returns overrides for buildSchedule. */
export const SCHEDULE_PATTERNS = {
  daily: (times) => [{ times }],
  byWeekday: (times) => [
    { times, daysOfWeek: [1, 3, 5], doseAmount: 5 },
    { times, daysOfWeek: [2, 4, 7] },
  ],
  cycle: (times, startDate) => [{ times, startDate, cycleActiveDays: 2, cycleInactiveDays: 1 }],
  taper: (times, startDate) => [
    { times, startDate, endDate: addDays(startDate, 1), doseAmount: 4 },
    { times, startDate: addDays(startDate, 2), endDate: addDays(startDate, 4) },
  ],
  asNeeded: () => [{ type: 'asNeeded', times: [], remindersOn: false }],
};

// Each start but the first is shortly before a daylight saving change in London or Los Angeles.
export const startTimeArbitrary = fc.constantFrom(
  '2027-01-12T08:00',
  '2027-03-13T21:00',
  '2027-03-27T08:00',
  '2027-10-30T21:00',
);

const amount = fc.constantFrom(1, 0.5, 2, 3);
const strength = fc.constantFrom('10 mg', '20 mg');
const times = fc.subarray(['00:00', '01:30', '08:00', '09:00', '20:00', '22:00'], {
  minLength: 1,
  maxLength: 3,
});
const pattern = fc.oneof(fc.constant('daily'), fc.constantFrom(...Object.keys(SCHEDULE_PATTERNS)));
// Both count back from the latest record, and favour it so that steps act on the same one.
const medicineIndex = fc.constantFrom(0, 0, 0, 1, 2);
const doseIndex = fc.constantFrom(0, 0, 1, 1, 2, 3, 20);

function defineStep(weight, type, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const addStep = defineStep(1, 'addMedicine', {
  profileId: fc.constantFrom(...PROFILE_IDS),
  regimen: fc.record({ pattern, times, doseAmount: amount, strength }),
  includesEarlierDoses: fc.boolean(),
});

const medicineSteps = [
  defineStep(6, 'editMedicine', {
    medicineIndex,
    changes: fc.record({ pattern, times, doseAmount: amount, strength }, { requiredKeys: [] }),
  }),
  defineStep(2, 'setState', {
    medicineIndex,
    state: fc.constantFrom({ paused: true }, { archived: true, paused: false }),
  }),
  defineStep(6, 'setState', {
    medicineIndex,
    state: fc.constant({ paused: false, archived: false }),
  }),
  defineStep(6, 'takeDose', { medicineIndex, doseIndex, isConfirmed: fc.boolean() }),
  defineStep(2, 'skipDose', { medicineIndex, doseIndex }),
  defineStep(6, 'correctDose', {
    medicineIndex,
    doseIndex,
    fields: fc.oneof(
      fc.record({ status: fc.constantFrom('pending', 'pending', 'missed') }),
      fc.record({ status: fc.constant('taken'), amount }),
    ),
  }),
  defineStep(1, 'logExtraDose', { medicineIndex, amount, isConfirmed: fc.boolean() }),
  defineStep(2, 'refillStock', { medicineIndex, amount: fc.constantFrom(2, 30) }),
];

const step = fc.oneof(
  ...medicineSteps,
  addStep,
  defineStep(6, 'undoLastWrite'),
  defineStep(8, 'advanceClock', {
    hourCount: fc.constantFrom(0.5, 1, 2, 4, 6, 12, 12, 16, 24, 8 * 24),
  }),
  defineStep(5, 'changeTimeZone', {
    timeZone: fc.constantFrom('Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'),
  }),
  defineStep(1, 'restartApp'),
  defineStep(1, 'importOwnExport', { erasesFirst: fc.boolean() }),
  defineStep(2, 'importFromSecondDevice', { step: fc.oneof(...medicineSteps) }),
);

export const stepsArbitrary = fc
  .tuple(addStep.arbitrary, fc.array(step, { maxLength: 50, size: 'max' }))
  .map((steps) => steps.flat());
