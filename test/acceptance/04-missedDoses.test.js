import { screen } from '@testing-library/react-native';

import { buildDoseEvent, buildMedicine } from '../builders';
import { setSystemTime } from '../clock';
import { openTab, renderApp } from '../renderApp';

beforeEach(async () => {
  setSystemTime('2027-01-12T20:01');
  await renderApp({
    medicines: [buildMedicine({ schedules: [{ times: ['08:00'] }] })],
    doseEvents: [
      buildDoseEvent({ scheduledLocalDateTime: '2027-01-11T08:00', status: 'taken' }),
      buildDoseEvent({ scheduledLocalDateTime: '2027-01-12T08:00', status: 'pending' }),
    ],
  });
});

it('shows a dose pending for more than 12 hours as missed', () => {
  expect(
    screen.getByRole('button', { name: 'Metformin 500 mg, 1 tablet, Missed, dose at 08:00' }),
  ).toBeVisible();
});

it('lowers adherence, overall and for the medicine', async () => {
  await openTab('Stats');

  expect(screen.getAllByText('50%')).toHaveLength(2);
});
