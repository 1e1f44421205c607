import { screen } from '@testing-library/react-native';

import { enterText, performAction, pressButton } from './support/interactions';
import { renderApp } from './support/render-app';

const RETRY = 'Try location again';

async function refuseLocation() {
  const { location } = await renderApp();
  location.enabled = false;
  await pressButton('Use current location');
  return location;
}

test('a retry after enabling location opens Today', async () => {
  const location = await refuseLocation();
  location.enabled = true;
  await pressButton(RETRY);

  expect(screen.getByLabelText('Change place, Current location')).toBeOnTheScreen();
});

test('a refused retry says so', async () => {
  await refuseLocation();
  await pressButton(RETRY);

  expect(screen.getByText(/^Location still off/)).toBeOnTheScreen();
});

test('a retry with no fix says so', async () => {
  const location = await refuseLocation();
  location.enabled = true;
  location.fixOutcome = 'rejected';
  await pressButton(RETRY);

  expect(screen.getByText("Couldn't get a fix")).toBeOnTheScreen();
});

test('a fix that arrives after typing begins keeps the typed text', async () => {
  const location = await refuseLocation();
  location.enabled = true;
  location.fixOutcome = 'pending';
  await pressButton(RETRY);
  await enterText('Latitude', '46');
  await performAction(() => location.resolvePendingFixes());

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('46');
});
