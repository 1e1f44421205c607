import type { DayForecast, Rating } from '@/domain/forecast/types';
import { countDaylightMajorMinutes } from '@/domain/periods/daylight-majors';
import { getWeekday, isWeekendDay } from '@/domain/time/calendar-date';
import type { CalendarDate } from '@/domain/time/types';

import { containsDate, type DateRange } from './date-range';
import { getMonthIndex, getMonthRange, type MonthIndex } from './month';
import { isSkippedDay } from './month-forecasts';

const MIN_RANKED_RATING: Rating = 2;

export type DayFilter = 'all' | 'weekends';

/** Sorts the qualifying days in `range` by rating, then daylight major minutes, then date. */
export function rankDays(
  forecasts: DayForecast[],
  range: DateRange,
  filter: DayFilter = 'all',
): DayForecast[] {
  return forecasts
    .filter((forecast) => forecast.rating >= MIN_RANKED_RATING && !isSkippedDay(forecast))
    .filter(({ date }) => containsDate(range, date))
    .filter(({ date }) => filter === 'all' || isWeekendDay(getWeekday(date)))
    .map((forecast) => ({ forecast, majorMinutes: countDaylightMajorMinutes(forecast) }))
    .sort(
      (left, right) =>
        right.forecast.rating - left.forecast.rating ||
        right.majorMinutes - left.majorMinutes ||
        Date.parse(left.forecast.date) - Date.parse(right.forecast.date),
    )
    .map(({ forecast }) => forecast);
}

/** Returns the dates of `month` to rank: from `today` in the current month, or else all. */
export function getRankedRange(month: MonthIndex, today: CalendarDate): DateRange {
  const range = getMonthRange(month);
  return month === getMonthIndex(today) ? { ...range, start: today } : range;
}
