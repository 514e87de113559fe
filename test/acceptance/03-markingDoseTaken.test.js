import { screen } from '@testing-library/react-native';

import { buildMedicine } from '../builders';
import { setSystemTime } from '../clock';
import { openTab, pressButton, renderApp, selectOption } from '../renderApp';

beforeEach(async () => {
  setSystemTime('2027-01-12T08:04');
  await renderApp({ medicines: [buildMedicine()] });
  await pressButton('Metformin 500 mg, 1 tablet, Pending, dose at 08:00');
});

it('shows the dose as taken at the current time', () => {
  expect(screen.getByText('Taken 08:04')).toBeVisible();
});

it('counts 1 taken dose in Stats for 7 days, overall and for the medicine', async () => {
  await openTab('Stats');
  await selectOption('7 days');

  expect(screen.getAllByText('1 of 1 dose taken')).toHaveLength(2);
});
