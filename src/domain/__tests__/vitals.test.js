import { buildVitalReading } from '../../../test/builders';
import { createFormatter } from '../formatter';
import {
  formatVitalReading,
  getDisplayRange,
  getUnit,
  METRIC_NAMES,
  summarizeReadings,
  toDisplayValue,
  toStoredValue,
  VITAL_METRICS,
} from '../vitals';

const METRIC_UNIT_PAIRS = METRIC_NAMES.flatMap((metric) =>
  VITAL_METRICS[metric].units.map((unit) => [metric, unit.name]),
);

describe('unit conversion', () => {
  it.each([
    [151, 'lb', 68.49244787, 'weight'],
    [180, 'mgdL', 10, 'glucose'],
    [98.6, 'fahrenheit', 37, 'temperature'],
  ])('stores %s %s as %s', (displayValue, unitName, expectedValue, metric) => {
    expect(toStoredValue(displayValue, getUnit(metric, unitName))).toBeCloseTo(expectedValue, 8);
  });

  it.each(METRIC_UNIT_PAIRS)('reads back every valid %s in %s unchanged', (metric, unitName) => {
    const unit = getUnit(metric, unitName);
    const { min, max } = getDisplayRange(VITAL_METRICS[metric].series[0], unit);
    const scale = 10 ** unit.fractionDigits;
    const values = Array.from(
      { length: Math.round((max - min) * scale) + 1 },
      (_, index) => (Math.round(min * scale) + index) / scale,
    );

    expect(values.map((value) => toDisplayValue(toStoredValue(value, unit), unit))).toEqual(values);
  });
});

describe('formatVitalReading', () => {
  it.each([
    ['121/80 mmHg', 'en-GB', 'bp', 'mmHg', 120.5, 80.4],
    ['3.45 kg', 'en-GB', 'weight', 'kg', 3.45, null],
    ['1.01 kg', 'en-GB', 'weight', 'kg', 1.005, null],
    ['154.3 lb', 'en-GB', 'weight', 'lb', 70, null],
    ['5,6 mmol/L', 'de-DE', 'glucose', 'mmolL', 100 / 18, null],
    ['97%', 'en-GB', 'spo2', 'percent', 97, null],
  ])('returns %s in %s', (expectedText, languageTag, metric, unitName, value1, value2) => {
    const formatter = createFormatter({ languageTag });

    expect(formatVitalReading({ value1, value2 }, getUnit(metric, unitName), formatter)).toBe(
      expectedText,
    );
  });
});

describe('summarizeReadings', () => {
  const readings = [
    ['2027-01-10T00:00', 140, 70],
    ['2027-01-10T11:59', 110, 90],
    ['2027-01-10T12:00', 140, 86],
    ['2027-01-11T23:59', 130, 74],
  ].map(([measuredLocalDateTime, value1, value2]) =>
    buildVitalReading({ measuredLocalDateTime, value1, value2 }),
  );

  it('returns null without readings', () => {
    expect(summarizeReadings([])).toBeNull();
  });

  it('averages systolic and diastolic separately', () => {
    expect(summarizeReadings(readings).average).toEqual({ value1: 130, value2: 80 });
  });

  it('returns measured pairs as the lowest and highest, ranked by systolic then diastolic', () => {
    expect(summarizeReadings(readings)).toMatchObject({
      lowest: { value1: 110, value2: 90 },
      highest: { value1: 140, value2: 86 },
    });
  });

  it('counts 11:59 as before noon and 12:00 as after noon', () => {
    expect(summarizeReadings(readings)).toMatchObject({
      averageBeforeNoon: { value1: 125, value2: 80 },
      averageAfterNoon: { value1: 135, value2: 80 },
    });
  });
});
