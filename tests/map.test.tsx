import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ClipPath } from 'react-native-svg';

import {
  enterCoordinates,
  performAction,
  pressAndroidBack,
  pressButton,
} from './support/interactions';
import { openSpotsTab, renderAppWithSpots } from './support/spot-interactions';

const PICKER_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

async function measureView(testId: string, layout: typeof PICKER_LAYOUT) {
  await performAction(() =>
    fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } }),
  );
}

async function openForm() {
  const services = await renderAppWithSpots([]);
  await openSpotsTab();
  await pressButton('Add a spot');
  return services;
}

async function showPreview() {
  await measureView('preview-viewport', { x: 0, y: 0, width: 358, height: 224 });
}

async function openPicker() {
  await pressButton(/^Map\./);
  await measureView('picker-viewport', PICKER_LAYOUT);
}

async function tapMap(x: number, y: number) {
  await performAction(() => fireGestureHandler(getByGestureTestId('map-tap'), [{ x, y }]));
}

test('no archive is read until the preview is shown', async () => {
  const { tiles } = await openForm();
  expect(tiles.readArchiveNames).toEqual([]);

  await showPreview();

  expect(tiles.readArchiveNames).not.toEqual([]);
});

test('the preview pins typed coordinates', async () => {
  await openForm();
  await showPreview();
  expect(screen.queryByTestId('map-pin')).toBeNull();

  await enterCoordinates('46.24', '-93.65');

  expect(screen.getByTestId('map-pin')).toBeOnTheScreen();
});

test('the picker starts at the active location', async () => {
  await openForm();
  await openPicker();

  await pressButton('Pin the center');

  expect(screen.getByText('45° N, 93° W')).toBeOnTheScreen();
});

test('the picker starts at typed coordinates', async () => {
  await openForm();
  await enterCoordinates('46.24', '-93.65');
  await openPicker();

  await pressButton('Pin the center');

  expect(screen.getByText('46.24° N, 93.65° W')).toBeOnTheScreen();
});

test('a confirmed tap fills the coordinates', async () => {
  await openForm();
  await openPicker();

  // 128 dp at zoom 8 is 360 / 512 degrees of longitude.
  await tapMap(195 + 128, 300);
  await pressButton('Use this pin');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('45');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue(/^92\.2968[78]$/);
});

test('a pinch zooms about its focal point', async () => {
  await openForm();
  await openPicker();
  const focalPoint = { focalX: 195 + 128, focalY: 300 };

  await performAction(() =>
    fireGestureHandler(
      getByGestureTestId('map-pinch'),
      [1, 1, 2].map((scale) => ({ ...focalPoint, scale })),
    ),
  );
  await pressButton('Pin the center');

  // The center moves halfway to the focal point, which is 360 / 1024 degrees east.
  expect(screen.getByText('45° N, 92.64844° W')).toBeOnTheScreen();
});

test('the clip path is remounted when the tile extent changes', async () => {
  await openForm();
  await openPicker();
  const previousClipPath = screen.UNSAFE_getByType(ClipPath).instance;

  await performAction(() =>
    fireGestureHandler(
      getByGestureTestId('map-pinch'),
      [1, 1, 2].map((scale) => ({ focalX: 195, focalY: 300, scale })),
    ),
  );

  expect(screen.UNSAFE_getByType(ClipPath).instance === previousClipPath).toBe(false);
});

test('Cancel discards a dropped pin', async () => {
  await openForm();
  await openPicker();
  await tapMap(100, 100);

  await pressButton('Cancel');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('');
});

if (Platform.OS === 'android') {
  test('the back button closes the picker and keeps the form', async () => {
    await openForm();
    await openPicker();

    await pressAndroidBack();

    expect(screen.queryByText('Use this pin')).toBeNull();
    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });
}

test('a latitude beyond the projection is kept when no pin is dropped', async () => {
  await openForm();
  await showPreview();
  await enterCoordinates('89.5', '10');
  await openPicker();

  await pressButton('Use this pin');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('89.5');
});

test('a pin in another zone suggests that zone, not a minus sign', async () => {
  await openForm();
  await enterCoordinates('45', '93');
  await openPicker();
  await pressButton('Pin the center');

  await pressButton('Use this pin');

  expect(screen.getByText(/^This place looks to be on/)).toBeOnTheScreen();
  expect(screen.queryByText('Missing a minus sign?')).toBeNull();
});

test('the previous drawing stays while another archive loads', async () => {
  const { tiles } = await openForm();
  await openPicker();
  await pressButton('Zoom out');
  tiles.outcome = 'pending';

  await pressButton('Zoom out');

  expect(tiles.readArchiveNames).toContain('overview');
  expect(screen.getByTestId('map-canvas-zoom-7', { includeHiddenElements: true })).toBeTruthy();
});

test.each(['corrupt', 'missing'] as const)('a %s archive hides the preview', async (outcome) => {
  const { tiles } = await openForm();
  tiles.outcome = outcome;

  await showPreview();

  expect(screen.queryByText('Tap to drop a pin')).toBeNull();
});

test('a corrupt archive closes the picker with a message', async () => {
  const { tiles } = await openForm();
  tiles.outcome = 'corrupt';

  await openPicker();

  expect(screen.queryByText('Use this pin')).toBeNull();
  expect(screen.getByText(/^The map couldn't be opened/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
});
