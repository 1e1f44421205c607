import { getDayForecast } from '@/domain/forecast/forecast-cache';
import type { DayForecast } from '@/domain/forecast/types';

import { rankDays, type DayFilter } from './ranked-days';

const RANGE = { start: '2027-11-12', end: '2027-11-30' };
const BASE = getDayForecast({ date: '2027-11-12', lat: 45, lon: -93, zone: 'America/Chicago' });

function rankDates(overrides: Partial<DayForecast>[], filter?: DayFilter) {
  const forecasts = overrides.map((override) => ({ ...BASE, ...override }));
  return rankDays(forecasts, RANGE, filter).map(({ date }) => date);
}

it('ranks by rating before daylight major minutes', () => {
  const days: Partial<DayForecast>[] = [
    {},
    { date: '2027-11-20', rating: 4, daylightIntervals: [] },
  ];
  expect(rankDates(days)).toEqual(['2027-11-20', '2027-11-12']);
});

it('ranks equal ratings by daylight major minutes', () => {
  const days = [{ daylightIntervals: [] }, { date: '2027-11-20' }];
  expect(rankDates(days)).toEqual(['2027-11-20', '2027-11-12']);
});

it('ranks otherwise equal days by date', () => {
  expect(rankDates([{ date: '2027-11-20' }, {}])).toEqual(['2027-11-12', '2027-11-20']);
});

it.each<[string, Partial<DayForecast>]>([
  ['a day rated below Good', { rating: 1 }],
  ['a day outside the range', { date: '2027-11-11' }],
  ['a skipped date', { day: { start: BASE.day.start, end: BASE.day.start } }],
])('omits %s', (_, override) => {
  expect(rankDates([override])).toEqual([]);
});

it('keeps only Saturdays and Sundays with the weekends filter', () => {
  const days = ['2027-11-12', '2027-11-13', '2027-11-14', '2027-11-15'].map((date) => ({ date }));
  expect(rankDates(days, 'weekends')).toEqual(['2027-11-13', '2027-11-14']);
});
