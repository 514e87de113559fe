import { setTimeZone } from '../../../test/clock';
import { createFormatter } from '../formatter';

const BRITISH_LOCALE = { languageTag: 'en-GB', uses24HourClock: true };
const formatter = createFormatter(BRITISH_LOCALE);

it.each([
  [1, 'tablet', '1 tablet'],
  [2, 'tablet', '2 tablets'],
  [1, 'Tablets', '1 tablet'],
  [2, 'patch', '2 patches'],
  [5, 'ml', '5 ml'],
  [1000, 'mg', '1000 mg'],
  [0.0625, 'mg', '0.0625 mg'],
])('formats %d %s as "%s"', (amount, doseUnit, expectedText) => {
  expect(formatter.formatDoseAmount(amount, doseUnit)).toBe(expectedText);
});

it.each([
  ['2027-01-12', 'today'],
  ['2027-01-11', 'yesterday'],
  ['2027-01-13', 'tomorrow'],
  ['2027-01-06', 'Wednesday'],
  ['2027-01-05', '5 Jan'],
  ['2026-11-03', '3 Nov 2026'],
])('formats %s relative to 12 January as "%s"', (date, expectedText) => {
  expect(formatter.formatRelativeDate(date, '2027-01-12')).toBe(expectedText);
});

it('uses the 12-hour clock when the device does', () => {
  const { formatTime } = createFormatter({ languageTag: 'en-US', uses24HourClock: false });

  expect(formatTime('00:30')).toMatch(/^12:30\sAM$/);
});

it('prefills a number input with the decimal separator of the locale', () => {
  const { formatNumberInput } = createFormatter({ languageTag: 'de-DE', uses24HourClock: true });

  expect(formatNumberInput(1250.5)).toBe('1250,5');
});

it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'keeps a date on its day in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(createFormatter(BRITISH_LOCALE).formatLongDate('2027-01-12')).toBe('12 January');
  },
);
