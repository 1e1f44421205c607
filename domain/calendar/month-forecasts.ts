import { findCachedForecast } from '@/domain/forecast/forecast-cache';
import type { DayForecast, ForecastQuery } from '@/domain/forecast/types';

import { listDates } from './date-range';
import { getMonthRange, type MonthIndex } from './month';

/** The coordinates and displayed zone that the days of a calendar share. */
export type ForecastLocation = Omit<ForecastQuery, 'date'>;

export function listMonthQueries(location: ForecastLocation, month: MonthIndex): ForecastQuery[] {
  return listDates(getMonthRange(month)).map((date) => ({ ...location, date }));
}

/** Returns one forecast for each day of `month`, or null unless all are cached. */
export function findCachedMonth(
  location: ForecastLocation,
  month: MonthIndex,
): DayForecast[] | null {
  const forecasts = listMonthQueries(location, month).map(findCachedForecast);
  return forecasts.every((forecast) => forecast !== undefined) ? forecasts : null;
}

/** True for a date that the zone skipped, such as 2011-12-30 in Pacific/Apia. */
export function isSkippedDay({ day }: DayForecast): boolean {
  return day.start === day.end;
}
