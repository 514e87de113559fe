import { screen } from '@testing-library/react-native';

import { buildMedicine } from '../builders';
import { openMedicineDetail } from '../cabinetActions';
import { pressButton, renderApp } from '../renderApp';

async function requestDeletion() {
  // One dose a day from 8 to 12 January.
  const medicine = buildMedicine({
    schedules: [{ times: ['08:00'] }],
    generatedThroughDate: '2027-01-07',
  });
  const app = await renderApp({ medicines: [medicine] });
  await openMedicineDetail('Metformin');
  await pressButton('Delete');
  return app;
}

it('states the number of dose records in the confirmation', async () => {
  await requestDeletion();

  expect(screen.getByText(/^5 dose records will be removed/)).toBeVisible();
});

it('removes the medicine and its events after confirming', async () => {
  const app = await requestDeletion();

  await pressButton('Delete');

  expect(screen.getByText('The cabinet is empty')).toBeVisible();
  expect(await app.readRecords()).toMatchObject({ medicines: [], schedules: [], doseEvents: [] });
});
