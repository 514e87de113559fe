import {
  buildAsNeededMedicine,
  buildDoseEvent,
  buildExtraDose,
  buildMedicine,
} from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { createTestApp } from '../../../../test/createTestApp';
import { findDose } from '../../../../test/doseActions';
import { dosesApi } from '../doses.api';

const {
  deleteExtraDose,
  logExtraDose,
  markDosesSkipped,
  markDosesTaken,
  undoDoseChanges,
  updateDoseEvent,
} = dosesApi.endpoints;
const DOSE_ID = buildDoseEvent().id;

function createAppWithDoses(...doseEvents) {
  return createTestApp({ medicines: [buildMedicine(), buildAsNeededMedicine()], doseEvents });
}

const readDose = (app) => findDose(app, '2027-01-12T08:00');
const takeDose = (app) => app.callEndpoint(markDosesTaken, { doseEventIds: [DOSE_ID] });
const updateDose = (app, fields) =>
  app.callEndpoint(updateDoseEvent, { doseEventId: DOSE_ID, fields });

describe('markDosesTaken', () => {
  it('keeps the first time when called twice 150 ms apart', async () => {
    const app = await createAppWithDoses(buildDoseEvent());
    await takeDose(app);

    setSystemTime('2027-01-12T09:00:00.150Z');
    await takeDose(app);

    expect((await app.readRecords()).doseEvents).toMatchObject([
      { status: 'taken', takenAt: '2027-01-12T09:00:00.000Z' },
    ]);
  });

  it('holds back the second of two doses of one medicine in the same call', async () => {
    const laterDose = buildDoseEvent({ scheduledLocalDateTime: '2027-01-12T20:00' });
    const app = await createAppWithDoses(buildDoseEvent(), laterDose);

    const result = await app.callEndpoint(markDosesTaken, {
      doseEventIds: [DOSE_ID, laterDose.id],
    });

    expect([result.changes.length, result.unconfirmedDoses.length]).toEqual([1, 1]);
  });
});

describe('updateDoseEvent', () => {
  it('uses the current time when a skipped dose becomes taken', async () => {
    const app = await createAppWithDoses(buildDoseEvent());
    setSystemTime('2027-01-12T08:05');
    await app.callEndpoint(markDosesSkipped, { doseEventIds: [DOSE_ID] });

    setSystemTime('2027-01-12T10:00');
    await updateDose(app, { status: 'taken' });

    expect(await readDose(app)).toMatchObject({
      takenAt: '2027-01-12T10:00:00.000Z',
      takenLocalDateTime: '2027-01-12T10:00',
    });
  });

  it('clears takenAt when a taken dose becomes skipped', async () => {
    const app = await createAppWithDoses(buildDoseEvent({ status: 'taken' }));

    await updateDose(app, { status: 'skipped' });

    expect(await readDose(app)).toMatchObject({
      status: 'skipped',
      takenAt: null,
      takenLocalDateTime: null,
    });
  });

  it('rejects a takenAt in the future', async () => {
    const app = await createAppWithDoses(buildDoseEvent());

    await expect(
      updateDose(app, { status: 'taken', takenLocalDateTime: '2027-01-12T09:01' }),
    ).rejects.toMatchObject({ message: expect.stringContaining('takenAt is in the future') });
  });

  it('rejects a change after 168 hours', async () => {
    const app = await createAppWithDoses(buildDoseEvent({ status: 'missed' }));
    setSystemTime('2027-01-19T08:01');

    await expect(updateDose(app, { status: 'skipped' })).rejects.toMatchObject({
      message: expect.stringContaining('outside the edit window'),
    });
  });

  it('rejects a return to pending after 12 hours', async () => {
    const app = await createAppWithDoses(buildDoseEvent({ status: 'taken' }));
    setSystemTime('2027-01-12T20:00');

    await expect(updateDose(app, { status: 'pending' })).rejects.toMatchObject({
      message: expect.stringContaining('cannot return to pending'),
    });
  });

  it('restores the prescribed amount on a return to pending', async () => {
    const app = await createAppWithDoses(buildDoseEvent({ status: 'taken', amount: 3 }));

    await updateDose(app, { status: 'pending' });

    expect(await readDose(app)).toMatchObject({ status: 'pending', amount: 1 });
  });

  it.each(['pending', 'missed'])(
    'leaves updatedAt unset for a note on a %s dose',
    async (status) => {
      const app = await createAppWithDoses(buildDoseEvent({ status }));

      await updateDose(app, { note: 'Ask Sam' });

      expect(await readDose(app)).toMatchObject({ note: 'Ask Sam', updatedAt: null });
    },
  );

  it('writes nothing for an unchanged save', async () => {
    const takenDose = buildDoseEvent({ status: 'taken', takenAt: '2027-01-12T08:00:42.000Z' });
    const app = await createAppWithDoses(takenDose);

    await updateDose(app, {
      status: 'taken',
      takenLocalDateTime: '2027-01-12T08:00',
      amount: 1,
      note: null,
    });

    expect(await readDose(app)).toEqual(takenDose);
  });
});

describe('possible duplicate', () => {
  it.each([
    ['markDosesTaken', markDosesTaken, { doseEventIds: [DOSE_ID] }],
    ['updateDoseEvent', updateDoseEvent, { doseEventId: DOSE_ID, fields: { status: 'taken' } }],
    ['logExtraDose', logExtraDose, { medicineId: 'metformin' }],
  ])('%s writes nothing without confirmation', async (_name, endpoint, request) => {
    const app = await createAppWithDoses(
      buildDoseEvent(),
      buildExtraDose('2027-01-12T08:45', { medicineId: 'metformin' }),
    );

    const result = await app.callEndpoint(endpoint, request);

    expect(result).toMatchObject({
      changes: [],
      unconfirmedDoses: [{ warnings: [{ type: 'duplicate' }] }],
    });
  });
});

describe('undoDoseChanges', () => {
  const extraDose = buildExtraDose('2027-01-12T02:00');

  it.each([
    ['taking a dose', markDosesTaken, { doseEventIds: [DOSE_ID] }],
    ['logging an extra dose', logExtraDose, { medicineId: 'paracetamol' }],
    ['editing a dose', updateDoseEvent, { doseEventId: extraDose.id, fields: { amount: 2 } }],
    ['deleting an extra dose', deleteExtraDose, { doseEventId: extraDose.id }],
  ])('restores every field after %s', async (_description, endpoint, request) => {
    const app = await createAppWithDoses(extraDose, buildDoseEvent());
    const { changes } = await app.callEndpoint(endpoint, request);

    await app.callEndpoint(undoDoseChanges, changes);

    expect(changes).toHaveLength(1);
    expect((await app.readRecords()).doseEvents).toEqual([extraDose, buildDoseEvent()]);
  });
});
