import { PHONE, launchOptions } from './test/browser/support/chromium.js';

export default {
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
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
