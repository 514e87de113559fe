import { listCurrentDoseEvents } from '../../db/doseEventRepository';
import { countProfileRecords } from '../../db/profileRepository';
import { ALL_TAGS, baseApi, createQueryFn, createTransactionQueryFn } from '../../store/baseApi';
import {
  createProfile,
  deleteProfile,
  getHousehold,
  setActiveProfile,
  updateProfile,
} from './profiles.commands';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save this profile. Nothing was changed.';
const DELETE_FAILURE_MESSAGE = 'Couldn’t delete this profile. Nothing was changed.';

export const profilesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHousehold: build.query({
      queryFn: createQueryFn(getHousehold),
      providesTags: ['Profile'],
    }),
    getHouseholdDoses: build.query({
      queryFn: createQueryFn(({ database }, today) => listCurrentDoseEvents(database, today)),
      providesTags: ['DoseEvent'],
    }),
    countProfileRecords: build.query({
      queryFn: createQueryFn(
        ({ database }, profileId) => countProfileRecords(database, profileId),
        DELETE_FAILURE_MESSAGE,
      ),
    }),
    setActiveProfile: build.mutation({
      queryFn: createQueryFn(setActiveProfile, 'Couldn’t switch profile.'),
      invalidatesTags: ['Profile'],
    }),
    createProfile: build.mutation({
      queryFn: createTransactionQueryFn(createProfile, SAVE_FAILURE_MESSAGE),
      invalidatesTags: ['Profile'],
    }),
    updateProfile: build.mutation({
      queryFn: createTransactionQueryFn(updateProfile, SAVE_FAILURE_MESSAGE),
      invalidatesTags: ['Profile'],
    }),
    deleteProfile: build.mutation({
      queryFn: createQueryFn(deleteProfile, DELETE_FAILURE_MESSAGE),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

export const {
  useCreateProfileMutation,
  useDeleteProfileMutation,
  useGetHouseholdDosesQuery,
  useGetHouseholdQuery,
  useLazyCountProfileRecordsQuery,
  useSetActiveProfileMutation,
  useUpdateProfileMutation,
} = profilesApi;

/** Returns `{ profiles, activeProfile }`. Never undefined in a screen: StartupGate loads it first. */
export function useHousehold() {
  return profilesApi.endpoints.getHousehold.useQueryState().data;
}
