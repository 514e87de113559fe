import { format } from 'node:util';

import { DEFAULT_LOCAL_DATE_TIME, DEFAULT_TIME_ZONE, setSystemTime, setTimeZone } from '../clock';

// Also applies to the constants that a test file builds while it loads.
setTimeZone(DEFAULT_TIME_ZONE);

const consoleMessages = [];
console.error = console.warn = (...values) => consoleMessages.push(format(...values));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  setTimeZone(DEFAULT_TIME_ZONE);
  setSystemTime(DEFAULT_LOCAL_DATE_TIME);
});

// A warning fails the test that caused it.
afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages.splice(0)).toEqual([]);
});
