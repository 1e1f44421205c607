import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { saveScreenshot } from '../support/capture-state';
import { expect, test } from '../support/fixtures';

test('error', async ({ page, openApp, pageErrors }) => {
  await openApp({ settings: { activePlace: DEFAULT_PLACE } });
  // Rendering a forecast that is not cached calls this method.
  await page.evaluate(() => {
    Math.asin = () => {
      throw new Error('Simulated render error.');
    };
  });
  await page.clock.fastForward('48:00:00');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await saveScreenshot(page, 'error');

  const unexpectedErrors = pageErrors.splice(0).filter((text) => !text.includes('Simulated'));
  expect(unexpectedErrors).toEqual([]);
});
