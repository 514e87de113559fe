// File and Directory are the real classes, over the in-memory native module that the package ships.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { cache } from '../cache';
import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const CSV_FILE = { text: 'Café', fileName: 'diary.csv', mimeType: 'text/csv' };

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

async function sharePdf(content) {
  const source = new File(Paths.cache, 'random-name.pdf');
  source.write(content);
  await sharing.shareFile({ uri: source.uri, fileName: 'report.pdf', mimeType: 'application/pdf' });
  return source;
}

afterEach(cache.clearAll);

it('shares a local cache URL that has the file name and the MIME type', async () => {
  await sharePdf('PDF');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/Shared/report.pdf', {
    mimeType: 'application/pdf',
  });
});

it('leaves no copy at the source URI', async () => {
  const source = await sharePdf('PDF');

  expect(source.exists).toBe(false);
});

it('replaces an earlier file of the same name', async () => {
  await sharePdf('first');

  await sharePdf('second');

  expect(await getSharedFile().text()).toBe('second');
});

it('writes text as UTF-8', async () => {
  await sharing.shareText(CSV_FILE);

  expect([...(await getSharedFile().bytes())]).toEqual([0x43, 0x61, 0x66, 0xc3, 0xa9]);
});

it('writes to a directory that clearAll deletes', async () => {
  await sharing.shareText(CSV_FILE);

  await cache.clearAll();

  expect(getSharedFile().exists).toBe(false);
});
