import { buildExtraDose, buildMedicine, buildProfile } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { createStore } from '../../../store/createStore';
import { cabinetApi } from '../../cabinet/cabinet.api';
import { syncReminders } from '../reminderSync';
import { createReminderApp } from './createReminderApp';

function buildMorningMedicine(overrides) {
  return buildMedicine({ schedules: [{ times: ['08:00'] }], ...overrides });
}

/** Delivers Sam's 08:00 reminder. `pressAction` presses one of its buttons at the given time. */
async function createAppWithReminder(options) {
  const app = await createReminderApp({ medicines: [buildMorningMedicine()], ...options });
  const notification = await app.deliverTriggersAt('2027-01-12T08:00');
  function pressAction(actionId, localDateTime = '2027-01-12T08:01') {
    setSystemTime(localDateTime);
    return app.notifications.pressNotification(notification, actionId);
  }
  return { ...app, pressAction };
}

describe('Taken and Skip', () => {
  it.each([
    ['taken', 'taken'],
    ['skip', 'skipped'],
  ])('%s records the dose as %s', async (actionId, expectedStatus) => {
    const app = await createAppWithReminder();

    await app.pressAction(actionId);

    expect(await app.listDoseStatuses()).toEqual([expectedStatus]);
  });

  it('cancels the follow-up before the handler resolves', async () => {
    const app = await createAppWithReminder();

    await app.pressAction('taken');

    expect(app.listTriggerTimes('followUp')).toEqual(['2027-01-13T08:30']);
  });

  it('records the dose once when the action arrives twice', async () => {
    const app = await createAppWithReminder();

    await app.pressAction('taken', '2027-01-12T08:01');
    await app.pressAction('taken', '2027-01-12T08:04');

    const { doseEvents } = await app.readRecords();
    expect(doseEvents).toMatchObject([{ takenLocalDateTime: '2027-01-12T08:01' }]);
    expect(app.listDisplayed()).toEqual([]);
  });

  it('changes only the doses that the notification was for', async () => {
    const app = await createAppWithReminder({
      profiles: [buildProfile(), buildProfile({ id: 'dad', name: 'Dad' })],
      medicines: [
        buildMedicine(),
        buildMedicine({ id: 'withoutReminders', schedules: [{ remindersOn: false }] }),
        buildMedicine({ id: 'warfarin', profileId: 'dad' }),
      ],
    });

    await app.pressAction('taken');

    const { doseEvents } = await app.readRecords();
    expect(doseEvents.filter((dose) => dose.status === 'taken')).toMatchObject([
      { medicineId: 'metformin', scheduledLocalDateTime: '2027-01-12T08:00' },
    ]);
  });

  it('records a dose of a day on which the app was never opened', async () => {
    const app = await createAppWithReminder();
    const notification = await app.deliverTriggersAt('2027-01-14T08:00');

    await app.notifications.pressNotification(notification, 'taken');

    expect(await app.listDoseStatuses()).toEqual(['missed', 'missed', 'taken']);
  });

  it('does nothing after the medicine was deleted', async () => {
    const app = await createAppWithReminder();
    await app.runMutation(cabinetApi.endpoints.deleteMedicine, 'metformin');

    await app.pressAction('taken');

    expect(await app.listDoseStatuses()).toEqual([]);
    expect(app.listDisplayed()).toEqual([]);
  });

  it('records a dose that was missed today', async () => {
    const app = await createAppWithReminder();

    await app.pressAction('taken', '2027-01-12T21:00');

    expect(await app.listDoseStatuses()).toEqual(['taken']);
  });

  it('refuses a dose that was missed on an earlier day, and says so', async () => {
    const app = await createAppWithReminder();

    await app.pressAction('taken', '2027-01-13T07:00');

    expect(await app.listDoseStatuses()).toEqual(['missed', 'pending']);
    expect(app.listDisplayed()).toMatchObject([{ title: 'That reminder was too old' }]);
  });
});

