import { listDoseEvents } from '../../db/doseEventRepository';
import { listMedicineSummaries } from '../../db/medicineRepository';
import { addDays } from '../../domain/time';
import { baseApi, createQueryFn } from '../../store/baseApi';

// One read serves every day of the week strip and the longest minimum interval. It includes
// tomorrow for a dose that was taken in a time zone further east.
async function getToday({ database }, { profileId, today }) {
  const period = { startDate: addDays(today, -7), endDate: addDays(today, 1) };
  return {
    medicines: await listMedicineSummaries(database, profileId, today),
    doseEvents: await listDoseEvents(database, profileId, period),
  };
}

export const todayApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getToday: build.query({
      queryFn: createQueryFn(getToday),
      providesTags: ['Medicine', 'DoseEvent'],
    }),
  }),
});

export const { useGetTodayQuery } = todayApi;
