import { baseApi, createQueryFn } from '../../store/baseApi';
import { getDoseHistory, getStatistics } from './stats.commands';

export const statsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStatistics: build.query({
      queryFn: createQueryFn(getStatistics),
      providesTags: ['DoseEvent', 'Medicine'],
    }),
    getDoseHistory: build.query({
      queryFn: createQueryFn(getDoseHistory),
      providesTags: ['DoseEvent', 'Medicine'],
    }),
  }),
});

export const { useGetDoseHistoryQuery, useGetStatisticsQuery } = statsApi;
