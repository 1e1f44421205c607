import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { DEVICE_ZONE, WINDOW_SIZE } from './tests/support/test-device';

// The output directories derive from the port, so runs with different E2E_PORT values can overlap.
const port = process.env.E2E_PORT ?? '4173';
const previewUrl = `http://127.0.0.1:${port}`;
const previewDirectory = `dist/${port}`;

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e/flows',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: WINDOW_SIZE,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: DEVICE_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: {
    cwd: 'dev',
    command: [
      `npx expo export --platform web --output-dir ${previewDirectory}`,
      `npx sirv ${previewDirectory} --host 127.0.0.1 --port ${port} --single --quiet`,
    ].join(' && '),
    url: previewUrl,
    timeout: 300_000,
  },
});
