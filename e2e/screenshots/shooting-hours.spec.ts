import { createSpotPlace } from '@/domain/location/resolve-place';
import { createSpotEntries, createTestSpot } from '@/tests/support/spot-fixtures';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';

const spot = createTestSpot('oak-ridge', {
  name: 'Oak Ridge stand',
  shootingHours: { startOffsetMinutes: -30, endOffsetMinutes: 30 },
});
const options = {
  settings: { activePlace: createSpotPlace(spot) },
  storageEntries: createSpotEntries([spot]),
};

async function openModeSheet(page) {
  await page.getByRole('tab', { name: 'Spots' }).click();
  await page.getByRole('button', { name: /^Options for/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: /^My shooting hours/ }).click();
}

captureState('today-shooting-hours', async ({ page, openApp }) => {
  await openApp(options);
  await expect(page.getByTestId('banner-ad')).toBeVisible();
});

captureState('shooting-hours-presets', async ({ page, openApp }) => {
  await openApp(options);
  await openModeSheet(page);
  await expect(page.getByRole('radio', { name: 'Custom minutes' })).toBeVisible();
});

captureState('shooting-hours-custom', async ({ page, openApp }) => {
  await openApp(options);
  await openModeSheet(page);
  await page.getByRole('radio', { name: 'Custom minutes' }).click();
  await page.getByLabel('End, in minutes').fill('300');
  await page.getByRole('button', { name: 'Delete spot' }).scrollIntoViewIfNeeded();
  await expect(page.getByText('Use 240 minutes or fewer')).toBeVisible();
});
