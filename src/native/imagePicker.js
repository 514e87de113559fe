import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { getStoredPhotoSize } from '../domain/photo';

const JPEG_QUALITY = 0.8;

// Every photo is re-encoded, which removes its GPS tags.
async function encodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF rotation applied; the picker's may be 0 or unrotated.
  const original = await context.renderAsync();
  const resized = await context.resize(getStoredPhotoSize(original)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) {
    nativeObject.release();
  }
  return { temporaryUri: saved.uri, width: saved.width, height: saved.height };
}

async function launchPicker(source, selectionLimit) {
  if (source === 'library') {
    // The system library picker needs no permission.
    return launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit,
    });
  }
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync({ mediaTypes: ['images'] }) : { canceled: true };
}

/** A source is 'camera' or 'library'. */
export const imagePicker = {
  async listDeniedSources() {
    const permissions = {
      camera: await getCameraPermissionsAsync(),
      library: await getMediaLibraryPermissionsAsync(),
    };
    return Object.keys(permissions).filter((source) => permissions[source].status === 'denied');
  },

  /** Resolves with `[{ temporaryUri, width, height }]`; empty when cancelled or denied. */
  async pickPhotos(source, maxCount) {
    const { canceled, assets } = await launchPicker(source, maxCount);
    const photos = [];
    // One at a time, because a decoded camera photo takes tens of megabytes.
    for (const asset of canceled ? [] : assets.slice(0, maxCount)) {
      photos.push(await encodePhoto(asset.uri));
    }
    return photos;
  },
};
