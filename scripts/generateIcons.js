// Draws every image in assets/ from the mark in src/styles/logo.js.
const { chromium } = require('@playwright/test');

const { getLaunchOptions } = require('../e2e/support/chromium');
const { renderLogoSvg } = require('../src/styles/logo');
const { darkTheme, lightTheme } = require('../src/styles/theme');

const { brand, onBrand } = lightTheme.colors;

// markScale is the mark's share of the image width. Android masks an adaptive icon to its middle 61%.
const IMAGES = [
  { name: 'icon', size: 1024, markScale: 0.68, color: onBrand, background: brand },
  { name: 'adaptive-icon', size: 1024, markScale: 0.48, color: onBrand },
  { name: 'notification-icon', size: 96, markScale: 1, color: onBrand },
  { name: 'splash-light', size: 512, markScale: 1, color: brand },
  { name: 'splash-dark', size: 512, markScale: 1, color: darkTheme.colors.brand },
];

async function generateIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, markScale, color, background = 'transparent' } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
         <div style="display: grid; width: ${markScale * size}px">${renderLogoSvg(color)}</div>
       </body>`,
    );
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

generateIcons();
