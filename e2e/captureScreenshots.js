// Writes screenshots/<scene>/<theme>-<variant>.png for every scene. It asserts nothing.
import { test } from '@playwright/test';

import { SCENES } from './scenes';
import { openScene, setColorScheme, waitUntilStable } from './support/scene';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const MAX_EXTRA_HEIGHT = 1200;

// The limits that src/components/ui/Text.js sets through maxFontSizeMultiplier.
const FONT_SCALES = { standard: 2, compact: 1.15 };

/** Imitates a phone's 200% text size, which a browser does not report. Icons do not scale. */
function enlargeText(page) {
  return page.evaluate((fontScales) => {
    const changes = [...document.querySelectorAll('body div, body span, h1, input, textarea')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => style.fontFamily.startsWith('Inter'))
      .map(({ element, style }) => {
        const isCompact = element.closest('[data-testid="compact-text"]');
        const scale = isCompact ? fontScales.compact : fontScales.standard;
        const scaleLength = (length) => `${parseFloat(length) * scale}px`;
        return {
          element,
          fontSize: scaleLength(style.fontSize),
          lineHeight: scaleLength(style.lineHeight),
        };
      });
    changes.forEach(({ element, ...style }) => Object.assign(element.style, style));

    // react-native-web's fontScale is always 1. A smaller reported width selects the same layouts.
    Object.defineProperty(visualViewport, 'width', { get: () => innerWidth / fontScales.standard });
  }, FONT_SCALES);
}

function measureHiddenHeight(page) {
  return page.evaluate(() => {
    // A dialog is outside the root. A sheet hides the screen beneath it with aria-hidden.
    const topLayer = document.querySelector('#root ~ div [aria-modal]') ?? document.body;
    const hiddenHeights = [...topLayer.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

/** Extends the viewport so that the capture includes what a user would scroll to. */
async function fitViewportToContent(page, { width, height }) {
  await page.setViewportSize({ width, height });
  await waitUntilStable(page);
  const extraHeight = Math.min(await measureHiddenHeight(page), MAX_EXTRA_HEIGHT);
  await page.setViewportSize({ width, height: height + extraHeight });
}

async function captureThemes(page, scene, variant) {
  for (const colorScheme of ['light', 'dark']) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({ path: `screenshots/${scene.name}/${colorScheme}-${variant}.png` });
  }
}

for (const scene of SCENES) {
  test(scene.name, async ({ page }) => {
    await openScene(page, scene);
    await captureThemes(page, scene, '390');

    await fitViewportToContent(page, PHONE);
    await captureThemes(page, scene, '390-full');

    await fitViewportToContent(page, SMALL_PHONE);
    await captureThemes(page, scene, '320');

    await enlargeText(page);
    await fitViewportToContent(page, PHONE);
    await captureThemes(page, scene, 'large-text');
  });
}
