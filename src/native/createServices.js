import { randomUUID } from 'expo-crypto';

import { cache } from './cache';
import { clipboard } from './clipboard';
import { openDatabase } from './database';
import { DateTimeInput } from './DateTimeInput';
import { createDevice } from './device';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { notifications } from './notifications';
import { photoStorage } from './photoStorage';
import { printing } from './printing';
import { sharing } from './sharing';

/** Returns the adapters for everything that only a phone has. */
export function createServices() {
  return {
    cache,
    clipboard,
    createId: randomUUID,
    DateTimeInput,
    device: createDevice(),
    files,
    haptics,
    imagePicker,
    notifications,
    openDatabase,
    photoStorage,
    printing,
    sharing,
  };
}
