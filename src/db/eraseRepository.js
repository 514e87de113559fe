import { RECORD_TABLES } from './tables';

export async function deleteAllRecords(database) {
  // Children first, so that no cascade has rows to visit.
  for (const table of [...RECORD_TABLES].reverse()) {
    await database.execAsync(`DELETE FROM ${table.name}`);
  }
  // Resets every setting but one: the system remembers that the permission was requested.
  await database.execAsync(
    `REPLACE INTO settings (id, notificationPermissionRequested)
     SELECT id, notificationPermissionRequested FROM settings`,
  );
}

/** Removes deleted text from the database file and its log. It cannot run inside a transaction. */
export async function compactDatabase(database) {
  await database.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
