import { fireEvent, screen, within } from '@testing-library/react-native';

import { BEFORE_SKIPPED_DATE, DENVER_SPOT } from './support/compare-fixtures';
import { createSubscription, LIFETIME_ENTITLEMENT } from './support/entitlement-fixtures';
import {
  enterText,
  performAction,
  pressButton,
  pressByRole,
  returnAppToForeground,
} from './support/interactions';
import type { RenderAppOptions } from './support/render-app';
import { MILLE_LACS } from './support/spot-fixtures';
import { openSpotsTab, renderAppWithSpots, selectSpotAction } from './support/spot-interactions';
import { DEFAULT_PLACE } from './support/stored-settings';
import { UNUSUAL_DAYS } from './support/unusual-days';

const ACTIVE_PLACE_CHIP = 'Change place, 45° N, 93° W';
const EXPIRING_SUBSCRIPTION = createSubscription('2027-11-13T00:00:00.000Z');
const AFTER_EXPIRY = '2027-11-17T09:00:00-06:00';

async function openCompare(options: RenderAppOptions = {}) {
  const services = await renderAppWithSpots([MILLE_LACS, DENVER_SPOT], options);
  await pressByRole('tab', 'Compare');
  return services;
}

async function selectDate(column: string, longDate: string) {
  await pressButton(new RegExp(`^Date ${column}`));
  const dayCell = screen.getByLabelText(new RegExp(`^${longDate},`));
  await performAction(() => fireEvent.press(dayCell));
}

async function selectSpot(column: string, name: string) {
  await pressButton(new RegExp(`^Place ${column}`));
  await pressByRole('radio', new RegExp(`^${name}`));
}

async function pressMajorBand(column: string) {
  const timeline = within(screen.getByTestId(`slot-timeline-${column}`));
  await performAction(() => fireEvent.press(timeline.getAllByLabelText(/^Major period/)[0]));
}

describe('defaults', () => {
  test('compares today with tomorrow at the active place', async () => {
    await openCompare();

    expect(screen.getByText('A and B each have 1 daylight major')).toBeOnTheScreen();
    expect(
      screen.getByText('B rates 1 star higher. Its major starts 52 min later in the day.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunrise, A 7:05 AM, B 7:07 AM')).toBeOnTheScreen();
  });

  test('follows a change of the active place', async () => {
    await openCompare();
    await pressByRole('tab', 'Today');
    await pressButton(ACTIVE_PLACE_CHIP);
    await pressByRole('radio', /^Mille Lacs/);
    await pressByRole('tab', 'Compare');

    expect(screen.getAllByLabelText(/^Place [AB], Mille Lacs/)).toHaveLength(2);
  });

  test('follows the current date across midnight', async () => {
    await openCompare();
    await returnAppToForeground({ now: '2027-11-13T00:01:00-06:00' });

    expect(screen.getByLabelText('Date A, Sat, Nov 13')).toBeOnTheScreen();
    expect(screen.getByLabelText('Date B, Sun, Nov 14')).toBeOnTheScreen();
  });
});

describe('places', () => {
  test('a spot fills only its column', async () => {
    await openCompare();
    await selectSpot('B', 'Mille Lacs');

    expect(screen.getByLabelText('Place A, 45° N, 93° W')).toBeOnTheScreen();
    expect(screen.getByLabelText('Place B, Mille Lacs')).toBeOnTheScreen();
  });

  test('typed coordinates fill the column and keep the active place', async () => {
    await openCompare();
    await pressButton(/^Place B/);
    await pressButton(/^Enter coordinates/);
    await enterText('Latitude', '46');
    await pressButton('Save');

    expect(screen.getByLabelText('Place B, 46° N, 93° W')).toBeOnTheScreen();
    await pressByRole('tab', 'Today');
    expect(screen.getByLabelText(ACTIVE_PLACE_CHIP)).toBeOnTheScreen();
  });

  test('a retried fix fills the column and keeps the active place', async () => {
    const { location } = await openCompare();
    location.permission = 'blocked';
    await pressButton(/^Place A/);
    await pressButton(/^Use current location/);
    location.permission = 'granted';
    await pressButton('Try location again');

    expect(screen.getByLabelText('Place A, Current location')).toBeOnTheScreen();
    await pressByRole('tab', 'Today');
    expect(screen.getByLabelText(ACTIVE_PLACE_CHIP)).toBeOnTheScreen();
  });

  test("a new fix for a column marks the active place's fix as earlier", async () => {
    const activePlace = { ...DEFAULT_PLACE, type: 'current' } as const;
    const { location } = await openCompare({ settings: { activePlace, lastFix: activePlace } });
    location.coordinates = { lat: 47, lon: -92 };
    await pressButton(/^Place B/);
    await pressButton(/^Use current location/);
    await pressByRole('tab', 'Today');

    expect(screen.getByText('From an earlier fix')).toBeOnTheScreen();
  });

  test('a deleted spot falls back to its coordinates', async () => {
    await openCompare();
    await selectSpot('B', 'Mille Lacs');
    await openSpotsTab();
    await selectSpotAction('Mille Lacs', 'Delete');
    await pressButton('Delete');
    await pressByRole('tab', 'Compare');

    expect(screen.getByLabelText('Place B, 46.24° N, 93.65° W')).toBeOnTheScreen();
  });

  test('a shared zone is named once', async () => {
    await openCompare();

    expect(screen.getAllByText('Chicago time')).toHaveLength(1);
  });

  test('each column names its zone when the zones differ', async () => {
    await openCompare();
    await selectSpot('B', DENVER_SPOT.name);

    expect(screen.getByLabelText('Date A, Fri, Nov 12, Chicago time')).toBeOnTheScreen();
    expect(screen.getByLabelText('Date B, Sat, Nov 13, Denver time')).toBeOnTheScreen();
  });
});

