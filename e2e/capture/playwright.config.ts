import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { variants } from './support/variants';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: '../../test-results/capture',
  globalSetup: './support/createTemplateDatabases.ts',
  globalTeardown: './support/composeSheets.ts',
  fullyParallel: true,
  timeout: 240_000,
  projects: variants.map((variant) => ({
    name: variant.language,
    use: { variant, viewport: variant.viewport, locale: `${variant.language}-IN` },
  })),
});
