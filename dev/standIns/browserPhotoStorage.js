/** Keeps photos in the browser's Cache Storage, so that they survive a reload. */
export async function createBrowserPhotoStorage() {
  const photoCache = await caches.open('photos');
  const objectUrlsByFileUri = new Map();

  async function loadPhoto(fileUri) {
    const response = await photoCache.match(`/${fileUri}`);
    objectUrlsByFileUri.set(fileUri, URL.createObjectURL(await response.blob()));
  }

  for (const request of await photoCache.keys()) {
    await loadPhoto(new URL(request.url).pathname.slice(1));
  }

  return {
    async savePhoto(temporaryUri, photoId) {
      const fileUri = `photos/${photoId}.jpg`;
      const response = await fetch(temporaryUri);
      await photoCache.put(`/${fileUri}`, new Response(await response.blob()));
      await loadPhoto(fileUri);
      return fileUri;
    },
    resolveUri: (fileUri) => objectUrlsByFileUri.get(fileUri),
    listFileUris: async () => [...objectUrlsByFileUri.keys()],
    async deletePhoto(fileUri) {
      await photoCache.delete(`/${fileUri}`);
      objectUrlsByFileUri.delete(fileUri);
    },
  };
}
