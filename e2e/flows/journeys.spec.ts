import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { LIFETIME_ENTITLEMENT } from '@/tests/support/entitlement-fixtures';
import { createSpotEntries, createTestSpot, MILLE_LACS } from '@/tests/support/spot-fixtures';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';
import { chooseFile, openTransferSheet } from '../support/gpx-actions';
import { enterCoordinates, getPicker, openPicker } from '../support/map-actions';
import { clickButton, setReminder } from '../support/reminder-actions';

const OAK_RIDGE_STAND = { name: 'Oak Ridge', lat: 45, lon: -93 };
const ELK_MEADOW_STAND = { name: 'Elk Meadow', lat: 40.4, lon: -106.8 };

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function enterName(page: Page, name: string) {
  await page.getByLabel('Name', { exact: true }).fill(name);
}

async function enterStand(page: Page, stand: { name: string; lat: number; lon: number }) {
  await enterName(page, stand.name);
  await page.getByRole('radio', { name: 'Hunting' }).click();
  await enterCoordinates(page, stand);
  await clickButton(page, /^My shooting hours/);
  await page.getByRole('radio', { name: '30 min before sunrise to 30 min after sunset' }).click();
}

async function exportSpots(page: Page) {
  await openTransferSheet(page);
  const download = page.waitForEvent('download');
  await clickButton(page, /^Export spots/);
  return readFile(await (await download).path(), 'utf8');
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

// Each flow visits many screens.
test.slow();

test('a free angler uses the app offline on a lake', async ({ page, openApp }) => {
  await openApp({
    geolocation: MILLE_LACS,
    fakes: { network: 'offline', products: 'unreachable' },
  });

  await test.step('get the forecast for the current location', async () => {
    await clickButton(page, 'Use current location');
    await expect(page.getByTestId('period-button')).toHaveCount(4);
    await expect(page.getByTestId('banner-ad')).toHaveCount(0);
  });

  await test.step('save the location as a fishing spot', async () => {
    await clickButton(page, /^Change place/);
    await clickButton(page, 'Save this place');
    await enterName(page, 'Mud flats');
    await page.getByRole('radio', { name: 'Fishing' }).click();
    await clickButton(page, 'Save');
    await expect(page.getByRole('button', { name: 'Change place, Mud flats' })).toBeVisible();
  });

  await test.step('set a reminder', async () => {
    await setReminder(page, /^Minor period.*3:\d\d/);
    await expect(page.getByRole('dialog').getByText(/Reminder/)).toBeVisible();
    await clickButton(page, 'Close');
  });

  await test.step('save a second spot from a pin', async () => {
    await openTab(page, 'Spots');
    await clickButton(page, 'Add spot');
    await enterName(page, 'Walleye reef');
    await page.getByRole('radio', { name: 'Fishing' }).click();
    await openPicker(page);
    await getPicker(page).getByRole('button', { name: 'Pin the center' }).click();
    await clickButton(page, 'Use this pin');
    await clickButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^Walleye reef/ })).toContainText(/46\.2\d*° N/);
  });

  await test.step('reach the spot limit and keep the draft', async () => {
    await clickButton(page, 'Add spot');
    await enterName(page, 'North bay');
    await enterCoordinates(page, { lat: 46.35, lon: -93.6 });
    await clickButton(page, 'Save');
    await expect(getVisibleText(page, 'load prices')).toBeVisible();
    await clickButton(page, 'Close');
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('North bay');
    await clickButton(page, 'Back');
    await clickButton(page, 'Discard');
    await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(2);
  });

  await test.step('open tomorrow, but not the Calendar', async () => {
    await openTab(page, 'Today');
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await expect(getVisibleText(page, /Nov(ember)? 13/)).toBeVisible();
    await openTab(page, 'Calendar');
    await expect(getVisibleText(page, 'load prices')).toBeVisible();
  });
});

