import { createSpotEntries, createTestSpots, MILLE_LACS } from '@/tests/support/spot-fixtures';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';
import { swipeHorizontally } from '../support/swipe';

const settings = { activePlace: DEFAULT_PLACE };

test('a saved place is still the active spot after a reload', async ({ page, openApp }) => {
  await openApp({ settings });
  await page.getByRole('button', { name: /^Change place/ }).click();
  await page.getByRole('button', { name: 'Save this place' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Back forty');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Spot saved')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Change place, Back forty' })).toBeVisible();
});

test('a swipe reveals Delete, which asks before it deletes', async ({ page, openApp }) => {
  await openApp({ settings, storageEntries: createSpotEntries([MILLE_LACS]) });
  await page.getByRole('tab', { name: 'Spots' }).click();
  await swipeHorizontally(page.getByRole('button', { name: /^Mille Lacs.*today$/ }), -110);
  await page.getByRole('button', { name: 'Delete Mille Lacs' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No spots yet – add your first')).toBeVisible();
});

test('a row gets its rating when it scrolls onto the screen', async ({ page, openApp }) => {
  await openApp({ settings, storageEntries: createSpotEntries(createTestSpots(500)) });
  await page.getByRole('tab', { name: 'Spots' }).click();
  const offScreenRow = page.getByRole('button', { name: /^Bass Point 68,/ });
  await expect(offScreenRow).not.toHaveAccessibleName(/stars today$/);
  await offScreenRow.scrollIntoViewIfNeeded();

  await expect(offScreenRow).toHaveAccessibleName(/stars today$/);
});
