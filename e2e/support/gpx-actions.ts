import type { Page } from '@playwright/test';

/** Opens the import screen from any tab. At least one spot must be saved. */
export async function openImport(page: Page) {
  await openTransferSheet(page);
  await page.getByRole('button', { name: /^Import spots/ }).click();
}

export async function openTransferSheet(page: Page) {
  await page.getByRole('tab', { name: 'Spots' }).click();
  await page.getByRole('button', { name: 'Import or export' }).click();
}

export async function chooseFile(page: Page, text: string, name = 'Waypoints_12-NOV-27.gpx') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/gpx+xml', buffer: Buffer.from(text) });
}
