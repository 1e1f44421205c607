import type { DayForecast } from '@/domain/forecast/types';
import type { ShootingHours } from '@/domain/spots/shooting-hours';
import { computeShootingWindow } from '@/domain/spots/shooting-window';
import { formatTimeRange } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';

const ERROR_MESSAGES = {
  noSunEvents: 'No sunrise or sunset',
  noSunrise: 'No sunrise',
  noSunset: 'No sunset',
  emptyWindow: 'None, the day is too short',
};

export function formatShootingHours(
  hours: ShootingHours,
  forecast: DayForecast,
  display: TimeDisplay,
): string {
  const result = computeShootingWindow(hours, forecast);
  if (!result.ok) return ERROR_MESSAGES[result.errorCode];
  const { start, end } = result.value;
  const prefix = start < forecast.day.start ? 'Previous day ' : '';
  const suffix = end >= forecast.day.end ? ' next day' : '';
  return prefix + formatTimeRange(result.value, display) + suffix;
}
