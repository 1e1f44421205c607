import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { darkTheme } from '@/styles/themes';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';
import { emulateFontScale } from '../support/font-scale';
import { findBrokenWords, findSmallTargets, hasBackgroundColor } from '../support/layout-checks';
import { MAIN_VIEWS, openMainView } from '../support/main-views';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.use({ viewport: { width: 320, height: 693 } });

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    // Keyboard scrolling concerns a browser only: a screen reader on a phone scrolls by itself.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const [name, view] of Object.entries(MAIN_VIEWS)) {
  test(`${name} passes the accessibility audit`, async ({ page, openApp }) => {
    await openMainView(page, openApp, view);

    expect.soft(await findSmallTargets(page), 'small targets').toEqual([]);
    expect.soft(await findViolations(page), 'violations in the light theme').toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => hasBackgroundColor(page, darkTheme.colors.background)).toBe(true);
    expect.soft(await findViolations(page), 'violations in the dark theme').toEqual([]);
  });

  test(`${name} breaks no word at 200% text`, async ({ page, openApp }) => {
    await emulateFontScale(page, 2);
    await openMainView(page, openApp, view);

    expect(await findBrokenWords(page)).toEqual([]);
  });
}

test('focus moves to the title of a sheet that opens', async ({ page, openApp }) => {
  await openApp({ settings: { activePlace: DEFAULT_PLACE } });

  await page.getByRole('button', { name: /^Change place/ }).click();

  await expect(page.getByRole('heading', { name: 'Choose a place' })).toBeFocused();
});

test('focus moves to the title of the map picker', async ({ page, openApp }) => {
  await openMainView(page, openApp, MAIN_VIEWS['map-picker']);

  await expect(page.getByRole('heading', { name: 'Drop a pin' })).toBeFocused();
});

test('focus returns to the control that opened a sheet', async ({ page, openApp }) => {
  await openApp({ settings: { activePlace: DEFAULT_PLACE } });
  await page.getByRole('button', { name: /^Change place/ }).click();

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: /^Change place/ })).toBeFocused();
});

test('focus returns to the first control after a dialog replaces a sheet', async ({
  page,
  openApp,
}) => {
  await openMainView(page, openApp, MAIN_VIEWS['spot-deletion']);

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('button', { name: /^Options for Grandpa/ })).toBeFocused();
});
