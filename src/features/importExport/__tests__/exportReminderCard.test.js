import { screen } from '@testing-library/react-native';

import { buildMedicine } from '../../../../test/builders';
import { pressButton, renderApp, restartApp, runAndSettle } from '../../../../test/renderApp';
import { takeDoseAt } from './testDevices';

const CARD_TITLE = 'Back up your records';
const THIRTY_DAYS_AGO = '2026-12-13T12:00:00.000Z';
const TWENTY_NINE_DAYS_AGO = '2026-12-14T12:00:00.000Z';

const medicines = [buildMedicine({ createdAt: THIRTY_DAYS_AGO })];

it.each([
  ['the first record', { medicines }],
  ['the last export', { medicines, settings: { lastExportAt: THIRTY_DAYS_AGO } }],
  ['the last dismissal', { medicines, settings: { exportCardDismissedAt: THIRTY_DAYS_AGO } }],
])('appears 30 days after %s', async (_description, options) => {
  await renderApp(options);

  expect(screen.getByText(CARD_TITLE)).toBeVisible();
});

it.each([
  ['no records', {}],
  ['newer records', { medicines: [buildMedicine({ createdAt: TWENTY_NINE_DAYS_AGO })] }],
  ['an export 29 days ago', { medicines, settings: { lastExportAt: TWENTY_NINE_DAYS_AGO } }],
])('is hidden with %s', async (_description, options) => {
  await renderApp(options);

  expect(screen.queryByText(CARD_TITLE)).toBeNull();
});

it('stays dismissed after a restart', async () => {
  const app = await renderApp({ medicines });

  await pressButton('Dismiss');
  await restartApp(app);

  expect(screen.queryByText(CARD_TITLE)).toBeNull();
});

it('opens Export with all profiles selected', async () => {
  await renderApp({ medicines });

  await pressButton('Back up now');

  expect(screen.getByRole('radio', { name: 'All profiles' })).toBeChecked();
});

it('does not read again when a dose is taken', async () => {
  const app = await renderApp({ medicines });
  const countReads = () =>
    app.database.statements.filter((sql) => sql.includes('min(instant)')).length;
  expect(countReads()).toBe(1);

  await runAndSettle(() => takeDoseAt(app, '2027-01-12T20:00'));

  expect(countReads()).toBe(1);
});
