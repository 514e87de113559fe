import { countProfileRecords } from '../../db/profileRepository';
import { baseApi, createQueryFn, createUnlockedQueryFn } from '../../store/baseApi';
import { buildReport } from './report.commands';
import { buildSpreadsheet } from './spreadsheets.commands';

async function shareReport({ services, runExclusive }, options) {
  const { html, pageLayout, fileName } = await runExclusive((context) =>
    buildReport(context, options),
  );
  const uri = await services.printing.createPdf({ html, pageLayout });
  await services.sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' });
}

async function shareSpreadsheet({ services, runExclusive }, options) {
  const { text, fileName } = await runExclusive((context) => buildSpreadsheet(context, options));
  await services.sharing.shareText({ text, fileName, mimeType: 'text/csv' });
}

export const reportApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSpreadsheetRowCounts: build.query({
      queryFn: createQueryFn(({ database }, profileId) => countProfileRecords(database, profileId)),
      providesTags: ['DoseEvent', 'VitalReading', 'SymptomEntry'],
    }),
    shareReport: build.mutation({
      queryFn: createUnlockedQueryFn(shareReport, 'Couldn’t share the PDF. Please try again.'),
    }),
    shareSpreadsheet: build.mutation({
      queryFn: createUnlockedQueryFn(
        shareSpreadsheet,
        'Couldn’t share the spreadsheet. Please try again.',
      ),
    }),
  }),
});

export const {
  useGetSpreadsheetRowCountsQuery,
  useShareReportMutation,
  useShareSpreadsheetMutation,
} = reportApi;
