import { createSpotPlace } from '@/domain/location/resolve-place';
import { createSpotEntries, createTestSpot } from '@/tests/support/spot-fixtures';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';
import {
  clickButton,
  MIDNIGHT_PERIOD,
  OAK_RIDGE_LAUNCH,
  openReminderList,
  setReminder,
} from '../support/reminder-actions';

const LONG_NAME_SPOT = createTestSpot('long', { name: 'Grandpa Walter’s northwest walleye humps' });

captureState('reminder-available', async ({ page, openApp }) => {
  await openApp(OAK_RIDGE_LAUNCH);
  await clickButton(page, MIDNIGHT_PERIOD);
  await expect(page.getByText('Remind me')).toBeVisible();
});

captureState('reminder-lead-times', async ({ page, openApp }) => {
  await openApp(OAK_RIDGE_LAUNCH);
  await setReminder(page);
  await clickButton(page, 'Change');
  await expect(page.getByText('60 min')).toBeVisible();
});

captureState('reminder-too-soon', async ({ page, openApp }) => {
  await openApp({ ...OAK_RIDGE_LAUNCH, now: '2027-11-12T21:55:00-06:00' });
  await clickButton(page, MIDNIGHT_PERIOD);
  await expect(page.getByText('too soon for a reminder')).toBeVisible();
});

for (const [name, fakes, expectedText] of [
  ['set', {}, 'Reminder set'],
  ['denied', { notifications: 'denied' }, "Notifications aren't allowed"],
  ['blocked', { notifications: 'blocked' }, 'Notifications are off'],
  ['provisional', { notifications: 'provisional' }, 'Reminders arrive quietly'],
  ['limit', { reminderCount: '64' }, 'You have 64 reminders'],
  ['failed', { failNotifications: 'schedule' }, "Couldn't set that reminder"],
] as const) {
  captureState(`reminder-${name}`, async ({ page, openApp }) => {
    await openApp({ ...OAK_RIDGE_LAUNCH, fakes });
    await setReminder(page);
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

captureState('reminder-list', async ({ page, openApp }) => {
  await openApp({
    settings: { activePlace: createSpotPlace(LONG_NAME_SPOT) },
    storageEntries: createSpotEntries([LONG_NAME_SPOT]),
  });
  for (const periodName of [MIDNIGHT_PERIOD, /^Minor period, 3:03/]) {
    await setReminder(page, periodName);
    await clickButton(page, 'Close');
  }
  await openReminderList(page);
  await expect(page.getByText('Fri, Nov 12 · Minor')).toBeVisible();
});

captureState('reminder-unreadable', async ({ page, openApp }) => {
  await openApp({ ...OAK_RIDGE_LAUNCH, fakes: { failNotifications: 'list' } });
  await clickButton(page, MIDNIGHT_PERIOD);
  await expect(page.getByText("Couldn't check your reminders")).toBeVisible();
});

captureState('reminder-list-revoked', async ({ page, openApp }) => {
  await openApp({ ...OAK_RIDGE_LAUNCH, fakes: { notifications: 'blocked', reminderCount: '8' } });
  await openReminderList(page);
  await expect(page.getByText('Notifications are off')).toBeVisible();
});

captureState('reminder-list-empty', async ({ page, openApp }) => {
  await openApp(OAK_RIDGE_LAUNCH);
  await openReminderList(page);
  await expect(page.getByText('No upcoming reminders')).toBeVisible();
});

captureState('reminder-list-failed', async ({ page, openApp }) => {
  await openApp({ ...OAK_RIDGE_LAUNCH, fakes: { failNotifications: 'list' } });
  await openReminderList(page);
  await expect(page.getByText("Couldn't load your reminders")).toBeVisible();
});

captureState('reminder-spot-deletion', async ({ page, openApp }) => {
  await openApp(OAK_RIDGE_LAUNCH);
  await setReminder(page);
  await clickButton(page, 'Close');
  await page.getByRole('tab', { name: 'Spots' }).click();
  await clickButton(page, 'Options for Oak Ridge stand');
  await clickButton(page, 'Delete');
  await expect(page.getByText('1 reminder will be canceled')).toBeVisible();
});
