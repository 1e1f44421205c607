import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';
import type { DayForecast, ForecastQuery } from '@/domain/forecast/types';
import { LruCache } from '@/domain/lru-cache';

/** Holds a 12-month range, several calendar months and the visible list rows at once. */
export const FORECAST_CACHE_CAPACITY = 1000;

const forecastCache = new LruCache<DayForecast>(FORECAST_CACHE_CAPACITY);

/** Returns the cached forecast, computing it on a miss. Callers share it and must not mutate it. */
export function getDayForecast(query: ForecastQuery): DayForecast {
  return forecastCache.getOrCreate(createCacheKey(query), () => computeDayForecast(query));
}

/** Returns the forecast if it is cached, without computing it or changing the eviction order. */
export function findCachedForecast(query: ForecastQuery): DayForecast | undefined {
  return forecastCache.peek(createCacheKey(query));
}

function createCacheKey({ date, lat, lon, zone }: ForecastQuery): string {
  return `${date}|${lat}|${lon}|${zone}`;
}
