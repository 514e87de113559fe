import { buildVitalReading } from '../../../test/builders';
import { buildLineChart, findNearestReadingIndex } from '../lineChart';
import { getPeriod, listDates } from '../time';
import { getUnit } from '../vitals';

const WEEK = getPeriod('2027-01-12', 7);

/** Each of `rows` is `[measuredLocalDateTime, value1, value2]`. */
function buildChart(metric, rows, { unitName, period = WEEK } = {}) {
  const readings = rows.map(([measuredLocalDateTime, value1, value2 = null]) =>
    buildVitalReading({ metric, measuredLocalDateTime, value1, value2 }),
  );
  const unit = getUnit(metric, unitName);
  return buildLineChart({ metric, readings, unit, period, width: 328, height: 182 });
}

const listTickValues = (chart) => chart.valueTicks.map((tick) => tick.value);

describe('buildLineChart', () => {
  it('positions readings by time rather than by index', () => {
    const { lines } = buildChart('weight', [
      ['2027-01-06T00:00', 70],
      ['2027-01-06T12:00', 71],
      ['2027-01-12T00:00', 72],
    ]);

    expect(lines[0].points.map(({ x }) => Math.round(x))).toEqual([42, 62, 282]);
  });

  it('returns a systolic and a diastolic line for blood pressure', () => {
    const { lines } = buildChart('bp', [
      ['2027-01-06T00:00', 130, 80],
      ['2027-01-12T23:59', 120, 90],
    ]);

    expect(lines).toMatchObject([
      { label: 'Systolic', path: 'M42.0 8.0L322.0 38.0' },
      { label: 'Diastolic', path: 'M42.0 158.0L322.0 128.0' },
    ]);
  });

  it('centres equal values on the axis', () => {
    const chart = buildChart('weight', [
      ['2027-01-06T08:00', 70],
      ['2027-01-07T08:00', 70],
    ]);

    expect(chart.lines[0].points.map(({ y }) => y)).toEqual([83, 83]);
  });

  it('ends the SpO2 axis at 100', () => {
    expect(listTickValues(buildChart('spo2', [['2027-01-06T08:00', 100]]))).toEqual([98, 99, 100]);
  });

  it('rounds the ticks in the display unit', () => {
    const rows = [
      ['2027-01-06T08:00', 70],
      ['2027-01-07T08:00', 77],
    ];

    expect(listTickValues(buildChart('weight', rows, { unitName: 'lb' }))).toEqual([
      150, 155, 160, 165, 170,
    ]);
  });

  it('labels the first, middle and last date', () => {
    const { dateTicks } = buildChart('weight', [['2027-01-06T08:00', 70]]);

    expect(dateTicks.map(({ date }) => date)).toEqual(['2027-01-06', '2027-01-09', '2027-01-12']);
  });

  it.each([
    [30, true],
    [90, false],
  ])('with a reading on each of %s days, sets hasMarkers to %s', (dayCount, expectedValue) => {
    const period = getPeriod('2027-01-12', dayCount);
    const rows = listDates(period).map((date) => [`${date}T08:00`, 70]);

    expect(buildChart('weight', rows, { period }).hasMarkers).toBe(expectedValue);
  });
});

describe('findNearestReadingIndex', () => {
  const chart = buildChart('heartRate', [
    ['2027-01-06T08:00', 80],
    ['2027-01-11T08:00', 100],
    ['2027-01-11T08:02', 60],
  ]);

  it('returns the reading nearest in time', () => {
    expect(findNearestReadingIndex(chart, { x: 100, y: 8 })).toBe(0);
  });

  it('uses the height to choose between readings minutes apart', () => {
    expect([10, 150].map((y) => findNearestReadingIndex(chart, { x: 260, y }))).toEqual([1, 2]);
  });
});
