import type { Page } from '@playwright/test';

import { createSpotPlace } from '@/domain/location/resolve-place';
import { BEFORE_SKIPPED_DATE, DENVER_SPOT } from '@/tests/support/compare-fixtures';
import { createSubscription, LIFETIME_ENTITLEMENT } from '@/tests/support/entitlement-fixtures';
import { createSpotEntries, MILLE_LACS, OAK_RIDGE } from '@/tests/support/spot-fixtures';
import { UNUSUAL_DAYS } from '@/tests/support/unusual-days';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';

const LONG_NAME_SPOT = { ...DENVER_SPOT, name: 'Northwest Boulder Reservoir inlet, marsh' };
const storageEntries = createSpotEntries([OAK_RIDGE, MILLE_LACS, LONG_NAME_SPOT]);
const settings = { activePlace: createSpotPlace(OAK_RIDGE) };

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).first().click();
}

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function selectSpotForB(page: Page, name: string) {
  await pressButton(page, /^Place B/);
  await page.getByRole('radio', { name }).click();
}

captureState('compare', async ({ page, openApp }) => {
  await openApp({ settings, storageEntries });
  await openTab(page, 'Compare');
  await selectSpotForB(page, MILLE_LACS.name);
  await expect(page.getByText(/54.min later/)).toBeVisible();
});

captureState('compare-zones-24-hour', async ({ page, openApp }) => {
  await openApp({ settings: { ...settings, clock: '24h' }, storageEntries });
  await openTab(page, 'Compare');
  await selectSpotForB(page, LONG_NAME_SPOT.name);
  await expect(page.getByText('Denver time')).toBeVisible();
});

captureState('compare-place-picker', async ({ page, openApp }) => {
  await openApp({ settings, storageEntries });
  await openTab(page, 'Compare');
  await pressButton(page, /^Place B/);
  await expect(page.getByText('Choose a place for B')).toBeVisible();
});

captureState('compare-date-picker', async ({ page, openApp }) => {
  await openApp({ settings, storageEntries });
  await openTab(page, 'Compare');
  await pressButton(page, /^Date B/);
  await expect(page.getByText('Choose a date for B')).toBeVisible();
});

for (const [name, options] of Object.entries({
  'no-major': { settings, now: '2027-11-18T09:00:00-06:00' },
  'two-majors': { settings, now: '2027-06-12T09:00:00-05:00' },
  'new-year': { settings, now: '2027-12-31T09:00:00-06:00' },
  'polar-day': UNUSUAL_DAYS.polarDay,
  'skipped-date': BEFORE_SKIPPED_DATE,
})) {
  captureState(`compare-${name}`, async ({ page, openApp }) => {
    await openApp({ storageEntries, ...options });
    await openTab(page, 'Compare');
    await expect(page.getByTestId('slot-timeline-A')).toBeVisible();
  });
}

captureState('compare-polar-night-table', async ({ page, openApp }) => {
  await openApp(UNUSUAL_DAYS.polarNight);
  await openTab(page, 'Compare');
  await page.getByRole('group', { name: /^Moon,/ }).evaluate((row) => row.scrollIntoView());
  await expect(page.getByRole('group', { name: /^Sunset, A Down all.day/ })).toBeVisible();
});

captureState('day', async ({ page, openApp }) => {
  await openApp({ settings, storageEntries, entitlement: LIFETIME_ENTITLEMENT });
  await openTab(page, 'Calendar');
  await pressButton(page, /^Saturday, November 13,/);
  await expect(page.getByText('Tomorrow · Nov 13, 2027')).toBeVisible();
});

captureState('day-locked', async ({ page, openApp }) => {
  await openApp({
    settings: { activePlace: createSpotPlace(LONG_NAME_SPOT) },
    storageEntries,
    entitlement: createSubscription('2027-11-13T00:00:00.000Z'),
  });
  await openTab(page, 'Calendar');
  await pressButton(page, /^Saturday, November 27,/);
  await page.clock.fastForward(5 * 24 * 60 * 60 * 1000);
  await expect(page.getByText('This day needs Pro')).toBeVisible();
});

captureState('day-skipped-date', async ({ page, openApp }) => {
  await openApp({ ...BEFORE_SKIPPED_DATE, entitlement: LIFETIME_ENTITLEMENT });
  await openTab(page, 'Calendar');
  await pressButton(page, /^Thursday, December 29,/);
  await pressButton(page, 'Next day');
  await expect(page.getByText(/did not exist/)).toBeVisible();
});

captureState('location-retry', async ({ page, openApp }) => {
  await openApp({ geolocation: 'denied' });
  await pressButton(page, 'Use current location');
  await pressButton(page, 'Try location again');
  await expect(page.getByText(/^Location still off/)).toBeVisible();
});
