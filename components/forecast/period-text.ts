import type { MoonEvent, Period, PeriodKind } from '@/domain/forecast/types';
import { formatWeekday } from '@/domain/time/format-date';
import { formatTime } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';
import { getDateInZone } from '@/domain/time/zone';

export const PERIOD_KIND_LABELS: Record<PeriodKind, string> = { major: 'Major', minor: 'Minor' };

export const MOON_EVENT_LABELS: Record<MoonEvent, string> = {
  overhead: 'Moon overhead',
  underfoot: 'Moon underfoot',
  rise: 'Moonrise',
  set: 'Moonset',
};

/** Returns "9:34 AM to 11:34 AM", with both weekdays when the period crosses midnight. */
export function formatPeriodWindow({ start, end }: Period, display: TimeDisplay): string {
  const startDate = getDateInZone(start, display.zone);
  const endDate = getDateInZone(end, display.zone);
  const startTime = formatTime(start, display);
  const endTime = formatTime(end, display);
  return startDate === endDate
    ? `${startTime} to ${endTime}`
    : `${formatWeekday(startDate)} ${startTime} to ${formatWeekday(endDate)} ${endTime}`;
}

/** Returns an accessibility label such as "Major period, 9:34 AM to 11:34 AM". */
export function formatPeriodLabel(period: Period, display: TimeDisplay): string {
  return `${PERIOD_KIND_LABELS[period.kind]} period, ${formatPeriodWindow(period, display)}`;
}
