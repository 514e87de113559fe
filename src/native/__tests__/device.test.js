import { getCalendars } from 'expo-localization';

import { createDevice } from '../device';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
}));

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
  ['Europe/London', false],
  ['Asia/Tokyo', true],
])('launched in London and resumed in %s, hasTimeZoneChanged is %s', (timeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  const device = createDevice();
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(device.hasTimeZoneChanged()).toBe(expected);
});
