import { listExportRecords } from '../../db/exportRepository';
import { countProfileRecords, listProfiles } from '../../db/profileRepository';
import { updateSettings } from '../../db/settingsRepository';
import { createExportFileName, serializeExportEnvelope } from '../../domain/exportEnvelope';

/** Returns `{ profileId, ...counts }` for every profile. */
export async function countHouseholdRecords({ database }) {
  const counts = [];
  for (const { id } of await listProfiles(database)) {
    counts.push({ profileId: id, ...(await countProfileRecords(database, id)) });
  }
  return counts;
}

async function createExport({ database, now }, profileId) {
  const profiles = await listProfiles(database);
  const profileIds = profileId === null ? profiles.map(({ id }) => id) : [profileId];
  const records = await listExportRecords(database, profileIds);
  const scopeName = profileId === null ? 'all profiles' : records.profiles[0].name;
  return {
    text: serializeExportEnvelope(records, now),
    fileName: createExportFileName(scopeName, now),
    exportedAt: now,
    coversAllProfiles: records.profiles.length === profiles.length,
  };
}

/** Resolves with an object that has readText, or with null when the picker is cancelled. */
async function writeToDestination({ clipboard, files }, destination, { text, fileName }) {
  if (destination === 'file') {
    return files.saveTextFile({ fileName, mimeType: 'application/json', text });
  }
  await clipboard.writeText(text);
  return clipboard;
}

async function deliverExport(services, destination, exportResult) {
  try {
    const target = await writeToDestination(services, destination, exportResult);
    if (!target) {
      return 'cancelled';
    }
    return (await target.readText()) === exportResult.text ? 'verified' : 'failed';
  } catch {
    return 'failed';
  }
}

function saveExportTime({ database }, { exportedAt, coversAllProfiles }) {
  return updateSettings(database, {
    lastExportAt: exportedAt,
    ...(coversAllProfiles && { lastFullExportAt: exportedAt }),
  });
}

/**
 * Writes one profile, or all of them when profileId is null, to the destination 'clipboard' or
 * 'file', and reads the text back. Resolves with 'verified', 'cancelled' or 'failed'.
 */
export async function exportRecords({ services, runExclusive }, { profileId, destination }) {
  const exportResult = await runExclusive((context) => createExport(context, profileId));
  const outcome = await deliverExport(services, destination, exportResult);
  if (outcome === 'verified') {
    await runExclusive((context) => saveExportTime(context, exportResult));
  }
  return outcome;
}
