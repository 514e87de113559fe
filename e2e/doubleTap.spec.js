import { expect, test } from '@playwright/test';

import { fillField, getControl, openApp, openTab, pressButton } from './support/actions';
import { waitUntilStable } from './support/scene';

test('a double tap on a dialog button does not press the control beneath it', async ({ page }) => {
  await openApp(page, { sample: 'household' });
  await openTab(page, 'Cabinet');
  await pressButton(page, /^Ramipril/);
  const archiveBox = await getControl(page, 'button', 'Archive').boundingBox();
  await pressButton(page, 'Refill');
  await fillField(page, 'Amount added (capsules)', '28');
  await getControl(page, 'button', 'Save').click({ trial: true });
  // Holds the clock, so that both taps count as one double tap on a slow machine too.
  await page.clock.pauseAt('2027-01-12T13:10:00Z');

  await page.mouse.down();
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.mouse.click(archiveBox.x + 20, archiveBox.y + 20);
  await page.clock.resume();

  await expect(page.getByText('34 capsules left', { exact: true })).toBeVisible();
  await waitUntilStable(page);
  await expect(getControl(page, 'button', 'Archive')).toBeVisible();
});
