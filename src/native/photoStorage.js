import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'photos';

function getPhotoDirectory() {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

// A fileUri is relative to the documents directory, whose path changes when iOS updates the app.
function getPhotoFile(fileUri) {
  return new File(Paths.document, fileUri);
}

export const photoStorage = {
  /** Copies rather than moves, so that a form can retry a failed save. Resolves with the fileUri. */
  async savePhoto(temporaryUri, photoId) {
    const fileUri = `${DIRECTORY_NAME}/${photoId}.jpg`;
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).copy(getPhotoFile(fileUri));
    return fileUri;
  },

  resolveUri: (fileUri) => getPhotoFile(fileUri).uri,

  async listFileUris() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(({ name }) => `${DIRECTORY_NAME}/${name}`) : [];
  },

  deletePhoto: async (fileUri) => getPhotoFile(fileUri).delete(),
};
