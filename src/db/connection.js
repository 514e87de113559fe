import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrate';

// These must run outside a transaction, on each new connection. The 16 MB cache holds the index
// pages that a large import writes repeatedly, and temp_store keeps VACUUM's copy off the disk.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
`;

/**
 * Returns the app's single connection. It opens on first use, and a failed open is retried by the
 * next use. Reads take the lock too, because expo-sqlite adds any statement to an open transaction.
 */
export function createConnection(openDatabase) {
  const mutex = new Mutex();
  let database = null;
  let isMigrated = false;

  async function prepareDatabase() {
    database ??= await openDatabase();
    if (!isMigrated) {
      await database.execAsync(CONNECTION_PRAGMAS);
      await migrateDatabase(database);
      isMigrated = true;
    }
    return database;
  }

  return {
    /** Not re-entrant: `operation` must pass its `database` argument on instead of locking again. */
    runExclusive: (operation) => mutex.runExclusive(async () => operation(await prepareDatabase())),
  };
}
