import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { createDevice } from '../device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
}));

beforeEach(() => reloadAppAsync.mockClear());

it.each([
  [1, 7],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts firstWeekday=%s to ISO weekday %d', (firstWeekday, firstIsoWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(createDevice().getLocale()).toMatchObject({ firstIsoWeekday });
});

it.each([
  ['Europe/London', 0],
  ['Asia/Tokyo', 1],
])('launched in London and resumed in %s, reloads %d times', async (timeZone, reloadCount) => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  const device = createDevice();
  getCalendars.mockReturnValue([{ timeZone }]);

  await device.reloadIfTimeZoneChanged();

  expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
});
