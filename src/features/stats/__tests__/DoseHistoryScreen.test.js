import { screen } from '@testing-library/react-native';

import { buildDoseHistory } from '../../../../test/buildDoseHistory';
import { buildAsNeededMedicine, buildExtraDose, buildMedicine } from '../../../../test/builders';
import {
  fillField,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  selectOption,
} from '../../../../test/renderApp';

const RECORDS = {
  medicines: [buildMedicine({ schedules: [{ times: ['08:00'] }] }), buildAsNeededMedicine()],
  doseEvents: [
    ...buildDoseHistory({ '2026-12-31': ['skipped'], '2027-01-05': ['taken', 'missed'] }),
    buildExtraDose('2027-01-05T15:00'),
  ],
};

async function openDoseHistory(options) {
  await renderApp({ ...RECORDS, ...options });
  await openTab('Stats');
  await pressButton(/Dose history/);
}

const getDay = (name) => screen.getByRole('radio', { name });

it('labels a day with its counts', async () => {
  await openDoseHistory();

  expect(getDay(/ 5 January: 1 of 2 taken · 1 missed · 1 extra dose$/)).toBeVisible();
});

it('summarises the month', async () => {
  await openDoseHistory();

  expect(screen.getByText('50% · 1 of 2 doses taken · 1 extra')).toBeVisible();
});

it('lists the scheduled and extra doses of the selected day', async () => {
  await openDoseHistory();

  await selectOption(/ 5 January/);

  expect(screen.getAllByText(/^Metformin/)).toHaveLength(2);
  expect(screen.getAllByText(/^Paracetamol/)).toHaveLength(1);
});

it('says when the selected day has no doses', async () => {
  await openDoseHistory();

  await selectOption(/ 6 January/);

  expect(screen.getByText('No doses on this day')).toBeVisible();
});

it('updates the day when one of its doses is taken', async () => {
  await openDoseHistory();

  await pressElement(screen.getByText(/^Metformin/));

  expect(getDay(/12 January: 1 of 1 taken$/)).toBeChecked();
});

it('disables future days and months', async () => {
  await openDoseHistory();

  expect(getDay(/13 January/)).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('selects the last day of the previous month', async () => {
  await openDoseHistory();

  await pressButton('Previous month');

  expect(getDay(/31 December: 0 of 1 taken · 1 skipped/)).toBeChecked();
});

it('selects today on returning to the current month', async () => {
  await openDoseHistory();
  await pressButton('Previous month');

  await pressButton('Next month');

  expect(getDay(/12 January/)).toBeChecked();
});

it('goes to a date chosen in the picker', async () => {
  await openDoseHistory();

  await fillField('Go to date', '2020-02-29');

  expect(screen.getByText('February 2020')).toBeVisible();
});

it('shows one medicine when opened through its row in the breakdown', async () => {
  await renderApp(RECORDS);
  await openTab('Stats');
  await pressButton(/^Metformin/);

  await pressButton('See all');

  expect(getDay(/ 5 January: 1 of 2 taken · 1 missed$/)).toBeVisible();
});

it('starts the week on the first weekday of the locale', async () => {
  await openDoseHistory({ locale: { firstIsoWeekday: 7 } });

  const labels = screen.getAllByText(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/, { hidden: true });

  expect(labels.at(-7)).toHaveTextContent('Sun');
});
