import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, renderApp, selectOption } from './renderApp';

/** Takes the options of renderApp and returns its result. */
export async function renderVitals(options) {
  const app = await renderApp(options);
  await openTab('Health');
  return app;
}

export async function renderDiary(options) {
  const app = await renderVitals(options);
  await selectOption('Symptoms');
  return app;
}

/** Fills the open form and presses Save. */
export async function submitFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
  await pressButton('Save');
}

/** Gives the vitals chart the width that it needs to draw, and returns its element. */
export function layOutChart() {
  const chart = screen.getByRole('img', { name: /chart/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 324 } } });
  return chart;
}
