import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/browser';

const SCREEN_FILES = { testDir: 'e2e/screenshots', testMatch: '*.screens.ts', timeout: 300_000 };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    // These three walk through the same screens. `captureScreen` does each project's job on them.
    { name: 'screenshots', ...SCREEN_FILES },
    { name: 'screenshots-large-text', ...SCREEN_FILES },
    // axe-core needs timers, which a paused clock stops.
    { name: 'accessibility', ...SCREEN_FILES, grepInvert: /@pausedClock/ },
  ],
});
