import { baseApi, createQueryFn, createTransactionQueryFn } from '../../store/baseApi';
import { undoDoseChanges } from './doseChanges.commands';
import { getNextRefreshInstant, refreshDoseEvents } from './doseGeneration.commands';
import {
  deleteExtraDose,
  logExtraDose,
  markDosesSkipped,
  markDosesTaken,
  updateDoseEvent,
} from './doses.commands';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save this dose. Nothing was changed.';

function defineDoseMutation(command, failureMessage = SAVE_FAILURE_MESSAGE) {
  return {
    queryFn: createTransactionQueryFn(command, failureMessage),
    invalidatesTags: ['DoseEvent'],
  };
}

export const dosesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNextRefreshInstant: build.query({
      queryFn: createQueryFn(getNextRefreshInstant),
      providesTags: ['DoseEvent'],
    }),
    refreshDoseEvents: build.mutation(
      defineDoseMutation(
        refreshDoseEvents,
        'Couldn’t update today’s doses. Free some space on this phone, then open Yarrow again.',
      ),
    ),
    markDosesTaken: build.mutation(defineDoseMutation(markDosesTaken)),
    markDosesSkipped: build.mutation(defineDoseMutation(markDosesSkipped)),
    updateDoseEvent: build.mutation(defineDoseMutation(updateDoseEvent)),
    logExtraDose: build.mutation(defineDoseMutation(logExtraDose)),
    deleteExtraDose: build.mutation(
      defineDoseMutation(deleteExtraDose, 'Couldn’t delete this dose. Nothing was changed.'),
    ),
    undoDoseChanges: build.mutation(
      defineDoseMutation(undoDoseChanges, 'Couldn’t undo that. Nothing was changed.'),
    ),
  }),
});

export const { useGetNextRefreshInstantQuery, useRefreshDoseEventsMutation } = dosesApi;
