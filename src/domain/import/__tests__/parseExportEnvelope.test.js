import * as fc from 'fast-check';

import specificationEnvelope from '../../../features/importExport/__tests__/fixtures/specificationFields.json';
import { InvalidExportError } from '../importErrors';
import { parseExportEnvelope } from '../parseExportEnvelope';

const VALID_TEXT = JSON.stringify(specificationEnvelope);

function parseWithFields(fields) {
  return parseExportEnvelope(JSON.stringify({ ...specificationEnvelope, ...fields }));
}

/** Resolves with the first record of `kind`, parsed after applying `fields` to it. */
async function parseFirstRecord(kind, fields) {
  const [first, ...others] = specificationEnvelope[kind];
  const envelope = await parseWithFields({ [kind]: [{ ...first, ...fields }, ...others] });
  return envelope[kind][0];
}

describe('text that is not an export', () => {
  it.each([
    ['', 'empty'],
    [' \n', 'empty'],
    ['hello', 'notJson'],
    ['null', 'wrongFormat'],
    ['[]', 'wrongFormat'],
    ['{"format":"other","version":1}', 'wrongFormat'],
  ])('rejects %j as %s', async (text, code) => {
    await expect(parseExportEnvelope(text)).rejects.toMatchObject({ code, explanation: null });
  });

  it('explains a truncated export', async () => {
    await expect(parseExportEnvelope(VALID_TEXT.slice(0, 500))).rejects.toThrow('cut short');
  });

  it('rejects more than 100 MB before parsing it', async () => {
    const text = 'x'.repeat(100_000_001);

    await expect(parseExportEnvelope(text)).rejects.toMatchObject({ code: 'tooLarge' });
  });
});

describe('an invalid envelope', () => {
  const [schedule] = specificationEnvelope.schedules;
  const [profile] = specificationEnvelope.profiles;
  const [dose] = specificationEnvelope.doseEvents;

  it.each([
    ['It was made by a newer version of Yarrow.', { version: 2 }],
    ['version is missing.', { version: undefined }],
    ['vitals is missing.', { vitals: undefined }],
    ['vitals is not valid. Expected a list.', { vitals: {} }],
    ['Reading 1: the record is missing.', { vitals: [null] }],
    ['Profile 2 (“Zoë”): id is “1”. An earlier record', { profiles: [profile, profile] }],
    [
      'Schedule 2: times is not valid. Another schedule',
      { schedules: [schedule, { ...schedule, id: '2' }] },
    ],
    [
      'Dose 2: scheduledAt is “2026-07-01T07:00:00.000Z”. The medicine has another dose',
      { doseEvents: [dose, { ...dose, id: '2' }] },
    ],
    [
      'Dose 1: profileId is “2”. Its medicine belongs to another profile.',
      { profiles: [profile, { ...profile, id: '2' }], doseEvents: [{ ...dose, profileId: '2' }] },
    ],
  ])('is rejected with: %s', async (explanation, fields) => {
    await expect(parseWithFields(fields)).rejects.toThrow(explanation);
  });
});

describe('an invalid record', () => {
  it.each([
    ['medicines', { doseAmount: -1 }, 'Medicine 1 (“Lévothyroxine”): doseAmount is -1.'],
    ['medicines', { doseAmount: '1,000' }, 'doseAmount is “1,000”. Expected number'],
    ['medicines', { name: undefined }, 'Medicine 1: name is missing.'],
    ['medicines', { form: 'pill' }, 'form is “pill”. Expected one of tablet, capsule'],
    ['schedules', { times: ['25:00'] }, 'Schedule 1: times is “25:00”.'],
    ['schedules', { times: null }, 'Schedule 1: times is missing.'],
    ['schedules', { daysOfWeek: [0] }, 'Schedule 1: daysOfWeek is 0.'],
    ['schedules', { startDate: '01/07/2026' }, 'Expected a date like 2027-01-12'],
    ['doseEvents', { takenAt: '2026-07-01T08:00+99:99' }, 'Expected a date and time'],
    ['doseEvents', { medicineId: '9' }, 'Dose 1: medicineId is “9”. The export has no such'],
    ['doseEvents', { takenAt: '2026-02-30T08:00' }, 'Dose 1: takenAt is “2026-02-30T08:00”.'],
    ['doseEvents', { takenAt: '01/07/2026 08:00' }, 'Expected a date and time'],
    ['doseEvents', { takenLocalDateTime: '2026-07-01T08:00Z' }, 'Dose 1: takenLocalDateTime'],
    ['doseEvents', { scheduledAt: null, takenAt: null }, 'Dose 1: takenAt is missing.'],
    ['doseEvents', { scheduledAt: null, status: 'missed' }, 'Dose 1: scheduledAt is missing.'],
    ['vitals', { value1: 80, value2: 120 }, 'Systolic must be higher than diastolic'],
    ['vitals', { metric: 'weight', value2: null, unit: 'st' }, 'Reading 1: unit is “st”.'],
    ['symptoms', { mood: 6 }, 'Diary entry 1: mood is 6.'],
  ])('in %s with %j is rejected', async (kind, fields, explanation) => {
    await expect(parseFirstRecord(kind, fields)).rejects.toThrow(explanation);
  });
});

