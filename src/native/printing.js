import { printToFileAsync } from 'expo-print';

export const printing = {
  /** Resolves with the URI of a cache file. `pageLayout` is `{ width, height, margin }` in points. */
  async createPdf({ html, pageLayout: { width, height, margin } }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS only, where the default is 0. Android takes its margins from the HTML's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only. When unset, the web view scales text by the system font size.
      textZoom: 100,
    });
    return uri;
  },
};
