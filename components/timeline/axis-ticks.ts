import { clamp } from '@/domain/clamp';
import type { DayForecast } from '@/domain/forecast/types';
import { formatTime } from '@/domain/time/format-time';
import type { Instant } from '@/domain/time/instant';
import type { TimeDisplay } from '@/domain/time/types';
import { resolveWallClockTime } from '@/domain/time/zone';

import { getDayPosition } from './day-position';

export interface AxisTick {
  position: number;
  label: string;
}

/** The shortest distance, in dp of `scaledWindowWidth`, at which two labels stay apart. */
const MIN_TICK_DISTANCE = 76;

/**
 * Ticks at both ends of the day and at the real positions of the wall clock hours between them.
 * `scaledWindowWidth` is the window's width in dp divided by the font scale.
 */
export function computeAxisTicks(
  { date, zone, day }: Pick<DayForecast, 'date' | 'zone' | 'day'>,
  display: TimeDisplay,
  scaledWindowWidth: number,
): AxisTick[] {
  const createTick = (instant: Instant): AxisTick => ({
    position: clamp(getDayPosition(instant, day), 0, 1),
    label: formatTickLabel(instant, display),
  });
  const createHourTick = (hour: number): AxisTick =>
    createTick(resolveWallClockTime(date, hour, zone));

  const start = createTick(day.start);
  const morning = createHourTick(6);
  const noon = createHourTick(12);
  const evening = createHourTick(18);
  const end = createTick(day.end);

  // The end labels are aligned inward, so the outer pairs collide first.
  const tickDistance = Math.min(morning.position, 1 - evening.position) * scaledWindowWidth;
  return tickDistance >= MIN_TICK_DISTANCE
    ? [start, morning, noon, evening, end]
    : [start, noon, end];
}

function formatTickLabel(instant: Instant, display: TimeDisplay): string {
  const time = formatTime(instant, display);
  if (display.clock === '24h') return time;
  return time.replace(/^12:00\sPM$/, 'Noon').replace(':00', '');
}
