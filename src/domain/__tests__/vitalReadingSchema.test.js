import { refineVitalReading, vitalReadingFieldsSchema } from '../schemas/vitalReadingSchema';
import { getStoredUnit, getUnit, toStoredValue } from '../vitals';

function listMessages(fields, options) {
  const { error } = vitalReadingFieldsSchema
    .superRefine((reading, context) => refineVitalReading(reading, context, options))
    .safeParse({ unit: getStoredUnit(fields.metric).label, ...fields });
  return error?.issues.map((issue) => issue.message) ?? [];
}

describe.each([
  ['weight', 'kg', 1, 400, 'Weight must be 1–400 kg'],
  ['weight', 'lb', 2.3, 881.8, 'Weight must be 2.3–881.8 lb'],
  ['heartRate', 'bpm', 20, 250, 'Heart rate must be 20–250 bpm'],
  ['glucose', 'mmolL', 1, 35, 'Blood glucose must be 1–35 mmol/L'],
  ['glucose', 'mgdL', 18, 630, 'Blood glucose must be 18–630 mg/dL'],
  ['temperature', 'celsius', 30, 45, 'Temperature must be 30–45 °C'],
  ['temperature', 'fahrenheit', 86, 113, 'Temperature must be 86–113 °F'],
  ['spo2', 'percent', 50, 100, 'SpO2 must be 50–100%'],
])('%s in %s', (metric, unitName, min, max, expectedMessage) => {
  const displayUnit = getUnit(metric, unitName);
  const validateValue = (value) =>
    listMessages({ metric, value1: toStoredValue(value, displayUnit) }, { displayUnit });

  it.each([min, max])('accepts the stated limit %s', (value) => {
    expect(validateValue(value)).toEqual([]);
  });

  it('states the limits for a value below them', () => {
    expect(validateValue(min - 0.1)).toEqual([expectedMessage]);
  });

  it('states the limits for a value above them', () => {
    expect(validateValue(max + 0.1)).toEqual([expectedMessage]);
  });
});

describe('blood pressure', () => {
  it.each([
    [50, 30],
    [260, 160],
  ])('accepts %s/%s', (value1, value2) => {
    expect(listMessages({ metric: 'bp', value1, value2 })).toEqual([]);
  });

  it.each([
    [100, 100, 'Systolic must be higher than diastolic'],
    [95, 170, 'Systolic must be higher than diastolic'],
    [261, 80, 'Systolic must be 50–260 mmHg'],
    [49, 30, 'Systolic must be 50–260 mmHg'],
    [120, 29, 'Diastolic must be 30–160 mmHg'],
    [200, 161, 'Diastolic must be 30–160 mmHg'],
    [120, null, 'Diastolic must be 30–160 mmHg'],
  ])('rejects %s/%s', (value1, value2, expectedMessage) => {
    expect(listMessages({ metric: 'bp', value1, value2 })).toEqual([expectedMessage]);
  });
});

describe('fields that only an import sets', () => {
  it('rejects a second value for a metric that has one', () => {
    expect(listMessages({ metric: 'weight', value1: 70, value2: 60 })).toEqual([
      'Weight has only one value',
    ]);
  });

  it('rejects a unit other than the stored one', () => {
    expect(listMessages({ metric: 'weight', value1: 11, unit: 'stone' })).toEqual([
      'Weight must be in kg',
    ]);
  });

  it.each(['mmol/l', 'mmolL'])('accepts the spelling %s', (unit) => {
    expect(listMessages({ metric: 'glucose', value1: 5, unit })).toEqual([]);
  });
});
