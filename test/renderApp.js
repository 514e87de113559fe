import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../src/App';
import { toInstant } from '../src/domain/time';
import { createStore } from '../src/store/createStore';
import { createTestApp } from './createTestApp';

const appStateListeners = new Set();

AppState.addEventListener = (_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

// A write, the reads that it invalidates and the reads of a newly mounted screen each take a pass.
const SETTLE_PASS_COUNT = 3;

/** Runs an async `action`, then every query, mutation and render that follows from it. */
export async function runAndSettle(action) {
  const result = await act(action);
  for (let pass = 0; pass < SETTLE_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
  return result;
}

export async function mountApp({ services, store }) {
  render(<App services={services} store={store} />);
  await runAndSettle(async () => {});
}

/** Renders the whole app. Takes the options of createTestApp and returns its result. */
export async function renderApp(options) {
  const app = await createTestApp(options);
  await mountApp(app);
  return app;
}

/** Starts the app again with a new store over the same database and files. */
export async function restartApp({ services }) {
  screen.unmount();
  await mountApp({ services, store: createStore(services) });
}

export function pressElement(element) {
  return runAndSettle(async () => fireEvent.press(element));
}

/** Presses the last match, which is the one in a dialog or sheet when the screen has another. */
export function pressControl(role, name) {
  return pressElement(screen.getAllByRole(role, { name }).at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Sets the last text, date ('2027-01-12') or time ('08:00') input that has this label. */
export function fillField(label, text) {
  return runAndSettle(async () =>
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text),
  );
}

/** Advances the clock with the app open, firing every timer on the way. */
export function advanceClockTo(localDateTime) {
  const durationMs = Date.parse(toInstant(localDateTime)) - Date.now();
  return runAndSettle(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function returnToForeground() {
  return runAndSettle(async () => appStateListeners.forEach((listener) => listener('active')));
}
