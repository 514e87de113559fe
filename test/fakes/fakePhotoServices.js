/** The image picker, photo storage and cache, over two in-memory sets of file URIs. */
export function createFakePhotoServices() {
  const temporaryUris = new Set();
  const fileUris = new Set();
  const clearTemporaryFiles = async () => temporaryUris.clear();
  let pickCount = 0;

  return {
    cache: {
      clearPhotos: jest.fn(clearTemporaryFiles),
      clearAll: jest.fn(clearTemporaryFiles),
      listTemporaryUris: () => [...temporaryUris],
    },
    imagePicker: {
      listDeniedSources: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => {
        pickCount += 1;
        const temporaryUri = `file:///cache/picked-${pickCount}.jpg`;
        temporaryUris.add(temporaryUri);
        return [{ temporaryUri, width: 1600, height: 1200 }];
      }),
    },
    photoStorage: {
      savePhoto: jest.fn(async (temporaryUri, photoId) => {
        if (!temporaryUris.has(temporaryUri)) {
          throw new Error(`File not found: temporaryUri=${temporaryUri}`);
        }
        const fileUri = `photos/${photoId}.jpg`;
        fileUris.add(fileUri);
        return fileUri;
      }),
      resolveUri: (fileUri) => `file:///documents/${fileUri}`,
      listFileUris: async () => [...fileUris],
      deletePhoto: jest.fn(async (fileUri) => fileUris.delete(fileUri)),
    },
  };
}
