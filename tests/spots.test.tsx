import { fireEvent, screen } from '@testing-library/react-native';

import { findCachedForecast } from '@/domain/forecast/forecast-cache';
import { createSpotPlace } from '@/domain/location/resolve-place';

import { enterText, performAction, pressButton, pressByRole } from './support/interactions';
import { relaunchApp } from './support/render-app';
import { getDisplayedTimes, parseMinuteOfDay } from './support/screen-text';
import { createTestSpots, MILLE_LACS, OAK_RIDGE } from './support/spot-fixtures';
import {
  getListedSpotNames,
  openSpotsTab,
  renderAppWithActiveSpot,
  renderAppWithSpots,
  selectSpotAction,
} from './support/spot-interactions';

const activePlace = createSpotPlace(OAK_RIDGE);
const ROW_HEIGHT = 80;

async function deleteSpot(name: string) {
  await openSpotsTab();
  await selectSpotAction(name, 'Delete');
  await pressButton('Delete');
}

/** Jest has no layout, so this reports one in which `visibleRowCount` rows fill the list. */
async function layOutList(visibleRowCount: number) {
  const createLayoutEvent = (y: number, height: number) => ({
    nativeEvent: { layout: { x: 0, y, width: 390, height } },
  });
  const list = screen.getByTestId('spot-list');
  const cells = list.findAll(({ props }) => props.cellKey !== undefined && props.onCellLayout);
  await performAction(() => {
    fireEvent(list, 'layout', createLayoutEvent(0, visibleRowCount * ROW_HEIGHT));
    fireEvent(list, 'contentSizeChange', 390, cells.length * ROW_HEIGHT);
    for (const { props } of cells) {
      const event = createLayoutEvent(props.index * ROW_HEIGHT, ROW_HEIGHT);
      props.onCellLayout(event, props.cellKey, props.index);
    }
  });
}

test('acceptance check 4: phone time shifts a saved Denver spot by one hour', async () => {
  const spot = { ...OAK_RIDGE, timeZone: 'America/Denver' };
  await renderAppWithActiveSpot(spot);
  const denverMinutes = getDisplayedTimes().map(parseMinuteOfDay);
  await pressByRole('tab', 'Settings');
  await pressByRole('radio', 'Phone time');
  await pressByRole('tab', 'Today');

  const expectedMinutes = denverMinutes.map((minute) => (minute + 60) % 1440);
  expect(getDisplayedTimes().map(parseMinuteOfDay)).toEqual(expectedMinutes);
});

test('acceptance check 11: deleting the active spot falls back to the last fix', async () => {
  const lastFix = { lat: 44, lon: -92, timeZone: 'America/Chicago' };
  await renderAppWithSpots([OAK_RIDGE], { settings: { activePlace, lastFix } });
  await deleteSpot('Oak Ridge stand');

  expect(screen.getByText('No spots yet – add your first')).toBeOnTheScreen();
  expect(screen.getByText('Spot deleted. Today now uses your last fix.')).toBeOnTheScreen();
  await pressByRole('tab', 'Today');
  expect(screen.getByLabelText('Change place, Current location')).toBeOnTheScreen();
});

test('acceptance check 11: without a last fix the place becomes manual', async () => {
  const services = await renderAppWithSpots([OAK_RIDGE], { settings: { activePlace } });
  await deleteSpot('Oak Ridge stand');
  expect(screen.getByText('No spots yet – add your first')).toBeOnTheScreen();
  await relaunchApp(services);

  expect(screen.getByLabelText('Change place, 45° N, 93° W')).toBeOnTheScreen();
});

test('canceling the confirmation keeps the spot', async () => {
  await renderAppWithSpots([OAK_RIDGE]);
  await openSpotsTab();
  await selectSpotAction('Oak Ridge stand', 'Delete');
  await pressButton('Cancel');

  expect(getListedSpotNames()).toEqual(['Oak Ridge stand']);
});

test('tapping a row shows its spot on Today', async () => {
  await renderAppWithSpots([OAK_RIDGE, MILLE_LACS]);
  await openSpotsTab();
  await pressButton(/^Mille Lacs, Fishing/);

  expect(screen.getByLabelText('Change place, Mille Lacs')).toBeOnTheScreen();
});

test('the picker makes a saved spot the active place', async () => {
  await renderAppWithSpots([OAK_RIDGE, MILLE_LACS]);
  await pressButton(/^Change place/);
  await pressByRole('radio', /^Mille Lacs/);

  expect(screen.getByLabelText('Change place, Mille Lacs')).toBeOnTheScreen();
});

test('the picker does not offer to save a place that is a spot', async () => {
  await renderAppWithSpots([OAK_RIDGE], { settings: { activePlace } });
  await pressButton(/^Change place/);

  expect(screen.getByRole('radio', { name: /^Oak Ridge stand/ })).toBeChecked();
  expect(screen.queryByText('Save this place')).not.toBeOnTheScreen();
});

test('the picker filters a long list', async () => {
  await renderAppWithSpots(createTestSpots(500));
  await pressButton(/^Change place/);
  await enterText('Filter spots by name', 'willow 500');

  expect(screen.getByText('Willow Slough 500')).toBeOnTheScreen();
});

test('a short list has no filter', async () => {
  await renderAppWithSpots([OAK_RIDGE]);
  await openSpotsTab();

  expect(screen.queryByLabelText('Filter by name')).not.toBeOnTheScreen();
});

test('the filter finds one of 5,000 spots', async () => {
  await renderAppWithSpots(createTestSpots(5000));
  await openSpotsTab();
  await enterText('Filter by name', 'ETANG 4999');

  expect(getListedSpotNames()).toEqual(['Étang Noir 4999']);
});

// A date of its own keeps each case clear of the forecasts that other tests cached.
test.each([
  [500, '2028-01-10'],
  [5000, '2028-02-10'],
])('of %i spots, only those on screen get a forecast', async (spotCount, date) => {
  const spots = createTestSpots(spotCount);
  await renderAppWithSpots(spots, { now: `${date}T12:00:00-06:00` });
  await openSpotsTab();
  await layOutList(3);

  const forecastNames = spots
    .filter(({ lat, lon, timeZone }) => findCachedForecast({ date, lat, lon, zone: timeZone }))
    .map(({ name }) => name);
  expect(getListedSpotNames().length).toBeGreaterThan(3);
  expect(forecastNames).toEqual(['Bass Point 3', 'Bass Point 8', 'Bass Point 13']);
});

test("a row shows today's rating", async () => {
  await renderAppWithSpots([OAK_RIDGE]);
  await openSpotsTab();
  await layOutList(3);

  expect(screen.getByLabelText(/^Oak Ridge stand.*3 of 4 stars today$/)).toBeOnTheScreen();
});
