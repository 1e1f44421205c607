import {
  addDays,
  addMonths,
  clampDate,
  countDaysBetween,
  MAX_DATE,
} from '@/domain/time/calendar-date';
import type { CalendarDate } from '@/domain/time/types';

import type { DateRange } from './date-range';
import { getMonthIndex, getMonthRange } from './month';

export const MAX_SEASON_MONTHS = 12;
const DEFAULT_SEASON_MONTHS = 3;
export const PRESET_MONTH_COUNTS = [DEFAULT_SEASON_MONTHS, 6, MAX_SEASON_MONTHS];

export function getMaxSeasonEnd(start: CalendarDate): CalendarDate {
  return clampDate(addDays(addMonths(start, MAX_SEASON_MONTHS), -1), start, MAX_DATE);
}

/** Clamps `end`, so that the range is neither reversed nor longer than `MAX_SEASON_MONTHS`. */
export function createSeasonRange(start: CalendarDate, end: CalendarDate): DateRange {
  return { start, end: clampDate(end, start, getMaxSeasonEnd(start)) };
}

/** Returns `monthCount` calendar months, the first of which runs from `today`. */
export function createPresetRange(today: CalendarDate, monthCount: number): DateRange {
  return createSeasonRange(today, getMonthRange(getMonthIndex(today) + monthCount - 1).end);
}

/** Keeps `range.end`, or keeps the length of `range` when `start` is past its end. */
export function moveSeasonStart(range: DateRange, start: CalendarDate): DateRange {
  if (start <= range.end) return createSeasonRange(start, range.end);
  return createSeasonRange(start, addDays(start, countDaysBetween(range.start, range.end)));
}

/** Returns the part of `storedRange` from `today` on, or the default range if none is left. */
export function resolveSeasonRange(storedRange: DateRange | null, today: CalendarDate): DateRange {
  if (storedRange === null || storedRange.end < today) {
    return createPresetRange(today, DEFAULT_SEASON_MONTHS);
  }
  return createSeasonRange(clampDate(storedRange.start, today, MAX_DATE), storedRange.end);
}

/** Returns the entry of `PRESET_MONTH_COUNTS` whose range from `today` equals `range`. */
export function findPresetMonthCount(range: DateRange, today: CalendarDate): number | undefined {
  if (range.start !== today) return undefined;
  return PRESET_MONTH_COUNTS.find((count) => createPresetRange(today, count).end === range.end);
}
