import { screen } from '@testing-library/react-native';

import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder';

import { advanceTime, pressButton, pressByRole } from './support/interactions';
import { createTestReminder, TODAY_REMINDER } from './support/reminder-fixtures';
import {
  openMidnightPeriod,
  openPeriod,
  renderAppWithReminders,
  renderPeriodSheet,
  setReminder,
} from './support/reminder-interactions';
import { relaunchApp } from './support/render-app';
import { createTestSpots, MILLE_LACS } from './support/spot-fixtures';
import { DEFAULT_PLACE } from './support/stored-settings';

function createOtherReminders(count: number) {
  const spots = createTestSpots(count);
  return spots.map(({ id }) => createTestReminder({ ...MILLE_LACS, id }));
}

describe('scheduling', () => {
  test.each([
    [15, '21:50'],
    [30, '21:35'],
    [60, '21:05'],
  ])('a lead time of %i minutes triggers at %s', async (leadMinutes, expectedTime) => {
    const { notifications } = await renderPeriodSheet();
    await setReminder(leadMinutes);

    expect([...notifications.pending.values()]).toMatchObject([
      { triggerAtMs: Date.parse(`2027-11-12T${expectedTime}:00-06:00`) },
    ]);
  });

  test('the text names the spot, the window and the zone', async () => {
    const { notifications } = await renderPeriodSheet();
    await setReminder(15);

    expect([...notifications.pending.values()]).toMatchObject([
      {
        title: 'Major period at Oak Ridge stand',
        body: 'Fri, Nov 12, 10:05\u00A0PM\u00A0– 12:05\u00A0AM (Chicago time)',
      },
    ]);
  });

  test('the text of a manual place has no coordinates', async () => {
    const settings = { activePlace: DEFAULT_PLACE, clock: '24h' } as const;
    const { notifications } = await renderPeriodSheet([], { settings });
    await setReminder(15);

    expect([...notifications.pending.values()]).toMatchObject([
      { title: 'Major period', body: 'Fri, Nov 12, 22:05\u00A0– 00:05 (Chicago time)' },
    ]);
  });

  test('the sheet shows the reminder after a relaunch', async () => {
    const services = await renderPeriodSheet();
    await setReminder(15);
    await relaunchApp(services);
    await openMidnightPeriod();

    expect(screen.getByText('9:50 PM · 15 min before')).toBeOnTheScreen();
  });

  test('another lead time replaces the reminder', async () => {
    const { notifications } = await renderPeriodSheet([TODAY_REMINDER]);
    await setReminder(60);

    expect([...notifications.pending.values()]).toMatchObject([{ data: { leadMinutes: 60 } }]);
  });

  test('a period that crosses midnight has the same reminder on its second day', async () => {
    await renderAppWithReminders([TODAY_REMINDER]);
    await pressByRole('radio', 'Tomorrow');
    await openMidnightPeriod();

    expect(screen.getByText('Reminder set')).toBeOnTheScreen();
  });

  test('the reminder is found in another time mode and clock format', async () => {
    await renderAppWithReminders([TODAY_REMINDER], {
      settings: { timeMode: 'named', namedZone: 'America/Denver', clock: '24h' },
    });
    await openPeriod(/^Major period, 21:05/);

    expect(screen.getByText('20:35 · 30 min before')).toBeOnTheScreen();
  });

  test("another spot's reminder is not shown", async () => {
    await renderPeriodSheet([createTestReminder(MILLE_LACS)]);

    expect(screen.queryByText('Reminder set')).toBeNull();
  });

  test('a failure is shown', async () => {
    const { notifications } = await renderPeriodSheet();
    notifications.failingOperation = 'schedule';
    await setReminder(15);

    expect(screen.getByText("Couldn't set that reminder")).toBeOnTheScreen();
  });

  test('a failed read of the pending list is shown', async () => {
    const { notifications } = await renderAppWithReminders();
    notifications.failingOperation = 'list';
    await openMidnightPeriod();

    expect(screen.getByText("Couldn't check your reminders")).toBeOnTheScreen();
  });

  test('a 65th reminder is refused', async () => {
    const { notifications } = await renderPeriodSheet(createOtherReminders(MAX_REMINDER_COUNT));
    await setReminder(15);

    expect(screen.getByText('You have 64 reminders')).toBeOnTheScreen();
    expect(notifications.pending.size).toBe(64);
  });

  test('a reminder can be changed at the limit', async () => {
    await renderPeriodSheet([TODAY_REMINDER, ...createOtherReminders(MAX_REMINDER_COUNT - 1)]);
    await setReminder(15);

    expect(screen.getByText('9:50 PM · 15 min before')).toBeOnTheScreen();
  });

  test('the foreground handler is set at launch', async () => {
    const { notifications } = await renderAppWithReminders();

    expect(notifications.isForegroundPresentationEnabled).toBe(true);
  });
});

describe('canceling', () => {
  test('removes the notification', async () => {
    const { notifications } = await renderPeriodSheet([TODAY_REMINDER]);
    await pressButton('Cancel reminder');

    expect(notifications.pending.size).toBe(0);
    expect(screen.getByText('Remind me')).toBeOnTheScreen();
  });

  test('a failure is shown and the reminder stays', async () => {
    const { notifications } = await renderPeriodSheet([TODAY_REMINDER]);
    notifications.failingOperation = 'cancel';
    await pressButton('Cancel reminder');

    expect(screen.getByText("Couldn't cancel that reminder. Try again.")).toBeOnTheScreen();
    expect(screen.getByText('Reminder set')).toBeOnTheScreen();
  });
});

describe('lead times', () => {
  test('one that passes while the sheet is open is removed', async () => {
    await renderPeriodSheet([], { now: '2027-11-12T21:04:00-06:00' });
    await pressButton('Remind me');
    expect(screen.getByText('60 min')).toBeOnTheScreen();
    await advanceTime(60_000);

    expect(screen.queryByText('60 min')).toBeNull();
    expect(screen.getByText('30 min')).toBeOnTheScreen();
  });

  test('one that passes during the permission prompt is refused', async () => {
    const { notifications } = await renderPeriodSheet();
    jest.spyOn(notifications, 'requestPermission').mockImplementation(async () => {
      jest.setSystemTime(new Date('2027-11-12T21:06:00-06:00'));
      return 'granted';
    });
    await setReminder(60);

    expect(screen.getByText('That time has just passed')).toBeOnTheScreen();
    expect(notifications.pending.size).toBe(0);
  });

  test('the sheet says so when none is left', async () => {
    await renderPeriodSheet([], { now: '2027-11-12T21:50:00-06:00' });

    expect(screen.getByText('This period starts too soon for a reminder.')).toBeOnTheScreen();
    expect(screen.queryByText('Remind me')).toBeNull();
  });

  test('a period that has started offers only Share', async () => {
    await renderPeriodSheet([], { now: '2027-11-12T22:05:00-06:00' });

    expect(screen.getByText('Share')).toBeOnTheScreen();
    expect(screen.queryByText(/remind/i)).toBeNull();
  });
});
