import { screen } from '@testing-library/react-native';

import { buildDoseEvent, buildMedicine } from '../../../../test/builders';
import { openMedicineForm, startNewMedicine } from '../../../../test/cabinetActions';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
} from '../../../../test/renderApp';

async function renderFormInMilligrams(name, doseAmount) {
  const app = await renderApp();
  await startNewMedicine(name);
  await fillField('Dose amount', doseAmount);
  await fillField('Dose unit', 'mg');
  await pressButton('Amounts that vary');
  return app;
}

async function toggleWeekdays(...weekdays) {
  for (const weekday of weekdays) {
    await pressControl('checkbox', weekday);
  }
}

async function selectRepeat(label) {
  await pressButton(/^Repeats/);
  await selectOption(label);
}

async function saveAndReadSchedules(app) {
  await pressButton('Save');
  return (await app.readRecords()).schedules;
}

it('stores different amounts by weekday in one medicine', async () => {
  const app = await renderFormInMilligrams('Warfarin', '5');
  await toggleWeekdays('Tuesday', 'Thursday', 'Saturday', 'Sunday');

  await pressButton('Add another schedule');
  await fillField('Amount each time (mg)', '3');

  expect(await saveAndReadSchedules(app)).toMatchObject([
    { daysOfWeek: [1, 3, 5], doseAmount: null },
    { daysOfWeek: [2, 4, 6, 7], doseAmount: 3 },
  ]);
  expect(screen.getAllByText('Warfarin')).toHaveLength(1);
});

it('stores a cycle of 21 days on and 7 off', async () => {
  const app = await renderFormInMilligrams('Estradiol', '2');

  await selectRepeat('Days on, days off');
  await fillField('Days on', '21');
  await fillField('Days off', '7');
  await fillField('Start date', '2027-01-01');

  expect(await saveAndReadSchedules(app)).toMatchObject([
    { startDate: '2027-01-01', cycleActiveDays: 21, cycleInactiveDays: 7 },
  ]);
});

it('stores every 3 days as 1 active and 2 inactive days', async () => {
  const app = await renderFormInMilligrams('Iron', '200');

  await selectRepeat('Every few days');
  await fillField('Every how many days?', '3');

  expect(await saveAndReadSchedules(app)).toMatchObject([
    { cycleActiveDays: 1, cycleInactiveDays: 2 },
  ]);
});

it('stores a taper as consecutive schedules', async () => {
  const app = await renderFormInMilligrams('Prednisolone', '40');
  await fillField('End date', '2027-01-16');

  for (const amount of ['30', '20']) {
    await pressButton('Add a step');
    await fillField('Amount each time (mg)', amount);
  }

  expect(await saveAndReadSchedules(app)).toMatchObject([
    { startDate: '2027-01-12', endDate: '2027-01-16', doseAmount: null },
    { startDate: '2027-01-17', endDate: '2027-01-21', doseAmount: 30 },
    { startDate: '2027-01-22', endDate: '2027-01-26', doseAmount: 20 },
  ]);
});

it('asks for an end date before adding a step', async () => {
  await renderFormInMilligrams('Prednisolone', '40');

  await pressButton('Add a step');

  expect(screen.getByText('First choose when this step ends')).toBeVisible();
});

it('states a weekly regimen above Save', async () => {
  await renderFormInMilligrams('Methotrexate', '10');

  await selectRepeat('Once a week');

  expect(screen.getByText('10 mg every Tuesday at 08:00')).toBeVisible();
});

it('replaces the day of a weekly medicine instead of adding one', async () => {
  await renderFormInMilligrams('Methotrexate', '10');
  await selectRepeat('Once a week');

  await selectOption('Friday');

  expect(screen.getByText('10 mg every Friday at 08:00')).toBeVisible();
});

describe('a weekly medicine that was taken today', () => {
  beforeEach(async () => {
    await renderApp({
      medicines: [buildMedicine({ schedules: [{ times: ['08:00'], daysOfWeek: [2] }] })],
      doseEvents: [buildDoseEvent({ status: 'taken' })],
    });
    await openMedicineForm('Metformin');
  });

  it('has no gap warning while its day is unchanged', () => {
    expect(screen.queryByText(/^Check the gap/)).toBeNull();
  });

  it('warns when its day moves to tomorrow', async () => {
    await selectOption('Wednesday');

    expect(screen.getByText('Check the gap: last taken today, next dose tomorrow.')).toBeVisible();
  });
});

it('refuses overlapping schedules, naming the day and time', async () => {
  const app = await renderFormInMilligrams('Warfarin', '5');
  await toggleWeekdays('Sunday');
  await pressButton('Add another schedule');

  await toggleWeekdays('Friday');

  expect(await saveAndReadSchedules(app)).toEqual([]);
  expect(screen.getByText('Two schedules clash on Friday 15 January at 08:00')).toBeVisible();
});

it('keeps showing the amount of the schedule that remains after a removal', async () => {
  await renderFormInMilligrams('Furosemide', '40');
  await pressButton('Add another schedule');
  await fillField('Amount each time (mg)', '20');

  await pressButton('Remove schedule 1');

  expect(screen.getByLabelText('Amount each time (mg)')).toHaveDisplayValue('20');
  expect(screen.getByText('20 mg every day at 20:00')).toBeVisible();
});
