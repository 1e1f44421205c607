import * as Location from 'expo-location';

import { deviceLocation } from './device-location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;

const POSITION: Location.LocationObject = {
  timestamp: 0,
  coords: {
    latitude: 45,
    longitude: -93,
    accuracy: 5,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  },
};

test.each([
  { status: GRANTED, canAskAgain: true, expected: 'granted' },
  { status: DENIED, canAskAgain: true, expected: 'denied' },
  { status: UNDETERMINED, canAskAgain: true, expected: 'denied' },
  { status: DENIED, canAskAgain: false, expected: 'blocked' },
])(
  'maps status $status with canAskAgain $canAskAgain to $expected',
  async ({ status, canAskAgain, expected }) => {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValue({ status, canAskAgain, granted: status === GRANTED, expires: 'never' });

    expect(await deviceLocation.requestPermission()).toBe(expected);
  },
);

test.each([true, false])('reports that location services are enabled: %s', async (isEnabled) => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);

  expect(await deviceLocation.isEnabled()).toBe(isEnabled);
});

test('returns the coordinates of a fix', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(POSITION);

  expect(await deviceLocation.getCurrentCoordinates()).toEqual({ lat: 45, lon: -93 });
});

test('requests high accuracy without the network location dialog', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(POSITION);

  await deviceLocation.getCurrentCoordinates();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('rejects when the fix fails', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Unavailable'));

  await expect(deviceLocation.getCurrentCoordinates()).rejects.toThrow('Unavailable');
});
