import type { Page } from '@playwright/test';

import { MAX_GPX_BYTE_COUNT, MAX_WAYPOINT_COUNT } from '@/domain/gpx/limits';
import { getSpotKey } from '@/stores/spot-records';
import { LIFETIME_ENTITLEMENT } from '@/tests/support/entitlement-fixtures';
import { createGpx, createWaypointGpx, createWpt, MIXED_GPX } from '@/tests/support/gpx-fixtures';
import { createSpotEntries, createTestSpots, OAK_RIDGE } from '@/tests/support/spot-fixtures';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { captureState } from '../support/capture-state';
import { expect, type OpenApp } from '../support/fixtures';
import { chooseFile, openImport, openTransferSheet } from '../support/gpx-actions';

type LaunchOptions = Parameters<OpenApp>[0];

const LAUNCH_OPTIONS = {
  settings: { activePlace: DEFAULT_PLACE },
  storageEntries: createSpotEntries([OAK_RIDGE]),
};
const PRO = { entitlement: LIFETIME_ENTITLEMENT };

function captureImport(
  name: string,
  showState: (page: Page) => Promise<void>,
  options: LaunchOptions = {},
) {
  captureState(name, async ({ page, openApp }) => {
    await openApp({ ...LAUNCH_OPTIONS, ...options });
    await openImport(page);
    await showState(page);
  });
}

function captureFile(name: string, text: string, expectedText: string, options?: LaunchOptions) {
  captureImport(
    name,
    async (page) => {
      await chooseFile(page, text);
      await expect(page.getByText(expectedText)).toBeVisible();
    },
    options,
  );
}

captureState('gpx-sheet', async ({ page, openApp }) => {
  await openApp(LAUNCH_OPTIONS);
  await openTransferSheet(page);
  await expect(page.getByText('Export spots')).toBeVisible();
});

captureState('gpx-sheet-parts', async ({ page, openApp }) => {
  const entries = createSpotEntries(createTestSpots(MAX_WAYPOINT_COUNT + 12));
  await openApp({
    ...LAUNCH_OPTIONS,
    ...PRO,
    storageEntries: { ...entries, [getSpotKey('corrupt')]: '{' },
  });
  await openTransferSheet(page);
  await expect(page.getByText('Export part 2 of 2')).toBeVisible();
});

captureState('gpx-spots-empty', async ({ page, openApp }) => {
  await openApp({ settings: LAUNCH_OPTIONS.settings });
  await page.getByRole('tab', { name: 'Spots' }).click();
  await expect(page.getByText('Import from GPX')).toBeVisible();
});

captureImport('gpx-prompt', (page) => expect(page.getByText('Choose a file')).toBeVisible());

captureImport('gpx-progress', async (page) => {
  await expect(page.getByText('Choose a file')).toBeVisible();
  // Withholds the timers between batches after the first few.
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    const withholdTimer = (callback: () => void, delayMs?: number) => {
      const percent = document.querySelector('[aria-valuenow]')?.getAttribute('aria-valuenow');
      return Number(percent) > 35 ? 0 : scheduleTimer(callback, delayMs);
    };
    Object.assign(window, { setTimeout: withholdTimer });
  });
  await chooseFile(page, createWaypointGpx(MAX_WAYPOINT_COUNT));
  await expect(page.getByText(/^[3-9]\d%$/)).toBeVisible();
});

captureFile('gpx-preview', MIXED_GPX, 'Add 4 spots', PRO);
captureFile('gpx-preview-free', MIXED_GPX, 'The free plan keeps');
captureFile('gpx-nothing-to-add', createGpx(createWpt(OAK_RIDGE.name)), 'Nothing to add');
captureFile('gpx-truncated', MIXED_GPX.slice(0, 300), 'This file is cut off');
captureFile('gpx-too-large', ' '.repeat(MAX_GPX_BYTE_COUNT + 1), 'over 10 MB');

captureImport(
  'gpx-save-failed',
  async (page) => {
    await chooseFile(page, MIXED_GPX);
    await page.getByRole('button', { name: 'Add 4 spots' }).click();
    await page.getByText(/Repeated in the file$/).scrollIntoViewIfNeeded();
    await expect(page.getByText("Couldn't save these spots")).toBeVisible();
  },
  { ...PRO, fakes: { failWrites: 'spot' } },
);

captureImport(
  'gpx-added',
  async (page) => {
    await chooseFile(page, MIXED_GPX);
    await page.getByRole('button', { name: 'Add 4 spots' }).click();
    await expect(page.getByText('4 spots added')).toBeVisible();
  },
  PRO,
);
