export function createTextUrl(text, mimeType) {
  return URL.createObjectURL(new Blob([text], { type: mimeType }));
}

export function downloadFile(url, fileName) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
