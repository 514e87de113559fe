import { profileTable } from './tables';

export function listProfiles(database) {
  return profileTable.selectRecords(database, 'ORDER BY createdAt, rowid');
}

export async function countProfileRecords(database, profileId) {
  const [counts] = await database.getAllAsync(
    `SELECT
       (SELECT count(*) FROM medicines WHERE profileId = ?1) AS medicineCount,
       (SELECT count(*) FROM doseEvents WHERE profileId = ?1) AS doseEventCount,
       (SELECT count(*) FROM vitalReadings WHERE profileId = ?1) AS vitalReadingCount,
       (SELECT count(*) FROM symptomEntries WHERE profileId = ?1) AS symptomEntryCount`,
    [profileId],
  );
  return counts;
}
