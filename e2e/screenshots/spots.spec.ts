import type { Page } from '@playwright/test';

import { createSpotPlace } from '@/domain/location/resolve-place';
import { getSpotKey } from '@/stores/spot-records';
import {
  createSpotEntries,
  createTestSpot,
  createTestSpots,
  MILLE_LACS,
  OAK_RIDGE,
} from '@/tests/support/spot-fixtures';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { captureState } from '../support/capture-state';
import { expect, type OpenApp } from '../support/fixtures';
import { swipeHorizontally } from '../support/swipe';

type LaunchOptions = Parameters<OpenApp>[0];

const LONG_NAME_SPOT = createTestSpot('long-name', {
  name: 'Grandpa Walter’s northwest walleye humps',
  kind: 'fishing',
  lat: 47.12345,
  lon: -94.54321,
});
const SPOTS = [
  OAK_RIDGE,
  MILLE_LACS,
  createTestSpot('lake-fork', { name: 'Lake Fork', kind: 'fishing', lat: 32.81, lon: -95.54 }),
  createTestSpot('flooded-timber', { name: 'Flooded timber', lat: 34.3, lon: -91.6 }),
];

const NO_SPOTS = { settings: { activePlace: DEFAULT_PLACE } };
const SHORT_LIST = {
  settings: { activePlace: createSpotPlace(OAK_RIDGE) },
  storageEntries: createSpotEntries(SPOTS),
};
const LONG_LIST = { ...NO_SPOTS, storageEntries: createSpotEntries(createTestSpots(40)) };
const LONG_NAME = {
  settings: { activePlace: createSpotPlace(LONG_NAME_SPOT) },
  storageEntries: createSpotEntries([...SPOTS, LONG_NAME_SPOT]),
};
const READ_FAILURE = { ...SHORT_LIST, fakes: { failReads: 'spot' } };

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

function captureSpotsTab(name: string, options: LaunchOptions, act: (page: Page) => Promise<void>) {
  captureState(name, async ({ page, openApp }) => {
    await openApp(options);
    await page.getByRole('tab', { name: 'Spots' }).click();
    await act(page);
  });
}

function capturePicker(name: string, options: LaunchOptions, act?: (page: Page) => Promise<void>) {
  captureState(name, async ({ page, openApp }) => {
    await openApp(options);
    await pressButton(page, /^Change place/);
    await expect(page.getByText('Choose a place')).toBeVisible();
    await act?.(page);
  });
}

async function expectRatings(page: Page) {
  await expect(page.getByRole('button', { name: /stars today$/ }).first()).toBeVisible();
}

async function openEditForm(page: Page) {
  await pressButton(page, 'Options for Mille Lacs');
  await pressButton(page, 'Edit');
  await expect(page.getByText('Edit spot')).toBeVisible();
}

captureSpotsTab('spots-list', SHORT_LIST, expectRatings);
captureSpotsTab('spots-long-name', LONG_NAME, expectRatings);
captureSpotsTab('spots-form-edit', SHORT_LIST, openEditForm);

captureSpotsTab('spots-swiped', SHORT_LIST, async (page) => {
  await expectRatings(page);
  await swipeHorizontally(page.getByRole('button', { name: /^Mille Lacs/ }), -110);
  await expect(page.getByRole('button', { name: 'Delete Mille Lacs' })).toBeVisible();
});

captureSpotsTab('spots-filter', LONG_LIST, async (page) => {
  await page.getByLabel('Filter by name').fill('etang');
  await expect(page.getByText('Étang Noir 4', { exact: true })).toBeVisible();
});

captureSpotsTab('spots-no-match', LONG_LIST, async (page) => {
  await page.getByLabel('Filter by name').fill('walleye');
  await expect(page.getByText('No spot by that name')).toBeVisible();
});

captureSpotsTab('spots-empty', NO_SPOTS, async (page) => {
  await expect(page.getByText('No spots yet – add your first')).toBeVisible();
});

captureSpotsTab('spots-read-failure', READ_FAILURE, async (page) => {
  await expect(page.getByText("Couldn't open your spots")).toBeVisible();
});

captureSpotsTab(
  'spots-unreadable',
  { ...SHORT_LIST, storageEntries: { ...createSpotEntries(SPOTS), [getSpotKey('corrupt')]: '{' } },
  expectRatings,
);

captureSpotsTab('spots-actions', LONG_NAME, async (page) => {
  await pressButton(page, /^Options for Grandpa/);
  await expect(page.getByText('Show on Today')).toBeVisible();
});

captureSpotsTab('spots-delete', LONG_NAME, async (page) => {
  await pressButton(page, /^Options for Grandpa/);
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this spot?')).toBeVisible();
});

captureSpotsTab('spots-form-new', NO_SPOTS, async (page) => {
  await pressButton(page, 'Add a spot');
  await expect(page.getByText('New spot')).toBeVisible();
});

captureSpotsTab('spots-form-errors', NO_SPOTS, async (page) => {
  await pressButton(page, 'Add a spot');
  await page.getByLabel('Name', { exact: true }).fill(`${LONG_NAME_SPOT.name} by the bay`);
  await page.getByLabel('Latitude', { exact: true }).fill('95');
  await expect(page.getByText(/^Keep the name/)).toBeVisible();
});

captureSpotsTab('spots-form-discard', SHORT_LIST, async (page) => {
  await openEditForm(page);
  await page.getByLabel('Name', { exact: true }).fill('Mille Lacs north');
  await pressButton(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

captureSpotsTab(
  'spots-form-write-failure',
  { ...SHORT_LIST, fakes: { failWrites: 'spot' } },
  async (page) => {
    await openEditForm(page);
    await pressButton(page, 'Save');
    await expect(page.getByText("Couldn't save this spot")).toBeVisible();
  },
);

capturePicker('spots-picker', { ...SHORT_LIST, ...NO_SPOTS });
capturePicker('spots-picker-long-name', LONG_NAME);
capturePicker('spots-picker-long-list', LONG_LIST);
capturePicker('spots-picker-read-failure', READ_FAILURE);
capturePicker('spots-picker-filter', LONG_LIST, async (page) => {
  await page.getByLabel('Filter spots by name').fill('oak 1');
  await expect(page.getByText('Oak Ridge 11')).toBeVisible();
});
