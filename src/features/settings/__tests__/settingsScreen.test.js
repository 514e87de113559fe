import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../../../../test/renderApp';

async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

it.each([
  ['GB', ['kg', 'mmol/L', '°C']],
  ['DE', ['kg', 'mg/dL', '°C']],
  ['US', ['lb', 'mg/dL', '°F']],
])('defaults the units for region %s to %j', async (regionCode, expectedUnits) => {
  await renderSettings({ locale: { regionCode } });

  for (const name of expectedUnits) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
});

it('keeps a chosen unit after a restart', async () => {
  const app = await renderSettings();
  await selectOption('lb');

  await restartApp(app);
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
});

it('applies the dark theme', async () => {
  await renderSettings();

  await selectOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F9FAFB' });
});

it.each([
  [null, 'Never exported'],
  ['2027-01-03T20:00:00.000Z', 'Last export 9 days ago'],
])('describes lastExportAt=%s as "%s"', async (lastExportAt, expectedText) => {
  await renderSettings({ settings: { lastExportAt } });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([/^Version \d+\.\d+\.\d+$/, 'Not medical advice', 'What is stored, and where'])(
  'shows %s on the About page',
  async (text) => {
    await renderSettings();

    await pressButton('About Yarrow');

    expect(screen.getByText(text)).toBeVisible();
  },
);
