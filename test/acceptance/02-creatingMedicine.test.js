import { screen } from '@testing-library/react-native';

import { setSystemTime } from '../clock';
import { fillField, openTab, pressButton, renderApp, selectOption } from '../renderApp';

// From Today: four taps and the name, and a fifth tap for the photo.
async function addTwiceDailyMedicine() {
  await pressButton('Go to Cabinet');
  await pressButton('Add medicine');
  await fillField('Name', 'Metformin');
  await selectOption('Twice');
  await pressButton('Library');
  await pressButton('Save');
}

it('lists the medicine in the Cabinet with a thumbnail', async () => {
  await renderApp();

  await addTwiceDailyMedicine();

  expect(screen.getByText('Every day at 08:00 and 20:00')).toBeVisible();
  expect(screen.getByLabelText('Photo of Metformin')).toHaveProp('source', {
    uri: expect.stringMatching(/^file:\/\/\/documents\/photos\//),
  });
});

it.each(['07:00', '21:00'])('shows two pending rows on Today when added at %s', async (time) => {
  setSystemTime(`2027-01-12T${time}`);
  await renderApp();

  await addTwiceDailyMedicine();
  await openTab('Today');

  expect(
    screen.getByRole('button', { name: 'Metformin, 1 tablet, Pending, dose at 08:00' }),
  ).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Metformin, 1 tablet, Pending, dose at 20:00' }),
  ).toBeVisible();
});
