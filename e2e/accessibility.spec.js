import { expect, test } from '@playwright/test';
import axe from 'axe-core';

import { SCENES } from './scenes';
import { openScene, setColorScheme } from './support/scene';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (tags) => window.axe.run({ runOnly: tags, resultTypes: ['violations'] }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

function findSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => element.checkVisibility())
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => `${element.ariaLabel}: ${element.offsetWidth}×${element.offsetHeight}`),
    MIN_TARGET_SIZE,
  );
}

for (const scene of SCENES) {
  test(`${scene.name} is accessible in both themes`, async ({ page }) => {
    await openScene(page, scene);
    expect.soft(await findSmallTargets(page)).toEqual([]);
    expect.soft(await findAxeViolations(page)).toEqual([]);

    await setColorScheme(page, 'dark');
    expect.soft(await findAxeViolations(page)).toEqual([]);
  });
}
