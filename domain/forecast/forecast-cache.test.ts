import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';
import {
  findCachedForecast,
  FORECAST_CACHE_CAPACITY,
  getDayForecast,
} from '@/domain/forecast/forecast-cache';
import { addDays } from '@/domain/time/calendar-date';

const QUERY = { date: '2027-11-12', lat: 45, lon: -93, zone: 'America/Chicago' };

describe('forecast cache', () => {
  it('returns the same object for an equal query', () => {
    expect(getDayForecast({ ...QUERY })).toBe(getDayForecast({ ...QUERY }));
  });

  it.each([{ date: '2027-11-13' }, { lat: 46 }, { lon: -94 }, { zone: 'America/Denver' }])(
    'computes a separate forecast for %j',
    (change) => {
      getDayForecast(QUERY);
      const query = { ...QUERY, ...change };
      expect(getDayForecast(query)).toEqual(computeDayForecast(query));
    },
  );

  it('finds a forecast only after it was computed', () => {
    const query = { ...QUERY, lat: 10 };
    expect(findCachedForecast(query)).toBeUndefined();
    const forecast = getDayForecast(query);
    expect(findCachedForecast(query)).toBe(forecast);
  });

  it('evicts the least recently used forecast past its capacity', () => {
    const createQuery = (dayIndex: number) => ({ ...QUERY, date: addDays('2040-01-01', dayIndex) });
    for (let dayIndex = 0; dayIndex < FORECAST_CACHE_CAPACITY; dayIndex += 1) {
      getDayForecast(createQuery(dayIndex));
    }
    getDayForecast(createQuery(0));
    getDayForecast(createQuery(FORECAST_CACHE_CAPACITY));

    const isCached = (dayIndex: number) => findCachedForecast(createQuery(dayIndex)) !== undefined;
    expect([0, 1, 2].map(isCached)).toEqual([true, false, true]);
  });
});
