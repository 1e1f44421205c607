import { selectionAsync } from 'expo-haptics';
import { type Calendar, getCalendars, Weekday } from 'expo-localization';
import { AccessibilityInfo, Appearance, Linking, Share, type HostInstance } from 'react-native';

import { deviceSystem } from './device-system';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

function mockCalendar(fields: Partial<Calendar>) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([
      { calendar: null, timeZone: null, uses24hourClock: null, firstWeekday: null, ...fields },
    ]);
}

beforeEach(() => jest.clearAllMocks());

test('maps the device calendar to regional settings', () => {
  mockCalendar({ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: Weekday.MONDAY });

  expect(deviceSystem.getRegionalSettings()).toEqual({
    timeZone: 'Europe/Berlin',
    clock: '24h',
    firstWeekday: 1,
  });
});

test('uses defaults for null calendar fields', () => {
  mockCalendar({});

  expect(deviceSystem.getRegionalSettings()).toEqual({
    timeZone: 'UTC',
    clock: '12h',
    firstWeekday: 0,
  });
});

test('reports UTC for a zone id that has no rules', () => {
  mockCalendar({ timeZone: 'GMT+05:30' });

  expect(deviceSystem.getRegionalSettings().timeZone).toBe('UTC');
});

test('reads the zone again on every call', () => {
  mockCalendar({ timeZone: 'America/Chicago' });
  deviceSystem.getRegionalSettings();

  mockCalendar({ timeZone: 'America/Denver' });

  expect(deviceSystem.getRegionalSettings().timeZone).toBe('America/Denver');
});

test('passes text to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceSystem.shareText('Major at noon');

  expect(share).toHaveBeenCalledWith({ message: 'Major at noon' });
});

test('opens the system settings', async () => {
  await deviceSystem.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  [null, 'unspecified'],
] as const)('passes color scheme %s to Appearance as %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceSystem.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test('plays the selection haptic', () => {
  jest.mocked(selectionAsync).mockResolvedValue();

  deviceSystem.playSelectionHaptic();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('handles the rejection of a failed haptic', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(selectionAsync).mockReturnValue(rejection);

  deviceSystem.playSelectionHaptic();

  return expect(catchSpy.mock.results[0]?.value).resolves.toBeUndefined();
});

test('sends a focus event to a mounted view', () => {
  const view = { isConnected: true } as HostInstance;

  deviceSystem.setAccessibilityFocus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

test('sends no focus event to an unmounted view', () => {
  deviceSystem.setAccessibilityFocus({ isConnected: false } as HostInstance);

  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
