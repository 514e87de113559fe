import { File, Paths } from 'expo-file-system';

import { cache } from '../cache';
import { photoStorage } from '../photoStorage';

function createCacheFile(relativePath) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write('content');
  return file;
}

afterEach(async () => {
  await Promise.all((await photoStorage.listFileUris()).map(photoStorage.deletePhoto));
});

it('lists nothing before the photo directory exists', async () => {
  expect(await photoStorage.listFileUris()).toEqual([]);
});

it('lists a saved photo by the relative fileUri that it returned', async () => {
  const fileUri = await photoStorage.savePhoto(createCacheFile('ImageManipulator/a.jpg').uri, 'a');

  expect([fileUri, await photoStorage.listFileUris()]).toEqual(['photos/a.jpg', ['photos/a.jpg']]);
});

it('keeps a saved photo when the cache is cleared', async () => {
  const fileUri = await photoStorage.savePhoto(createCacheFile('ImageManipulator/a.jpg').uri, 'a');

  await cache.clearAll();

  expect(await new File(photoStorage.resolveUri(fileUri)).text()).toBe('content');
});

it.each([
  ['ImagePicker/original.jpg', false],
  ['ImageManipulator/encoded.jpg', false],
  ['Print/report.pdf', false],
  ['Shared/doses.csv', false],
  ['ExponentAsset-font.ttf', true],
])('after cache.clearAll, %s exists: %s', async (relativePath, expected) => {
  const file = createCacheFile(relativePath);

  await cache.clearAll();

  expect(file.exists).toBe(expected);
});
