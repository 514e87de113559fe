import { screen } from '@testing-library/react-native';

import { createInMemoryDatabase } from '../createInMemoryDatabase';
import { createTestServices } from '../createTestServices';
import { createStore } from '../../src/store/createStore';
import { fillField, mountApp, pressButton } from '../renderApp';

async function openFreshInstall() {
  const services = createTestServices(await createInMemoryDatabase());
  await mountApp({ services, store: createStore(services) });
}

it('opens on an empty profile form without sample data', async () => {
  await openFreshInstall();

  expect(screen.getByText('Create first profile')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('shows the empty state of Today after saving "Sam"', async () => {
  await openFreshInstall();

  await fillField('Name', 'Sam');
  await pressButton('Save');

  expect(screen.getByText('No medicines scheduled')).toBeVisible();
});
