const DEFAULT_INSTANT = '2027-01-12T13:05:00Z';

/** `sample` is 'household', 'crowded' or undefined for a fresh install. The clock runs from `instant`. */
export async function openApp(page, { sample, instant = DEFAULT_INSTANT } = {}) {
  await page.clock.setSystemTime(instant);
  await page.goto(sample ? `/?sample=${sample}` : '/');
  await page.getByRole('heading').first().waitFor();
}

/** Returns the last match, which is the one in a dialog or sheet when the screen has another. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

export function selectOption(page, name) {
  return getControl(page, 'radio', name).click();
}

export function openTab(page, name) {
  return getControl(page, 'tab', name).click();
}

/** Sets the last text, date ('2027-01-12') or time ('08:00') input that has this label. */
export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

export async function createFirstProfile(page, name = 'Sam') {
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
  await getControl(page, 'tab', 'Today').waitFor();
}

export function openProfileSheet(page) {
  return pressButton(page, /switch profile/);
}

export async function switchProfile(page, name) {
  await openProfileSheet(page);
  await selectOption(page, new RegExp(`^${name}`));
  await getControl(page, 'button', `${name}, switch profile`).waitFor();
}
