import { listTargetDoses, snoozePendingDoses } from '../../db/reminderRepository';
import { getSnoozeEnd } from '../../domain/reminderActions';
import { baseApi, createQueryFn } from '../../store/baseApi';

function snoozeDoses({ database, now }, { doseEventIds }) {
  return snoozePendingDoses(database, doseEventIds, { now, snoozedUntil: getSnoozeEnd(now) });
}

export const remindersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTargetDoses: build.query({
      queryFn: createQueryFn(({ database }, target) => listTargetDoses(database, target)),
      keepUnusedDataFor: 0,
    }),
    snoozeDoses: build.mutation({
      queryFn: createQueryFn(snoozeDoses, 'Couldn’t snooze this reminder.'),
      invalidatesTags: ['DoseEvent'],
    }),
  }),
});
