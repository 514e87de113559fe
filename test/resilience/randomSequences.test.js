// For a longer search: MODEL_SEED=7 MODEL_RUN_COUNT=500 npx jest randomSequences
import * as fc from 'fast-check';

import { startTimeArbitrary, stepsArbitrary } from './arbitraries';
import {
  assertDosesMatchModel,
  assertNoOrphanRow,
  assertNoRepeatedDose,
  assertProfileMatchesModel,
  assertResolvedDosesKept,
  assertTriggersMatchModel,
} from './assertions';
import { createRun, runStep } from './householdSteps';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 30);
// Leaves time to shrink a failing sequence.
const TIMEOUT_MS = RUN_COUNT * 10_000;

async function checkSequence(startTime, steps) {
  const run = await createRun(startTime);
  let previousRecords = await run.device.readRecords();
  try {
    for (const step of steps) {
      await runStep(run, step);

      const records = await run.device.readRecords();
      assertNoRepeatedDose(records);
      assertResolvedDosesKept(previousRecords, records, step);
      assertDosesMatchModel(run, records);
      await assertNoOrphanRow(run);
      await assertTriggersMatchModel(run);
      for (const profileId of new Set(run.medicines.map((medicine) => medicine.profileId))) {
        await assertProfileMatchesModel(run, profileId);
      }
      previousRecords = records;
    }
  } finally {
    jest.clearAllTimers();
    await run.device.database.closeAsync();
  }
}

it(
  'matches the model after each step of random sequences',
  () =>
    fc.assert(fc.asyncProperty(startTimeArbitrary, stepsArbitrary, checkSequence), {
      seed: SEED,
      numRuns: RUN_COUNT,
      includeErrorInReport: true,
    }),
  TIMEOUT_MS,
);
