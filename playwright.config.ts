import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/browser/support/chromium';

// Records that tests build in Node are then dated as the page dates them.
process.env.TZ = PHONE.timezoneId;
// Workers inherit this, so that two runs at once keep their results apart.
process.env.BROWSER_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: `build/browser-results/${process.env.BROWSER_RUN}`,
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    baseURL: process.env.PREVIEW_URL,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
