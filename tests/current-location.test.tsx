import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, performAction, pressButton } from './support/interactions';
import { relaunchApp, renderApp } from './support/render-app';
import { DEFAULT_PLACE } from './support/stored-settings';

const DENIAL_MESSAGE = 'Location off – enter coordinates';

test('the first launch requests no permission', async () => {
  const { location } = await renderApp();

  expect(screen.getByText('Moonwake')).toBeOnTheScreen();
  expect(location.permissionRequestCount).toBe(0);
});

test('a fix opens Today', async () => {
  const { location } = await renderApp();
  location.coordinates = { lat: 45, lon: -93 };
  await pressButton('Use current location');

  expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
});

test('the age of the fix is shown after a relaunch', async () => {
  const services = await renderApp();
  await pressButton('Use current location');
  await relaunchApp(services, { now: '2027-11-12T16:30:00-06:00' });

  expect(screen.getByText('Last fix 2 hours ago')).toBeOnTheScreen();
});

test('acceptance check 10: a denied permission opens coordinate entry with a message', async () => {
  const { location } = await renderApp();
  location.permission = 'denied';
  await pressButton('Use current location');

  expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
});

test('a permanent denial offers the system settings', async () => {
  const { location, system } = await renderApp();
  location.permission = 'blocked';
  await pressButton('Use current location');
  await pressButton('Open settings');

  expect(system.openAppSettingsCount).toBe(1);
});

test('disabled location services open coordinate entry', async () => {
  const { location } = await renderApp();
  location.enabled = false;
  await pressButton('Use current location');

  expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
});

test('a fix times out after 20 seconds', async () => {
  const { location } = await renderApp();
  location.fixOutcome = 'pending';
  await pressButton('Use current location');
  await advanceTime(19_000);
  expect(screen.queryByText("Couldn't get a fix")).toBeNull();
  await advanceTime(1000);

  expect(screen.getByText("Couldn't get a fix")).toBeOnTheScreen();
});

test('the last fix remains available after a failed fix', async () => {
  const lastFix = { lat: 45, lon: -93, timeZone: 'America/Chicago' };
  const activePlace = { ...DEFAULT_PLACE, lon: -80 };
  const { location } = await renderApp({ settings: { activePlace, lastFix } });
  location.fixOutcome = 'rejected';
  await pressButton(/^Change place/);
  await pressButton(/^Use current location/);
  await pressButton('Use the last fix');

  expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
});

test('a fix that arrives after another choice is ignored', async () => {
  const { location } = await renderApp({ settings: { activePlace: DEFAULT_PLACE } });
  location.fixOutcome = 'pending';
  await pressButton(/^Change place/);
  await pressButton(/^Use current location/);
  await pressButton(/^Enter coordinates/);
  await enterText('Latitude', '46');
  await pressButton('Save');
  await performAction(() => location.resolvePendingFixes());

  expect(screen.getByText('46° N, 93° W')).toBeOnTheScreen();
});
