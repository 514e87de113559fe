import {
  buildAsNeededMedicine,
  buildDoseEvent,
  buildMedicine,
  buildProfile,
} from '../../../../test/builders';
import { createReminderApp } from './createReminderApp';

const RAMIPRIL = buildMedicine({ id: 'ramipril', name: 'Ramipril', strength: '5 mg' });

function createAppWithSchedules(schedules, options) {
  return createReminderApp({ medicines: [buildMedicine({ schedules })], ...options });
}

describe('three profiles with 15 doses a day', () => {
  const PROFILE_IDS = ['dad', 'mia', 'sam'];
  const schedules = [{ times: ['08:00', '11:00', '14:00', '17:00', '20:00'] }];
  const HOUSEHOLD = {
    profiles: PROFILE_IDS.map((id) => buildProfile({ id })),
    medicines: PROFILE_IDS.map((id) => buildMedicine({ id, profileId: id, schedules })),
  };

  it('keeps the earliest reminders within the limit', async () => {
    const app = await createReminderApp(HOUSEHOLD);

    const doseTimes = app.listTriggerTimes('dose');
    expect(app.listTriggers()).toHaveLength(64);
    expect(doseTimes).toHaveLength(48);
    expect([doseTimes[0], doseTimes.at(-1)]).toEqual(['2027-01-12T08:00', '2027-01-15T08:00']);
  });

  it('asks to open the app at the time of the first reminder that does not fit', async () => {
    const app = await createReminderApp(HOUSEHOLD);

    expect(app.listTriggers().at(-1)).toMatchObject({
      title: 'Open Yarrow to keep your reminders',
      timestamp: Date.parse('2027-01-15T11:00:00Z'),
    });
  });
});

describe('times', () => {
  it.each([
    ['2027-03-27T07:00', ['2027-03-27T08:00:00Z', '2027-03-28T07:00:00Z']],
    ['2027-10-30T07:00', ['2027-10-30T07:00:00Z', '2027-10-31T08:00:00Z']],
  ])('keeps 08:00 across the DST change after %s', async (startTime, expectedInstants) => {
    const app = await createAppWithSchedules([{ times: ['08:00'] }], { startTime });

    const [first, second] = app.listTriggers().filter(({ kind }) => kind === 'dose');
    expect([first.timestamp, second.timestamp]).toEqual(expectedInstants.map(Date.parse));
  });

  it('ends with the last dose of a course, without asking to open the app', async () => {
    const app = await createAppWithSchedules([{ endDate: '2027-01-13' }]);

    expect(app.listTriggers().at(-1).id).toBe('dose/sam/2027-01-13T20:00');
  });

  it('uses the last slot for a dose when exactly 64 reminders exist', async () => {
    const app = await createAppWithSchedules([{ endDate: '2027-02-12' }], {
      settings: { followUpRemindersOn: false },
    });

    expect(app.listTriggerTimes('dose')).toHaveLength(64);
  });

  it('reaches a dose that is months away', async () => {
    const app = await createAppWithSchedules([
      { times: ['08:00'], cycleActiveDays: 1, cycleInactiveDays: 179 },
    ]);

    expect(app.listTriggerTimes('dose')[0]).toBe('2027-06-30T08:00');
  });

  it('leaves out a schedule whose reminders are off', async () => {
    const app = await createAppWithSchedules([
      { times: ['08:00'], remindersOn: false },
      { times: ['20:00'], endDate: '2027-01-13' },
    ]);

    expect(app.listTriggerTimes('dose')).toEqual(['2027-01-12T20:00', '2027-01-13T20:00']);
  });

  it('keeps today’s stored time when a new schedule takes effect tomorrow', async () => {
    const medicine = buildMedicine({
      scheduleEffectiveFrom: '2027-01-13T00:00',
      schedules: [{ times: ['21:00'], endDate: '2027-01-13' }],
    });
    const app = await createReminderApp({
      medicines: [medicine],
      doseEvents: [buildDoseEvent({ scheduledLocalDateTime: '2027-01-12T20:00' })],
    });

    expect(app.listTriggerTimes('dose')).toEqual(['2027-01-12T20:00', '2027-01-13T21:00']);
  });

  it('plans nothing for an as-needed medicine', async () => {
    const app = await createReminderApp({ medicines: [buildAsNeededMedicine()] });

    expect(app.listTriggers()).toEqual([]);
  });
});

describe('follow-ups', () => {
  it('follows each dose of the next 24 hours after 30 minutes', async () => {
    const app = await createReminderApp();

    expect(app.listTriggerTimes('followUp')).toEqual(['2027-01-12T08:30', '2027-01-12T20:30']);
  });

  it('follows yesterday’s dose after midnight', async () => {
    const app = await createAppWithSchedules([{ times: ['23:45'] }]);

    const notification = await app.deliverTriggersAt('2027-01-13T00:15');

    expect(notification).toMatchObject({
      title: 'Second reminder for Sam',
      body: '1 medicine due at 23:45, not recorded yet',
    });
  });

  it('does not ask for a dose once the same medicine’s next dose is due', async () => {
    const app = await createAppWithSchedules([{ times: ['08:00', '08:30'] }]);

    expect(app.listTriggerTimes('followUp')).toEqual(['2027-01-12T09:00']);
  });
});

describe('text', () => {
  const medicines = [
    RAMIPRIL,
    buildMedicine({ usage: 'With food', schedules: [{ doseAmount: 2 }] }),
  ];

  it('names the person, the time and the number of medicines, but no medicine', async () => {
    const app = await createReminderApp({ medicines });

    expect(app.listTriggers()[0]).toMatchObject({
      title: 'Time for Sam’s medicine',
      body: '2 medicines due at 08:00',
    });
  });

  it('adds names, amounts and instructions when details are on', async () => {
    const app = await createReminderApp({ medicines, settings: { reminderDetailsOn: true } });

    expect(app.listTriggers()[0].body.split('\n')).toEqual([
      '2 medicines due at 08:00',
      'Metformin 500 mg · 2 tablets · With food',
      'Ramipril 5 mg · 1 tablet',
    ]);
  });
});
