import { expect, test } from '../support/fixtures';

test('coordinates entered on first launch lead to Today and persist across a reload', async ({
  page,
  openApp,
}) => {
  const sunriseTime = page.getByText('7:05 AM', { exact: true });
  await openApp({ geolocation: 'denied' });

  await page.getByRole('button', { name: 'Enter coordinates' }).tap();
  await page.getByRole('textbox', { name: 'Latitude' }).fill('45.0');
  await page.getByRole('textbox', { name: 'Longitude' }).fill('-93.0');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(sunriseTime).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: '45° N, 93° W' })).toBeVisible();
  await expect(sunriseTime).toBeVisible();
});
