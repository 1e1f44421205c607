import { expect, type Page } from '@playwright/test';

export function getPicker(page: Page) {
  return page.getByRole('dialog', { name: 'Drop a pin' });
}

export function getPreview(page: Page) {
  return page.getByRole('button', { name: /^Map\. Tap to/ });
}

export async function openNewSpotForm(page: Page) {
  await page.getByRole('tab', { name: 'Spots' }).click();
  await page.getByRole('button', { name: 'Add a spot' }).click();
}

export async function enterCoordinates(page: Page, { lat, lon }: { lat: number; lon: number }) {
  await page.getByLabel('Latitude', { exact: true }).fill(String(lat));
  await page.getByLabel('Longitude', { exact: true }).fill(String(lon));
  await page.getByLabel('Longitude', { exact: true }).blur();
}

export async function openPicker(page: Page) {
  await getPreview(page).click();
  await expect(getPicker(page).getByTestId(/^map-canvas/)).toBeAttached();
}

/** Presses a zoom button `zoomDelta` times, waiting for each redraw. */
export async function changeZoom(page: Page, zoomDelta: number) {
  const canvas = getPicker(page).getByTestId(/^map-canvas/);
  for (let step = 0; step < Math.abs(zoomDelta); step += 1) {
    const previousTestId = await canvas.getAttribute('data-testid');
    await page.getByRole('button', { name: zoomDelta > 0 ? 'Zoom in' : 'Zoom out' }).click();
    await expect(canvas).not.toHaveAttribute('data-testid', String(previousTestId));
  }
}
