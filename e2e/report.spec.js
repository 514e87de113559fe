import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import Papa from 'papaparse';

import { openReport } from './scenes/reportScenes';
import {
  createFirstProfile,
  fillField,
  getControl,
  openApp,
  pressButton,
  selectOption,
  switchProfile,
} from './support/actions';

/** Confirms the warning, and resolves with the text of the file that the preview downloads. */
async function shareFile(page, buttonName) {
  await pressButton(page, buttonName);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  return readFile(await download.path(), 'utf8');
}

async function openDocument(context, html) {
  const documentPage = await context.newPage();
  await documentPage.setContent(html);
  return documentPage;
}

async function countPdfPages(documentPage, format) {
  const pdf = await documentPage.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('report: a list of nine medicines prints on one page', async ({ page, context }) => {
  await openApp(page, { sample: 'household' });
  await switchProfile(page, 'Dad');
  await openReport(page);
  await selectOption(page, 'Medicine list only');

  const documentPage = await openDocument(context, await shareFile(page, 'Share PDF'));

  await expect(documentPage.locator('tbody tr')).toHaveCount(9);
  expect(await countPdfPages(documentPage, 'A4')).toBe(1);
  expect(await countPdfPages(documentPage, 'Letter')).toBe(1);
});

test('report: markup that a user typed is shown as text', async ({ page, context, baseURL }) => {
  const markup = `<img src="${baseURL}/pixel.png">`;
  await openApp(page);
  await createFirstProfile(page);
  await openReport(page);
  await pressButton(page, 'Edit birth year and allergies');
  await fillField(page, 'Allergies (optional)', markup);
  await pressButton(page, 'Save');

  const documentPage = await openDocument(context, await shareFile(page, 'Share PDF'));

  await expect(documentPage.getByText(markup)).toBeVisible();
  await expect(documentPage.locator('img')).toHaveCount(0);
});

test('report: the content security policy blocks an image', async ({ page, context, baseURL }) => {
  await openApp(page);
  await createFirstProfile(page);
  await openReport(page);
  const documentPage = await openDocument(context, await shareFile(page, 'Share PDF'));

  const directive = await documentPage.evaluate(
    (url) =>
      new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) =>
          resolve(event.effectiveDirective),
        );
        new Image().src = url;
      }),
    `${baseURL}/pixel.png`,
  );

  expect(directive).toBe('img-src');
});

test('report: the doses file has the number of rows that the screen states', async ({ page }) => {
  await openApp(page, { sample: 'household' });
  await openReport(page);
  await selectOption(page, 'Spreadsheet');

  const { data: rows } = Papa.parse(await shareFile(page, /^Share doses/), { header: true });

  await expect(getControl(page, 'button', `Share doses, ${rows.length} rows`)).toBeVisible();
});
