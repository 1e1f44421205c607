import { addDays } from '@/domain/time/calendar-date';

import { getDayForecast } from './forecast-cache';
import type { DayForecast, ForecastQuery } from './types';

export function getNextDayForecast({ date, lat, lon, zone }: ForecastQuery): DayForecast {
  return getDayForecast({ date: addDays(date, 1), lat, lon, zone });
}
