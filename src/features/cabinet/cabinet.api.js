import { countMedicineDoseEvents } from '../../db/doseEventRepository';
import { listMedicineSummaries } from '../../db/medicineRepository';
import { baseApi, createQueryFn, createTransactionQueryFn } from '../../store/baseApi';
import {
  deleteMedicine,
  getMedicineDetail,
  setMedicinesState,
  setStock,
  undoMedicinesState,
  undoStock,
} from './cabinet.commands';
import { saveMedicine } from './saveMedicine.commands';

const MEDICINE_TAGS = ['Medicine', 'DoseEvent'];
const SAVE_FAILURE_MESSAGE = 'Couldn’t save this medicine. Nothing was changed.';
const DELETE_FAILURE_MESSAGE = 'Couldn’t delete this medicine. Nothing was changed.';

export const cabinetApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCabinet: build.query({
      queryFn: createQueryFn(({ database }, { profileId, today }) =>
        listMedicineSummaries(database, profileId, today),
      ),
      providesTags: MEDICINE_TAGS,
    }),
    getMedicineDetail: build.query({
      queryFn: createQueryFn(getMedicineDetail),
      providesTags: MEDICINE_TAGS,
    }),
    countMedicineDoseEvents: build.query({
      queryFn: createQueryFn(
        ({ database }, medicineId) => countMedicineDoseEvents(database, medicineId),
        DELETE_FAILURE_MESSAGE,
      ),
    }),
    saveMedicine: build.mutation({
      queryFn: createQueryFn(saveMedicine, SAVE_FAILURE_MESSAGE),
      invalidatesTags: MEDICINE_TAGS,
    }),
    setMedicinesState: build.mutation({
      queryFn: createTransactionQueryFn(setMedicinesState, SAVE_FAILURE_MESSAGE),
      invalidatesTags: MEDICINE_TAGS,
    }),
    undoMedicinesState: build.mutation({
      queryFn: createTransactionQueryFn(undoMedicinesState, SAVE_FAILURE_MESSAGE),
      invalidatesTags: MEDICINE_TAGS,
    }),
    setStock: build.mutation({
      queryFn: createTransactionQueryFn(setStock, SAVE_FAILURE_MESSAGE),
      invalidatesTags: ['Medicine'],
    }),
    undoStock: build.mutation({
      queryFn: createQueryFn(undoStock, SAVE_FAILURE_MESSAGE),
      invalidatesTags: ['Medicine'],
    }),
    deleteMedicine: build.mutation({
      queryFn: createQueryFn(deleteMedicine, DELETE_FAILURE_MESSAGE),
      invalidatesTags: MEDICINE_TAGS,
    }),
  }),
});

export const {
  useDeleteMedicineMutation,
  useGetCabinetQuery,
  useGetMedicineDetailQuery,
  useLazyCountMedicineDoseEventsQuery,
  useSaveMedicineMutation,
  useSetMedicinesStateMutation,
  useSetStockMutation,
  useUndoMedicinesStateMutation,
  useUndoStockMutation,
} = cabinetApi;
