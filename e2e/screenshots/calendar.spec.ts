import type { Page } from '@playwright/test';

import { createPlace } from '@/domain/location/place';
import { createSpotPlace } from '@/domain/location/resolve-place';
import { createSubscription, LIFETIME_ENTITLEMENT } from '@/tests/support/entitlement-fixtures';
import { createSpotEntries, OAK_RIDGE } from '@/tests/support/spot-fixtures';
import type { StoredSettings } from '@/tests/support/stored-settings';
import { UNUSUAL_DAYS } from '@/tests/support/unusual-days';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';

const YEAR_RANGE = { start: '2027-11-12', end: '2028-10-31' };

function createProOptions(settings: StoredSettings = {}, now?: string) {
  return {
    now,
    entitlement: LIFETIME_ENTITLEMENT,
    storageEntries: createSpotEntries([OAK_RIDGE]),
    settings: { activePlace: createSpotPlace(OAK_RIDGE), ...settings },
  };
}

async function openMonth(page: Page) {
  await page.getByRole('tab', { name: 'Calendar' }).tap();
  await expect(page.getByRole('heading', { name: /^Best days/ })).toBeVisible();
}

async function openSeason(page: Page) {
  await openMonth(page);
  await page.getByRole('radio', { name: 'Season' }).tap();
  await expect(page.getByText('Slow', { exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

const SAMOA = createPlace('manual', { lat: -13.83, lon: -171.77, timeZone: 'Pacific/Apia' });
const OPTIONS_BY_MONTH_SHAPE = {
  'five-rows': createProOptions(),
  'four-rows': createProOptions({}, '2026-02-10T09:00:00-06:00'),
  dst: createProOptions({}, UNUSUAL_DAYS.shortDay.now),
  polar: createProOptions(UNUSUAL_DAYS.polarNight.settings, UNUSUAL_DAYS.polarNight.now),
  'skipped-date': createProOptions({ activePlace: SAMOA }, '2011-12-20T09:00:00-10:00'),
};

for (const [shape, options] of Object.entries(OPTIONS_BY_MONTH_SHAPE)) {
  captureState(`calendar-${shape}`, async ({ page, openApp }) => {
    await openApp(options);
    await openMonth(page);
  });
}

captureState('calendar-six-rows', async ({ page, openApp }) => {
  await openApp(createProOptions({}, '2028-11-12T09:00:00-06:00'));
  await openMonth(page);
  await page.getByRole('button', { name: 'Next month' }).tap();
  await expect(page.getByRole('button', { name: /^Sunday, December 31.*stars/ })).toBeVisible();
});

captureState('calendar-month-jump', async ({ page, openApp }) => {
  await openApp(createProOptions());
  await openMonth(page);
  await page.getByRole('button', { name: /change month$/ }).tap();
  await expect(page.getByRole('radio', { name: '2029' })).toBeVisible();
});

captureState('calendar-locked', async ({ page, openApp }) => {
  const entitlement = createSubscription('2027-11-09T20:30:00.000Z');
  await openApp({ ...createProOptions(), entitlement, fakes: { network: 'offline' } });
  await openMonth(page);
  await page.clock.fastForward('15:00');
  await expect(page.getByText('Your Pro plan has ended')).toBeVisible();
});

captureState('season', async ({ page, openApp }) => {
  await openApp(createProOptions());
  await openSeason(page);
});

captureState('season-twelve-months', async ({ page, openApp }) => {
  await openApp(createProOptions({ dateRange: YEAR_RANGE }));
  await openSeason(page);
  await page.getByRole('button', { name: 'Open June 2028' }).scrollIntoViewIfNeeded();
});

captureState('season-filling-in', async ({ page, openApp }) => {
  await openApp(createProOptions({ dateRange: YEAR_RANGE }));
  await openMonth(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.getByRole('radio', { name: 'Season' }).dispatchEvent('click');
  // Each step lets the scheduler run one batch.
  while (!(await page.getByText('Rating month 4 of 12').isVisible()))
    await page.clock.fastForward(200);
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('season-weekends', async ({ page, openApp }) => {
  await openApp(createProOptions());
  await openSeason(page);
  await page.getByRole('radio', { name: 'Weekends' }).tap();
  await expect(page.getByRole('button', { name: /^Sat, Nov 13/ })).toBeInViewport();
});

captureState('season-empty', async ({ page, openApp }) => {
  await openApp(createProOptions({ dateRange: { start: '2027-11-17', end: '2027-11-19' } }));
  await openSeason(page);
  await page.getByRole('button', { name: 'Change dates' }).scrollIntoViewIfNeeded();
});

captureState('season-dates', async ({ page, openApp }) => {
  await openApp(createProOptions());
  await openSeason(page);
  await page.getByRole('button', { name: /^Season dates/ }).tap();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
});

captureState('date-picker-pro', async ({ page, openApp }) => {
  await openApp(createProOptions({ dateRange: { start: '2027-11-20', end: '2027-12-31' } }));
  await openSeason(page);
  await page.getByRole('button', { name: /^Season dates/ }).tap();
  await page.getByRole('button', { name: /^First day/ }).tap();
  await expect(page.getByRole('button', { name: /selected.*stars/ })).toBeVisible();
});
