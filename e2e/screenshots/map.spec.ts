import { createSpotEntries, MILLE_LACS } from '@/tests/support/spot-fixtures';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';
import {
  changeZoom,
  enterCoordinates,
  getPreview,
  openNewSpotForm,
  openPicker,
} from '../support/map-actions';

const settings = { activePlace: DEFAULT_PLACE };

/** `zoomDelta` counts from the zoom at which the picker opens. */
const VIEWS = [
  { name: 'world', lat: 46.24, lon: -93.65, zoomDelta: -7 },
  { name: 'north-america', lat: 46.24, lon: -93.65, zoomDelta: -4 },
  { name: 'minnesota', lat: 46.24, lon: -93.65, zoomDelta: -2 },
  { name: 'mille-lacs', lat: 46.24, lon: -93.65, zoomDelta: 1 },
  { name: 'lake-fork', lat: 32.81, lon: -95.54, zoomDelta: 2 },
  { name: 'scotland', lat: 56.3, lon: -5.23, zoomDelta: 0 },
  { name: 'new-zealand', lat: -38.8, lon: 175.9, zoomDelta: -3 },
];

for (const { name, zoomDelta, ...coordinates } of VIEWS) {
  captureState(`map-${name}`, async ({ page, openApp }) => {
    await openApp({ settings });
    await openNewSpotForm(page);
    await enterCoordinates(page, coordinates);
    await openPicker(page);
    await changeZoom(page, zoomDelta);
  });
}

captureState('map-without-pin', async ({ page, openApp }) => {
  await openApp({ settings });
  await openNewSpotForm(page);
  await openPicker(page);
});

captureState('map-preview', async ({ page, openApp }) => {
  await openApp({ settings, storageEntries: createSpotEntries([MILLE_LACS]) });
  await page.getByRole('tab', { name: 'Spots' }).click();
  await page.getByRole('button', { name: 'Options for Mille Lacs' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByTestId('map-pin')).toBeVisible();
});

captureState('map-zone-suggestion', async ({ page, openApp }) => {
  await openApp({ settings });
  await openNewSpotForm(page);
  await enterCoordinates(page, { lat: 56.3, lon: -5.23 });
  await openPicker(page);
  await page.getByRole('button', { name: 'Pin the center' }).click();
  await page.getByRole('button', { name: 'Use this pin' }).click();
  await expect(page.getByRole('button', { name: 'Use London time' })).toBeInViewport();
  await expect(getPreview(page).getByTestId('map-pin')).toBeVisible();
});

captureState('map-hidden', async ({ page, openApp }) => {
  await openApp({ settings, fakes: { map: 'corrupt' } });
  await openNewSpotForm(page);
  await expect(page.getByLabel('Latitude', { exact: true })).toBeVisible();
  await expect(getPreview(page)).toBeHidden();
});
