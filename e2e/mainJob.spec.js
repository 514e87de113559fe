import { expect, test } from '@playwright/test';

import {
  createFirstProfile,
  fillField,
  getControl,
  openApp,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { addLibraryPhotos } from './support/photo';

test('a profile, a medicine, its photo and a taken dose survive a restart', async ({ page }) => {
  await openApp(page);
  await createFirstProfile(page);
  await pressButton(page, 'Go to Cabinet');
  await pressButton(page, 'Add medicine');
  await fillField(page, 'Name', 'Amoxicillin');
  await addLibraryPhotos(page, 1);
  await selectOption(page, 'Twice');
  await pressButton(page, 'Save');
  await openTab(page, 'Today');
  await pressButton(page, 'Amoxicillin, 1 tablet, Pending, dose at 08:00');
  await expect(getControl(page, 'button', /Taken.*, dose at 08:00/)).toBeVisible();

  await page.reload();

  await expect(getControl(page, 'button', 'Sam, switch profile')).toBeVisible();
  await expect(getControl(page, 'button', /Taken.*, dose at 08:00/)).toBeVisible();
  await expect(getControl(page, 'button', /Pending, dose at 20:00/)).toBeVisible();
  await expect(page.getByAltText('Photo of Amoxicillin').first()).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});

test('a twice-daily medicine takes four taps and its name', async ({ page }) => {
  await openApp(page);
  await createFirstProfile(page);

  await pressButton(page, 'Go to Cabinet');
  await pressButton(page, 'Add medicine');
  await expect(getControl(page, 'textbox', 'Name')).toBeFocused();
  await page.keyboard.type('Metformin');
  await selectOption(page, 'Twice');
  await pressButton(page, 'Save');

  await expect(getControl(page, 'button', 'Metformin Every day at 08:00 and 20:00')).toBeVisible();
});

test('a failed save scrolls to the first invalid field', async ({ page }) => {
  await openApp(page, { sample: 'household' });
  await openTab(page, 'Cabinet');
  await pressButton(page, 'Add medicine');
  await getControl(page, 'textbox', 'Notes').click();

  await pressButton(page, 'Save');

  await expect(page.getByText('Enter the medicine’s name')).toBeInViewport();
});
