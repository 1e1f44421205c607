import { expect, test } from '../support/fixtures';
import {
  clickButton,
  OAK_RIDGE_LAUNCH,
  openReminderList,
  setReminder,
} from '../support/reminder-actions';

test('a reminder set on Today is canceled from Settings', async ({ page, openApp }) => {
  await openApp(OAK_RIDGE_LAUNCH);
  await setReminder(page);
  await clickButton(page, 'Close');
  await openReminderList(page);
  await clickButton(page, /^Cancel reminder for Fri, Nov 12/);

  await expect(page.getByText('No upcoming reminders')).toBeVisible();
});
