import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from './device-notifications';

// The library cannot load here: jest-expo has no mock of its Android channel module.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const { AndroidImportance, IosAuthorizationStatus } = Notifications;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DATA = { spotName: null };
const ENCODED_DATA = { json: '{"spotName":null}' };
const PENDING_REQUEST = { identifier: 'first', content: { data: ENCODED_DATA } };
const RESPONSE = {
  notification: { date: 1, request: PENDING_REQUEST },
} as unknown as Notifications.NotificationResponse;
const REQUEST = { id: 'first', title: 'Title', body: 'Body', triggerAtMs: 1000, data: DATA };

function mockPermission(fields: object) {
  const response = fields as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(response);
  library.requestPermissionsAsync.mockResolvedValue(response);
}

function emitResponse(response: Notifications.NotificationResponse) {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getNotificationChannelAsync.mockResolvedValue(null);
  library.getLastNotificationResponse.mockReturnValue(null);
});

test.each([
  [GRANTED, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  [{ status: 'undetermined', ios: { status: IosAuthorizationStatus.PROVISIONAL } }, 'provisional'],
])('maps %j to %s', async (response, expected) => {
  mockPermission(response);

  expect(await deviceNotifications.requestPermission()).toBe(expected);
});

test('getPermission shows no prompt', async () => {
  mockPermission(GRANTED);
  await deviceNotifications.getPermission();

  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('creates the channel before the permission prompt', async () => {
    mockPermission(GRANTED);
    await deviceNotifications.requestPermission();

    const [promptOrder = 0] = library.requestPermissionsAsync.mock.invocationCallOrder;
    const [channelOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(promptOrder);
  });

  test('reports a disabled channel as blocked', async () => {
    mockPermission(GRANTED);
    const channel = { importance: AndroidImportance.NONE } as Notifications.NotificationChannel;
    library.getNotificationChannelAsync.mockResolvedValue(channel);

    expect(await deviceNotifications.getPermission()).toBe('blocked');
  });
}

test('schedules a date trigger on the channel, under the given id', async () => {
  await deviceNotifications.schedule(REQUEST);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'first',
    content: { title: 'Title', body: 'Body', data: ENCODED_DATA, sound: true },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

test('rejects when scheduling fails', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));

  await expect(deviceNotifications.schedule(REQUEST)).rejects.toThrow('Failed to schedule');
});

test('lists the id and data of pending requests', async () => {
  const request = RESPONSE.notification.request;
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await deviceNotifications.listPending()).toEqual([{ id: 'first', data: DATA }]);
});

test('lists null for data in another format', async () => {
  const request = { identifier: 'other', content: { data: {} } };
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    request as Notifications.NotificationRequest,
  ]);

  expect(await deviceNotifications.listPending()).toEqual([{ id: 'other', data: null }]);
});

test('cancels by id', async () => {
  await deviceNotifications.cancel('first');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('first');
});

test('the foreground handler shows a banner with sound', async () => {
  deviceNotifications.enableForegroundPresentation();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(RESPONSE.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('reports a tap and clears the last response', () => {
  const listener = jest.fn();
  deviceNotifications.subscribeToTaps(listener);
  emitResponse(RESPONSE);

  expect(listener).toHaveBeenCalledWith(DATA);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports the launching tap once, even if it also arrives as an event', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(RESPONSE);
  deviceNotifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  emitResponse(RESPONSE);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  deviceNotifications.subscribeToTaps(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
