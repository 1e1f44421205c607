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

export const MAX_RANGE_MONTH_COUNT = 12;
const DEFAULT_RANGE_MONTH_COUNT = 3;
export const PRESET_MONTH_COUNTS = [DEFAULT_RANGE_MONTH_COUNT, 6, MAX_RANGE_MONTH_COUNT];

export function getMaxRangeEnd(start: CalendarDate): CalendarDate {
  return clampDate(addDays(addMonths(start, MAX_RANGE_MONTH_COUNT), -1), start, MAX_DATE);
}

/** Clamps `end`, so that the range is neither reversed nor longer than `MAX_RANGE_MONTH_COUNT`. */
export function createClampedRange(start: CalendarDate, end: CalendarDate): DateRange {
  return { start, end: clampDate(end, start, getMaxRangeEnd(start)) };
}

/** Returns `monthCount` calendar months, the first of which runs from `today`. */
export function createPresetRange(today: CalendarDate, monthCount: number): DateRange {
  return createClampedRange(today, getMonthRange(getMonthIndex(today) + monthCount - 1).end);
}

/** Keeps `range.end`, or keeps the length of `range` when `start` is past its end. */
export function moveRangeStart(range: DateRange, start: CalendarDate): DateRange {
  if (start <= range.end) return createClampedRange(start, range.end);
  return createClampedRange(start, addDays(start, countDaysBetween(range.start, range.end)));
}

/** Returns the part of `storedRange` from `today` on, or the default range if none is left. */
export function resolveDateRange(storedRange: DateRange | null, today: CalendarDate): DateRange {
  if (storedRange === null || storedRange.end < today) {
    return createPresetRange(today, DEFAULT_RANGE_MONTH_COUNT);
  }
  return createClampedRange(clampDate(storedRange.start, today, MAX_DATE), storedRange.end);
}

/** Returns the entry of `PRESET_MONTH_COUNTS` whose range from `today` equals `range`. */
export function findPresetMonthCount(range: DateRange, today: CalendarDate): number | undefined {
  if (range.start !== today) return undefined;
  return PRESET_MONTH_COUNTS.find((count) => createPresetRange(today, count).end === range.end);
}
