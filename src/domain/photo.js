export const MAX_PHOTO_COUNT = 5;
const MAX_LONG_SIDE_PIXELS = 1600;

/** Returns the size to store a photo at. A small photo is never enlarged. */
export function getStoredPhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_LONG_SIDE_PIXELS / Math.max(width, height));
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
}