describe('free date limit', () => {
  test('acceptance check 5: a date 3 days ahead opens the Paywall for a free user', async () => {
    await openCompare();
    await selectDate('B', 'Monday, November 15');

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  });

  test('closing the Paywall keeps the date', async () => {
    await openCompare();
    await selectDate('B', 'Monday, November 15');
    await pressButton('Close');

    expect(screen.getByLabelText('Date B, Sat, Nov 13')).toBeOnTheScreen();
  });

  test('a purchase sets the blocked date', async () => {
    await openCompare();
    await selectDate('B', 'Monday, November 15');
    await pressButton(/^Buy/);

    expect(screen.getByLabelText('Date B, Mon, Nov 15')).toBeOnTheScreen();
  });

  test('a chosen date falls back when midnight locks it', async () => {
    await openCompare();
    await selectDate('B', 'Friday, November 12');
    await returnAppToForeground({ now: '2027-11-13T00:01:00-06:00' });

    expect(screen.getByLabelText('Date B, Sun, Nov 14')).toBeOnTheScreen();
  });

  test("a chosen date falls back when the new place's zone locks it", async () => {
    await openCompare({ now: '2027-11-13T00:30:00-06:00' });
    await selectDate('A', 'Sunday, November 14');
    await selectSpot('A', DENVER_SPOT.name);

    expect(screen.getByLabelText('Date A, Fri, Nov 12, Denver time')).toBeOnTheScreen();
  });

  test('the end of Pro removes a locked date together with its open period', async () => {
    await openCompare({ entitlement: EXPIRING_SUBSCRIPTION });
    await selectDate('B', 'Saturday, November 27');
    await pressMajorBand('B');
    await returnAppToForeground({ now: AFTER_EXPIRY });

    expect(screen.getByLabelText('Date B, Thu, Nov 18')).toBeOnTheScreen();
    expect(screen.queryByText(/Nov(ember)? 27/)).toBeNull();
  });
});

test('swap exchanges places and dates', async () => {
  await openCompare();
  await selectSpot('B', 'Mille Lacs');
  await pressButton('Swap A and B');

  expect(screen.getByLabelText('Place A, Mille Lacs')).toBeOnTheScreen();
  expect(screen.getByLabelText('Date A, Sat, Nov 13')).toBeOnTheScreen();
  expect(screen.getByLabelText('Date B, Fri, Nov 12')).toBeOnTheScreen();
});

test("a band opens its own column's period", async () => {
  await openCompare();
  await selectSpot('B', 'Mille Lacs');
  await pressMajorBand('B');

  expect(screen.getByText('Saturday, November 13 · Mille Lacs')).toBeOnTheScreen();
});

test('a day with no daylight major says so', async () => {
  await openCompare({ entitlement: LIFETIME_ENTITLEMENT });
  await selectDate('B', 'Saturday, November 20');

  expect(screen.getByText('No daylight major')).toBeOnTheScreen();
});

test('a polar day replaces the sun times', async () => {
  await openCompare(UNUSUAL_DAYS.polarDay);

  expect(screen.getByLabelText('Sunset, A Up all day, B Up all day')).toBeOnTheScreen();
});

test('a date that the zone skipped has no forecast', async () => {
  await openCompare(BEFORE_SKIPPED_DATE);

  expect(screen.getByText('Dec 30, 2011 did not exist in Apia')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sunrise, A .*, B –$/)).toBeOnTheScreen();
});

test("saving a column's place does not change the active place", async () => {
  await openCompare({ entitlement: LIFETIME_ENTITLEMENT });
  await pressButton(/^Place B/);
  await pressButton('Save this place');
  await enterText('Name', 'Pine Lake');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^Place B.*Pine Lake/ })).toBeOnTheScreen();
  await pressByRole('tab', 'Today');

  expect(screen.getByLabelText(ACTIVE_PLACE_CHIP)).toBeOnTheScreen();
});
