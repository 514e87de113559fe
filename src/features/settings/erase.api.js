import { ALL_TAGS, baseApi, createQueryFn } from '../../store/baseApi';
import { eraseAllData } from './erase.commands';

export const eraseApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    eraseAllData: build.mutation({
      queryFn: createQueryFn(eraseAllData, 'Couldn’t erase your data. Nothing was changed.'),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

export const { useEraseAllDataMutation } = eraseApi;
