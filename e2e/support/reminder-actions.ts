import type { Page } from '@playwright/test';

import { createSpotPlace } from '@/domain/location/resolve-place';
import { createSpotEntries, OAK_RIDGE } from '@/tests/support/spot-fixtures';

export const OAK_RIDGE_LAUNCH = {
  settings: { activePlace: createSpotPlace(OAK_RIDGE) },
  storageEntries: createSpotEntries([OAK_RIDGE]),
};
export const MIDNIGHT_PERIOD = /^Major period, Friday .* to Saturday/;

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function setReminder(page: Page, periodName = MIDNIGHT_PERIOD) {
  await clickButton(page, periodName);
  await clickButton(page, 'Remind me');
  await clickButton(page, /^30 minutes before/);
}

export async function openReminderList(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Reminders');
}
