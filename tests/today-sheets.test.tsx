import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { performAction, pressAndroidBack, pressButton } from './support/interactions';
import { renderApp } from './support/render-app';
import { DEFAULT_PLACE } from './support/stored-settings';
import { UNUSUAL_DAYS } from './support/unusual-days';

const settings = { activePlace: DEFAULT_PLACE };

async function pressPeriodButton(label: RegExp) {
  const button = screen
    .getAllByTestId('period-button')
    .find(({ props }) => label.test(props.accessibilityLabel));
  await performAction(() => fireEvent.press(button));
}

describe('Period Detail', () => {
  test('acceptance check 2: a major band opens 120 minutes centered on its moon event', async () => {
    await renderApp({ settings });
    await performAction(() => fireEvent.press(screen.getAllByTestId('timeline-band')[1]));

    expect(screen.getByText('9:34 AM')).toBeOnTheScreen();
    expect(screen.getByText('Moon underfoot at 10:34 AM')).toBeOnTheScreen();
    expect(screen.getByText('11:34 AM')).toBeOnTheScreen();
  });

  test('names the weekday of an end past midnight', async () => {
    await renderApp({ settings });
    await pressPeriodButton(/^Major period, Friday 10:05/);

    expect(screen.getByText('Ends Saturday')).toBeOnTheScreen();
  });

  test('shows whether the period is in daylight', async () => {
    await renderApp({ settings });
    await pressPeriodButton(/^Major period, 9:34/);

    expect(screen.getByText('In daylight')).toBeOnTheScreen();
  });

  test('names the zone and its offset', async () => {
    await renderApp({ settings });
    await pressPeriodButton(/^Major period, 9:34/);

    expect(screen.getByText('Chicago, UTC−6')).toBeOnTheScreen();
  });

  test('explains a clock change inside the period', async () => {
    const activePlace = { ...DEFAULT_PLACE, lat: 51.48, lon: 0, timeZone: 'Europe/London' };
    await renderApp({ settings: { activePlace }, now: '2027-10-31T09:00:00Z' });
    await pressPeriodButton(/^Major period, 12:5\d.AM/);

    expect(screen.getByText('Clocks go back 1 h in this period')).toBeOnTheScreen();
  });

  test('closes with its Close button', async () => {
    await renderApp({ settings });
    await pressPeriodButton(/^Major period, 9:34/);
    await pressButton('Close');

    expect(screen.queryByText('Major period')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('closes with the back button', async () => {
      await renderApp({ settings });
      await pressPeriodButton(/^Major period, 9:34/);
      await pressAndroidBack();

      expect(screen.queryByText('Major period')).toBeNull();
    });
  }
});

describe('Rating Explanation', () => {
  test('acceptance check 9: a full moon with a minor at sunset totals 3', async () => {
    await renderApp(UNUSUAL_DAYS.fullMoonMinorAtSunset);
    await pressButton('Why this rating');

    expect(screen.getByLabelText('Moon phase: 2 of 2 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunrise and sunset overlap: 1 of 2 points')).toBeOnTheScreen();
    expect(screen.getByText(/^The moonrise minor .* sunset at/)).toBeOnTheScreen();
    expect(screen.getByText('Total: 3 of 4')).toBeOnTheScreen();
  });
});
