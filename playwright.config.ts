import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE_VIEWPORT, TIME_ZONE } from './e2e/support/browser';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: './e2e', testIgnore: ['**/screenshots/**', '**/benchmarks/**'] },
    { name: 'screenshots', testDir: './e2e/screenshots', timeout: 600_000 },
    { name: 'benchmarks', testDir: './e2e/benchmarks', timeout: 600_000, workers: 1 },
  ],
});
