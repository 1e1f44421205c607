import type { Page } from '@playwright/test';

import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';

const settings = { activePlace: DEFAULT_PLACE };

async function getVerticalBounds(page: Page, selector: string) {
  return page.locator(selector).evaluate((element) => {
    const { top, bottom } = element.getBoundingClientRect();
    return { top, bottom };
  });
}

/** Returns the forecast's scroll view: the element before the banner. */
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

test('the banner sits above the tab bar on a small screen', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 693 });
  await openApp({ settings });

  const banner = await getVerticalBounds(page, '[data-testid="banner-ad"]');
  const tabBar = await getVerticalBounds(page, '[role="tablist"]');

  expect(banner.bottom).toBeLessThan(tabBar.top);
});

test('the banner follows the network state', async ({ page, context, openApp }) => {
  await openApp({ settings });
  await expect(page.getByTestId('banner-ad')).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByTestId('banner-ad-slot')).toHaveCount(0);
});
