import { buildMedicine } from '../../../../test/builders';
import { setSystemTime, setTimeZone } from '../../../../test/clock';
import { createTestApp } from '../../../../test/createTestApp';
import {
  findDose,
  listDoseStatuses,
  refreshDosesAt,
  saveMedicine,
} from '../../../../test/doseActions';
import { cabinetApi } from '../../cabinet/cabinet.api';
import { dosesApi } from '../doses.api';

const { undoDoseChanges, updateDoseEvent } = dosesApi.endpoints;
const SCHEDULES = [{ times: ['08:00'] }];

let app;

beforeEach(async () => {
  app = await createTestApp({ medicines: [buildMedicine({ schedules: SCHEDULES })] });
  await refreshDosesAt(app, '2027-01-12T08:30');
});

const readDose = () => findDose(app, '2027-01-12T08:00');

async function updateDose(fields) {
  return app.callEndpoint(updateDoseEvent, { doseEventId: (await readDose()).id, fields });
}

function editMedicine(overrides) {
  return saveMedicine(app, { schedules: SCHEDULES, ...overrides }, { medicineId: 'metformin' });
}

function setPaused(paused) {
  const request = { medicineIds: ['metformin'], state: { paused } };
  return app.callEndpoint(cabinetApi.endpoints.setMedicinesState, request);
}

describe('Undo', () => {
  it('gives a pending dose the amount that was saved meanwhile', async () => {
    const { changes } = await updateDose({ status: 'taken' });
    await editMedicine({ doseAmount: 0.5 });

    await app.callEndpoint(undoDoseChanges, changes);

    expect(await readDose()).toMatchObject({ status: 'pending', amount: 0.5, updatedAt: null });
  });

  it('leaves no pending dose for a medicine that was paused meanwhile', async () => {
    const { changes } = await updateDose({ status: 'taken' });
    await setPaused(true);

    await app.callEndpoint(undoDoseChanges, changes);

    expect(await listDoseStatuses(app)).toEqual([]);
  });

  it('is rejected when the dose was recorded again meanwhile', async () => {
    const { changes } = await updateDose({ status: 'skipped' });
    setSystemTime('2027-01-12T08:30:05');
    await updateDose({ status: 'taken' });

    await expect(app.callEndpoint(undoDoseChanges, changes)).rejects.toMatchObject({
      userMessage: 'This dose has changed since then, so that can’t be undone.',
    });
  });
});

describe('a return to pending', () => {
  it('restores the prescribed amount after a pause and a resume', async () => {
    await updateDose({ status: 'taken', amount: 3 });
    await setPaused(true);
    await setPaused(false);

    await updateDose({ status: 'pending' });

    expect(await readDose()).toMatchObject({ status: 'pending', amount: 1 });
  });

  it('is rejected when a dose at a new time has replaced this one', async () => {
    await updateDose({ status: 'missed' });
    await editMedicine({ schedules: [{ times: ['09:00'] }] });

    await expect(updateDose({ status: 'pending' })).rejects.toMatchObject({
      message: expect.stringContaining('cannot return to pending'),
    });
  });

  it('is accepted at a time that is removed from tomorrow on', async () => {
    await updateDose({ status: 'taken' });
    await editMedicine({ schedules: [{ times: ['09:00'] }] });

    await updateDose({ status: 'pending' });

    expect(await listDoseStatuses(app)).toEqual(['2027-01-12T08:00 pending']);
  });

  it('schedules the dose in the current time zone', async () => {
    await updateDose({ status: 'skipped' });
    setTimeZone('America/Los_Angeles');

    await updateDose({ status: 'pending' });

    expect(await readDose()).toMatchObject({ scheduledAt: '2027-01-12T16:00:00.000Z' });
  });
});
