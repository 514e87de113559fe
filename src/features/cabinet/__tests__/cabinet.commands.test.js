import { buildDoseEvent, buildMedicine } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { createTestApp } from '../../../../test/createTestApp';
import {
  listDoseStatuses,
  refreshDosesAt,
  saveMedicine,
  takeDoseOnTime,
} from '../../../../test/doseActions';
import { calculateAdherence, countDoseStatuses } from '../../../domain/adherence';
import { getRemainingStock } from '../../../domain/stock';
import { listDates } from '../../../domain/time';
import { dosesApi } from '../../doses/doses.api';
import { cabinetApi } from '../cabinet.api';

const { getMedicineDetail, setMedicinesState, setStock, undoMedicinesState } = cabinetApi.endpoints;
const { logExtraDose, undoDoseChanges, updateDoseEvent } = dosesApi.endpoints;

function setState(app, state) {
  return app.callEndpoint(setMedicinesState, { medicineIds: ['metformin'], state });
}

async function takeMorningDoses(app, startDate, endDate) {
  for (const date of listDates({ startDate, endDate })) {
    await takeDoseOnTime(app, `${date}T08:00`);
  }
}

describe.each(['paused', 'archived'])('a medicine that is %s', (stateName) => {
  it('keeps its history and gets no further dose', async () => {
    const app = await createTestApp({ medicines: [buildMedicine()] });
    await takeDoseOnTime(app, '2027-01-12T08:00');

    await setState(app, { [stateName]: true });
    await refreshDosesAt(app, '2027-01-15T09:00');

    expect(await listDoseStatuses(app)).toEqual(['2027-01-12T08:00 taken']);
  });

  it('gets doses again from the moment that it is reactivated', async () => {
    const app = await createTestApp({ medicines: [buildMedicine({ [stateName]: true })] });
    setSystemTime('2027-01-15T12:00');

    await setState(app, { [stateName]: false });

    expect(await listDoseStatuses(app)).toEqual(['2027-01-15T20:00 pending']);
  });

  it('gets back its earlier pending dose on Undo', async () => {
    const app = await createTestApp({ medicines: [buildMedicine()] });
    await refreshDosesAt(app, '2027-01-12T09:00');
    const previousRecords = await app.readRecords();

    await app.callEndpoint(undoMedicinesState, await setState(app, { [stateName]: true }));

    expect(await app.readRecords()).toEqual(previousRecords);
  });
});

describe('Undo of a pause', () => {
  async function createPausedApp() {
    const app = await createTestApp({
      medicines: [buildMedicine({ schedules: [{ times: ['08:00'] }] })],
    });
    await refreshDosesAt(app, '2027-01-12T23:59:58');
    const result = await setState(app, { paused: true });
    return { ...app, undoPause: () => app.callEndpoint(undoMedicinesState, result) };
  }

  it('creates the new day’s doses when midnight has passed', async () => {
    const app = await createPausedApp();
    await refreshDosesAt(app, '2027-01-13T00:00');

    await app.undoPause();

    expect(await listDoseStatuses(app)).toEqual([
      '2027-01-12T08:00 missed',
      '2027-01-13T08:00 pending',
    ]);
  });

  it('keeps a later stock count', async () => {
    const app = await createPausedApp();
    await app.callEndpoint(setStock, { medicineId: 'metformin', amount: 30 });

    await app.undoPause();

    expect((await app.readRecords()).medicines).toMatchObject([{ paused: false, stockAmount: 30 }]);
  });

  it('is rejected after an edit', async () => {
    const app = await createPausedApp();
    setSystemTime('2027-01-12T23:59:59');
    await saveMedicine(app, { doseAmount: 2 }, { medicineId: 'metformin' });

    await expect(app.undoPause()).rejects.toMatchObject({
      userMessage: 'This medicine has changed since then, so that can’t be undone.',
    });
  });
});

it('gives 100% for 10 days taken, 10 paused and 10 taken', async () => {
  const app = await createTestApp({
    medicines: [
      buildMedicine({ schedules: [{ times: ['08:00'] }], generatedThroughDate: '2026-12-31' }),
    ],
  });

  await takeMorningDoses(app, '2027-01-01', '2027-01-10');
  await setState(app, { paused: true });
  await refreshDosesAt(app, '2027-01-21T07:00');
  await setState(app, { paused: false });
  await takeMorningDoses(app, '2027-01-21', '2027-01-30');

  expect(calculateAdherence(countDoseStatuses((await app.readRecords()).doseEvents))).toBe(100);
});

describe('stock', () => {
  function createAppWithStock() {
    return createTestApp({
      medicines: [buildMedicine({ stockAmount: 10, stockCountedAt: '2027-01-12T07:00:00.000Z' })],
      doseEvents: [buildDoseEvent()],
    });
  }

  async function readStock(app) {
    const { medicine } = await app.callEndpoint(getMedicineDetail, {
      medicineId: 'metformin',
      today: '2027-01-12',
    });
    return getRemainingStock(medicine);
  }

  it('follows a take, an undo, a skip, an undo and an extra dose', async () => {
    const app = await createAppWithStock();
    const amounts = [];

    for (const fields of [{ status: 'taken', amount: 0.5 }, { status: 'skipped' }]) {
      const { changes } = await app.callEndpoint(updateDoseEvent, {
        doseEventId: buildDoseEvent().id,
        fields,
      });
      amounts.push(await readStock(app));
      await app.callEndpoint(undoDoseChanges, changes);
      amounts.push(await readStock(app));
    }
    await app.callEndpoint(logExtraDose, { medicineId: 'metformin', fields: { amount: 2 } });
    amounts.push(await readStock(app));

    expect(amounts).toEqual([9.5, 10, 10, 10, 8]);
  });

  it('ignores a dose backdated to before the count', async () => {
    const app = await createAppWithStock();

    await app.callEndpoint(logExtraDose, {
      medicineId: 'metformin',
      fields: { takenLocalDateTime: '2027-01-12T06:00' },
    });

    expect(await readStock(app)).toBe(10);
  });

  it('adds a refill to the amount that is left', async () => {
    const app = await createAppWithStock();
    await takeDoseOnTime(app, '2027-01-12T08:00');

    await app.callEndpoint(setStock, { medicineId: 'metformin', amount: 28, isRefill: true });

    expect(await readStock(app)).toBe(37);
  });

  it('leaves updatedAt unchanged on a recount', async () => {
    const app = await createAppWithStock();

    await app.callEndpoint(setStock, { medicineId: 'metformin', amount: 4, isRefill: false });

    expect((await app.readRecords()).medicines).toMatchObject([
      {
        stockAmount: 4,
        stockCountedAt: '2027-01-12T09:00:00.000Z',
        updatedAt: '2027-01-01T00:00:00.000Z',
      },
    ]);
  });
});
