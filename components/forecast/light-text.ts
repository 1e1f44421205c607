import type { DayForecast, Period } from '@/domain/forecast/types';
import { containsInstant } from '@/domain/time/epoch-interval';
import { formatTime, formatTimeRange } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';

/** Describes civil dawn to civil dusk, including days that lack either or have dusk first. */
export function formatCivilLight(forecast: DayForecast, display: TimeDisplay): string {
  const { day, civilLightIntervals } = forecast;
  if (civilLightIntervals.length === 0) return 'Dark all day';
  return civilLightIntervals
    .map(({ start, end }) => {
      if (start === day.start && end === day.end) return 'Light all night';
      if (start === day.start) return `Until ${formatTime(end, display)}`;
      if (end === day.end) return `From ${formatTime(start, display)}`;
      return formatTimeRange({ start, end }, display);
    })
    .join(' · ');
}

export function formatPeriodLight(forecast: DayForecast, period: Period): string {
  if (period.inDaylight) return 'In daylight';
  // Twilight is known only for the forecast's own day.
  if (!containsInstant(forecast.day, period.centerTime)) return 'Sun is down';
  const isTwilight = forecast.civilLightIntervals.some((interval) =>
    containsInstant(interval, period.centerTime),
  );
  return isTwilight ? 'In twilight' : 'After dark';
}

/** Returns text such as "97% lit". */
export function formatIllumination({ illumination }: DayForecast): string {
  return `${Math.round(illumination * 100)}% lit`;
}
