import { createInMemoryDatabase } from '../../../test/createInMemoryDatabase';
import { migrateDatabase } from '../migrate';
import { RECORD_TABLES, settingsTable } from '../tables';

const CREATE_NOTES = `CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')`;

it('runs only the migrations after the stored version', async () => {
  const database = await createInMemoryDatabase();
  await migrateDatabase(database, [CREATE_NOTES]);

  await migrateDatabase(database, [CREATE_NOTES, 'ALTER TABLE notes ADD COLUMN title TEXT']);

  expect(await database.getAllAsync('SELECT * FROM notes')).toEqual([
    { text: 'kept', title: null },
  ]);
});

it('rolls back a migration that fails', async () => {
  const database = await createInMemoryDatabase();

  await expect(
    migrateDatabase(database, [CREATE_NOTES, 'DELETE FROM notes; NOT SQL']),
  ).rejects.toThrow('syntax error');

  expect(await database.getAllAsync('SELECT * FROM notes, pragma_user_version')).toEqual([
    { text: 'kept', user_version: 1 },
  ]);
});

it.each([...RECORD_TABLES, settingsTable])(
  'creates the columns that tables.js lists for $name',
  async ({ name, columns }) => {
    const database = await createInMemoryDatabase();
    await migrateDatabase(database);

    const rows = await database.getAllAsync('SELECT name FROM pragma_table_info(?)', [name]);

    expect(rows.map((row) => row.name)).toEqual(columns);
  },
);
