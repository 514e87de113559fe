// In store/ rather than in the settings feature, because most features read settings.
import { getSettings, updateSettings } from '../db/settingsRepository';
import { getDefaultUnits } from '../domain/defaultUnits';
import { baseApi, createQueryFn } from './baseApi';

export async function loadSettings({ database, services }) {
  const settings = await getSettings(database);
  const defaultUnits = getDefaultUnits(services.device.getLocale());
  return {
    ...settings,
    weightUnit: settings.weightUnit ?? defaultUnits.weightUnit,
    glucoseUnit: settings.glucoseUnit ?? defaultUnits.glucoseUnit,
    temperatureUnit: settings.temperatureUnit ?? defaultUnits.temperatureUnit,
  };
}

export const settingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query({
      queryFn: createQueryFn(loadSettings),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation({
      queryFn: createQueryFn(
        ({ database }, changes) => updateSettings(database, changes),
        'Couldn’t save this setting. Nothing was changed.',
      ),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useGetSettingsQuery, useUpdateSettingsMutation } = settingsApi;

/** Never undefined in a screen: StartupGate loads the settings first. */
export function useSettings() {
  return settingsApi.endpoints.getSettings.useQueryState().data;
}
