import * as fc from 'fast-check';

import { insertRecords } from '../../../../dev/sample/insertRecords';
import { buildMedicine, buildProfile } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { isRecordedDose } from '../../../domain/doseEvent';
import { RECORD_KINDS } from '../../../domain/exportEnvelope';
import { baseApi } from '../../../store/baseApi';
import { dosesApi } from '../../doses/doses.api';
import { eraseApi } from '../../settings/erase.api';
import version1Envelope from './fixtures/version1.json';
import { recordsArbitrary } from './recordArbitraries';
import {
  createEmptyDevice,
  editMedicine,
  exchangeRecords,
  exportText,
  importText,
  refreshDoses,
  setMedicineState,
  transferRecords,
} from './testDevices';

const PARAMETERS = { seed: 20270112, numRuns: 40 };

// Reused by every run of a property, because each database holds memory until it is closed.
let devices;

beforeEach(async () => {
  devices = [await createEmptyDevice(), await createEmptyDevice()];
});

async function replaceRecords({ database, store }, records) {
  store.dispatch(baseApi.util.resetApiState());
  await database.execAsync('DELETE FROM profiles');
  await insertRecords(database, records);
}

async function answerDose(device, { endpointName, doseOffset }) {
  const { doseEvents } = await device.readRecords();
  const doseEventIds = doseEvents
    .slice(-1 - doseOffset)
    .slice(0, 1)
    .map((dose) => dose.id);
  await device.callEndpoint(dosesApi.endpoints[endpointName], { doseEventIds, isConfirmed: true });
}

const ACTIONS = {
  answerDose,
  editMedicine,
  setMedicineState,
  logExtraDose: (device, request) => device.callEndpoint(dosesApi.endpoints.logExtraDose, request),
  sendExport: (device, _argument, otherDevice) => transferRecords(device, otherDevice),
};

function createStepArbitrary(actionName, argument) {
  return fc.record({
    actionName: fc.constant(actionName),
    argument,
    deviceIndex: fc.nat(1),
    delayHours: fc.integer({ min: 1, max: 20 }),
  });
}

const loggingStep = fc.oneof(
  createStepArbitrary(
    'answerDose',
    fc.record({
      endpointName: fc.constantFrom('markDosesTaken', 'markDosesSkipped'),
      doseOffset: fc.nat(3),
    }),
  ),
  createStepArbitrary('logExtraDose', fc.constant({ medicineId: 'metformin', isConfirmed: true })),
  createStepArbitrary('sendExport', fc.constant(null)),
);

const editingStep = fc.oneof(
  createStepArbitrary(
    'editMedicine',
    fc.record({
      doseAmount: fc.integer({ min: 1, max: 3 }),
      times: fc.subarray(['08:00', '09:00', '20:00', '21:00'], { minLength: 1, maxLength: 2 }),
    }),
  ),
  createStepArbitrary('setMedicineState', fc.record({ paused: fc.boolean() })),
);

const loggingSteps = fc.array(loggingStep, { minLength: 4 });
const mixedSteps = fc.array(fc.oneof(loggingStep, loggingStep, editingStep), { minLength: 4 });

async function runSteps(steps) {
  setSystemTime('2027-01-01T07:00');
  const medicines = [
    buildMedicine({ generatedThroughDate: '2026-12-31', schedules: [{ remindersOn: false }] }),
  ];
  for (const device of devices) {
    await replaceRecords(device, { profiles: [buildProfile()], medicines });
  }
  for (const { actionName, argument, deviceIndex, delayHours } of steps) {
    jest.setSystemTime(Date.now() + delayHours * 3_600_000);
    await Promise.all(devices.map(refreshDoses));
    await ACTIONS[actionName](devices[deviceIndex], argument, devices[1 - deviceIndex]);
  }
}

async function listDosesWithoutIds(device) {
  return (await device.readRecords()).doseEvents.map(({ id, ...dose }) => dose);
}

async function listRecordedDoseKeys(device) {
  const { doseEvents } = await device.readRecords();
  return doseEvents.filter(isRecordedDose).map((dose) => dose.scheduledLocalDateTime ?? dose.id);
}

function assertProperty(arbitrary, predicate, parameters) {
  return fc.assert(fc.asyncProperty(arbitrary, predicate), { ...PARAMETERS, ...parameters });
}

it('restores every field after export, erase and import', () =>
  assertProperty(recordsArbitrary, async (records) => {
    const [device] = devices;
    await replaceRecords(device, records);
    await refreshDoses(device);
    const expectedRecords = await device.readRecords();

    const text = await exportText(device);
    await device.callEndpoint(eraseApi.endpoints.eraseAllData);
    await importText(device, text);

    expect(await device.readRecords()).toEqual(expectedRecords);
  }));

it('changes nothing when the same export is imported again', () =>
  assertProperty(mixedSteps, async (steps) => {
    const [source, target] = devices;
    await runSteps(steps);
    const text = await exportText(source);
    await importText(target, text);
    const expectedRecords = await target.readRecords();

    await importText(target, text);

    expect(await target.readRecords()).toEqual(expectedRecords);
  }));

it.each([
  ['log doses', loggingSteps],
  ['log doses and edit the medicine', mixedSteps],
])('shows the same doses on two phones that %s and exchange exports', (_name, stepsArbitrary) =>
  assertProperty(stepsArbitrary, async (steps) => {
    const [deviceA, deviceB] = devices;
    await runSteps(steps);

    await exchangeRecords(deviceA, deviceB);

    expect(await listDosesWithoutIds(deviceA)).toEqual(await listDosesWithoutIds(deviceB));
  }),
);

it('loses no taken or skipped dose of either phone', () =>
  assertProperty(mixedSteps, async (steps) => {
    await runSteps(steps);
    const expectedKeys = new Set((await Promise.all(devices.map(listRecordedDoseKeys))).flat());

    await transferRecords(...devices);

    expect(new Set(await listRecordedDoseKeys(devices[1]))).toEqual(expectedKeys);
  }));

it('imports an export with one replaced value, or refuses it before writing', () => {
  const fieldPaths = RECORD_KINDS.flatMap((kind) =>
    version1Envelope[kind].flatMap((record, index) =>
      Object.keys(record).map((field) => ({ kind, index, field })),
    ),
  );
  const values = fieldPaths.map(({ kind, index, field }) => version1Envelope[kind][index][field]);
  const mutationArbitrary = fc.tuple(
    fc.constantFrom(...fieldPaths),
    fc.oneof(fc.jsonValue(), fc.constantFrom(...values), fc.constantFrom(undefined, 0, -1, '')),
  );

  async function checkMutation([{ kind, index, field }, value]) {
    const envelope = JSON.parse(JSON.stringify(version1Envelope));
    envelope[kind][index][field] = value;
    const [device] = devices;
    await replaceRecords(device, {});

    const error = await importText(device, JSON.stringify(envelope)).catch((reason) => reason);

    expect([undefined, 'InvalidExportError']).toContain(error?.name);
  }

  return assertProperty(mutationArbitrary, checkMutation, { numRuns: 300 });
});
