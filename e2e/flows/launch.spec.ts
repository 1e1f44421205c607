import { expect, test } from '../support/fixtures';

test('a first launch leads from the current location to the forecast', async ({
  page,
  openApp,
}) => {
  await openApp();

  await page.getByRole('button', { name: 'Use current location' }).tap();

  await expect(page.getByText('7:05 AM', { exact: true })).toBeVisible();
});

test('the chosen location survives a reload', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Use current location' }).tap();
  await expect(page.getByText('7:05 AM', { exact: true })).toBeVisible();

  await page.reload();

  await expect(page.getByText('7:05 AM', { exact: true })).toBeVisible();
});
