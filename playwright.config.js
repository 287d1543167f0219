import { PHONE, launchOptions } from './test/browser/support/chromium.js';

export default {
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: '75%',
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: PHONE,
    locale: 'en-US',
    actionTimeout: 20000,
    serviceWorkers: 'block',
  },
};
