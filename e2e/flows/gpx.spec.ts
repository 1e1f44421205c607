import { readFile } from 'node:fs/promises';

import { createGpx, createWpt } from '@/tests/support/gpx-fixtures';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';
import { chooseFile, openTransferSheet } from '../support/gpx-actions';

test('an imported waypoint survives a restart and is exported', async ({ page, openApp }) => {
  await openApp({ settings: { activePlace: DEFAULT_PLACE } });
  await page.getByRole('tab', { name: 'Spots' }).click();
  await page.getByRole('button', { name: 'Import from GPX' }).click();
  await chooseFile(page, createGpx(createWpt('Étang &amp; dam')));
  await page.getByRole('button', { name: 'Add 1 spot' }).click();
  await expect(page.getByText('1 spot added')).toBeVisible();

  await page.reload();
  await openTransferSheet(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export spots/ }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '<name>Étang &amp; dam</name>',
  );
});
