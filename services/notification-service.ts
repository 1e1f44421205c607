import type { PermissionStatus } from './location-service';

/** With `provisional`, iOS delivers to Notification Center only, with no banner or sound. */
export type NotificationPermission = PermissionStatus | 'provisional';

export interface NotificationRequest {
  /** Scheduling an id that is already pending replaces that notification. */
  id: string;
  title: string;
  body: string;
  triggerAtMs: number;
  /** JSON-serializable. */
  data: Record<string, unknown>;
}

/** `data` comes from the system and may be from another app version, so callers validate it. */
export interface PendingNotification {
  id: string;
  data: unknown;
}

/** Local notifications. Every asynchronous method rejects when the operation fails. */
export interface NotificationService {
  /** Never shows a prompt. Resolves `denied` also before the first request. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listPending(): Promise<PendingNotification[]>;
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Makes the system show notifications that arrive while the app is in the foreground. */
  enableForegroundPresentation(): void;
  /**
   * Calls `listener` once with the data of each tapped notification, including a tap from before
   * the subscription, such as the one that launched the app. Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
