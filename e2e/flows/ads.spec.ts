import type { Locator, Page } from '@playwright/test';

import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';

const settings = { activePlace: DEFAULT_PLACE };

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

/** Returns the forecast's scroll view, which is the element before the banner. */
function getScrollView(page: Page) {
  return page.getByTestId('banner-ad-slot').locator('xpath=preceding-sibling::*[1]');
}

test('Today fits the screen with the banner', async ({ page, openApp }) => {
  await openApp({ settings });

  const overflowHeight = await getScrollView(page).evaluate(
    (element) => element.scrollHeight - element.clientHeight,
  );

  expect(overflowHeight).toBe(0);
});

test('the banner is removed when the phone goes offline', async ({ page, context, openApp }) => {
  await openApp({ settings });
  await expect(page.getByTestId('banner-ad')).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByTestId('banner-ad-slot')).toHaveCount(0);
});

test.describe('on a small screen', () => {
  test.use({ viewport: { width: 320, height: 693 } });
  test.beforeEach(({ openApp }) => openApp({ settings }));

  test('the banner ends above the tab bar', async ({ page }) => {
    const banner = await getBounds(page.getByTestId('banner-ad'));
    const tabBar = await getBounds(page.getByRole('tablist'));

    expect(banner.bottom).toBeLessThan(tabBar.top);
  });

  test('the periods are visible above the banner without scrolling', async ({ page }) => {
    await expect(page.getByTestId('banner-ad')).toBeVisible();

    await expect(page.getByTestId('period-button').last()).toBeInViewport({ ratio: 1 });
  });

  test('the last row scrolls clear of the banner', async ({ page }) => {
    await getScrollView(page).evaluate((element) => (element.scrollTop = element.scrollHeight));

    await expect(page.getByText('First and last light')).toBeInViewport({ ratio: 1 });
  });
});
