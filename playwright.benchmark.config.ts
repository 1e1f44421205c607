import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/benchmark',
  fullyParallel: false,
  workers: 1,
  timeout: 300_000,
  reporter: 'dot',
});
