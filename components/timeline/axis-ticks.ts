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

const NOON_HOUR = 12;
/** Five labels collide below this window width, in dp at a font scale of 1. */
const MIN_WIDTH_FOR_FIVE_TICKS = 310;

/**
 * Ticks at both ends of the day and at the real positions of the wall clock hours between them.
 * `scaledWindowWidth` is the window's width in dp divided by the font scale.
 */
export function computeAxisTicks(
  { date, zone, day }: Pick<DayForecast, 'date' | 'zone' | 'day'>,
  display: TimeDisplay,
  scaledWindowWidth: number,
): AxisTick[] {
  const innerHours =
    scaledWindowWidth >= MIN_WIDTH_FOR_FIVE_TICKS ? [6, NOON_HOUR, 18] : [NOON_HOUR];
  const instants = [
    day.start,
    ...innerHours.map((hour) => resolveWallClockTime(date, hour, zone)),
    day.end,
  ];
  return instants.map((instant) => ({
    position: getDayPosition(instant, day),
    label: formatTickLabel(instant, display),
  }));
}

function formatTickLabel(instant: Instant, display: TimeDisplay): string {
  const time = formatTime(instant, display);
  if (display.clock === '24h') return time;
  return time.replace(/^12:00\sPM$/, 'Noon').replace(':00', '');
}
