import { printToFileAsync } from 'expo-print';

export const printing = {
  /** Resolves with the URI of a cache file. `pageSize` is `{ width, height }` in points. */
  async createPdf({ html, pageSize }) {
    const { uri } = await printToFileAsync({ html, ...pageSize });
    return uri;
  },
};
