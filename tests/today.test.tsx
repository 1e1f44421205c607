import { screen } from '@testing-library/react-native';

import { FakeConnectivity } from '@/dev/fake-connectivity';
import * as forecastCache from '@/domain/forecast/forecast-cache';
import { MS_PER_MINUTE } from '@/domain/time/instant';

import {
  advanceTime,
  enterCoordinates,
  pressButton,
  pressByRole,
  returnAppToForeground,
  sendAppToBackground,
} from './support/interactions';
import { renderApp } from './support/render-app';
import { DEFAULT_PLACE } from './support/stored-settings';
import { UNUSUAL_DAYS } from './support/unusual-days';

const settings = { activePlace: DEFAULT_PLACE };

describe('Today', () => {
  test('acceptance check 1: shows the full forecast offline, with no ad space', async () => {
    const { ads } = await renderApp({ services: { connectivity: new FakeConnectivity(false) } });
    await pressButton(/^Enter coordinates/);
    await enterCoordinates('45.0', '−93.0');
    await pressButton('Save');

    expect(screen.getAllByTestId('period-button')).toHaveLength(4);
    expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunset 4:46 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Moonrise 3:33 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Moonset 5:33 AM')).toBeOnTheScreen();
    expect(screen.getByText('Waxing gibbous')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 of 4 stars')).toBeOnTheScreen();
    expect(screen.queryByTestId('banner-ad-slot')).not.toBeOnTheScreen();
    expect(ads.callCounts).toEqual({ showBanner: 0, showAppOpen: 0 });
  });

  test('shows the next date on Tomorrow', async () => {
    await renderApp({ settings });
    await pressByRole('radio', 'Tomorrow');

    expect(screen.getByText('Saturday, November 13 · Chicago time')).toBeOnTheScreen();
  });

  test('shows the top period instead of a countdown on Tomorrow', async () => {
    await renderApp({ settings });
    await pressByRole('radio', 'Tomorrow');

    expect(screen.getByText('10:26 AM – 12:26 PM')).toBeOnTheScreen();
  });

  test('falls back to the device zone when the stored zone is unknown', async () => {
    await renderApp({ settings: { activePlace: { ...DEFAULT_PLACE, timeZone: 'Mars/Gale' } } });

    expect(screen.getByText(/doesn't know the time zone Mars\/Gale/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
  });

  test('recovers from a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const getDayForecast = jest.spyOn(forecastCache, 'getDayForecast').mockImplementation(() => {
      throw new Error('Simulated render error.');
    });
    await renderApp({ settings });
    getDayForecast.mockRestore();
    await pressButton('Back to Today');

    expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
  });
});

describe('countdown', () => {
  test('decrements every minute', async () => {
    await renderApp({ settings });
    expect(screen.getByText('Minor in 42 min')).toBeOnTheScreen();
    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('Minor in 41 min')).toBeOnTheScreen();
  });

  test('shows the remaining time during a period', async () => {
    await renderApp({ settings, now: '2027-11-12T10:59:00-06:00' });

    expect(screen.getByText('Major now · 35 min left')).toBeOnTheScreen();
  });

  test("names tomorrow's first period after today's last", async () => {
    await renderApp({ settings, now: '2027-11-09T23:00:00-06:00' });

    expect(screen.getByText('Minor tomorrow')).toBeOnTheScreen();
  });
});

describe('date rollover', () => {
  test('advances at midnight in the displayed zone', async () => {
    await renderApp({ settings, now: '2027-11-12T23:59:30-06:00' });
    await advanceTime(30_000);

    expect(screen.getByText(/^Saturday, November 13/)).toBeOnTheScreen();
  });

  test('keeps the selected date when tomorrow becomes today', async () => {
    await renderApp({ settings });
    await pressByRole('radio', 'Tomorrow');
    await sendAppToBackground();
    await returnAppToForeground({ now: '2027-11-13T04:30:00-06:00' });

    expect(screen.getByText(/^Saturday, November 13/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });

  test('reads the device zone again in the foreground', async () => {
    const { system } = await renderApp({ settings: { ...settings, timeMode: 'device' } });
    await sendAppToBackground();
    system.regionalSettings = { ...system.regionalSettings, timeZone: 'America/New_York' };
    await returnAppToForeground();

    expect(screen.getByLabelText('Sunrise 8:05 AM')).toBeOnTheScreen();
  });
});

describe('unusual days', () => {
  test('shows five periods', async () => {
    await renderApp(UNUSUAL_DAYS.fivePeriods);

    expect(screen.getAllByTestId('period-button')).toHaveLength(5);
  });

  test('omits the start time of a period that began the day before', async () => {
    await renderApp(UNUSUAL_DAYS.fivePeriods);

    expect(screen.getAllByTestId('period-button')[0]).toHaveTextContent('MajorUntil12:05 AM');
  });

  test('labels a missing moonrise', async () => {
    await renderApp(UNUSUAL_DAYS.noMoonrise);

    expect(screen.getByText('No moonrise today')).toBeOnTheScreen();
  });

  test('lists both moonrises', async () => {
    await renderApp(UNUSUAL_DAYS.twoMoonrises);

    expect(screen.getByLabelText(/^Moonrise 12:\d\d AM and 11:\d\d PM$/)).toBeOnTheScreen();
  });

  test.each([
    ['polarDay', 'Up all day'],
    ['polarNight', 'Down all day'],
  ])('describes the sun on %s', async (name, expectedText) => {
    await renderApp(UNUSUAL_DAYS[name]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['shortDay', /^Sunrise 7:2\d AM$/],
    ['longDay', /^Sunrise 6:5\d AM$/],
  ])('applies the new UTC offset on %s', async (name, expectedLabel) => {
    await renderApp(UNUSUAL_DAYS[name]);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('shows a sunset after midnight on the date that contains it', async () => {
    await renderApp(UNUSUAL_DAYS.sunsetAfterMidnight);

    expect(screen.getByLabelText(/^Sunset 12:0\d AM$/)).toBeOnTheScreen();
  });
});
