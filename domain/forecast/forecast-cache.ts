import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';
import type { DayForecast, ForecastQuery } from '@/domain/forecast/types';

/** Holds a 12-month range, several calendar months and the visible list rows at once. */
export const FORECAST_CACHE_CAPACITY = 1000;

/** A Map iterates in insertion order, so the first key is the least recently used. */
const forecastsByKey = new Map<string, DayForecast>();

/** Returns the cached forecast, computing it on a miss. Callers share it and must not mutate it. */
export function getDayForecast(query: ForecastQuery): DayForecast {
  const key = createCacheKey(query);
  const forecast = forecastsByKey.get(key) ?? computeDayForecast(query);
  forecastsByKey.delete(key);
  forecastsByKey.set(key, forecast);
  if (forecastsByKey.size > FORECAST_CACHE_CAPACITY) evictLeastRecentlyUsed();
  return forecast;
}

/** Returns the forecast if it is cached, without computing it or changing the eviction order. */
export function findCachedForecast(query: ForecastQuery): DayForecast | undefined {
  return forecastsByKey.get(createCacheKey(query));
}

function createCacheKey({ date, lat, lon, zone }: ForecastQuery): string {
  return `${date}|${lat}|${lon}|${zone}`;
}

function evictLeastRecentlyUsed(): void {
  const oldestKey = forecastsByKey.keys().next().value;
  if (oldestKey !== undefined) forecastsByKey.delete(oldestKey);
}
