import { dayjs } from '@/domain/time/dayjs';
import { MS_PER_DAY, toIsoInstant } from '@/domain/time/instant';
import type { CalendarDate } from '@/domain/time/types';

export const MIN_DATE: CalendarDate = '1970-01-01';
export const MAX_DATE: CalendarDate = '2100-12-31';

// `Date.parse` reads a date-only string as UTC midnight, and every UTC day has the same length.

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toIsoInstant(Date.parse(date) + dayCount * MS_PER_DAY).slice(0, 'YYYY-MM-DD'.length);
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs.utc(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

export function clampDate(date: CalendarDate, min: CalendarDate, max: CalendarDate): CalendarDate {
  if (date < min) return min;
  return date > max ? max : date;
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice('YYYY-MM-'.length));
}

/** Returns `end` minus `start` in days; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function isWeekendDay(weekday: number): boolean {
  return weekday === 0 || weekday === 6;
}
