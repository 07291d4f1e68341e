import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from '@scripts/browser/Chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/ExportApp.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
