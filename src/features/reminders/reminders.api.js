import { listTargetDoses, snoozePendingDoses } from '../../db/reminderRepository';
import { SNOOZE_MINUTES } from '../../domain/reminderActions';
import { addMinutes } from '../../domain/time';
import { baseApi, createQueryFn } from '../../store/baseApi';

function snoozeDoses({ database, now }, { doseEventIds }) {
  const snoozedUntil = addMinutes(now, SNOOZE_MINUTES);
  return snoozePendingDoses(database, doseEventIds, { now, snoozedUntil });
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
