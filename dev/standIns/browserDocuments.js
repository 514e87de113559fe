import { createTextUrl, downloadFile } from './downloadFile';

// A web page cannot write a PDF, so the preview downloads the HTML that a phone would print.
export const browserPrinting = {
  createPdf: async ({ html }) => createTextUrl(html, 'text/html'),
};

export const browserSharing = {
  shareFile: async ({ uri, fileName }) => downloadFile(uri, `${fileName}.html`),
  shareText: async ({ text, fileName, mimeType }) =>
    downloadFile(createTextUrl(text, mimeType), fileName),
};
