import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  /** Resolves with an empty string when the clipboard is empty or iOS denied the paste. */
  readText: () => Clipboard.getString(),

  /** Android hides a failed write, so callers must read the text back. */
  writeText: async (text) => Clipboard.setString(text),
};
