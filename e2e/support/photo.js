import { pressButton } from './actions';

// A drawing of a medicine box, larger than the 1600 px that the app stores.
const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="3200" height="2400" viewBox="0 0 400 300">
  <rect width="400" height="300" fill="#d9cbb6"/>
  <rect x="60" y="70" width="280" height="160" rx="8" fill="#fff"/>
  <rect x="60" y="180" width="280" height="24" fill="#c2410c"/>
  <g font-family="sans-serif" fill="#1f2937">
    <text x="80" y="125" font-size="34" font-weight="bold">Amoxicillin</text>
    <text x="80" y="158" font-size="20">500 mg · 21 capsules</text>
  </g>
</svg>`;

export async function addLibraryPhotos(page, photoCount) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Library');
  const file = { name: 'box.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(PHOTO_SVG) };
  await (await fileChooserPromise).setFiles(Array(photoCount).fill(file));
  await page.getByText(`${photoCount} of 5`).waitFor();
}
