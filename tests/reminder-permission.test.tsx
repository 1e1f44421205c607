import { screen } from '@testing-library/react-native';

import { pressButton, returnAppToForeground } from './support/interactions';
import { TODAY_REMINDER } from './support/reminder-fixtures';
import { renderPeriodSheet, setReminder } from './support/reminder-interactions';

describe('permission', () => {
  test('is first requested when a lead time is chosen', async () => {
    const { notifications } = await renderPeriodSheet();
    expect(notifications.permissionRequestCount).toBe(0);
    await setReminder(15);

    expect(notifications.permissionRequestCount).toBe(1);
  });

  test.each([
    ['denied', "Notifications aren't allowed"],
    ['blocked', 'Notifications are off'],
  ] as const)('%s schedules nothing and says why', async (permission, expectedTitle) => {
    const { notifications } = await renderPeriodSheet();
    notifications.permission = permission;
    await setReminder(15);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(notifications.pending.size).toBe(0);
  });

  test('blocked offers the system settings', async () => {
    const { notifications, system } = await renderPeriodSheet();
    notifications.permission = 'blocked';
    await setReminder(15);
    await pressButton('Open settings');

    expect(system.openAppSettingsCount).toBe(1);
  });

  test('a grant in the system settings removes the notice', async () => {
    const { notifications } = await renderPeriodSheet();
    notifications.permission = 'blocked';
    await setReminder(15);
    notifications.permission = 'granted';
    await returnAppToForeground();

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('provisional schedules with a notice', async () => {
    const { notifications } = await renderPeriodSheet();
    notifications.permission = 'provisional';
    await setReminder(15);

    expect(screen.getByText('Reminder set')).toBeOnTheScreen();
    expect(screen.getByText('Reminders arrive quietly')).toBeOnTheScreen();
  });

  test('a later revocation is shown beside the reminder', async () => {
    const { notifications } = await renderPeriodSheet([TODAY_REMINDER]);
    notifications.permission = 'blocked';
    await returnAppToForeground();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
