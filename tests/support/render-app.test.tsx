import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FakeLocation } from '@/dev/fake-location';

import {
  performAction,
  pressAndroidBack,
  pressButton,
  returnAppToForeground,
  sendAppToBackground,
} from './interactions';
import { relaunchApp, renderApp } from './render-app';
import { DEFAULT_PLACE } from './stored-settings';

const DEFAULT_SUNRISE = '7:05 AM';

test('launches on empty storage by default', async () => {
  await renderApp();

  expect(screen.getByText('Use current location')).toBeOnTheScreen();
});

test('launches with the given settings', async () => {
  await renderApp({ settings: { activePlace: DEFAULT_PLACE } });

  expect(screen.getByText(DEFAULT_SUNRISE)).toBeOnTheScreen();
});

test('relaunches on the same storage', async () => {
  const services = await renderApp();
  await pressButton('Use current location');

  await relaunchApp(services);

  expect(screen.getByText(DEFAULT_SUNRISE)).toBeOnTheScreen();
});

test('delivers a pending fix when it is resolved', async () => {
  const location = new FakeLocation();
  location.fixOutcome = 'pending';
  await renderApp({ services: { location } });
  await pressButton('Use current location');
  expect(screen.queryByText(DEFAULT_SUNRISE)).not.toBeOnTheScreen();

  await performAction(() => location.resolvePendingFixes());

  expect(screen.getByText(DEFAULT_SUNRISE)).toBeOnTheScreen();
});

test('returns to the foreground at the given time', async () => {
  await renderApp({ now: '2027-11-01T12:00:00-05:00', settings: { activePlace: DEFAULT_PLACE } });
  await sendAppToBackground();

  await returnAppToForeground({ now: '2027-11-12T12:00:00-06:00' });

  expect(screen.getByText(DEFAULT_SUNRISE)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('delivers the back button to the navigator', async () => {
    await renderApp();
    await pressButton('Enter coordinates');

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Use current location' })).toBeOnTheScreen();
  });
}