describe('omitted fields', () => {
  it.each([
    ['2026-07-01T08:10', '2026-07-01T07:10:00.000Z', '2026-07-01T08:10'],
    ['2026-07-01 08:10:00', '2026-07-01T07:10:00.000Z', '2026-07-01T08:10'],
    ['2026-07-01T08:10:00Z', '2026-07-01T08:10:00.000Z', '2026-07-01T09:10'],
    ['2026-07-01T08:10:00.5+02:00', '2026-07-01T06:10:00.500Z', '2026-07-01T07:10'],
  ])('derives both times of %s in London', async (input, takenAt, takenLocalDateTime) => {
    const dose = await parseFirstRecord('doseEvents', { takenAt: input });

    expect(dose).toMatchObject({ takenAt, takenLocalDateTime });
  });

  it('dates a taken dose without takenAt at its scheduled time', async () => {
    const dose = await parseFirstRecord('doseEvents', { takenAt: undefined });

    expect(dose.takenAt).toBe('2026-07-01T07:00:00.000Z');
  });

  it('ignores the takenAt of a skipped dose', async () => {
    const dose = await parseFirstRecord('doseEvents', { status: 'skipped' });

    expect(dose).toMatchObject({ takenAt: null, takenLocalDateTime: null });
  });

  it('copies a dose’s unit and strength from its medicine', async () => {
    const dose = await parseFirstRecord('doseEvents', {});

    expect(dose).toMatchObject({ doseUnit: 'tablet', strength: '50 µg' });
  });

  it('dates a stock amount at the medicine’s last change', async () => {
    const medicine = await parseFirstRecord('medicines', { stockAmount: 28 });

    expect(medicine.stockCountedAt).toBe('2026-07-01T07:00:00.000Z');
  });
});

it.each([
  ['weight', 151, 'lb', 68.4924, 'kg'],
  ['glucose', 90, 'mg/dL', 5, 'mmol/L'],
  ['glucose', 5, 'mmolL', 5, 'mmol/L'],
  ['temperature', 98.6, '°F', 37, '°C'],
  ['heartRate', 60, 'beats/min', 60, 'bpm'],
])('stores a %s of %d %s as %d %s', async (metric, value1, unit, storedValue, storedUnit) => {
  const reading = await parseFirstRecord('vitals', { metric, value1, value2: null, unit });

  expect(reading).toMatchObject({ value1: expect.closeTo(storedValue, 4), unit: storedUnit });
});

it('returns an envelope or an InvalidExportError for any edit of the text', async () => {
  const editArbitrary = fc.record({
    index: fc.nat(VALID_TEXT.length),
    deletedCount: fc.nat(3),
    insertedText: fc.oneof(fc.stringMatching(/^[-0-9:"{}[\],.TZ]{0,3}$/), fc.string()),
  });

  await fc.assert(
    fc.asyncProperty(editArbitrary, async ({ index, deletedCount, insertedText }) => {
      const text =
        VALID_TEXT.slice(0, index) + insertedText + VALID_TEXT.slice(index + deletedCount);

      const result = await parseExportEnvelope(text).catch((error) => error);

      return result instanceof InvalidExportError || Array.isArray(result.doseEvents);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
