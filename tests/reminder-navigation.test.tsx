import { screen } from '@testing-library/react-native';

import { FakeNotifications } from '@/dev/fake-notifications';

import { LIFETIME_ENTITLEMENT } from './support/entitlement-fixtures';
import {
  enterText,
  performAction,
  pressButton,
  returnAppToForeground,
} from './support/interactions';
import {
  LATER_REMINDER,
  REMINDERS,
  TODAY_REMINDER,
  TOMORROW_REMINDER,
} from './support/reminder-fixtures';
import {
  openMidnightPeriod,
  openMilleLacsForm,
  openReminderList,
  renderAppWithReminders,
} from './support/reminder-interactions';
import { relaunchApp, renderApp } from './support/render-app';

/** Only the Day screen has this button. */
const DAY_SCREEN_TEXT = 'Compare this day';

function getListedDates() {
  return screen.queryAllByText(/ · (Major|Minor)$/).map(({ props }) => props.children.slice(0, 11));
}

describe('the list', () => {
  async function openList(reminders = REMINDERS) {
    const services = await renderAppWithReminders(reminders);
    await openReminderList();
    return services;
  }

  test('has an empty state', async () => {
    await openList([]);

    expect(screen.getByText('No upcoming reminders')).toBeOnTheScreen();
  });

  test('is in chronological order', async () => {
    await openList();

    expect(getListedDates()).toEqual(['Fri, Nov 12', 'Sat, Nov 13', 'Sat, Nov 20']);
  });

  test('omits a reminder whose time has passed', async () => {
    await openList();
    await returnAppToForeground({ now: '2027-11-12T21:35:00-06:00' });

    expect(getListedDates()).toEqual(['Sat, Nov 13', 'Sat, Nov 20']);
  });

  test('omits an entry with invalid data', async () => {
    await openList([TODAY_REMINDER, { ...TOMORROW_REMINDER, place: JSON.parse('{"lat":95}') }]);

    expect(getListedDates()).toEqual(['Fri, Nov 12']);
  });

  test('cancels one reminder', async () => {
    await openList();
    await pressButton(/^Cancel reminder for Sat, Nov 13/);

    expect(getListedDates()).toEqual(['Fri, Nov 12', 'Sat, Nov 20']);
  });

  test("opens a reminder's day", async () => {
    await openList();
    await pressButton(/^Sat, Nov 13/);

    expect(screen.getByText(DAY_SCREEN_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/^Sat(urday)?, Nov(ember)? 13 ·/)).toBeOnTheScreen();
  });

  test('shows a cancellation that was made on the Day screen', async () => {
    await openList();
    await pressButton(/^Fri, Nov 12/);
    await openMidnightPeriod();
    await pressButton('Cancel reminder');
    await pressButton('Close');
    await pressButton('Back');

    expect(getListedDates()).toEqual(['Sat, Nov 13', 'Sat, Nov 20']);
  });

  async function openListWithFailedRead() {
    const { notifications } = await renderAppWithReminders(REMINDERS);
    notifications.failingOperation = 'list';
    await openReminderList();
    return notifications;
  }

  test('reports a failed read', async () => {
    await openListWithFailedRead();
    expect(screen.getByText("Couldn't load your reminders")).toBeOnTheScreen();
  });

  test('retries a failed read', async () => {
    const notifications = await openListWithFailedRead();
    notifications.failingOperation = null;
    await pressButton('Try again');
    expect(getListedDates()).toHaveLength(3);
  });

  test('warns when permission is revoked', async () => {
    const { notifications } = await openList();
    notifications.permission = 'blocked';
    await returnAppToForeground();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  function createTappedNotifications() {
    const notifications = new FakeNotifications();
    notifications.simulateTap(TOMORROW_REMINDER);
    return notifications;
  }

  test('opens its place and date', async () => {
    const { notifications } = await renderAppWithReminders([], {
      entitlement: LIFETIME_ENTITLEMENT,
    });
    await performAction(() => notifications.simulateTap(LATER_REMINDER));

    expect(screen.getByText('Mille Lacs')).toBeOnTheScreen();
    expect(screen.getByText(/^Sat(urday)?, Nov(ember)? 20 ·/)).toBeOnTheScreen();
  });

  test('is subject to the free date limit', async () => {
    const { notifications } = await renderAppWithReminders();
    await performAction(() => notifications.simulateTap(LATER_REMINDER));

    expect(screen.getByText('This day needs Pro')).toBeOnTheScreen();
  });

  test('opens the day on a cold start', async () => {
    await renderAppWithReminders([], { services: { notifications: createTappedNotifications() } });
    expect(screen.getByText(DAY_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('is not handled again on the next launch', async () => {
    const services = await renderAppWithReminders([], {
      services: { notifications: createTappedNotifications() },
    });
    await relaunchApp(services);
    expect(screen.queryByText(DAY_SCREEN_TEXT)).toBeNull();
  });

  test('closes an open sheet', async () => {
    const { notifications } = await renderAppWithReminders();
    await openMidnightPeriod();
    await performAction(() => notifications.simulateTap(TOMORROW_REMINDER));

    expect(screen.queryByText('Remind me')).toBeNull();
    expect(screen.getByText(DAY_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('keeps an unsaved form below the day', async () => {
    const { notifications } = await openMilleLacsForm();
    await enterText('Name', 'North shore');
    await performAction(() => notifications.simulateTap(TODAY_REMINDER));
    expect(screen.getByText(DAY_SCREEN_TEXT)).toBeOnTheScreen();
    await pressButton('Back');

    expect(screen.getByDisplayValue('North shore')).toBeOnTheScreen();
  });

  test('asks before it closes an unsaved form that has an open sheet', async () => {
    const { notifications } = await openMilleLacsForm();
    await enterText('Name', 'North shore');
    await pressButton(/^Time zone/);
    await performAction(() => notifications.simulateTap(TODAY_REMINDER));
    await pressButton('Discard');

    expect(screen.getByText(DAY_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('on the welcome screen is deferred until a place is chosen', async () => {
    await renderApp({ services: { notifications: createTappedNotifications() } });
    await pressButton('Use current location');

    expect(screen.getByText(DAY_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('with invalid data is ignored', async () => {
    const { notifications } = await renderAppWithReminders();
    await performAction(() => notifications.simulateTap({ date: 'tomorrow' }));

    expect(screen.getByLabelText('Change place, Oak Ridge stand')).toBeOnTheScreen();
  });
});
