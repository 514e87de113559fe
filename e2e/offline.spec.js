import { expect, test } from '@playwright/test';

import {
  createFirstProfile,
  fillField,
  openApp,
  openTab,
  pressButton,
  selectOption,
  waitForText,
} from './support/actions';
import { addLibraryPhotos } from './support/photo';

test('every tab works offline, and no request leaves the origin', async ({
  page,
  context,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  const errorMessages = [];
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => requestedOrigins.add(socket.url()));
  page.on('pageerror', (error) => errorMessages.push(error.message));
  await openApp(page);
  await context.setOffline(true);

  await createFirstProfile(page);
  await openTab(page, 'Cabinet');
  await pressButton(page, 'Add medicine');
  await fillField(page, 'Name', 'Metformin');
  await addLibraryPhotos(page, 1);
  await pressButton(page, 'Save');
  await openTab(page, 'Today');
  await pressButton(page, /^Metformin.*Pending/);
  await selectOption(page, 'Good');
  await pressButton(page, 'Save');
  await openTab(page, 'Health');
  await pressButton(page, 'Add reading');
  await fillField(page, 'Systolic', '120');
  await fillField(page, 'Diastolic', '80');
  await pressButton(page, 'Save');
  await waitForText(page, '120/80');
  await openTab(page, 'Stats');
  await waitForText(page, '100%');
  await openTab(page, 'Settings');
  await waitForText(page, 'Never exported');

  expect(errorMessages).toEqual([]);
  expect([...requestedOrigins]).toEqual([baseURL]);
});
