import { defineConfig } from '@playwright/test';
import { SEED_POSITION } from './dev/seed/seedIds';
import { getChromiumOptions } from './dev/testing/server/chromiumOptions';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    geolocation: SEED_POSITION,
    permissions: ['geolocation'],
    serviceWorkers: 'block',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts', timeout: 600_000 },
  ],
});
