import { screen, within } from '@testing-library/react-native';

import { createPlace } from '@/domain/location/place';

import { LIFETIME_ENTITLEMENT } from './support/entitlement-fixtures';
import { pressButton, pressByRole } from './support/interactions';
import { renderApp } from './support/render-app';

/**
 * The new moon is 0.9 days before noon on November 29 in Sydney and 1.6 days before it in Chicago,
 * so the date earns 2 phase points in spot time and 1 in phone time.
 */
const SYDNEY = createPlace('manual', { lat: -33.87, lon: 151.21, timeZone: 'Australia/Sydney' });
const DAY_CELL = /^Monday, November 29,/;
const SEASON_ROW = /^Mon, Nov 29,/;

function readStarCount(label: RegExp, scope: Pick<typeof screen, 'getByLabelText'> = screen) {
  const { props } = scope.getByLabelText(label);
  return Number(/(\d) of 4 stars/.exec(props['aria-label'] ?? props.accessibilityLabel)?.[1]);
}

async function openCalendarView(view: 'Month' | 'Season') {
  await pressByRole('tab', 'Calendar');
  await pressByRole('radio', view);
}

/** Visits each screen on November 29 and returns the star count that it shows. */
async function readStarCounts() {
  await openCalendarView('Month');
  const calendar = readStarCount(DAY_CELL);
  await pressByRole('radio', 'Season');
  const season = readStarCount(SEASON_ROW);
  await pressButton(SEASON_ROW);
  const day = readStarCount(/^\d of 4 stars$/);
  await pressButton('Compare this day');
  const compare = readStarCount(/^\d of 4 stars$/, within(screen.getByTestId('slot-timeline-A')));
  return { calendar, season, day, compare };
}

async function changeSetting(option: string) {
  await pressByRole('tab', 'Settings');
  await pressByRole('radio', option);
}

function createExpectedCounts(starCount: number) {
  return { calendar: starCount, season: starCount, day: starCount, compare: starCount };
}

beforeEach(() =>
  renderApp({
    entitlement: LIFETIME_ENTITLEMENT,
    settings: { activePlace: SYDNEY, seasonRange: { start: '2027-11-27', end: '2027-11-30' } },
  }),
);

test('Calendar, Season, Day and Compare give the same rating', async () => {
  expect(await readStarCounts()).toEqual(createExpectedCounts(4));
});

test('all four screens follow a change of time mode', async () => {
  await readStarCounts();
  await changeSetting('Phone time');

  expect(await readStarCounts()).toEqual(createExpectedCounts(3));
});

test('all four screens follow a change of clock', async () => {
  await readStarCounts();
  await changeSetting('24-hour');

  for (const openScreen of [
    () => pressByRole('tab', 'Compare'),
    () => openCalendarView('Month'),
    () => pressByRole('radio', 'Season'),
    () => pressButton(SEASON_ROW),
  ]) {
    await openScreen();
    expect(screen.queryAllByText(/\d\d:\d\d – \d\d:\d\d/)).not.toHaveLength(0);
    expect(screen.queryAllByText(/\d [AP]M/)).toHaveLength(0);
  }
});
