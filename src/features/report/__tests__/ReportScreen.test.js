import { screen } from '@testing-library/react-native';

import { buildDoseHistory } from '../../../../test/buildDoseHistory';
import { buildMedicine, buildSymptomEntry, buildVitalReading } from '../../../../test/builders';
import { getPrintedText } from '../../../../test/fakes/fakeDocuments';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
} from '../../../../test/renderApp';
import { REPORT_SECTION_TITLES } from '../../../domain/report';

async function navigateToReport() {
  await openTab('Stats');
  await pressButton(/Report for the doctor/);
}

async function openReport(options) {
  const { services } = await renderApp(options);
  await navigateToReport();
  return services;
}

async function sharePdf() {
  await pressButton('Share PDF');
  await pressButton('Share');
}

async function chooseDates(startDate, endDate) {
  await selectOption('Dates');
  await fillField('First day', startDate);
  await fillField('Last day', endDate);
}

describe('the PDF', () => {
  it('has the adherence that Stats shows', async () => {
    const { services } = await renderApp({
      medicines: [buildMedicine()],
      doseEvents: buildDoseHistory({
        '2026-12-13': ['missed'],
        '2026-12-14': ['taken', 'skipped'],
        '2027-01-12': ['taken'],
      }),
    });
    await openTab('Stats');
    expect(screen.getByRole('summary')).toHaveTextContent(/^67%Adherence2 of 3 doses taken/);

    await navigateToReport();
    await sharePdf();

    expect(getPrintedText(services)).toContain('Adherence 67% 2 of 3 doses taken');
  });

  it('has the average that Health shows', async () => {
    const { services } = await renderApp({
      vitalReadings: [
        buildVitalReading({ measuredLocalDateTime: '2027-01-10T19:00', value1: 131, value2: 85 }),
        buildVitalReading(),
      ],
    });
    await openTab('Health');
    expect(screen.getByLabelText('Average: 126/83 mmHg')).toBeVisible();

    await navigateToReport();
    await sharePdf();

    expect(getPrintedText(services)).toContain('Average 126/83 mmHg');
  });

  it('is shared under a name with the profile and the date', async () => {
    const { sharing } = await openReport();

    await sharePdf();

    expect(sharing.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/Print/report.pdf',
      fileName: 'Yarrow-Sam-report-2027-01-12.pdf',
      mimeType: 'application/pdf',
    });
  });

  it('is not created when the health-data warning is cancelled', async () => {
    const { printing } = await openReport();
    await pressButton('Share PDF');

    await pressButton('Cancel');

    expect(printing.createPdf).not.toHaveBeenCalled();
  });

  it('covers the chosen dates', async () => {
    const services = await openReport();
    await chooseDates('2026-11-01', '2026-11-15');

    await sharePdf();

    expect(getPrintedText(services)).toContain('1 Nov 2026 – 15 Nov 2026 (15 days)');
  });

  it.each([
    ['2027-01-10', '2027-01-09', 'Choose a day on or before the last day'],
    ['2027-01-10', '2027-01-13', 'Choose today or an earlier day'],
    ['2020-01-01', '2027-01-12', 'A report covers up to two years'],
  ])('is refused for the dates %s to %s', async (startDate, endDate, expectedMessage) => {
    await openReport();
    await chooseDates(startDate, endDate);

    await pressButton('Share PDF');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('loses the error on its first day when the last day is corrected', async () => {
    await openReport();
    await chooseDates('2027-01-10', '2027-01-09');
    await pressButton('Share PDF');

    await fillField('Last day', '2027-01-11');

    expect(screen.queryByText('Choose a day on or before the last day')).toBeNull();
  });

  it('has nothing from a section that is switched off', async () => {
    const services = await openReport({
      symptomEntries: [buildSymptomEntry({ tags: ['Anxious'] })],
    });
    await pressControl('switch', 'Symptom diary');

    await sharePdf();

    expect(getPrintedText(services)).not.toMatch(/Anxious|diary/);
  });

  it('requires a section', async () => {
    await openReport();
    for (const title of Object.values(REPORT_SECTION_TITLES)) {
      await pressControl('switch', title);
    }

    await pressButton('Share PDF');

    expect(screen.getByText('Choose at least one section')).toBeVisible();
  });

  it('ends after the medicines for "Medicine list only"', async () => {
    const services = await openReport({ medicines: [buildMedicine()] });
    await selectOption('Medicine list only');

    await sharePdf();

    expect(getPrintedText(services)).toMatch(/Medicine list, .* at 08:00 and 20:00 $/);
  });

  it('reports a printing failure', async () => {
    const { printing } = await openReport();
    printing.createPdf.mockRejectedValueOnce(new Error('ENOSPC'));

    await sharePdf();

    expect(screen.getByText('Couldn’t share the PDF. Please try again.')).toBeOnTheScreen();
  });

  it('leaves the database readable while the share sheet is open', async () => {
    const { sharing } = await openReport({ symptomEntries: [buildSymptomEntry()] });
    sharing.shareFile.mockReturnValueOnce(new Promise(() => {}));
    await sharePdf();

    await selectOption('Spreadsheet');

    expect(screen.getByText('1 row')).toBeVisible();
  });
});

describe('a spreadsheet', () => {
  it('is shared as a CSV file after the warning', async () => {
    const { sharing } = await openReport({ symptomEntries: [buildSymptomEntry()] });
    await selectOption('Spreadsheet');
    await pressButton('Share diary, 1 row');

    await pressButton('Share');

    expect(sharing.shareText.mock.calls).toMatchObject([
      [{ fileName: 'Yarrow-Sam-diary-2027-01-12.csv', mimeType: 'text/csv' }],
    ]);
  });

  it('is not offered without records', async () => {
    await openReport();

    await selectOption('Spreadsheet');

    expect(screen.getAllByText('Nothing recorded yet')).toHaveLength(3);
    expect(screen.queryByRole('button', { name: /^Share/ })).toBeNull();
  });
});
