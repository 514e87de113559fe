import { buildDoseHistory } from '../../../../test/buildDoseHistory';
import {
  buildAsNeededMedicine,
  buildDoseEvent,
  buildExtraDose,
  buildMedicine,
  buildProfile,
  buildSymptomEntry,
  buildVitalReading,
} from '../../../../test/builders';
import { createTestApp } from '../../../../test/createTestApp';
import { getPrintedText } from '../../../../test/fakes/fakeDocuments';
import { REPORT_SECTION_NAMES } from '../../../domain/report';
import { reportApi } from '../report.api';

const OPTIONS = {
  profileId: 'sam',
  period: { startDate: '2027-01-04', endDate: '2027-01-10' },
  sectionNames: REPORT_SECTION_NAMES,
};

async function shareReport(records) {
  const app = await createTestApp(records);
  await app.callEndpoint(reportApi.endpoints.shareReport, OPTIONS);
  return app.services;
}

const getReportText = async (records) => getPrintedText(await shareReport(records));

describe('header', () => {
  it('has the name, the birth year and the period', async () => {
    const text = await getReportText({ profiles: [buildProfile({ birthYear: 1974 })] });

    expect(text).toContain('Sam Born 1974 · Covers 4 Jan 2027 – 10 Jan 2027 (7 days)');
  });

  it.each([
    ['Penicillin', 'Allergies: Penicillin'],
    [null, 'Allergies: None recorded'],
  ])('shows the allergies %s as "%s"', async (allergies, expectedText) => {
    expect(await getReportText({ profiles: [buildProfile({ allergies })] })).toContain(
      expectedText,
    );
  });
});

describe('current medicines', () => {
  it('have a strength, a regimen and instructions', async () => {
    const text = await getReportText({ medicines: [buildMedicine({ usage: 'With food' })] });

    expect(text).toContain(
      'Metformin 500 mg (tablet) 1 tablet every day at 08:00 and 20:00 With food',
    );
  });

  it('have the limits that the user entered', async () => {
    const medicine = buildAsNeededMedicine({ minIntervalMinutes: 240, maxDosesPer24Hours: 4 });

    expect(await getReportText({ medicines: [medicine] })).toContain(
      'At least 4 h between doses At most 4 doses in 24 hours',
    );
  });

  it('omit the steps of a taper that have ended', async () => {
    const schedules = [
      { times: ['08:00'], doseAmount: 4, endDate: '2027-01-11' },
      { times: ['08:00'], doseAmount: 3, startDate: '2027-01-12', endDate: '2027-01-12' },
    ];

    expect(await getReportText({ medicines: [buildMedicine({ schedules })] })).toContain(
      '(tablet) 3 tablets every day at 08:00 until 12 Jan Adherence',
    );
  });

  it.each([
    ['paused', { paused: true }],
    ['course finished', { schedules: [{ endDate: '2027-01-11' }] }],
  ])('are separate from a medicine marked "%s"', async (reason, overrides) => {
    expect(await getReportText({ medicines: [buildMedicine(overrides)] })).toContain(
      `No current medicines recorded. Not being taken now Metformin 500 mg (${reason})`,
    );
  });

  it('exclude an archived medicine', async () => {
    const text = await getReportText({ medicines: [buildMedicine({ archived: true })] });

    expect(text).not.toContain('Metformin');
  });
});

it('marks an archived medicine in the adherence table', async () => {
  const text = await getReportText({
    medicines: [buildMedicine({ archived: true })],
    doseEvents: buildDoseHistory({ '2027-01-05': ['taken', 'missed'] }),
  });

  expect(text).toContain('Metformin 500 mg (no longer taken) 1 0 1 50%');
});

describe('as-needed use', () => {
  const medicines = [buildAsNeededMedicine()];

  it('has the doses, the days, the total and the most in a day', async () => {
    const doseEvents = [
      buildExtraDose('2027-01-05T08:00', { amount: 2 }),
      buildExtraDose('2027-01-05T18:00', { amount: 0.5 }),
      buildExtraDose('2027-01-07T08:00'),
    ];

    expect(await getReportText({ medicines, doseEvents })).toContain(
      'Paracetamol 500 mg 3 2 3.5 tablets 2.5 tablets 7 Jan 2027',
    );
  });

  it('has a separate row for an earlier strength', async () => {
    const doseEvents = [
      buildExtraDose('2027-01-05T08:00', { strength: '250 mg' }),
      buildExtraDose('2027-01-07T08:00'),
    ];

    expect(await getReportText({ medicines, doseEvents })).toContain(
      'Paracetamol 250 mg 1 1 1 tablet',
    );
  });
});

describe('the period', () => {
  const TIMES = ['2027-01-03T23:59', '2027-01-04T00:00', '2027-01-10T23:59', '2027-01-11T00:00'];

  it.each([
    [
      '2 of 2 doses taken',
      'doseEvents',
      (time) => buildDoseEvent({ scheduledLocalDateTime: time, status: 'taken' }),
    ],
    ['As-needed and extra 2 doses', 'doseEvents', (time) => buildExtraDose(time)],
    [
      'Blood pressure 2 readings',
      'vitalReadings',
      (time) => buildVitalReading({ measuredLocalDateTime: time }),
    ],
    [
      'Mood in 2 entries',
      'symptomEntries',
      (time) => buildSymptomEntry({ date: time.slice(0, 10) }),
    ],
  ])('runs from its first to its last minute: %s', async (expectedText, tableName, buildRecord) => {
    const medicines = [buildMedicine(), buildAsNeededMedicine()];

    expect(await getReportText({ medicines, [tableName]: TIMES.map(buildRecord) })).toContain(
      expectedText,
    );
  });
});

it('shows readings in the unit from the settings', async () => {
  const text = await getReportText({
    settings: { glucoseUnit: 'mgdL' },
    vitalReadings: [
      buildVitalReading({
        metric: 'glucose',
        value1: 5.5,
        unit: 'mmol/L',
        measuredLocalDateTime: '2027-01-05T08:00',
      }),
    ],
  });

  expect(text).toContain('Latest, 5 Jan 99 mg/dL');
});

it('escapes markup in every field that a user enters', async () => {
  const markup = '"</style><img src=x>';
  const { printing } = await shareReport({
    profiles: [buildProfile({ name: markup, allergies: markup })],
    medicines: [buildMedicine({ name: markup, strength: markup, doseUnit: markup, usage: markup })],
    doseEvents: [
      ...buildDoseHistory({ '2027-01-05': ['taken'] }),
      buildExtraDose('2027-01-05T12:00', {
        medicineId: 'metformin',
        strength: markup,
        doseUnit: markup,
      }),
    ],
    symptomEntries: [buildSymptomEntry({ date: '2027-01-05', tags: [markup], text: markup })],
  });

  const [{ html }] = printing.createPdf.mock.lastCall;
  expect(html).toContain('&quot;&lt;/style&gt;&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});
