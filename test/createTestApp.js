import { insertRecords } from '../dev/sample/insertRecords';
import { createConnection } from '../src/db/connection';
import { updateSettings } from '../src/db/settingsRepository';
import { RECORD_TABLES } from '../src/db/tables';
import { createStore } from '../src/store/createStore';
import { buildProfile } from './builders';
import { createInMemoryDatabase } from './createInMemoryDatabase';
import { createTestServices } from './createTestServices';

/**
 * Returns the real store over an in-memory database, without any UI.
 *
 * `options` holds the initial records by table name (profiles, medicines, doseEvents, vitalReadings,
 * symptomEntries), `settings` and `locale`. `profiles` defaults to one profile, Sam.
 */
export async function createTestApp({ settings, locale, ...records } = {}) {
  const database = await createInMemoryDatabase();
  await createConnection(async () => database).runExclusive(async () => {
    await insertRecords(database, { profiles: [buildProfile()], ...records });
    if (settings) {
      await updateSettings(database, settings);
    }
  });
  const services = createTestServices(database, locale);
  const store = createStore(services);

  return {
    database,
    services,
    store,

    /** Resolves with the result of a query or a mutation, or rejects with its error object. */
    callEndpoint: (endpoint, argument) =>
      store
        .dispatch(endpoint.initiate(argument, { forceRefetch: true, subscribe: false }))
        .unwrap(),

    /** Resolves with every stored record by table name. Doses are in time order, the rest by id. */
    async readRecords() {
      const storedRecords = {};
      for (const table of RECORD_TABLES) {
        const order =
          table.name === 'doseEvents'
            ? 'coalesce(scheduledLocalDateTime, takenLocalDateTime), medicineId, id'
            : 'id';
        storedRecords[table.name] = await table.selectRecords(database, `ORDER BY ${order}`);
      }
      return storedRecords;
    },
  };
}
