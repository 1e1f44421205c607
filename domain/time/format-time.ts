import { type Instant, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/instant';
import type { ClockFormat, TimeDisplay } from '@/domain/time/types';
import { formatInZone } from '@/domain/time/zone';

const TIME_TEMPLATES: Record<ClockFormat, string> = {
  // The no-break space keeps AM or PM on the same line as the digits.
  '12h': 'h:mm\u00A0A',
  '24h': 'HH:mm',
};

/** Returns "7:05 AM" or "07:05". */
export function formatTime(instant: Instant, display: TimeDisplay): string {
  return formatInZone(instant, display.zone, TIME_TEMPLATES[display.clock]);
}

/** Returns "3:03 PM – 4:03 PM" or "15:03 – 16:03". */
export function formatTimeRange(
  interval: { start: Instant; end: Instant },
  display: TimeDisplay,
): string {
  // The no-break space keeps the dash from starting a line.
  return `${formatTime(interval.start, display)}\u00A0– ${formatTime(interval.end, display)}`;
}

/** Returns "42 min", "2 h 5 min" or "2 h" for non-negative `minutes`, rounded to an integer. */
export function formatDuration(minutes: number): string {
  const totalMinutes = Math.round(minutes);
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  if (minuteCount === 0) return `${hourCount} h`;
  return `${hourCount} h ${minuteCount} min`;
}

/** Returns "just now", "5 min ago", "2 hours ago" or "3 days ago", rounded down. */
export function formatAge(elapsedMs: number): string {
  if (elapsedMs < MS_PER_MINUTE) return 'just now';
  if (elapsedMs < MS_PER_HOUR) return `${Math.floor(elapsedMs / MS_PER_MINUTE)} min ago`;
  if (elapsedMs < MS_PER_DAY) return formatElapsedUnits(elapsedMs / MS_PER_HOUR, 'hour');
  return formatElapsedUnits(elapsedMs / MS_PER_DAY, 'day');
}

function formatElapsedUnits(elapsedUnits: number, unit: 'hour' | 'day'): string {
  const unitCount = Math.floor(elapsedUnits);
  return `${unitCount} ${unit}${unitCount === 1 ? '' : 's'} ago`;
}
