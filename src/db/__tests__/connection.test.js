import { buildProfile } from '../../../test/builders';
import { createInMemoryDatabase } from '../../../test/createInMemoryDatabase';
import { createConnection } from '../connection';
import { listProfiles } from '../profileRepository';
import { profileTable } from '../tables';
import { runInTransaction } from '../transaction';

it('opens the database once for concurrent operations', async () => {
  const openDatabase = jest.fn(createInMemoryDatabase);
  const connection = createConnection(openDatabase);

  await Promise.all([connection.runExclusive(listProfiles), connection.runExclusive(listProfiles)]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it('hides the rows of an open transaction from a concurrent read', async () => {
  const connection = createConnection(createInMemoryDatabase);
  let concurrentRead;

  const write = connection.runExclusive((database) =>
    runInTransaction(database, async () => {
      await profileTable.upsertRecords(database, [buildProfile()]);
      concurrentRead = connection.runExclusive(listProfiles);
      await jest.advanceTimersByTimeAsync(10);
      throw new Error('Rolled back');
    }),
  );

  await expect(write).rejects.toThrow('Rolled back');
  expect(await concurrentRead).toEqual([]);
});
