import { screen } from '@testing-library/react-native';

import { buildMedicine, buildVitalReading } from '../builders';
import { openTab, pressButton, renderApp } from '../renderApp';

describe('acceptance check 9: bad import', () => {
  it('refuses “hello” and leaves the data unchanged', async () => {
    const app = await renderApp({
      medicines: [buildMedicine()],
      vitalReadings: [buildVitalReading()],
    });
    const expectedRecords = await app.readRecords();
    await app.services.clipboard.writeText('hello');

    await openTab('Settings');
    await pressButton(/^Import/);
    await pressButton('Paste from clipboard');

    expect(screen.getByText('Clipboard does not contain a valid export')).toBeVisible();
    expect(await app.readRecords()).toEqual(expectedRecords);
  });
});
