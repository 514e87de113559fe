import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from '../imagePicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function mockLibraryPhotos(originalSize, length = 1) {
  const assets = Array.from({ length }, () => ({ uri: 'file:///cache/ImagePicker/original.heic' }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = originalSize;
    const saveAsync = async ({ format }) => ({
      ...size,
      uri: `file:///cache/ImageManipulator/encoded.${format}`,
    });
    return {
      resize(nextSize) {
        size = nextSize;
        return this;
      },
      renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
      release: jest.fn(),
    };
  });
}

it.each([
  [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('re-encodes a photo of %j as a JPEG of %j', async (originalSize, expectedSize) => {
  mockLibraryPhotos(originalSize);

  expect(await imagePicker.pickPhotos('library', 5)).toEqual([
    { temporaryUri: 'file:///cache/ImageManipulator/encoded.jpeg', ...expectedSize },
  ]);
});

it('enforces maxCount when the system picker ignores it', async () => {
  mockLibraryPhotos({ width: 800, height: 600 }, 6);

  expect(await imagePicker.pickPhotos('library', 2)).toHaveLength(2);
});

it('does not open the camera without its permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickPhotos('camera', 5)).toEqual([]);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('does not list an undetermined source as denied', async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await imagePicker.listDeniedSources()).toEqual(['camera']);
});
