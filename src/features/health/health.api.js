import { getSymptomEntryPage } from '../../db/symptomEntryRepository';
import { symptomEntryTable, vitalReadingTable } from '../../db/tables';
import { getVitalReadingPage } from '../../db/vitalReadingRepository';
import { baseApi, createQueryFn, createTransactionQueryFn } from '../../store/baseApi';
import {
  deleteRecord,
  findCheckIn,
  getHealthOverview,
  getSuggestedTags,
  getVitalTrend,
  restoreRecord,
  saveCheckIn,
  saveRecord,
} from './health.commands';

const VITAL_READING = { table: vitalReadingTable, tag: 'VitalReading', noun: 'reading' };
const SYMPTOM_ENTRY = { table: symptomEntryTable, tag: 'SymptomEntry', noun: 'diary entry' };

function definePagedQuery({ tag }, getPage) {
  return {
    queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
      getPage(database, queryArg, pageParam),
    ),
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    providesTags: [tag],
  };
}

function defineRecordMutation({ table, tag, noun }, command, verb) {
  return {
    queryFn: createTransactionQueryFn(
      (context, argument) => command(table, context, argument),
      `Couldn’t ${verb} this ${noun}. Nothing was changed.`,
    ),
    invalidatesTags: [tag],
  };
}

export const healthApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHealthOverview: build.query({
      queryFn: createQueryFn(getHealthOverview),
      providesTags: ['VitalReading', 'SymptomEntry'],
    }),

    getVitalTrend: build.query({
      queryFn: createQueryFn(getVitalTrend),
      providesTags: ['VitalReading'],
    }),
    getVitalReadings: build.infiniteQuery(definePagedQuery(VITAL_READING, getVitalReadingPage)),
    saveVitalReading: build.mutation(defineRecordMutation(VITAL_READING, saveRecord, 'save')),
    deleteVitalReading: build.mutation(defineRecordMutation(VITAL_READING, deleteRecord, 'delete')),
    restoreVitalReading: build.mutation(
      defineRecordMutation(VITAL_READING, restoreRecord, 'restore'),
    ),

    getSuggestedTags: build.query({
      queryFn: createQueryFn(getSuggestedTags),
      providesTags: ['SymptomEntry'],
    }),
    getSymptomEntries: build.infiniteQuery(definePagedQuery(SYMPTOM_ENTRY, getSymptomEntryPage)),
    saveSymptomEntry: build.mutation(defineRecordMutation(SYMPTOM_ENTRY, saveRecord, 'save')),
    deleteSymptomEntry: build.mutation(defineRecordMutation(SYMPTOM_ENTRY, deleteRecord, 'delete')),
    restoreSymptomEntry: build.mutation(
      defineRecordMutation(SYMPTOM_ENTRY, restoreRecord, 'restore'),
    ),

    getCheckIn: build.query({
      queryFn: createQueryFn(findCheckIn),
      providesTags: ['SymptomEntry'],
    }),
    saveCheckIn: build.mutation({
      queryFn: createTransactionQueryFn(
        saveCheckIn,
        'Couldn’t save this check-in. Nothing was changed.',
      ),
      invalidatesTags: ['SymptomEntry'],
    }),
  }),
});

export const {
  useGetCheckInQuery,
  useGetHealthOverviewQuery,
  useGetSuggestedTagsQuery,
  useGetSymptomEntriesInfiniteQuery,
  useGetVitalReadingsInfiniteQuery,
  useGetVitalTrendQuery,
  useSaveCheckInMutation,
} = healthApi;
