import { mkdir, writeFile } from 'node:fs/promises';

import { test, type Page } from '@playwright/test';

/** At least one spot must be saved. */
export async function openTransferSheet(page: Page) {
  await page.getByRole('tab', { name: 'Spots' }).click();
  await page.getByRole('button', { name: 'Import or export' }).click();
}

export async function openImport(page: Page) {
  await openTransferSheet(page);
  await page.getByRole('button', { name: /^Import spots/ }).click();
}

/** Passes `text` by path: Playwright decodes a buffer inside the page, which distorts timings. */
export async function chooseFile(page: Page, text: string) {
  const filePath = test.info().outputPath('Waypoints_12-NOV-27.gpx');
  await mkdir(test.info().outputDir, { recursive: true });
  await writeFile(filePath, text);
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles(filePath);
}
