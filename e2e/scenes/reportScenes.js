import {
  createFirstProfile,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../support/actions';

export async function openReport(page) {
  await openTab(page, 'Stats');
  await pressButton(page, /^Report for the doctor/);
}

async function openReportOption(page, label) {
  await openReport(page);
  await selectOption(page, label);
}

export const reportScenes = [
  { name: 'report-options', sample: 'household', prepare: openReport },
  {
    name: 'report-medicine-list',
    sample: 'crowded',
    prepare: (page) => openReportOption(page, 'Medicine list only'),
  },
  {
    name: 'report-date-range-error',
    sample: 'household',
    async prepare(page) {
      await openReportOption(page, 'Dates');
      await fillField(page, 'Last day', '2026-12-01');
      await pressButton(page, 'Share PDF');
    },
  },
  {
    name: 'report-warning',
    sample: 'household',
    async prepare(page) {
      await openReport(page);
      await pressButton(page, 'Share PDF');
    },
  },
  {
    name: 'report-spreadsheets',
    sample: 'household',
    prepare: (page) => openReportOption(page, 'Spreadsheet'),
  },
  {
    name: 'report-spreadsheets-empty',
    async prepare(page) {
      await createFirstProfile(page);
      await openReportOption(page, 'Spreadsheet');
    },
  },
];
