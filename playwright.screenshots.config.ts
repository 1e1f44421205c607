import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import { WINDOW_SIZE } from './tests/support/test-device';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [{ width: 320, height: 693 }, WINDOW_SIZE];

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  projects: COLOR_SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
