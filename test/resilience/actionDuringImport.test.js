import {
  buildDailyDoses,
  buildExportText,
  describeDay,
} from '../../src/features/importExport/__tests__/testDevices';
import { parseExportEnvelope } from '../../src/domain/import/parseExportEnvelope';
import { importExportApi } from '../../src/features/importExport/importExport.api';
import { createReminderApp } from '../../src/features/reminders/__tests__/createReminderApp';
import { buildDoseEvent, buildMedicine } from '../builders';

// More than one batch of inserts.
const HISTORY_DOSE_COUNT = 600;
const TODAY = '2027-01-12';

/** Calls `startTask` when a statement first matches `pattern`. Settles as that task does. */
function startAtStatement(database, pattern, startTask) {
  return new Promise((resolve) => {
    const { statements } = database;
    const spy = jest.spyOn(statements, 'push').mockImplementation((sql) => {
      if (pattern.test(sql)) {
        spy.mockRestore();
        resolve(startTask());
      }
    });
  });
}

/** The 08:00 reminder is displayed, and another phone's export has a newer Metformin. */
async function createScenario({ medicine, morningDose } = {}) {
  const app = await createReminderApp();
  const notification = await app.deliverTriggersAt(`${TODAY}T08:05`);
  const envelope = await parseExportEnvelope(
    buildExportText({
      medicines: [
        buildMedicine({ notes: 'Edited', updatedAt: `${TODAY}T06:00:00.000Z`, ...medicine }),
      ],
      doseEvents: [...buildDailyDoses(HISTORY_DOSE_COUNT), buildDoseEvent(morningDose)],
    }),
  );
  return {
    ...app,
    pressAction: (actionId) => app.notifications.pressNotification(notification, actionId),
    importEnvelope: () => app.callEndpoint(importExportApi.endpoints.importEnvelope, { envelope }),
  };
}

function pressDuringImport(app, actionId) {
  return Promise.allSettled([
    startAtStatement(app.database, /INSERT INTO doseEvents/, () => app.pressAction(actionId)),
    app.importEnvelope(),
  ]);
}

function importDuringPress(app, actionId) {
  return Promise.allSettled([
    startAtStatement(app.database, /scheduledLocalDateTime = \?/, app.importEnvelope),
    app.pressAction(actionId),
  ]);
}

describe.each([
  ['an action while the import writes', pressDuringImport],
  ['an import between an action’s read and its write', importDuringPress],
])('%s', (_description, runBoth) => {
  it.each([
    ['taken', { status: 'taken', takenAt: `${TODAY}T08:05:00.000Z` }],
    ['skip', { status: 'skipped' }],
    ['snooze', { status: 'pending', snoozedUntil: `${TODAY}T08:15:00.000Z` }],
  ])('keeps the answer "%s" and every imported dose, once each', async (actionId, fields) => {
    const app = await createScenario();

    await runBoth(app, actionId);

    const { doseEvents } = await app.readRecords();
    expect(doseEvents.slice(HISTORY_DOSE_COUNT)).toMatchObject([
      { scheduledLocalDateTime: `${TODAY}T08:00`, ...fields },
      { scheduledLocalDateTime: `${TODAY}T20:00`, status: 'pending' },
    ]);
  });

  it('keeps one dose, with the first time, when the other phone took it too', async () => {
    const app = await createScenario({ morningDose: { status: 'taken' } });

    await runBoth(app, 'taken');

    const { doseEvents } = await app.readRecords();
    expect(doseEvents.slice(HISTORY_DOSE_COUNT)).toMatchObject([
      { status: 'taken', takenLocalDateTime: `${TODAY}T08:00` },
      { status: 'pending' },
    ]);
  });

  it('keeps the answer when the import rolls back', async () => {
    const app = await createScenario();
    app.database.failAtMatch(/SELECT \* FROM medicines WHERE id IN/);

    await runBoth(app, 'skip');

    expect(await app.listDoseStatuses()).toEqual(['skipped', 'pending']);
  });

  it('says that the answer was not recorded when the import moved the dose', async () => {
    const app = await createScenario({
      medicine: { schedules: [{ times: ['09:00'] }] },
      morningDose: { scheduledLocalDateTime: `${TODAY}T09:00` },
    });

    await runBoth(app, 'taken');

    expect(await describeDay(app, TODAY)).toEqual(['09:00 pending']);
    expect(app.listDisplayed()).toMatchObject([
      { body: '1 medicine for Sam at 08:00 was not recorded as taken. Tap to check.' },
    ]);
  });
});
