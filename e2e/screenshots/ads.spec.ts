import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';

const settings = { activePlace: DEFAULT_PLACE };

captureState('today-banner-scrolled', async ({ page, openApp }) => {
  await openApp({ settings });
  await expect(page.getByTestId('banner-ad')).toBeVisible();
  await page.getByText('First and last light').evaluate((element) => element.scrollIntoView());
});

captureState('today-banner-failed', async ({ page, openApp }) => {
  await openApp({ settings, fakes: { ads: 'failed' } });
  await expect(page.getByText('Minor in 42 min')).toBeVisible();
});

captureState('launch-read-failure', async ({ page, openApp }) => {
  await openApp({ settings, fakes: { failReads: 'all' } });
  await expect(page.getByRole('button', { name: /Try again|Retry/ })).toBeVisible();
});
