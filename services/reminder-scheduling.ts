import {
  formatNotificationBody,
  formatNotificationTitle,
} from '@/domain/reminders/format-reminder';
import { reconcileReminder } from '@/domain/reminders/reconcile-reminder';
import {
  findReminder,
  getTriggerMs,
  MAX_REMINDER_COUNT,
  parseReminder,
  selectUpcomingReminders,
  type Reminder,
} from '@/domain/reminders/reminder';
import type { Spot } from '@/domain/spots/spot';

import type { NotificationRequest, NotificationService } from './notification-service';

export type ScheduleFailure = 'permissionDenied' | 'limitReached' | 'leadTimePassed' | 'failed';

export function createNotificationRequest(reminder: Reminder): NotificationRequest {
  return {
    id: reminder.id,
    title: formatNotificationTitle(reminder),
    body: formatNotificationBody(reminder),
    triggerAtMs: getTriggerMs(reminder),
    data: reminder,
  };
}

/** Returns the valid pending reminders, including those that Android has yet to deliver late. */
export async function readReminders(notifications: NotificationService): Promise<Reminder[]> {
  const pending = await notifications.listPending();
  return pending.flatMap(({ id, data }) => {
    const reminder = parseReminder(data);
    return reminder ? [{ ...reminder, id }] : [];
  });
}

/** Requests permission, then replaces any reminder for the same period. Null means success. */
export async function scheduleReminder(
  notifications: NotificationService,
  reminder: Reminder,
): Promise<ScheduleFailure | null> {
  try {
    const permission = await notifications.requestPermission();
    if (permission === 'denied' || permission === 'blocked') return 'permissionDenied';
    const reminders = await readReminders(notifications);
    // The permission prompt can stay open for any length of time.
    const now = Date.now();
    if (getTriggerMs(reminder) <= now) return 'leadTimePassed';

    const id = findReminder(reminders, reminder)?.id ?? reminder.id;
    const others = selectUpcomingReminders(reminders, now).filter((other) => other.id !== id);
    if (others.length >= MAX_REMINDER_COUNT) return 'limitReached';
    await notifications.schedule(createNotificationRequest({ ...reminder, id }));
    return null;
  } catch {
    return 'failed';
  }
}

/** Resolves false if `reminder` had to be canceled, which includes a failed replacement. */
async function syncReminder(
  notifications: NotificationService,
  reminder: Reminder,
  spot: Spot | null,
): Promise<boolean> {
  const replacement = spot && reconcileReminder(reminder, spot);
  if (replacement === reminder) return true;
  // Neither platform schedules a notification for a past time.
  if (replacement && getTriggerMs(replacement) > Date.now()) {
    const isReplaced = await notifications.schedule(createNotificationRequest(replacement)).then(
      () => true,
      () => false,
    );
    if (isReplaced) return true;
  }
  await notifications.cancel(reminder.id);
  return false;
}

/**
 * Updates or cancels the reminders of `spotId` to agree with `spot`, which is null after a
 * deletion. Resolves with the number of upcoming reminders that were canceled.
 */
export async function syncSpotReminders(
  notifications: NotificationService,
  spotId: string,
  spot: Spot | null,
): Promise<number> {
  const reminders = await readReminders(notifications);
  const spotReminders = reminders.filter(({ place }) => place.spotId === spotId);
  const isKept = await Promise.all(
    spotReminders.map((reminder) => syncReminder(notifications, reminder, spot)),
  );
  const canceled = spotReminders.filter((_, index) => !isKept[index]);
  return selectUpcomingReminders(canceled, Date.now()).length;
}
