import { screen } from '@testing-library/react-native';

import { findCachedForecast } from '@/domain/forecast/forecast-cache';

import {
  getRankedDayTitles,
  getRatedDayCells,
  openCalendar,
  openSeason,
  waitForRanking,
} from './support/calendar-interactions';
import { advanceTime, pressButton, pressByRole } from './support/interactions';
import { relaunchApp } from './support/render-app';
import { DEFAULT_PLACE } from './support/stored-settings';

const YEAR_RANGE = { start: '2027-11-12', end: '2028-10-31' };

describe('the default date range', () => {
  beforeEach(async () => {
    await openCalendar();
    await openSeason();
  });

  test('covers three months from today', () => {
    expect(screen.getByText('Nov 12, 2027 – Jan 31, 2028')).toBeOnTheScreen();
  });

  test('opens a small month in the Month view', async () => {
    await pressButton('Open January 2028');
    expect(getRatedDayCells()).toHaveLength(31);
  });

  test('ranks only Saturdays and Sundays with the weekends filter', async () => {
    await pressByRole('radio', 'Weekends');
    const weekdays = new Set(getRankedDayTitles().map((title) => title.slice(0, 3)));
    expect(weekdays).toEqual(new Set(['Sat', 'Sun']));
  });

  test('puts the ranking above the small months', () => {
    const [firstSection] = screen.getAllByText(/^(Best days|November 2027)$/);
    expect(firstSection).toHaveTextContent('Best days');
  });

  test('reveals the ranking in pages', async () => {
    expect(getRankedDayTitles()).toHaveLength(5);
    await pressButton('Show more days');
    expect(getRankedDayTitles()).toHaveLength(15);
  });

  test('opens the Day view of a ranked row', async () => {
    await pressButton(/^Sat, Nov 13/);
    expect(screen.getByText('Compare this day')).toBeOnTheScreen();
  });

  test('offers no last day before the first', async () => {
    await pressButton(/^Season dates/);
    await pressButton(/^Last day/);
    await pressButton('Previous month');
    await pressButton('Previous month');
    expect(screen.getByLabelText('Thursday, November 11')).toBeDisabled();
  });
});

test('remembers a picked date after a relaunch', async () => {
  const services = await openCalendar();
  await openSeason();
  await pressButton(/^Season dates/);
  await pressButton(/^First day/);
  await pressButton(/^Saturday, November 20/);

  await relaunchApp(services);
  await pressByRole('tab', 'Calendar');
  await openSeason();

  expect(screen.getByText('Nov 20, 2027 – Jan 31, 2028')).toBeOnTheScreen();
});

test('shows twelve months with the longest preset', async () => {
  await openCalendar();
  await openSeason();
  await pressButton(/^Season dates/);
  await pressByRole('radio', '1 year');
  await pressButton('Done');
  await waitForRanking();
  expect(screen.getAllByLabelText(/^Open \w+ 20\d\d$/)).toHaveLength(12);
});

test('shows progress while it fills in', async () => {
  await openCalendar({ settings: { dateRange: YEAR_RANGE } });
  await pressByRole('radio', 'Season');
  expect(screen.getByText(/^Rating month \d+ of 12$/)).toBeOnTheScreen();
});

test('stops computing when the user leaves', async () => {
  const activePlace = { ...DEFAULT_PLACE, lat: 42 };
  await openCalendar({ settings: { activePlace, dateRange: YEAR_RANGE } });
  await pressByRole('radio', 'Season');
  await pressByRole('tab', 'Settings');
  for (let monthCount = 0; monthCount < 12; monthCount += 1) await advanceTime(1000);

  const lastQuery = { date: YEAR_RANGE.end, lat: 42, lon: -93, zone: 'America/Chicago' };
  expect(findCachedForecast(lastQuery)).toBeUndefined();
});

test('says when the range has no good day', async () => {
  await openCalendar({ settings: { dateRange: { start: '2027-11-17', end: '2027-11-19' } } });
  await openSeason();
  expect(screen.getByText('No good days')).toBeOnTheScreen();
});
