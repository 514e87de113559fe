import { screen } from '@testing-library/react-native';

import { startNewMedicine } from '../cabinetActions';
import { submitFields } from '../healthActions';
import { openTab, pressButton, renderApp, selectOption } from '../renderApp';

const requestNetwork = jest.fn(() => {
  throw new TypeError('Network request failed');
});

async function useEveryTab() {
  await startNewMedicine('Metformin');
  await pressButton('Save');
  await openTab('Today');
  await pressButton(/^Metformin.*Pending/);
  await selectOption('Good');
  await pressButton('Save');
  await openTab('Health');
  await pressButton('Add reading');
  await submitFields({ Systolic: '120', Diastolic: '80' });
  await openTab('Stats');
  await openTab('Settings');
}

beforeEach(() => {
  Object.assign(globalThis, {
    fetch: requestNetwork,
    XMLHttpRequest: requestNetwork,
    WebSocket: requestNetwork,
  });
});

it('stores a record of each kind without an error', async () => {
  const app = await renderApp();

  await useEveryTab();

  expect(screen.queryByText(/Couldn’t/)).toBeNull();
  expect(await app.readRecords()).toMatchObject({
    medicines: [{ name: 'Metformin' }],
    doseEvents: [{ status: 'taken' }],
    vitalReadings: [{ value1: 120, value2: 80 }],
    symptomEntries: [{ mood: 4 }],
  });
});

it('attempts no network request', async () => {
  await renderApp();

  await useEveryTab();

  expect(requestNetwork).not.toHaveBeenCalled();
});
