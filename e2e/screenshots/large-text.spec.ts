import { saveScreenshot } from '../support/capture-state';
import { test } from '../support/fixtures';
import { emulateFontScale } from '../support/font-scale';
import { measureScrollOverflow } from '../support/layout-checks';
import { MAIN_VIEWS, openMainView } from '../support/main-views';

const MAX_OVERFLOW_HEIGHT = 2000;

for (const [name, view] of Object.entries(MAIN_VIEWS)) {
  test(`large-text-${name}`, async ({ page, openApp, viewport }) => {
    await emulateFontScale(page, 2);
    await openMainView(page, openApp, view);
    await saveScreenshot(page, `large-text-${name}`);

    // A second image, in a taller window, shows the content that scrolls.
    const overflowHeight = Math.min(await measureScrollOverflow(page), MAX_OVERFLOW_HEIGHT);
    if (overflowHeight === 0 || !viewport) return;
    await page.setViewportSize({ ...viewport, height: viewport.height + overflowHeight });
    await saveScreenshot(page, `large-text-${name}-full`);
  });
}
