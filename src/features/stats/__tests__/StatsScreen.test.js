import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildDoseHistory } from '../../../../test/buildDoseHistory';
import { buildMedicine } from '../../../../test/builders';
import {
  advanceClockTo,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../test/renderApp';

async function openStats(statusesByDate) {
  const app = await renderApp({
    medicines: [buildMedicine()],
    doseEvents: buildDoseHistory(statusesByDate),
  });
  await openTab('Stats');
  return app;
}

const getSummaryText = (text) => within(screen.getByRole('summary')).getByText(text);

function touchChart(x) {
  const chart = screen.getByRole('img', { name: /^Daily doses chart/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 336 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: x, pageX: x } });
}

it('shows a dash when every dose is pending', async () => {
  await openStats({});

  expect(getSummaryText('—')).toBeVisible();
  expect(getSummaryText('2 doses pending')).toBeVisible();
});

it('offers the Cabinet when the period has no scheduled dose', async () => {
  await renderApp();
  await openTab('Stats');

  await pressButton('Go to Cabinet');

  expect(screen.getByRole('tab', { name: 'Cabinet' })).toBeSelected();
});

it('recalculates when the period changes', async () => {
  await openStats({ '2026-12-20': ['missed'], '2027-01-10': ['taken'] });

  await selectOption('7 days');

  expect(screen.getByText('6 Jan – 12 Jan')).toBeVisible();
  expect(getSummaryText('100%')).toBeVisible();
});

it('recalculates when a dose becomes missed while the tab is open', async () => {
  await openStats({ '2027-01-10': ['taken'] });

  await advanceClockTo('2027-01-12T20:01');

  expect(getSummaryText('50%')).toBeVisible();
});

it('shows the streak', async () => {
  await openStats({ '2027-01-10': ['missed'], '2027-01-11': ['taken'] });

  expect(screen.getByLabelText('Streak: 1 day')).toBeVisible();
});

it.each([
  ['+50 pts', ['missed'], 'Trend: up 50 points on the 30 days before'],
  ['−50 pts', ['taken'], 'Trend: down 50 points on the 30 days before'],
  ['Steady', ['taken', 'skipped'], 'Trend: the same as the 30 days before'],
  ['—', [], 'Trend: nothing to compare yet'],
])('shows the trend %s after a period of %j', async (expectedText, previousStatuses, label) => {
  await openStats({ '2026-12-01': previousStatuses, '2027-01-10': ['taken', 'missed'] });

  expect(within(screen.getByLabelText(label)).getByText(expectedText)).toBeVisible();
});

it('summarises the chart for a screen reader', async () => {
  await openStats({ '2027-01-10': ['taken', 'missed'], '2027-01-11': ['taken'] });

  expect(
    screen.getByLabelText('Daily doses chart: every dose taken on 1 of 3 scheduled days'),
  ).toBeVisible();
});

it('shows the counts of the touched bar', async () => {
  await openStats({ '2026-12-15': ['taken', 'skipped', 'missed'] });

  touchChart(52);

  expect(screen.getByText('1 of 3 taken · 1 skipped · 1 missed')).toBeVisible();
});

it('opens the history on the day of the touched bar', async () => {
  await openStats({ '2026-12-15': ['taken'] });
  touchChart(52);

  await pressButton('See doses');

  expect(screen.getByRole('radio', { name: /15 December/ })).toBeChecked();
});

it('retries a failed read', async () => {
  const app = await openStats({ '2027-01-10': ['taken'] });
  app.database.failAtMatch(/FROM dailyDoseCounts/);
  await selectOption('7 days');

  await pressButton('Try again');

  expect(getSummaryText('100%')).toBeVisible();
});
