import { Directory, File } from 'expo-file-system';

// The codes of iOS's FilePickingCancelledException and Android's PickerCancelledException.
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

// iOS's picker returns a copy in the app's tmp directory. Android's returns the user's own document.
const TEMPORARY_COPY_PATTERN = /^file:.*\/tmp\/[^/]*Inbox\//;

/** Both functions resolve with null when the picker is cancelled. */
export const files = {
  /** Resolves with `{ readText }`. */
  async saveTextFile({ fileName, mimeType, text }) {
    const directory = await pickDirectory();
    if (!directory) {
      return null;
    }
    const file = directory.createFile(fileName, mimeType);
    try {
      file.write(text);
    } catch (error) {
      // A partial file would look like a backup.
      file.delete();
      throw error;
    }
    return { readText: () => file.text() };
  },

  /** Resolves with `{ byteCount, readText, release }`. Call `release` after the last read. */
  async pickFile() {
    // No mimeTypes: messaging apps and cloud storage often label a JSON file as another type.
    const { canceled, result: file } = await File.pickFileAsync({});
    if (canceled) {
      return null;
    }
    return {
      byteCount: file.size,
      readText: () => file.text(),
      release() {
        if (TEMPORARY_COPY_PATTERN.test(file.uri) && file.exists) {
          file.delete();
        }
      },
    };
  },
};
