const { defineConfig } = require('@playwright/test');

const { getLaunchOptions } = require('./e2e/support/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 8090);

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'captureScreenshots.js', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npx expo serve --port ${port}`,
    cwd: 'dev',
    port,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
