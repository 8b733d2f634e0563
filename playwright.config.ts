import { defineConfig } from '@playwright/test';

import { PHONE } from './dev/browser';
import { executablePath } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    launchOptions: { executablePath },
    screenshot: 'only-on-failure',
  },
});
