import { listProfiles } from '../../db/profileRepository';
import { getSettings, updateSettings } from '../../db/settingsRepository';
import { profileTable } from '../../db/tables';
import { hasChangedFields } from '../../domain/records';
import { runPhotoTransaction } from '../photos/photos.commands';

/** The first profile is active when none was chosen or the chosen one was deleted. */
export async function getHousehold({ database }) {
  const profiles = await listProfiles(database);
  const { activeProfileId } = await getSettings(database);
  const activeProfile = profiles.find(({ id }) => id === activeProfileId) ?? profiles[0] ?? null;
  return { profiles, activeProfile };
}

export function setActiveProfile({ database }, profileId) {
  return updateSettings(database, { activeProfileId: profileId });
}

export async function createProfile(context, fields) {
  const { database, services, now } = context;
  const profile = { ...fields, id: services.createId(), createdAt: now, updatedAt: now };
  await profileTable.upsertRecords(database, [profile]);
  await setActiveProfile(context, profile.id);
  return profile;
}

export async function updateProfile({ database, now }, { profileId, fields }) {
  const profile = await profileTable.findById(database, profileId);
  if (hasChangedFields(profile, fields)) {
    await profileTable.updateByIds(database, [profileId], { ...fields, updatedAt: now });
  }
}

/** Foreign keys cascade to every record of the profile. */
export function deleteProfile(context, profileId) {
  return runPhotoTransaction(context, () =>
    profileTable.deleteByIds(context.database, [profileId]),
  );
}
