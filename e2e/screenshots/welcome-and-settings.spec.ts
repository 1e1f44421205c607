import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';

const settings = { activePlace: DEFAULT_PLACE };

captureState('welcome', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('Your location stays on this phone.')).toBeVisible();
});

captureState('welcome-fix-timeout', async ({ page, openApp }) => {
  await openApp({ geolocation: 'pending' });
  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByText('Finding you…')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(page.getByText("Couldn't get a fix")).toBeVisible();
});

captureState('location-denied', async ({ page, openApp }) => {
  await openApp({ geolocation: 'denied' });
  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByText('Location off – enter coordinates')).toBeVisible();
});

captureState('place-picker-current-location', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Use current location' }).click();
  await page.getByRole('button', { name: /^Change place/ }).click();
  await expect(page.getByText('Choose a place')).toBeVisible();
});

captureState('settings-named-zone', async ({ page, openApp }) => {
  const namedZone = 'America/Argentina/Rio_Gallegos';
  await openApp({ settings: { ...settings, timeMode: 'named', namedZone } });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Show times in')).toBeVisible();
});

captureState('about', async ({ page, openApp }) => {
  await openApp({ settings });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'About and how it works' }).click();
  await expect(page.getByText('Major and minor periods')).toBeVisible();
});