describe('a possible duplicate', () => {
  const RECORDS = {
    medicines: [buildMorningMedicine(), buildMorningMedicine({ id: 'ramipril' })],
    doseEvents: [buildExtraDose('2027-01-12T07:45', { medicineId: 'metformin' })],
  };

  it('stays pending while the other dose is recorded', async () => {
    const app = await createAppWithReminder(RECORDS);

    await app.pressAction('taken');

    const { doseEvents } = await app.readRecords();
    expect(doseEvents.filter((dose) => dose.scheduledAt)).toMatchObject([
      { medicineId: 'metformin', status: 'pending' },
      { medicineId: 'ramipril', status: 'taken' },
    ]);
  });

  it('posts a notice that leads to the dose', async () => {
    const app = await createAppWithReminder(RECORDS);

    await app.pressAction('taken');

    expect(app.listDisplayed()).toMatchObject([
      {
        title: 'Possible duplicate',
        body: '1 medicine for Sam at 08:00 was not recorded as taken. Tap to check.',
        target: { profileId: 'sam', medicineIds: ['metformin'] },
      },
    ]);
  });
});

describe('Snooze', () => {
  it('rings again after 10 minutes', async () => {
    const app = await createAppWithReminder();

    await app.pressAction('snooze', '2027-01-12T08:01');

    expect((await app.deliverTriggersAt('2027-01-12T08:11')).title).toBe(
      'Snoozed reminder for Sam',
    );
  });

  it('survives the full rewrite of a new launch', async () => {
    const app = await createAppWithReminder();
    await app.pressAction('snooze', '2027-01-12T08:01');

    await createStore(app.services).dispatch(syncReminders({ isFullRewrite: true }));

    expect(app.listTriggerTimes('snooze')).toEqual(['2027-01-12T08:11']);
  });

  it('keeps its time when the action arrives twice', async () => {
    const app = await createAppWithReminder();

    await app.pressAction('snooze', '2027-01-12T08:01');
    await app.pressAction('snooze', '2027-01-12T08:04');

    expect(app.listTriggerTimes('snooze')).toEqual(['2027-01-12T08:11']);
  });

  it('can be repeated once it has rung', async () => {
    const app = await createAppWithReminder();
    await app.pressAction('snooze', '2027-01-12T08:01');
    const notification = await app.deliverTriggersAt('2027-01-12T08:11');

    await app.notifications.pressNotification(notification, 'snooze');

    expect(app.listTriggerTimes('snooze')).toEqual(['2027-01-12T08:21']);
  });

  it('replaces a follow-up that would ring during it', async () => {
    const app = await createAppWithReminder();

    await app.pressAction('snooze', '2027-01-12T08:25');

    expect(app.listTriggerTimes('followUp')).toEqual(['2027-01-13T08:30']);
  });

  it('ends when the dose is recorded', async () => {
    const app = await createAppWithReminder();
    await app.pressAction('snooze');

    await app.takeFirstDose();

    expect(app.listTriggerTimes('snooze')).toEqual([]);
  });

  it('refuses a dose that would be missed before it rings, and says so', async () => {
    const app = await createAppWithReminder();

    await app.pressAction('snooze', '2027-01-12T19:55');

    expect(app.listDisplayed()).toMatchObject([
      { body: '1 medicine for Sam at 08:00 was not snoozed. Tap to check.' },
    ]);
  });
});

describe('a failed write', () => {
  it.each([
    ['taken', /INSERT INTO doseEvents/],
    ['skip', /SET status = 'missed'/],
    ['snooze', /SET snoozedUntil/],
  ])('of %s posts a notice', async (actionId, failingStatement) => {
    const app = await createAppWithReminder();
    app.database.failAtMatch(failingStatement);

    await app.pressAction(actionId);

    expect(app.listDisplayed()).toMatchObject([{ title: 'Couldn’t save your answer' }]);
  });

  it('has its notice cleared when the dose is recorded', async () => {
    const app = await createAppWithReminder();
    app.database.failAtMatch(/INSERT INTO doseEvents/);
    await app.pressAction('taken');

    await app.takeFirstDose();

    expect(app.listDisplayed()).toEqual([]);
  });
});
