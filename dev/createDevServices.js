import { randomUUID } from 'expo-crypto';

import { openDatabase } from '../src/native/database';
import { BrowserDateTimeInput } from './standIns/BrowserDateTimeInput';
import { browserDevice } from './standIns/browserDevice';
import { browserPrinting, browserSharing } from './standIns/browserDocuments';
import { browserFiles } from './standIns/browserFiles';
import { createBrowserImagePicker } from './standIns/browserImagePicker';
import { createBrowserPhotoStorage } from './standIns/browserPhotoStorage';
import { createFakeScheduler } from './standIns/fakeScheduler';
import { createInMemoryClipboard } from './standIns/inMemoryClipboard';

export async function createDevServices() {
  return {
    // A browser keeps temporary files in memory and frees them with the page.
    cache: { clearPhotos: async () => {}, clearAll: async () => {} },
    clipboard: createInMemoryClipboard(),
    createId: randomUUID,
    DateTimeInput: BrowserDateTimeInput,
    device: browserDevice,
    files: browserFiles,
    haptics: { playSuccess: () => {} },
    imagePicker: createBrowserImagePicker(),
    notifications: createFakeScheduler({ openSystemSettings: browserDevice.openSystemSettings }),
    openDatabase,
    photoStorage: await createBrowserPhotoStorage(),
    printing: browserPrinting,
    sharing: browserSharing,
  };
}
