import { findFirstRecordInstant } from '../../db/exportRepository';
import {
  ALL_TAGS,
  baseApi,
  createQueryFn,
  createTransactionQueryFn,
  createUnlockedQueryFn,
} from '../../store/baseApi';
import { countHouseholdRecords, exportRecords } from './export.commands';
import { importEnvelope, previewImport } from './import.commands';

const EXPORT_FAILURE_MESSAGE = 'Couldn’t finish the export. Your records haven’t been changed.';
const IMPORT_FAILURE_MESSAGE = 'Couldn’t import these records. Nothing was changed.';

export const importExportApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    countHouseholdRecords: build.query({
      queryFn: createQueryFn(countHouseholdRecords),
      providesTags: ['Profile', 'Medicine', 'DoseEvent', 'VitalReading', 'SymptomEntry'],
    }),
    getFirstRecordInstant: build.query({
      queryFn: createQueryFn(({ database }) => findFirstRecordInstant(database)),
      providesTags: ['Medicine', 'VitalReading', 'SymptomEntry'],
    }),
    exportRecords: build.mutation({
      queryFn: createUnlockedQueryFn(exportRecords, EXPORT_FAILURE_MESSAGE),
      invalidatesTags: ['Settings'],
    }),
    // A mutation although it only reads: the store keeps a query's argument, but not a mutation's.
    previewImport: build.mutation({
      queryFn: createQueryFn(previewImport, IMPORT_FAILURE_MESSAGE),
    }),
    importEnvelope: build.mutation({
      queryFn: createTransactionQueryFn(importEnvelope, IMPORT_FAILURE_MESSAGE),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

export const {
  useCountHouseholdRecordsQuery,
  useExportRecordsMutation,
  useGetFirstRecordInstantQuery,
  useImportEnvelopeMutation,
  usePreviewImportMutation,
} = importExportApi;
