import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SHARED_FILES_DIRECTORY_NAME } from './cache';

function createSharedFile(fileName) {
  const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/**
 * Both functions resolve the same way when the user cancels the share sheet. Android reads
 * `mimeType`. iOS ignores it and the UTI option, and takes the type from the extension of `fileName`.
 */
export const sharing = {
  async shareFile({ uri, fileName, mimeType }) {
    const file = createSharedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType });
  },

  async shareText({ text, fileName, mimeType }) {
    const file = createSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
