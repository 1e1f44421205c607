import { screen, within } from '@testing-library/react-native';

import { FakeSystem } from '@/dev/fake-system';
import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';
import { getDaylightMajors } from '@/domain/periods/daylight-majors';
import { formatTimeRange } from '@/domain/time/format-time';

import { openCalendar, openSeason, waitForRanking } from './support/calendar-interactions';
import { pressButton, pressByRole } from './support/interactions';

/** Its rating differs between the two zones. */
const DATE = '2027-11-26';
const PLACE_ZONE = 'America/Chicago';
const DEVICE_ZONE = 'Europe/Berlin';
const DAY_CELL = /^Friday, November 26,/;
const RANKED_ROW = /^Fri, Nov 26,/;

function computeForecast(zone: string) {
  return computeDayForecast({ date: DATE, lat: 45, lon: -93, zone });
}

function getLabel(pattern: RegExp): string {
  return screen.getByLabelText(pattern).props.accessibilityLabel;
}

/** Mounts Season and Compare, then selects `option` in Settings and returns to Season. */
async function selectDisplayOption(option: string) {
  await openCalendar({
    settings: { dateRange: { start: DATE, end: DATE } },
    services: { system: new FakeSystem({ timeZone: DEVICE_ZONE, clock: '12h' }) },
  });
  await openSeason();
  await pressByRole('tab', 'Compare');
  await pressButton(/^Date A/);
  await pressButton(DAY_CELL);
  await pressByRole('tab', 'Settings');
  await pressByRole('radio', option);
  await pressByRole('tab', 'Calendar');
  await waitForRanking();
}

test('the tested date rates differently in the two zones', () => {
  expect(computeForecast(DEVICE_ZONE).rating).not.toBe(computeForecast(PLACE_ZONE).rating);
});

test.each([
  ['Spot time', PLACE_ZONE],
  ['Phone time', DEVICE_ZONE],
])('Season, Calendar, Day view and Compare agree on the rating in %s', async (option, zone) => {
  const expected = `${computeForecast(zone).rating} of 4 stars`;
  await selectDisplayOption(option);

  expect(getLabel(RANKED_ROW)).toContain(expected);
  await pressByRole('radio', 'Month');
  expect(getLabel(DAY_CELL)).toContain(expected);
  await pressButton(DAY_CELL);
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  await pressButton('Compare this day');
  expect(within(screen.getByTestId('slot-timeline-A')).getByLabelText(expected)).toBeOnTheScreen();
});

test('Season, Calendar, Day view and Compare follow a change of clock', async () => {
  const [major] = getDaylightMajors(computeForecast(PLACE_ZONE));
  const expected = formatTimeRange(major, { zone: PLACE_ZONE, clock: '24h' });
  await selectDisplayOption('24-hour');

  expect(getLabel(RANKED_ROW)).toContain(expected);
  await pressByRole('radio', 'Month');
  expect(getLabel(RANKED_ROW)).toContain(expected);
  await pressButton(DAY_CELL);
  expect(screen.getByText(expected)).toBeOnTheScreen();
  await pressButton('Compare this day');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
