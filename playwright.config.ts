import { defineConfig } from '@playwright/test';
import { chromiumPath } from './e2e/support/chromium';
import { addressOf, chosenPort } from './tools/web/server';

// Not the app's usual port, so that the tests can run while it is open.
const port = chosenPort(process.env.PORT ?? '8348');

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: addressOf(port),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // It would download the whole app in every test. The tests of installing turn it on.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: 'npm start',
    env: { PORT: String(port) },
    url: addressOf(port),
    timeout: 600_000,
  },
});
