import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { startNewMedicine } from '../../../test/cabinetActions';
import { setTimeZone } from '../../../test/clock';
import { createTestApp } from '../../../test/createTestApp';
import { mountApp, pressButton, runAndSettle } from '../../../test/renderApp';
import { DateTimeInput } from '../DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the picker of a field in the medicine form and returns the props that the library got. */
async function openPicker(label) {
  const app = await createTestApp();
  await mountApp({ ...app, services: { ...app.services, DateTimeInput } });
  await startNewMedicine('Ramipril');
  await pressButton(label);
  const pickerMock = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return pickerMock.mock.lastCall[0];
}

async function chooseValue(pickerProps, date) {
  await runAndSettle(async () => pickerProps.onValueChange({}, date));
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

beforeEach(() => setTimeZone('America/Los_Angeles'));

it('opens on the field’s wall-clock time', async () => {
  const { value, timeZoneName } = await openPicker('Time 1');

  expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('08:00:00');
});

it('returns the chosen wall-clock time', async () => {
  await chooseValue(await openPicker('Time 1'), new Date('2024-01-01T21:45:00Z'));

  expect(screen.getByText('1 tablet every day at 21:45')).toBeVisible();
});

it('returns the local date of a late-evening value', async () => {
  await chooseValue(await openPicker('End date'), new Date(2027, 0, 18, 23, 30));

  expect(screen.getByText('1 tablet every day at 08:00 until 18 Jan')).toBeVisible();
});
