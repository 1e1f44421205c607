import type {
  NotificationPermission,
  NotificationRequest,
  NotificationService,
  PendingNotification,
} from '@/services/notification-service';

export const NOTIFICATION_OPERATIONS = ['permission', 'list', 'schedule', 'cancel'] as const;

type NotificationOperation = (typeof NOTIFICATION_OPERATIONS)[number];

/** An in-memory pending list. It delivers nothing, so past entries remain, as on a late Android. */
export class FakeNotifications implements NotificationService {
  readonly pending: Map<string, NotificationRequest>;
  permission: NotificationPermission = 'granted';
  failingOperation: NotificationOperation | null = null;
  permissionRequestCount = 0;
  isForegroundPresentationEnabled = false;

  private tapListener: ((data: unknown) => void) | null = null;
  private unhandledTap: { data: unknown } | null = null;

  constructor(pendingRequests: readonly NotificationRequest[] = []) {
    this.pending = new Map(pendingRequests.map((request) => [request.id, request]));
  }

  async getPermission(): Promise<NotificationPermission> {
    this.throwIfFailing('permission');
    return this.permission;
  }

  requestPermission(): Promise<NotificationPermission> {
    this.permissionRequestCount += 1;
    return this.getPermission();
  }

  async listPending(): Promise<PendingNotification[]> {
    this.throwIfFailing('list');
    return [...this.pending.values()].map(({ id, data }) => ({ id, data }));
  }

  async schedule(request: NotificationRequest): Promise<void> {
    this.throwIfFailing('schedule');
    this.pending.set(request.id, JSON.parse(JSON.stringify(request)));
  }

  async cancel(id: string): Promise<void> {
    this.throwIfFailing('cancel');
    this.pending.delete(id);
  }

  enableForegroundPresentation(): void {
    this.isForegroundPresentationEnabled = true;
  }

  subscribeToTaps(listener: (data: unknown) => void): () => void {
    this.tapListener = listener;
    if (this.unhandledTap) listener(this.unhandledTap.data);
    this.unhandledTap = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Without a subscriber, the tap is kept for the next one, as on a cold start. */
  simulateTap(data: unknown): void {
    if (this.tapListener) this.tapListener(data);
    else this.unhandledTap = { data };
  }

  private throwIfFailing(operation: NotificationOperation): void {
    if (this.failingOperation === operation) {
      throw new Error(`FakeNotifications failed: failingOperation is "${operation}".`);
    }
  }
}
