import { addDays, getDayOfMonth, getWeekday } from '@/domain/time/calendar-date';
import type { CalendarDate } from '@/domain/time/types';

import { listDates, type DateRange } from './date-range';

/** Months since January of year 0, so that adjacent months differ by 1. */
export type MonthIndex = number;

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_WEEK = 7;

export function getMonthIndex(date: CalendarDate): MonthIndex {
  const utcDate = new Date(date);
  return utcDate.getUTCFullYear() * MONTHS_PER_YEAR + utcDate.getUTCMonth();
}

export function getYear(month: MonthIndex): number {
  return Math.floor(month / MONTHS_PER_YEAR);
}

export function getMonthStart(month: MonthIndex): CalendarDate {
  const monthNumber = (month % MONTHS_PER_YEAR) + 1;
  return `${getYear(month)}-${String(monthNumber).padStart(2, '0')}-01`;
}

export function getMonthRange(month: MonthIndex): DateRange {
  return { start: getMonthStart(month), end: addDays(getMonthStart(month + 1), -1) };
}

/** Returns every month that `range` intersects. */
export function listMonths({ start, end }: DateRange): MonthIndex[] {
  const firstMonth = getMonthIndex(start);
  const monthCount = getMonthIndex(end) - firstMonth + 1;
  return Array.from({ length: monthCount }, (_, offset) => firstMonth + offset);
}

/** Returns every year that `range` intersects. */
export function listYears({ start, end }: DateRange): number[] {
  const firstYear = getYear(getMonthIndex(start));
  const yearCount = getYear(getMonthIndex(end)) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, offset) => firstYear + offset);
}

export function intersectsMonth({ start, end }: DateRange, month: MonthIndex): boolean {
  return getMonthIndex(start) <= month && month <= getMonthIndex(end);
}

/** Returns the seven weekdays (0 is Sunday) in column order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

function getFirstColumn(month: MonthIndex, firstWeekday: number): number {
  return listWeekdays(firstWeekday).indexOf(getWeekday(getMonthStart(month)));
}

export function countWeeks(month: MonthIndex, firstWeekday: number): number {
  const dayCount = getDayOfMonth(getMonthRange(month).end);
  return Math.ceil((getFirstColumn(month, firstWeekday) + dayCount) / DAYS_PER_WEEK);
}

/** Returns 4 to 6 rows of 7 cells. A cell outside `month` is null. */
export function listWeeks(month: MonthIndex, firstWeekday: number): (CalendarDate | null)[][] {
  const dates = listDates(getMonthRange(month));
  const firstColumn = getFirstColumn(month, firstWeekday);
  return Array.from({ length: countWeeks(month, firstWeekday) }, (_, row) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, column) => dates[row * DAYS_PER_WEEK + column - firstColumn] ?? null,
    ),
  );
}
