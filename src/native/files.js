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

function createFileHandle(file) {
  return { byteCount: file.size, readText: () => file.text() };
}

/** Both functions resolve with `{ byteCount, readText }`, or null when the picker is cancelled. */
export const files = {
  async saveTextFile({ fileName, mimeType, text }) {
    const directory = await pickDirectory();
    if (!directory) {
      return null;
    }
    const file = directory.createFile(fileName, mimeType);
    file.write(text);
    return createFileHandle(file);
  },

  async pickFile() {
    const { canceled, result } = await File.pickFileAsync({});
    return canceled ? null : createFileHandle(result);
  },
};
