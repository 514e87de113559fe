import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile, buildSymptomEntry, buildVitalReading } from '../../../../test/builders';
import { layOutChart, renderVitals } from '../../../../test/healthActions';
import {
  openTab,
  pressButton,
  renderApp,
  runAndSettle,
  selectOption,
} from '../../../../test/renderApp';
import { getPeriod, listDates } from '../../../domain/time';

const vitalReadings = [
  ['2026-12-20T08:00', 150, 94],
  ['2027-01-07T19:00', 118, 76],
  ['2027-01-12T07:50', 122, 82],
].map(([measuredLocalDateTime, value1, value2]) =>
  buildVitalReading({ measuredLocalDateTime, value1, value2 }),
);

function touchChart(chart, x) {
  fireEvent(chart, 'responderGrant', {
    nativeEvent: { locationX: x, locationY: 50, pageX: x + 33, pageY: 350 },
  });
}

describe('the period figures', () => {
  it.each([
    'Latest: 122/82 mmHg',
    'Average: 130/84 mmHg',
    'Lowest: 118/76 mmHg',
    'Highest: 150/94 mmHg',
    'Before noon average: 136/88 mmHg',
    'After noon average: 118/76 mmHg',
  ])('include %s', async (label) => {
    await renderVitals({ vitalReadings });

    expect(screen.getByLabelText(label)).toBeVisible();
  });

  it('follow the selected period', async () => {
    await renderVitals({ vitalReadings });

    await selectOption('7 days');

    expect(screen.getByLabelText('Average: 120/79 mmHg')).toBeVisible();
  });

  it('show no number for a half of the day without readings', async () => {
    await renderVitals({ vitalReadings: [buildVitalReading()] });

    expect(screen.getByLabelText('After noon average: no readings')).toHaveTextContent(/—/);
  });

  it('give way to a message when all readings are older, which stay listed', async () => {
    await renderVitals({ vitalReadings: vitalReadings.slice(0, 1) });

    await selectOption('7 days');

    expect(screen.getByText('No readings in this period')).toBeVisible();
    expect(screen.getByText('150/94 mmHg')).toBeVisible();
  });
});

describe('the chart', () => {
  let chart;

  beforeEach(async () => {
    await renderVitals({ vitalReadings });
    chart = layOutChart();
  });

  it('has a text summary', () => {
    expect(chart).toHaveAccessibleName(
      'Blood pressure chart, 14 December to 12 January: 3 readings, from 150/94 mmHg to 122/82 mmHg',
    );
  });

  it('shows the touched reading', () => {
    touchChart(chart, 100);

    expect(screen.getByLabelText('20 Dec 2026, 08:00: 150/94 mmHg')).toBeVisible();
  });

  it('follows a drag', () => {
    touchChart(chart, 100);
    fireEvent(chart, 'responderMove', { nativeEvent: { pageX: 303, pageY: 350 } });

    expect(screen.getByLabelText('Thursday, 19:00: 118/76 mmHg')).toBeVisible();
  });

  it('returns to the latest reading when the touch becomes a scroll', () => {
    touchChart(chart, 100);
    fireEvent(chart, 'responderTerminate');

    expect(screen.getByLabelText('Latest: 122/82 mmHg')).toBeVisible();
  });

  it('returns to the latest reading when the period changes', async () => {
    touchChart(chart, 100);
    await selectOption('7 days');

    expect(screen.getByLabelText('Latest: 122/82 mmHg')).toBeVisible();
  });
});

describe('the vitals segment', () => {
  it('offers the form for the selected metric when it has no readings', async () => {
    await renderVitals({ vitalReadings });

    await selectOption('Heart rate');
    await pressButton('Add first reading');

    expect(screen.getByText('In bpm')).toBeVisible();
  });

  it('states the time of the last reading', async () => {
    await renderVitals({ vitalReadings });

    expect(screen.getByText('Last reading today at 07:50')).toBeVisible();
  });

  it('opens on the metric that the profile measures most often', async () => {
    await renderVitals({
      vitalReadings: [buildVitalReading({ metric: 'temperature', value1: 38.4, unit: '°C' })],
    });

    expect(screen.getByRole('radio', { name: 'Temperature' })).toBeChecked();
  });

  it('opens on a metric with old readings rather than on an empty one', async () => {
    const measuredLocalDateTime = '2025-03-01T08:00';
    await renderVitals({
      vitalReadings: [buildVitalReading({ metric: 'weight', unit: 'kg', measuredLocalDateTime })],
    });

    expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
  });

  it.each([
    ['overview', /AS lastLocalDateTime/],
    ['chart', /measuredLocalDateTime BETWEEN/],
    ['list', /measuredLocalDateTime DESC/],
  ])('recovers from a failed read of the %s', async (_name, statementPattern) => {
    const { database } = await renderApp({ vitalReadings });
    database.failAtMatch(statementPattern);
    await openTab('Health');

    await pressButton('Try again');

    expect(screen.getByLabelText('Latest: 122/82 mmHg')).toBeVisible();
  });
});

describe('a list of 45 readings', () => {
  const getList = () => screen.getByLabelText('Vitals list');
  const scrollToEnd = () => runAndSettle(async () => fireEvent(getList(), 'endReached'));

  beforeEach(() =>
    renderVitals({
      vitalReadings: listDates(getPeriod('2027-01-12', 45)).map((date) =>
        buildVitalReading({ measuredLocalDateTime: `${date}T07:00` }),
      ),
    }),
  );

  it('starts with one page', () => {
    expect(getList().props.data).toHaveLength(30);
  });

  it('reads the next page at its end', async () => {
    await scrollToEnd();

    expect(getList().props.data).toHaveLength(45);
  });

  it('keeps its pages after a deletion', async () => {
    await scrollToEnd();

    await pressButton(/Yesterday, 07:00/);
    await pressButton('Delete reading');

    expect(getList().props.data).toHaveLength(44);
  });
});

describe('after a profile switch', () => {
  beforeEach(async () => {
    await renderVitals({
      profiles: [buildProfile(), buildProfile({ id: 'dad', name: 'Dad' })],
      vitalReadings: [
        buildVitalReading(),
        buildVitalReading({ id: 'dad-reading', profileId: 'dad', value1: 141, value2: 88 }),
      ],
      symptomEntries: [
        buildSymptomEntry({ text: 'Sam’s entry' }),
        buildSymptomEntry({ id: 'dad-entry', profileId: 'dad', text: 'Dad’s entry' }),
      ],
    });
    await pressButton(/switch profile/);
    await selectOption(/^Dad/);
  });

  it('shows only that profile’s readings', () => {
    expect(screen.getByLabelText('Average: 141/88 mmHg')).toBeVisible();
    expect(screen.queryByText(/120\/80/)).toBeNull();
  });

  it('shows only that profile’s diary', async () => {
    await selectOption('Symptoms');

    expect(screen.getByText('Dad’s entry')).toBeVisible();
    expect(screen.queryByText('Sam’s entry')).toBeNull();
  });
});
