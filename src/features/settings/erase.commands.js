import { compactDatabase, deleteAllRecords } from '../../db/eraseRepository';
import { runInTransaction } from '../../db/transaction';
import { UserFacingError } from '../../domain/errors';
import { deleteOrphanPhotos } from '../photos/photos.commands';

/** The reminder sync that follows this mutation removes the reminders. */
export async function eraseAllData(context) {
  const { database, services } = context;
  await runInTransaction(database, () => deleteAllRecords(database));

  try {
    await deleteOrphanPhotos(context);
    await services.cache.clearAll();
    await compactDatabase(database);
  } catch (error) {
    throw new UserFacingError(
      `Cleanup after erase failed: ${error.message}`,
      'Your records were erased, but traces may remain on this phone. Uninstall Yarrow to remove them.',
    );
  }
}
