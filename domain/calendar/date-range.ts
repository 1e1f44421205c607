import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from '@/domain/time/calendar-date';
import type { CalendarDate } from '@/domain/time/types';

/** The closed interval [start, end] of dates. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const SUPPORTED_RANGE: DateRange = { start: MIN_DATE, end: MAX_DATE };

export function containsDate({ start, end }: DateRange, date: CalendarDate): boolean {
  return start <= date && date <= end;
}

export function listDates({ start, end }: DateRange): CalendarDate[] {
  const dayCount = countDaysBetween(start, end) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(start, dayIndex));
}
