import { downloadFile } from './downloadFile';

function createFileHandle(blob) {
  return { byteCount: blob.size, readText: () => blob.text(), release: () => {} };
}

export const browserFiles = {
  async saveTextFile({ fileName, mimeType, text }) {
    const blob = new Blob([text], { type: mimeType });
    downloadFile(URL.createObjectURL(blob), fileName);
    return createFileHandle(blob);
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('change', () => resolve(createFileHandle(input.files[0])));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },
};
