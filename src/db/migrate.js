import { initialSchema } from './migrations/001-initialSchema';
import { runInTransaction } from './transaction';

// MIGRATIONS[n] upgrades schema version n to n + 1. A released migration is never edited.
const MIGRATIONS = [initialSchema];

export const SCHEMA_VERSION_ERROR_NAME = 'SchemaVersionError';

class SchemaVersionError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(
      `Unsupported schema: storedVersion=${storedVersion}, supportedVersion=${supportedVersion}`,
    );
    this.name = SCHEMA_VERSION_ERROR_NAME;
  }
}

export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: storedVersion }] = await database.getAllAsync('PRAGMA user_version', []);
  if (storedVersion > migrations.length) {
    throw new SchemaVersionError(storedVersion, migrations.length);
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runInTransaction(database, () =>
      database.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
}
