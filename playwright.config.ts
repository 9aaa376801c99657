import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/backend/findChromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './test/support/globalSetup.ts',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: true,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
