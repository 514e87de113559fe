import { openApp, openTab, pressButton } from './actions';

const STABLE_FRAME_COUNT = 10;

/** Resolves when the DOM has not changed for several frames, so reads and animations have ended. */
export function waitUntilStable(page) {
  return page.evaluate(async (stableFrameCount) => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => {
      unchangedFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (unchangedFrameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      unchangedFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/**
 * A scene is one state of one screen: `{ name, sample?, instant?, prepare?(page) }`. The
 * accessibility tests and the screenshots both visit every scene.
 */
export async function openScene(page, scene) {
  await openApp(page, scene);
  await scene.prepare?.(page);
  await waitUntilStable(page);
}

export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitUntilStable(page);
}

/** Returns the scene that follows from pressing buttons on one tab of the sample household. */
export function createHouseholdScene(name, tabName, buttonNames = []) {
  return {
    name,
    sample: 'household',
    async prepare(page) {
      await openTab(page, tabName);
      for (const buttonName of buttonNames) {
        await waitUntilStable(page);
        await pressButton(page, buttonName);
      }
    },
  };
}
