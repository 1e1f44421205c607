import type { PeriodKind } from '@/domain/forecast/types';
import { formatShortDate } from '@/domain/time/format-date';
import { formatTimeRange } from '@/domain/time/format-time';
import { formatZoneCity } from '@/domain/time/format-zone';
import { getDateInZone } from '@/domain/time/zone';

import type { Reminder } from './reminder';

const PERIOD_TITLES: Record<PeriodKind, string> = { major: 'Major period', minor: 'Minor period' };

/** Never includes coordinates: a lock screen is public. */
export function formatNotificationTitle({ period, publicName }: Reminder): string {
  const title = PERIOD_TITLES[period.kind];
  return publicName === null ? title : `${title} at ${publicName}`;
}

/** Gives clock times and no countdown, because Android can deliver late. */
export function formatNotificationBody({ period, display }: Reminder): string {
  const date = formatShortDate(getDateInZone(period.start, display.zone));
  return `${date}, ${formatTimeRange(period, display)} (${formatZoneCity(display.zone)} time)`;
}

export function formatReminderCount(count: number): string {
  return count === 1 ? '1 reminder' : `${count} reminders`;
}
