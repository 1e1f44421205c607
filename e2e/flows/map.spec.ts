import type { Page } from '@playwright/test';

import { MILLE_LACS } from '@/tests/support/spot-fixtures';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';
import {
  enterCoordinates,
  getPicker,
  getPreview,
  openNewSpotForm,
  openPicker,
} from '../support/map-actions';

const settings = { activePlace: DEFAULT_PLACE };

async function getMapCenter(page: Page) {
  const bounds = await getPicker(page).getByRole('img', { name: 'Map' }).boundingBox();
  if (!bounds) throw new Error('The map has no bounding box.');
  return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
}

async function dragMap(page: Page, offset: { x: number; y: number }) {
  const { x, y } = await getMapCenter(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offset.x, y + offset.y, { steps: 30 });
  await page.mouse.up();
}

/** Waits for the picker's pin and returns the position of its tip. */
async function getPinTip(page: Page) {
  const bounds = await getPicker(page).getByTestId('map-pin').boundingBox();
  if (!bounds) throw new Error('The pin has no bounding box.');
  return { x: Math.round(bounds.x + bounds.width / 2), y: Math.round(bounds.y + bounds.height) };
}

test('a pin dropped on Mille Lacs is saved as a spot', async ({ page, openApp }) => {
  await openApp({ settings });
  await openNewSpotForm(page);
  await page.getByLabel('Name', { exact: true }).fill('Walleye reef');
  await openPicker(page);
  await dragMap(page, { x: 110, y: 260 });
  await expect(
    getPicker(page)
      .getByText(/^Mille Lacs( Lake)?$/)
      .last(),
  ).toBeInViewport();
  const label = await getPicker(page)
    .getByText(/^Mille Lacs( Lake)?$/)
    .last()
    .boundingBox();
  if (!label) throw new Error('The label has no bounding box.');
  await page.mouse.click(label.x + label.width / 2, label.y + label.height / 2);
  await page.getByRole('button', { name: 'Use this pin' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.reload();
  await page.getByRole('tab', { name: 'Spots' }).click();

  await expect(page.getByRole('button', { name: /^Walleye reef/ })).toContainText(
    /46\.2\d*° N, 93\.6\d*° W/,
  );
});

test('a double tap zooms about the tapped point', async ({ page, openApp }) => {
  await openApp({ settings });
  await openNewSpotForm(page);
  await enterCoordinates(page, MILLE_LACS);
  await openPicker(page);
  const { x, y } = await getPinTip(page);
  await page.mouse.dblclick(x + 50, y + 40);

  await expect.poll(() => getPinTip(page)).toEqual({ x: x - 50, y: y - 40 });
});

test('a pinch zooms about its focal point', async ({ page, openApp }) => {
  await openApp({ settings });
  await openNewSpotForm(page);
  await enterCoordinates(page, MILLE_LACS);
  await openPicker(page);
  const { x, y } = await getPinTip(page);
  const session = await page.context().newCDPSession(page);
  for (let radius = 20; radius <= 120; radius += 2) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: x + offset, y: y + 40 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(getPicker(page).getByTestId('map-canvas-zoom-10')).toBeAttached();
  expect((await getPinTip(page)).y).toBeLessThan(y - 60);
});

test('the map continues across the date line', async ({ page, openApp }) => {
  await openApp({ settings });
  await openNewSpotForm(page);
  await enterCoordinates(page, { lat: -16.8, lon: 179.9 });
  await openPicker(page);
  await dragMap(page, { x: -120, y: 0 });
  await page.getByRole('button', { name: 'Pin the center' }).click();

  await expect(getPicker(page).getByText(/° S, 179\.\d+° W$/)).toBeVisible();
});

test('no archive is requested before the form opens', async ({ page, openApp }) => {
  const archiveUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('.tiles')) archiveUrls.push(request.url());
  });
  await openApp({ settings });
  await page.getByRole('tab', { name: 'Spots' }).click();
  await expect(page.getByRole('button', { name: 'Add a spot' })).toBeVisible();
  expect(archiveUrls).toEqual([]);
  await page.getByRole('button', { name: 'Add a spot' }).click();

  await expect.poll(() => archiveUrls).not.toEqual([]);
});

test('a corrupt archive hides the map, and typed coordinates save', async ({ page, openApp }) => {
  await page.route('**/*.tiles', async (route) => {
    const body = await (await route.fetch()).body();
    await route.fulfill({ body: body.subarray(0, -1) });
  });
  await openApp({ settings });
  await openNewSpotForm(page);
  await page.getByLabel('Name', { exact: true }).fill('Walleye reef');
  await expect(getPreview(page)).toBeHidden();
  await enterCoordinates(page, MILLE_LACS);
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('46.24° N, 93.65° W')).toBeVisible();
});
