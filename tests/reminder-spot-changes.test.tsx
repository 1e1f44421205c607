import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from './support/interactions';
import { LATER_REMINDER, TODAY_REMINDER } from './support/reminder-fixtures';
import { openMilleLacsForm } from './support/reminder-interactions';

describe('a spot change', () => {
  test('the delete dialog counts the reminders', async () => {
    await openMilleLacsForm();
    await pressButton('Delete spot');

    expect(screen.getByText(/and 2 reminders will be canceled/)).toBeOnTheScreen();
  });

  test("a deletion cancels only that spot's reminders", async () => {
    const { notifications } = await openMilleLacsForm();
    await pressButton('Delete spot');
    await pressButton('Delete');

    expect([...notifications.pending.keys()]).toEqual([TODAY_REMINDER.id]);
    expect(screen.getByText('Spot deleted. 2 reminders canceled.')).toBeOnTheScreen();
  });

  test('a move cancels the reminders', async () => {
    const { notifications } = await openMilleLacsForm();
    await enterText('Latitude', '46.5');
    await pressButton('Save');

    expect([...notifications.pending.keys()]).toEqual([TODAY_REMINDER.id]);
    expect(screen.getByText('Spot saved. 2 reminders canceled.')).toBeOnTheScreen();
  });

  test('a rename updates the text', async () => {
    const { notifications } = await openMilleLacsForm();
    await enterText('Name', 'North shore');
    await pressButton('Save');

    expect(notifications.pending.get(LATER_REMINDER.id)?.title).toMatch(/ at North shore$/);
    expect(screen.getByText('Spot saved')).toBeOnTheScreen();
  });

  test('a rename cancels the reminders whose text cannot be updated', async () => {
    const { notifications } = await openMilleLacsForm();
    notifications.failingOperation = 'schedule';
    await enterText('Name', 'North shore');
    await pressButton('Save');

    expect(screen.getByText('Spot saved. 2 reminders canceled.')).toBeOnTheScreen();
  });

  test('a failed save keeps the reminders', async () => {
    const { notifications, storage } = await openMilleLacsForm();
    storage.shouldFailWrites = true;
    await enterText('Latitude', '46.5');
    await pressButton('Save');

    expect(notifications.pending.size).toBe(3);
  });

  test('a failed cancellation is reported', async () => {
    const { notifications } = await openMilleLacsForm();
    notifications.failingOperation = 'cancel';
    await enterText('Latitude', '46.5');
    await pressButton('Save');

    expect(screen.getByText(/^Spot saved. Its reminders couldn't be updated/)).toBeOnTheScreen();
  });
});
