import type { Locator, Page } from '@playwright/test';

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

async function getCenter(locator: Locator) {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error('locator has no bounding box.');
  return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
}

async function dragMap(page: Page, offset: { x: number; y: number }) {
  const { x, y } = await getCenter(getPicker(page).getByRole('img', { name: 'Map' }));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offset.x, y + offset.y, { steps: 30 });
  await page.mouse.up();
}

/** Waits for the picker's pin and returns the position of its tip. */
async function getPinTip(page: Page) {
  const bounds = await getPicker(page).getByTestId('map-pin').boundingBox();
  if (!bounds) throw new Error('The pin has no bounding box.');
  return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height };
}

test('a pin dropped on Mille Lacs is saved as a spot', async ({ page, openApp }) => {
  await openApp({ settings });
  await openNewSpotForm(page);
  await page.getByLabel('Name', { exact: true }).fill('Walleye reef');
  await openPicker(page);
  await dragMap(page, { x: 110, y: 260 });
  const lakeName = getPicker(page)
    .getByText(/^Mille Lacs( Lake)?$/)
    .last();
  await expect(lakeName).toBeInViewport();
  const { x, y } = await getCenter(lakeName);
  await page.mouse.click(x, y);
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
  const point = { x: Math.round(x) + 50, y: Math.round(y) + 40 };
  await page.mouse.dblclick(point.x, point.y);

  // One zoom level doubles the pin's distance from the tapped point.
  await expect
    .poll(() => getPinTip(page))
    .toEqual({ x: expect.closeTo(2 * x - point.x, 0), y: expect.closeTo(2 * y - point.y, 0) });
});

// tests/map.test.tsx covers the focal point, which gesture-handler reports in window coordinates
// in a browser and in view coordinates on a phone.
test('a pinch zooms in', async ({ page, openApp }) => {
  await openApp({ settings });
  await openNewSpotForm(page);
  await enterCoordinates(page, MILLE_LACS);
  await openPicker(page);
  const { x, y } = await getPinTip(page);
  const session = await page.context().newCDPSession(page);
  for (let radius = 20; radius <= 120; radius += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: x + offset, y: y + 40 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(getPicker(page).getByTestId(/^map-canvas-zoom-(9|10|11)$/)).toBeAttached();
});

test('the redraw after a drag leaves the map in position', async ({ page, openApp }) => {
  await openApp({ settings });
  await openNewSpotForm(page);
  await enterCoordinates(page, MILLE_LACS);
  await openPicker(page);
  const tile = getPicker(page).locator('g[transform]').first();
  const initialTransform = String(await tile.getAttribute('transform'));
  const countyName = getPicker(page).getByText('KANABEC').last();
  const { x, y } = await getPinTip(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 30, y - 30, { steps: 10 });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const draggedCenter = await getCenter(countyName);
  await page.mouse.up();
  await expect(tile).not.toHaveAttribute('transform', initialTransform);

  expect(await getCenter(countyName)).toEqual({
    x: expect.closeTo(draggedCenter.x, 0),
    y: expect.closeTo(draggedCenter.y, 0),
  });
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
