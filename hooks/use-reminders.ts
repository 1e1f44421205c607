import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { selectUpcomingReminders, type Reminder } from '@/domain/reminders/reminder';
import type { NotificationPermission } from '@/services/notification-service';
import { readReminders } from '@/services/reminder-scheduling';

import { useForegroundListener } from './use-foreground-listener';
import { useServices } from './use-services';
import { useNow } from './use-system';
import { useShowToast } from './use-toast';

interface ReminderSnapshot {
  loadStatus: 'loading' | 'loaded' | 'failed';
  reminders: Reminder[];
  /** Null until it has been read. */
  permission: NotificationPermission | null;
}

export interface Reminders extends ReminderSnapshot {
  reload(): Promise<void>;
  cancelReminder(reminder: Reminder): Promise<void>;
}

const EMPTY_SNAPSHOT: ReminderSnapshot = { loadStatus: 'loading', reminders: [], permission: null };

/** Reads the upcoming reminders when `isActive` becomes true, and on foreground while it is. */
export function useReminders(isActive = true): Reminders {
  const { notifications } = useServices();
  const showToast = useShowToast();
  const now = useNow();
  const [snapshot, setSnapshot] = useState(EMPTY_SNAPSHOT);
  const latestReadId = useRef(0);

  function reload(): Promise<void> {
    latestReadId.current += 1;
    const readId = latestReadId.current;
    function applySnapshot(nextSnapshot: ReminderSnapshot): void {
      // Closing the permission prompt starts a read that can finish after a newer one.
      if (readId === latestReadId.current) setSnapshot(nextSnapshot);
    }
    return Promise.all([readReminders(notifications), notifications.getPermission()]).then(
      ([reminders, permission]) => applySnapshot({ loadStatus: 'loaded', reminders, permission }),
      () => applySnapshot({ ...EMPTY_SNAPSHOT, loadStatus: 'failed' }),
    );
  }

  async function cancelReminder({ id }: Reminder): Promise<void> {
    await notifications.cancel(id).then(
      () => showToast('Reminder canceled'),
      () => showToast("Couldn't cancel that reminder. Try again.", 'error'),
    );
    await reload();
  }

  const onActivate = useEffectEvent(reload);
  useEffect(() => {
    if (isActive) void onActivate();
  }, [isActive]);
  useForegroundListener(() => {
    if (isActive) void reload();
  });

  const reminders = selectUpcomingReminders(snapshot.reminders, now);
  return { ...snapshot, reminders, reload, cancelReminder };
}
