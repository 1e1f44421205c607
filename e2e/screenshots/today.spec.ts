import { DEFAULT_PLACE } from '@/tests/support/stored-settings';
import { UNUSUAL_DAYS } from '@/tests/support/unusual-days';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';

const settings = { activePlace: DEFAULT_PLACE };

captureState('today', async ({ page, openApp }) => {
  await openApp({ settings });
  await expect(page.getByText('Minor in 42 min')).toBeVisible();
});

captureState('tomorrow-24-hour', async ({ page, openApp }) => {
  await openApp({ settings: { ...settings, clock: '24h' } });
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(page.getByText('Best window')).toBeVisible();
});

captureState('today-unknown-zone', async ({ page, openApp }) => {
  await openApp({ settings: { activePlace: { ...DEFAULT_PLACE, timeZone: 'America/New_Zone' } } });
  await expect(page.getByText("Showing your phone's time")).toBeVisible();
});

captureState('period-detail', async ({ page, openApp }) => {
  await openApp({ settings });
  await page.getByTestId('period-button').last().click();
  await expect(page.getByText('Ends Saturday')).toBeVisible();
});

captureState('rating-explanation', async ({ page, openApp }) => {
  await openApp({ settings });
  await page.getByRole('button', { name: 'Why this rating' }).click();
  await expect(page.getByText('Total: 3 of 4')).toBeVisible();
});

for (const [name, options] of Object.entries(UNUSUAL_DAYS)) {
  captureState(`today-${name}`, async ({ page, openApp }) => {
    await openApp(options);
    await expect(page.getByText('First and last light')).toBeAttached();
  });
}
