import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { saveScreenshot } from '../support/capture-state';
import { expect, test } from '../support/fixtures';

/** React error 520 wraps the simulated error when it interrupts a concurrent render. */
const EXPECTED_ERROR_PATTERN = /Simulated render error|React error #520/;

test('error', async ({ page, openApp, pageErrors }) => {
  await openApp({ settings: { activePlace: DEFAULT_PLACE } });
  // Rendering a forecast that is not cached calls this method.
  await page.evaluate(() => {
    Math.atan2 = () => {
      throw new Error('Simulated render error.');
    };
  });
  await page.clock.fastForward('48:00:00');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await saveScreenshot(page, 'error');

  const unexpectedErrors = pageErrors
    .splice(0)
    .filter((text) => !EXPECTED_ERROR_PATTERN.test(text));
  expect(unexpectedErrors).toEqual([]);
});
