import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';

test('a free user buys Pro from Compare and gets the chosen date', async ({ page, openApp }) => {
  await openApp({ settings: { activePlace: DEFAULT_PLACE } });
  await page.getByRole('tab', { name: 'Compare' }).click();
  await page.getByRole('button', { name: /^Date B/ }).click();
  await page.getByRole('button', { name: /^Saturday, November 20,/ }).click();
  await page.getByRole('button', { name: /^Buy ·/ }).click();

  await expect(page.getByText('A has 1 daylight major and B has none')).toBeVisible();
});
