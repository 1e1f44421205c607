import type { MoonEvent, Period, PeriodKind } from '@/domain/forecast/types';
import { formatTime } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';

export const PERIOD_KIND_LABELS: Record<PeriodKind, string> = { major: 'Major', minor: 'Minor' };

export const MOON_EVENT_LABELS: Record<MoonEvent, string> = {
  overhead: 'Moon overhead',
  underfoot: 'Moon underfoot',
  rise: 'Moonrise',
  set: 'Moonset',
};

/** Returns an accessibility label such as "Major period, 9:34 AM to 11:34 AM". */
export function formatPeriodLabel({ kind, start, end }: Period, display: TimeDisplay): string {
  const kindLabel = PERIOD_KIND_LABELS[kind];
  return `${kindLabel} period, ${formatTime(start, display)} to ${formatTime(end, display)}`;
}
