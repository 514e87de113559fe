import { buildMedicine, buildSchedule } from '../../../../test/builders';
import { setSystemTime, setTimeZone } from '../../../../test/clock';
import { baseApi } from '../../../store/baseApi';
import { cabinetApi } from '../../cabinet/cabinet.api';
import { dosesApi } from '../../doses/doses.api';
import { profilesApi } from '../../profiles/profiles.api';
import { eraseApi } from '../../settings/erase.api';
import { syncReminders } from '../reminderSync';
import { createReminderApp } from './createReminderApp';

const { deleteMedicine, saveMedicine, setMedicinesState } = cabinetApi.endpoints;
const TWO_MEDICINES = [buildMedicine(), buildMedicine({ id: 'ramipril', name: 'Ramipril' })];

const { invalidateGivenTags } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    invalidateGivenTags: build.mutation({
      queryFn: () => ({ data: null }),
      invalidatesTags: (_result, _error, tags) => tags,
    }),
  }),
}).endpoints;

describe('after a change', () => {
  it.each([
    ['an archive', setMedicinesState, { medicineIds: ['metformin'], state: { archived: true } }],
    ['a pause', setMedicinesState, { medicineIds: ['metformin'], state: { paused: true } }],
    ['a medicine deletion', deleteMedicine, 'metformin'],
    ['a profile deletion', profilesApi.endpoints.deleteProfile, 'sam'],
    ['an erase', eraseApi.endpoints.eraseAllData, undefined],
  ])('%s removes the scheduled and displayed reminders', async (_title, endpoint, argument) => {
    const app = await createReminderApp();
    await app.deliverTriggersAt('2027-01-12T08:00');

    await app.runMutation(endpoint, argument);

    expect([...app.listTriggers(), ...app.listDisplayed()]).toEqual([]);
  });

  it('an end date removes the later triggers', async () => {
    const app = await createReminderApp();

    await app.runMutation(saveMedicine, {
      medicineId: 'metformin',
      fields: {},
      schedules: [buildSchedule({ endDate: '2027-01-12' })],
    });

    expect(app.listTriggerTimes('dose')).toEqual(['2027-01-12T08:00', '2027-01-12T20:00']);
  });

  it('a dose taken at 07:50 does not ring at 08:00', async () => {
    const app = await createReminderApp({ startTime: '2027-01-12T07:50' });

    await app.takeFirstDose();

    expect(app.listTriggers()[0].id).toBe('dose/sam/2027-01-12T20:00');
  });

  it('an undo restores the trigger', async () => {
    const app = await createReminderApp();
    const { changes } = await app.takeFirstDose();

    await app.runMutation(dosesApi.endpoints.undoDoseChanges, changes);

    expect(app.listTriggers()[0].id).toBe('dose/sam/2027-01-12T08:00');
  });

  it('recording one of two doses clears their notification and follows up the other', async () => {
    const app = await createReminderApp({ medicines: TWO_MEDICINES });
    await app.deliverTriggersAt('2027-01-12T08:00');

    await app.takeFirstDose();

    expect(app.listDisplayed()).toEqual([]);
    expect(app.listTriggers()[0].body).toBe('1 medicine due at 08:00, not recorded yet');
  });

  it('a new amount clears the notification that shows the old one', async () => {
    const app = await createReminderApp({ settings: { reminderDetailsOn: true } });
    await app.deliverTriggersAt('2027-01-12T08:00');

    await app.runMutation(saveMedicine, {
      medicineId: 'metformin',
      fields: { doseAmount: 2 },
      schedules: [buildSchedule()],
    });

    expect(app.listDisplayed()).toEqual([]);
  });

  it('a new time zone keeps the wall-clock time', async () => {
    const app = await createReminderApp();

    setTimeZone('America/New_York');
    await app.runMutation(dosesApi.endpoints.refreshDoseEvents);

    expect(app.listTriggers()[0].timestamp).toBe(Date.parse('2027-01-12T13:00:00Z'));
  });

  it('only the changed triggers are written', async () => {
    const app = await createReminderApp({ medicines: TWO_MEDICINES });
    const scheduleTriggers = jest.spyOn(app.notifications, 'scheduleTriggers');

    await app.takeFirstDose();

    expect(scheduleTriggers.mock.calls.flat(2).map(({ id }) => id)).toEqual([
      'dose/sam/2027-01-12T08:00',
      'followUp/sam/2027-01-12T08:00',
    ]);
  });
});

