import { fireEvent, screen } from '@testing-library/react-native';

import { buildDoseEvent, buildMedicine } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { findDose } from '../../../../test/doseActions';
import {
  fillField,
  pressButton,
  renderApp,
  runAndSettle,
  selectOption,
} from '../../../../test/renderApp';

async function openDoseSheet(fields) {
  const app = await renderApp({
    medicines: [buildMedicine()],
    doseEvents: [buildDoseEvent(fields)],
  });
  await pressButton('Options for Metformin 500 mg at 08:00');
  return app;
}

const readDose = (app) => findDose(app, '2027-01-12T08:00');

it('opens on a long press', async () => {
  await renderApp({ medicines: [buildMedicine()] });

  await runAndSettle(async () =>
    fireEvent(screen.getByRole('button', { name: /Pending, dose at 08:00/ }), 'longPress'),
  );

  expect(screen.getByText('Sam · today at 08:00')).toBeVisible();
});

it('closes on Android’s back button', async () => {
  const app = await openDoseSheet();
  const [pressBack] = app.services.device.interceptBackButton.mock.lastCall;

  await runAndSettle(async () => pressBack());

  expect(screen.queryByText('Mark as taken')).toBeNull();
});

it('skips a dose', async () => {
  await openDoseSheet();

  await pressButton('Skip this dose');

  expect(screen.getByRole('button', { name: /Skipped, dose at 08:00/ })).toBeVisible();
});

it('records the chosen time', async () => {
  await openDoseSheet();

  await fillField('Time taken', '08:15');
  await pressButton('Mark as taken');

  expect(screen.getByText('Taken 08:15')).toBeVisible();
});

it('refuses a time in the future', async () => {
  const app = await openDoseSheet();

  await fillField('Time taken', '09:30');
  expect(
    screen.getByText('That time hasn’t come yet. Choose an earlier time or day.'),
  ).toBeVisible();
  await pressButton('Mark as taken');

  expect(await readDose(app)).toMatchObject({ status: 'pending' });
});

it('records half a tablet from the stepper', async () => {
  const app = await openDoseSheet();

  await pressButton('Decrease amount');
  await pressButton('Mark as taken');

  expect(await readDose(app)).toMatchObject({ amount: 0.5 });
});

it('records a typed amount', async () => {
  const app = await openDoseSheet({ status: 'taken' });

  await pressButton('1 tablet, type an amount');
  await fillField('Amount in tablets', '¼');
  await pressButton('Done');
  await pressButton('Save changes');

  expect(await readDose(app)).toMatchObject({ amount: 0.25 });
});

it('keeps a typed note when it is closed', async () => {
  const app = await openDoseSheet({ status: 'taken' });
  await pressButton('Add a note');
  await fillField('Note', 'Felt sick afterwards');
  await pressButton('Done');

  await pressButton('Close');

  expect(await readDose(app)).toMatchObject({ note: 'Felt sick afterwards' });
});

it.each(['skipped', 'missed', 'pending'])('changes a taken dose to %s', async (status) => {
  const app = await openDoseSheet({ status: 'taken' });

  await pressButton(`Change to ${status}`);

  expect(await readDose(app)).toMatchObject({ status });
});

it('does not offer pending after 12 hours', async () => {
  setSystemTime('2027-01-12T20:00');

  await openDoseSheet({ status: 'taken' });

  expect(screen.queryByRole('button', { name: 'Change to pending' })).toBeNull();
});

it('defaults a missed dose of an earlier day to its scheduled time', async () => {
  const scheduledLocalDateTime = '2027-01-10T08:00';
  const app = await renderApp({
    medicines: [buildMedicine()],
    doseEvents: [buildDoseEvent({ scheduledLocalDateTime, status: 'missed' })],
  });
  await selectOption(/^Sun 10/);

  await pressButton(/Missed, dose Sunday at 08:00/);
  await pressButton('Mark as taken');

  expect(await findDose(app, scheduledLocalDateTime)).toMatchObject({
    takenLocalDateTime: '2027-01-10T08:00',
  });
});
