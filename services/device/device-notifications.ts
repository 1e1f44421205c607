import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '../notification-service';

const CHANNEL_ID = 'reminders';

/** The library logs push warnings when it is evaluated, so importing this module must not load it. */
function loadLibrary(): typeof ExpoNotifications {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Deferred evaluation.
  return require('expo-notifications');
}

/** Encodes `data` as one JSON string: iOS stores a property list, which has no null. */
function encodeData(data: Record<string, unknown>): { json: string } {
  return { json: JSON.stringify(data) };
}

/** Returns null for content that `encodeData` did not produce. */
function decodeData({ data }: ExpoNotifications.NotificationContent): unknown {
  try {
    return JSON.parse(String(data?.json));
  } catch {
    return null;
  }
}

/** Idempotent: Android keeps the user's changes to a channel that already exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { AndroidImportance, setNotificationChannelAsync } = loadLibrary();
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Reminders that you set for major and minor periods',
    importance: AndroidImportance.HIGH,
  });
}

/** Android lets the user turn off the channel while the app's permission stays granted. */
async function isAndroidChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const { AndroidImportance, getNotificationChannelAsync } = loadLibrary();
  return (await getNotificationChannelAsync(CHANNEL_ID))?.importance === AndroidImportance.NONE;
}

async function resolvePermission({
  status,
  granted,
  canAskAgain,
  ios,
}: ExpoNotifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  const { IosAuthorizationStatus, PermissionStatus } = loadLibrary();
  if (ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'provisional';
  // Android sets `granted` with a denied `status` when notifications are off in its settings.
  if (status !== PermissionStatus.GRANTED) return canAskAgain && !granted ? 'denied' : 'blocked';
  return (await isAndroidChannelDisabled()) ? 'blocked' : 'granted';
}

export const deviceNotifications: NotificationService = {
  async getPermission() {
    return resolvePermission(await loadLibrary().getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows its prompt only after the app has created a channel.
    await createAndroidChannel();
    const response = await loadLibrary().requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return resolvePermission(response);
  },

  async listPending() {
    const requests = await loadLibrary().getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      data: decodeData(content),
    }));
  },

  async schedule({ id, title, body, triggerAtMs, data }) {
    const { SchedulableTriggerInputTypes, scheduleNotificationAsync } = loadLibrary();
    await createAndroidChannel();
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: encodeData(data), sound: true },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: triggerAtMs,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel(id) {
    return loadLibrary().cancelScheduledNotificationAsync(id);
  },

  enableForegroundPresentation() {
    loadLibrary().setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  },

  subscribeToTaps(listener) {
    const library = loadLibrary();
    let lastDeliveryKey: string | null = null;

    function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
      library.clearLastNotificationResponse();
      // The tap that launches the app can arrive both as the last response and as an event.
      const deliveryKey = `${notification.request.identifier}@${notification.date}`;
      if (deliveryKey === lastDeliveryKey) return;
      lastDeliveryKey = deliveryKey;
      listener(decodeData(notification.request.content));
    }

    const subscription = library.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = library.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  },
};
