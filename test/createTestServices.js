import { TextInput, View } from 'react-native';

import { createFakeScheduler } from '../dev/standIns/fakeScheduler';
import { createInMemoryClipboard } from '../dev/standIns/inMemoryClipboard';
import { createFakeDocuments } from './fakes/fakeDocuments';
import { createFakeFiles } from './fakes/fakeFiles';
import { createFakePhotoServices } from './fakes/fakePhotoServices';

const DEFAULT_LOCALE = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  uses24HourClock: true,
  firstIsoWeekday: 1,
};

// Shared by all service instances, so that two devices in one test never create the same id.
let idCount = 0;

function createId() {
  idCount += 1;
  return `id-${String(idCount).padStart(6, '0')}`;
}

function FakeDateTimeInput({ label, value, onChange, children }) {
  return (
    <View>
      {children}
      <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
    </View>
  );
}

export function createTestServices(database, locale) {
  return {
    ...createFakeDocuments(),
    ...createFakePhotoServices(),
    clipboard: createInMemoryClipboard(),
    createId,
    DateTimeInput: FakeDateTimeInput,
    device: {
      getLocale: () => ({ ...DEFAULT_LOCALE, ...locale }),
      applyTheme: jest.fn(),
      hideSplashScreen: jest.fn(),
      interceptBackButton: jest.fn(() => jest.fn()),
      openSystemSettings: jest.fn(async () => {}),
      hasTimeZoneChanged: jest.fn(() => false),
      moveScreenReaderFocus: jest.fn(),
      reloadApp: jest.fn(),
    },
    files: createFakeFiles(),
    haptics: { playSuccess: jest.fn() },
    notifications: createFakeScheduler({ openSystemSettings: jest.fn(async () => {}) }),
    openDatabase: jest.fn(async () => database),
  };
}