describe('delivery', () => {
  it('schedules further triggers without the app being opened', async () => {
    const app = await createReminderApp();

    await app.deliverTriggersAt('2027-01-22T08:00');

    expect(app.listTriggerTimes('renewal')).toEqual(['2027-02-21T20:00']);
  });

  it('keeps the trigger of an alarm that is running late', async () => {
    const app = await createReminderApp();

    setSystemTime('2027-01-12T08:05');
    await app.store.dispatch(syncReminders());

    expect(app.listTriggers()[0].id).toBe('dose/sam/2027-01-12T08:00');
  });

  it('keeps a reminder on display that was scheduled in another time zone', async () => {
    const app = await createReminderApp({ settings: { followUpRemindersOn: false } });

    setTimeZone('Europe/Paris');
    await app.deliverTriggersAt('2027-01-12T09:00');

    expect(app.listDisplayed()).toMatchObject([{ body: '1 medicine due at 08:00' }]);
  });

  it('does not repeat a reminder that was dismissed', async () => {
    const app = await createReminderApp();
    const { id } = await app.deliverTriggersAt('2027-01-12T08:00');
    await app.notifications.cancelDisplayedNotification(id);

    await app.store.dispatch(syncReminders({ isFullRewrite: true }));

    expect(app.listTriggers()[0].id).toBe('followUp/sam/2027-01-12T08:00');
  });
});

describe('cost', () => {
  it.each([
    ['Profile', 4],
    ['Medicine', 4],
    ['DoseEvent', 4],
    ['Settings', 4],
    [{ type: 'Medicine', id: 'metformin' }, 4],
    ['VitalReading', 0],
    ['SymptomEntry', 0],
  ])('invalidating %j with 30 medicines runs %i statements', async (tag, expectedCount) => {
    const medicines = Array.from({ length: 30 }, (_, index) => buildMedicine({ id: `m${index}` }));
    const app = await createReminderApp({ medicines });
    const initialCount = app.database.statements.length;

    await app.runMutation(invalidateGivenTags, [tag]);

    expect(app.database.statements.length - initialCount).toBe(expectedCount);
  });

  it('queues one sync for all the writes made while triggers are being written', async () => {
    const app = await createReminderApp();
    let finishWrite;
    const scheduleTriggers = jest
      .spyOn(app.notifications, 'scheduleTriggers')
      .mockReturnValueOnce(new Promise((resolve) => (finishWrite = () => resolve([]))));

    await app.runMutation(dosesApi.endpoints.refreshDoseEvents);
    await app.runMutation(dosesApi.endpoints.refreshDoseEvents);
    await app.takeFirstDose();
    expect(scheduleTriggers).toHaveBeenCalledTimes(1);

    finishWrite();
    await jest.advanceTimersByTimeAsync(0);
    expect(scheduleTriggers).toHaveBeenCalledTimes(2);
  });
});

it('keeps the triggers when the records cannot be read', async () => {
  const app = await createReminderApp();
  app.database.failAtStatement(0);

  const isSuccessful = await app.store.dispatch(syncReminders());

  expect(isSuccessful).toBe(false);
  expect(app.listTriggers()).toHaveLength(64);
});

it('rewrites every trigger after a failed sync', async () => {
  const app = await createReminderApp();
  const scheduleTriggers = jest.spyOn(app.notifications, 'scheduleTriggers');
  scheduleTriggers.mockResolvedValueOnce(['renewal']);
  await app.store.dispatch(syncReminders({ isFullRewrite: true }));

  await app.store.dispatch(syncReminders());

  expect(scheduleTriggers.mock.lastCall[0]).toHaveLength(64);
});

it('fits a test reminder within the limit', async () => {
  const app = await createReminderApp();

  await app.store.dispatch(syncReminders({ includesTest: true }));
  await app.store.dispatch(syncReminders());

  expect(app.listTriggers()).toHaveLength(64);
  expect(app.listTriggers()[0].title).toBe('Test reminder');
});
