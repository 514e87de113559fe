import { sumBy } from './collections';
import { getTimePart } from './time';

const KILOGRAMS_PER_POUND = 0.45359237;

/** A value in this unit is `storedValue * factor + offset`. */
function defineUnit(name, label, fractionDigits, { factor = 1, offset = 0 } = {}) {
  return { name, label, fractionDigits, factor, offset };
}

function defineSingleValueMetric({ label, min, max, ...definition }) {
  return { label, series: [{ field: 'value1', label, min, max }], ...definition };
}

/**
 * The definition of each metric:
 *   series       one item per value of a reading, with its valid range in the stored unit
 *   units        the first is the stored unit
 *   unitSetting  the setting that holds the name of the display unit, where there is a choice
 */
export const VITAL_METRICS = {
  bp: {
    label: 'Blood pressure',
    series: [
      { field: 'value1', label: 'Systolic', min: 50, max: 260 },
      { field: 'value2', label: 'Diastolic', min: 30, max: 160 },
    ],
    units: [defineUnit('mmHg', 'mmHg', 0)],
  },
  weight: defineSingleValueMetric({
    label: 'Weight',
    min: 1,
    max: 400,
    units: [
      // Two fraction digits, because an infant's weight changes by tens of grams.
      defineUnit('kg', 'kg', 2),
      defineUnit('lb', 'lb', 1, { factor: 1 / KILOGRAMS_PER_POUND }),
    ],
    unitSetting: 'weightUnit',
  }),
  heartRate: defineSingleValueMetric({
    label: 'Heart rate',
    min: 20,
    max: 250,
    units: [defineUnit('bpm', 'bpm', 0)],
  }),
  glucose: defineSingleValueMetric({
    label: 'Blood glucose',
    min: 1,
    max: 35,
    units: [defineUnit('mmolL', 'mmol/L', 1), defineUnit('mgdL', 'mg/dL', 0, { factor: 18 })],
    unitSetting: 'glucoseUnit',
  }),
  temperature: defineSingleValueMetric({
    label: 'Temperature',
    min: 30,
    max: 45,
    units: [
      defineUnit('celsius', '°C', 1),
      defineUnit('fahrenheit', '°F', 1, { factor: 1.8, offset: 32 }),
    ],
    unitSetting: 'temperatureUnit',
  }),
  spo2: defineSingleValueMetric({
    label: 'SpO2',
    min: 50,
    max: 100,
    units: [defineUnit('percent', '%', 0)],
  }),
};

export const METRIC_NAMES = Object.keys(VITAL_METRICS);

/** Its `label` is the `unit` field of a stored reading. */
export function getStoredUnit(metric) {
  return VITAL_METRICS[metric].units[0];
}

/** Returns the stored unit when the metric has no unit named unitName. */
export function getUnit(metric, unitName) {
  return VITAL_METRICS[metric].units.find(({ name }) => name === unitName) ?? getStoredUnit(metric);
}

export function getDisplayUnit(metric, settings) {
  return getUnit(metric, settings[VITAL_METRICS[metric].unitSetting]);
}

/** The result is not rounded. */
export function toStoredValue(displayValue, { factor, offset }) {
  return (displayValue - offset) / factor;
}

/** The result is rounded to the unit's fractionDigits, in the direction of `round`. */
export function toDisplayValue(storedValue, unit, round = Math.round) {
  const scale = 10 ** unit.fractionDigits;
  const scaledValue = (storedValue * unit.factor + unit.offset) * scale;
  // toFixed removes the floating-point error, which would otherwise decide exact halves and limits.
  return round(Number(scaledValue.toFixed(6))) / scale;
}

/** Rounds a series' limits inward, so that both are valid when typed. */
export function getDisplayRange({ min, max }, unit) {
  return { min: toDisplayValue(min, unit, Math.ceil), max: toDisplayValue(max, unit, Math.floor) };
}

/** "72.5 kg" or "97%". */
export function appendUnitLabel(text, unit) {
  return unit.label === '%' ? `${text}%` : `${text} ${unit.label}`;
}

/** "120/80" or "72.5", from the stored values of a reading or an average. */
export function formatVitalValues({ value1, value2 }, unit, formatter) {
  return (value2 === null ? [value1] : [value1, value2])
    .map((value) => formatter.formatNumber(toDisplayValue(value, unit)))
    .join('/');
}

/** "120/80 mmHg" */
export function formatVitalReading(reading, unit, formatter) {
  return appendUnitLabel(formatVitalValues(reading, unit, formatter), unit);
}

function calculateAverage(readings) {
  if (readings.length === 0) {
    return null;
  }
  const calculateMean = (field) => sumBy(readings, (reading) => reading[field]) / readings.length;
  return {
    value1: calculateMean('value1'),
    value2: readings[0].value2 === null ? null : calculateMean('value2'),
  };
}

function isBeforeNoon(reading) {
  return getTimePart(reading.measuredLocalDateTime) < '12:00';
}

/**
 * Summarises readings of one metric, given in time order. Returns null when there are none.
 *
 * `latest`, `lowest` and `highest` are whole readings, so a blood pressure pair is one that was
 * measured; pairs rank by systolic, then diastolic. An average is `{ value1, value2 }` or null.
 */
export function summarizeReadings(readings) {
  if (readings.length === 0) {
    return null;
  }
  const rankedReadings = [...readings].sort(
    (first, second) => first.value1 - second.value1 || first.value2 - second.value2,
  );
  return {
    readingCount: readings.length,
    latest: readings.at(-1),
    lowest: rankedReadings[0],
    highest: rankedReadings.at(-1),
    average: calculateAverage(readings),
    averageBeforeNoon: calculateAverage(readings.filter(isBeforeNoon)),
    averageAfterNoon: calculateAverage(readings.filter((reading) => !isBeforeNoon(reading))),
  };
}
