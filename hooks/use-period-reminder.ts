import { useState } from 'react';

import type { Period } from '@/domain/forecast/types';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import {
  createReminder,
  findReminder,
  type LeadMinutes,
  type Reminder,
} from '@/domain/reminders/reminder';
import type { TimeDisplay } from '@/domain/time/types';
import { scheduleReminder, type ScheduleFailure } from '@/services/reminder-scheduling';

import { useReminders, type Reminders } from './use-reminders';
import { useServices } from './use-services';

export interface PeriodReminder extends Omit<Reminders, 'reminders'> {
  reminder: Reminder | undefined;
  isScheduling: boolean;
  failure: ScheduleFailure | null;
  clearFailure(): void;
  /** Resolves true once the reminder is scheduled. Never rejects. */
  setReminder(leadMinutes: LeadMinutes): Promise<boolean>;
}

export function usePeriodReminder(
  place: ResolvedPlace,
  period: Period,
  display: TimeDisplay,
): PeriodReminder {
  const { notifications } = useServices();
  const { reminders, ...reminderList } = useReminders();
  const [isScheduling, setIsScheduling] = useState(false);
  const [failure, setFailure] = useState<ScheduleFailure | null>(null);

  async function setReminder(leadMinutes: LeadMinutes): Promise<boolean> {
    setFailure(null);
    setIsScheduling(true);
    const reminder = createReminder(place, period, leadMinutes, display);
    const nextFailure = await scheduleReminder(notifications, reminder);
    await reminderList.reload();
    setFailure(nextFailure);
    setIsScheduling(false);
    return nextFailure === null;
  }

  return {
    ...reminderList,
    reminder: findReminder(reminders, { place, period }),
    isScheduling,
    failure,
    clearFailure: () => setFailure(null),
    setReminder,
  };
}
