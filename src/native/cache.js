import { Directory, Paths } from 'expo-file-system';

export const SHARED_FILES_DIRECTORY_NAME = 'Shared';

// Written by expo-image-picker and expo-image-manipulator.
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
// expo-print writes to Print.
const DOCUMENT_DIRECTORY_NAMES = ['Print', SHARED_FILES_DIRECTORY_NAME];

async function deleteCacheDirectories(names) {
  for (const name of names) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}

/** Deletes the temporary files that hold user data. The rest of the cache holds the app's fonts. */
export const cache = {
  clearPhotos: () => deleteCacheDirectories(PHOTO_DIRECTORY_NAMES),
  clearAll: () => deleteCacheDirectories([...PHOTO_DIRECTORY_NAMES, ...DOCUMENT_DIRECTORY_NAMES]),
};
