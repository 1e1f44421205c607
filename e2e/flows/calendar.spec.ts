import { LIFETIME_ENTITLEMENT } from '@/tests/support/entitlement-fixtures';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';
import { swipeHorizontally } from '../support/swipe';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ settings: { activePlace: DEFAULT_PLACE }, entitlement: LIFETIME_ENTITLEMENT });
  await page.getByRole('tab', { name: 'Calendar' }).tap();
  await expect(page.getByRole('heading', { name: /^Best days/ })).toBeVisible();
});

for (const [direction, distanceX, expectedDay] of [
  ['left', -150, /^Wednesday, December 1,.*stars/],
  ['right', 150, /^Friday, October 1,.*stars/],
] as const) {
  test(`a swipe to the ${direction} slides in the adjacent month`, async ({ page }) => {
    await swipeHorizontally(page.getByTestId('month-pager'), distanceX);
    await expect(page.getByRole('button', { name: expectedDay })).toBeInViewport({ ratio: 0.99 });
  });
}

test('the title jumps to the last supported month', async ({ page }) => {
  await page.getByRole('button', { name: /change month$/ }).tap();
  await page.getByTestId('year-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await page.getByRole('radio', { name: '2100' }).tap();
  await page.getByRole('button', { name: 'December 2100' }).tap();
  await expect(page.getByRole('button', { name: /^Friday, December 31.*stars/ })).toBeInViewport();
});

test('day cells are 44 dp wide on the narrowest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 693 });
  const cell = page.getByRole('button', { name: /^Friday, November 12, today/ });
  await expect.poll(async () => Math.floor((await cell.boundingBox())?.width ?? 0)).toBe(44);
});