test('a hunter buys Pro and plans November at stands in two zones', async ({ page, openApp }) => {
  await openApp({ now: '2027-10-20T19:30:00-05:00' });

  await test.step('buy Pro from the Calendar', async () => {
    await clickButton(page, 'Use current location');
    await openTab(page, 'Calendar');
    await clickButton(page, /^Buy ·/);
    await expect(page.getByRole('button', { name: /^October 2027/ })).toBeVisible();
  });

  await test.step('save two stands with shooting hours', async () => {
    await openTab(page, 'Spots');
    await clickButton(page, 'Add a spot');
    await enterStand(page, OAK_RIDGE_STAND);
    await clickButton(page, 'Save');
    await clickButton(page, 'Add spot');
    await enterStand(page, ELK_MEADOW_STAND);
    await clickButton(page, 'Use Denver time');
    await clickButton(page, 'Save');
    await clickButton(page, /^Elk Meadow/);
    await expect(getVisibleText(page, /shooting hours/i)).toBeVisible();
  });

  await test.step('open November', async () => {
    await openTab(page, 'Calendar');
    await clickButton(page, 'Next month');
    await expect(page.getByRole('button', { name: /^Saturday, November 13,/ })).toBeInViewport();
  });

  await test.step('rank the weekends of November', async () => {
    await page.getByRole('radio', { name: 'Season' }).click();
    await clickButton(page, /^Season dates/);
    await clickButton(page, /^First day/);
    await clickButton(page, 'Next month');
    await clickButton(page, /^Monday, November 1,/);
    await clickButton(page, /^Last day/);
    await clickButton(page, 'Previous month');
    await clickButton(page, /^Tuesday, November 30,/);
    await clickButton(page, 'Done');
    await expect(page.getByRole('button', { name: /^Fri, Nov 26/ })).toBeVisible();
    await page.getByRole('radio', { name: 'Weekends' }).click();
    await expect(page.getByRole('button', { name: /^Sat, Nov 13/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Fri, Nov 26/ })).toHaveCount(0);
  });

  await test.step('open a ranked day', async () => {
    await clickButton(page, /^Sat, Nov 13/);
    await expect(getVisibleText(page, 'Denver time')).toBeVisible();
    await expect(getVisibleText(page, /shooting hours/i)).toBeVisible();
  });

  await test.step('compare both stands on that day', async () => {
    await clickButton(page, 'Compare this day');
    await clickButton(page, /^Place B/);
    await page.getByRole('radio', { name: /^Oak Ridge/ }).click();
    await clickButton(page, /^Date B/);
    await clickButton(page, /^Saturday, November 13,/);
    await expect(page.getByRole('button', { name: /^Date A.*Nov 13, Denver/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Date B.*Nov 13, Chicago/ })).toBeVisible();
  });
});

test('a lifetime owner restores Pro and imports spots on a new phone', async ({
  page,
  openApp,
}) => {
  const gpxText = await test.step('export the spots from the old phone', async () => {
    const spots = [
      MILLE_LACS,
      createTestSpot('oak-ridge', OAK_RIDGE_STAND),
      createTestSpot('elk-meadow', {
        ...ELK_MEADOW_STAND,
        timeZone: 'America/Denver',
        shootingHours: { startOffsetMinutes: -30, endOffsetMinutes: 30 },
      }),
    ];
    await openApp({
      settings: { activePlace: DEFAULT_PLACE },
      entitlement: LIFETIME_ENTITLEMENT,
      storageEntries: createSpotEntries(spots),
      fakes: { restore: 'lifetime' },
    });
    return exportSpots(page);
  });

  await test.step('launch with empty storage', async () => {
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await expect(page.getByText('Your location stays on this phone.')).toBeVisible();
  });

  await test.step('restore the purchase', async () => {
    await clickButton(page, 'Restore Pro');
    await expect(page.getByText('Moonwake Pro is restored')).toBeVisible();
  });

  await test.step('import more spots than the free limit', async () => {
    await clickButton(page, 'Import spots');
    await chooseFile(page, gpxText);
    await clickButton(page, 'Add 3 spots');
    await openTab(page, 'Spots');
    await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(3);
  });

  await test.step('use an imported spot with its zone and shooting hours', async () => {
    await clickButton(page, /^Elk Meadow/);
    await expect(getVisibleText(page, 'Denver time')).toBeVisible();
    await expect(getVisibleText(page, /shooting hours/i)).toBeVisible();
    await expect(page.getByTestId('banner-ad')).toHaveCount(0);
  });
});
