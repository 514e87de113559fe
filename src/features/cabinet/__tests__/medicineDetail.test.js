import { screen } from '@testing-library/react-native';

import { buildDoseEvent, buildMedicine } from '../../../../test/builders';
import { openMedicineDetail } from '../../../../test/cabinetActions';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

const DOSE_EVENTS = [
  buildDoseEvent({
    scheduledLocalDateTime: '2027-01-10T08:00',
    status: 'missed',
    strength: '250 mg',
  }),
  buildDoseEvent({
    scheduledLocalDateTime: '2027-01-11T08:00',
    status: 'taken',
    takenLocalDateTime: '2027-01-11T08:04',
  }),
];

async function renderDetail(fields, doseEvents) {
  const app = await renderApp({ medicines: [buildMedicine(fields)], doseEvents });
  await openMedicineDetail('Metformin');
  return app;
}

it.each([
  ['the regimen', '1 tablet every day at 08:00 and 20:00'],
  ['the next dose', 'Today, 20:00'],
  ['adherence', '50%'],
  ['a recent dose', '1 tablet at 08:04'],
  ['an earlier strength', '1 tablet (250 mg)'],
])('shows %s', async (_description, text) => {
  await renderDetail({}, DOSE_EVENTS);

  expect(screen.getByText(text)).toBeVisible();
});

it('shows a dash for adherence while every dose is pending', async () => {
  await renderDetail();

  expect(screen.getByText('—')).toBeVisible();
});

it.each([
  ['Archive', {}, { archived: true }],
  ['Restore', { archived: true }, { archived: false }],
  ['Pause', {}, { paused: true }],
  ['Resume', { paused: true }, { paused: false }],
  ['Archive this course', { schedules: [{ endDate: '2027-01-11' }] }, { archived: true }],
])('applies "%s"', async (buttonName, fields, expectedFields) => {
  const app = await renderDetail(fields);

  await pressButton(buttonName);

  expect((await app.readRecords()).medicines).toMatchObject([expectedFields]);
});

it('labels a finished course', async () => {
  await renderDetail({ schedules: [{ endDate: '2027-01-11' }] });

  expect(screen.getByText('Course finished')).toBeVisible();
});

it('forecasts the run-out date after a recount', async () => {
  await renderDetail({ stockAmount: 3, stockCountedAt: '2027-01-01T00:00:00.000Z' });

  await pressButton('Recount');
  await fillField('Amount left (tablets)', '42');
  await pressButton('Save');

  expect(screen.getByText('Runs out on 1 Feb')).toBeVisible();
});

it('keeps the medicine when deletion is cancelled', async () => {
  const app = await renderDetail();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect((await app.readRecords()).medicines).toHaveLength(1);
});
