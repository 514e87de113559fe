import { baseApi, createQueryFn } from '../../store/baseApi';
import { deleteOrphanPhotos } from '../photos/photos.commands';

/** Removes the files that an interrupted form or a shared report left behind. */
async function deleteUnusedFiles(context) {
  await context.services.cache.clearAll();
  await deleteOrphanPhotos(context);
}

const startupApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // No failure message: the user cannot act on it, and the next launch retries.
    deleteUnusedFiles: build.mutation({ queryFn: createQueryFn(deleteUnusedFiles) }),
  }),
});

export const { useDeleteUnusedFilesMutation } = startupApi;
