import { screen } from '@testing-library/react-native';

import { FakeConnectivity } from '@/dev/fake-connectivity';
import { FakeSystem } from '@/dev/fake-system';
import { getMonthIndex } from '@/domain/calendar/month';
import { findCachedMonth } from '@/domain/calendar/month-forecasts';
import { createPlace } from '@/domain/location/place';
import { lightTheme } from '@/styles/themes';

import {
  getRankedDayTitles,
  getRatedDayCells,
  openCalendar,
} from './support/calendar-interactions';
import { createSubscription } from './support/entitlement-fixtures';
import { pressButton, pressByRole, returnAppToForeground } from './support/interactions';
import { renderApp } from './support/render-app';
import { DEFAULT_PLACE } from './support/stored-settings';

test('acceptance check 7: buying Pro opens a rated Calendar and removes the banner', async () => {
  const { billing } = await renderApp({ settings: { activePlace: DEFAULT_PLACE } });
  billing.purchaseOutcome = 'monthly';
  expect(screen.getByTestId('banner-ad')).toBeOnTheScreen();
  await pressButton('Calendar');
  expect(getRatedDayCells()).toHaveLength(0);

  await pressButton(/^Buy/);

  expect(screen.getByText('November 2027')).toBeOnTheScreen();
  expect(getRatedDayCells()).toHaveLength(30);
  await pressByRole('tab', 'Today');
  expect(screen.queryByTestId('banner-ad', { includeHiddenElements: true })).toBeNull();
});

describe('the Calendar tab of a free user', () => {
  beforeEach(() => openCalendar({ entitlement: undefined }));

  test('opens the Calendar after a purchase', async () => {
    await pressButton(/^Buy/);
    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  test('stays on Today when the Paywall is closed', async () => {
    await pressButton('Close');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});

describe('the open Calendar after Pro ends', () => {
  beforeEach(async () => {
    await openCalendar({
      entitlement: createSubscription('2027-11-13T00:00:00.000Z'),
      services: { connectivity: new FakeConnectivity(false) },
    });
    await returnAppToForeground({ now: '2027-11-20T09:00:00-06:00' });
  });

  test('shows no ratings', () => {
    expect(getRatedDayCells()).toHaveLength(0);
  });

  test('links to the Paywall', async () => {
    await pressButton('See Pro plans');
    expect(screen.getByText('Restore')).toBeOnTheScreen();
  });
});

test('marks today', async () => {
  await openCalendar();
  expect(screen.getByLabelText(/^Friday, November 12, today, 3 of 4 stars/)).toBeOnTheScreen();
});

test("starts the week on the locale's first weekday", async () => {
  await openCalendar({ services: { system: new FakeSystem({ firstWeekday: 1 }) } });
  const [firstHeading] = screen
    .getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true })
    .slice(-2);
  expect(firstHeading).toHaveTextContent('Mon');
});

test('changes the month with the arrows', async () => {
  await openCalendar();
  await pressButton('Next month');
  expect(getRatedDayCells()).toHaveLength(31);
});

test('computes both neighboring months before a swipe', async () => {
  await openCalendar({ settings: { activePlace: { ...DEFAULT_PLACE, lat: 41 } } });
  const location = { lat: 41, lon: -93, zone: 'America/Chicago' };
  expect(findCachedMonth(location, getMonthIndex('2027-10-01'))).toHaveLength(31);
  expect(findCachedMonth(location, getMonthIndex('2027-12-01'))).toHaveLength(31);
});

test('jumps to a month of another year', async () => {
  await openCalendar();
  await pressButton(/change month$/);
  await pressByRole('radio', '2028');
  await pressButton('February 2028');
  expect(getRatedDayCells()).toHaveLength(29);
});

test('returns to today with one tap', async () => {
  await openCalendar();
  await pressButton('Previous month');
  await pressButton('Today');
  expect(screen.getByText('November 2027')).toBeOnTheScreen();
});

test('has no month after December 2100', async () => {
  await openCalendar({ now: '2100-12-15T09:00:00-06:00' });
  expect(screen.getByLabelText('Next month')).toBeDisabled();
});

test('ranks only the days that are left in the current month', async () => {
  await openCalendar({ now: '2027-11-28T09:00:00-06:00' });
  expect(getRankedDayTitles()).toEqual(['Sun, Nov 28', 'Mon, Nov 29']);
});

test('disables a date that the zone skipped and gives it no rating', async () => {
  const activePlace = createPlace('manual', {
    lat: -13.83,
    lon: -171.77,
    timeZone: 'Pacific/Apia',
  });
  await openCalendar({ settings: { activePlace }, now: '2011-12-20T09:00:00-10:00' });
  expect(screen.getByLabelText('Friday, December 30')).toBeDisabled();
});

test('opens the Day view of a tapped day', async () => {
  await openCalendar();
  await pressButton(/^Monday, November 15/);
  expect(screen.getByText('Compare this day')).toBeOnTheScreen();
});

describe('the date picker of a free user', () => {
  beforeEach(async () => {
    await renderApp({ settings: { activePlace: DEFAULT_PLACE } });
    await pressByRole('tab', 'Compare');
    await pressButton(/^Date B/);
  });

  test('rates only today and tomorrow', () => {
    expect(getRatedDayCells()).toHaveLength(2);
  });

  test('gives locked days of different ratings the same color', () => {
    for (const label of ['Sunday, November 14, needs Pro', 'Thursday, November 18, needs Pro']) {
      expect(screen.getByLabelText(label)).toHaveStyle({
        backgroundColor: lightTheme.colors.surfaceVariant,
      });
    }
  });
});
