import { getNextDayForecast } from '@/domain/forecast/next-day-forecast';
import type { DayForecast } from '@/domain/forecast/types';
import { toIsoInterval } from '@/domain/time/epoch-interval';
import { MS_PER_MINUTE, toEpochMs } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/types';

import type { ShootingHours } from './shooting-hours';

type ShootingWindow =
  | { ok: true; value: Interval }
  | { ok: false; errorCode: 'noSunEvents' | 'noSunrise' | 'noSunset' | 'emptyWindow' };

/** Pairs the day's sunrise with the sunset that follows it, which can fall on the next date. */
export function computeShootingWindow(hours: ShootingHours, forecast: DayForecast): ShootingWindow {
  const { sunrise } = forecast;
  if (sunrise === null) {
    return { ok: false, errorCode: forecast.sunset === null ? 'noSunEvents' : 'noSunrise' };
  }
  const sunset =
    forecast.events.sunsets.find((time) => time > sunrise) ?? getNextDayForecast(forecast).sunset;
  if (sunset === null) return { ok: false, errorCode: 'noSunset' };

  const start = toEpochMs(sunrise) + hours.startOffsetMinutes * MS_PER_MINUTE;
  const end = toEpochMs(sunset) + hours.endOffsetMinutes * MS_PER_MINUTE;
  if (start >= end) return { ok: false, errorCode: 'emptyWindow' };
  return { ok: true, value: toIsoInterval({ start, end }) };
}
