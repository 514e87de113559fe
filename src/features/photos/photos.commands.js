import { medicinePhotoTable } from '../../db/tables';
import { runInTransaction } from '../../db/transaction';

/** Deletes each stored photo file that no medicinePhotos row refers to. */
export async function deleteOrphanPhotos({ database, services: { photoStorage } }) {
  const photos = await medicinePhotoTable.selectRecords(database);
  const referencedUris = new Set(photos.map((photo) => photo.fileUri));
  for (const fileUri of await photoStorage.listFileUris()) {
    if (!referencedUris.has(fileUri)) {
      await photoStorage.deletePhoto(fileUri);
    }
  }
}

/**
 * Runs `operation` in a transaction, then makes the photo files match the rows. Files are deleted
 * only after the commit or rollback, so a stored row never loses its file.
 */
export async function runPhotoTransaction(context, operation) {
  try {
    return await runInTransaction(context.database, operation);
  } finally {
    // A cleanup failure must not report a committed write as failed. The next launch retries it.
    await deleteOrphanPhotos(context).catch(() => {});
  }
}
