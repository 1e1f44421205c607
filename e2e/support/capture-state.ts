import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { type OpenApp, test } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const CAPTURE_INTERVAL_MS = 250;
const MAX_CAPTURE_COUNT = 10;

/** Returns the first frame that repeats, or the last one when a spinner never stops. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  let frame = await page.screenshot();
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

interface CaptureOptions {
  /** Leaves the pointer where it is, for a pressed state. */
  shouldKeepPointer?: boolean;
}

/** Writes `screenshots/<project>/<name>.png`. */
export async function saveScreenshot(page: Page, name: string, options: CaptureOptions = {}) {
  // A phone has no hover state.
  if (!options.shouldKeepPointer) await page.mouse.move(-1, -1);
  const frame = await captureStableFrame(page);
  const projectDirectory = path.join(OUTPUT_DIRECTORY, test.info().project.name);
  await mkdir(projectDirectory, { recursive: true });
  await writeFile(path.join(projectDirectory, `${name}.png`), frame);
}

/** Declares a test that runs `prepareState` and saves a screenshot. */
export function captureState(
  name: string,
  prepareState: (fixtures: { page: Page; openApp: OpenApp }) => Promise<void>,
  options?: CaptureOptions,
) {
  test(name, async ({ page, openApp }) => {
    await prepareState({ page, openApp });
    await saveScreenshot(page, name, options);
  });
}
