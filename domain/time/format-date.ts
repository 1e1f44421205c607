import { dayjs } from '@/domain/time/dayjs';
import type { CalendarDate } from '@/domain/time/types';

/** Returns "Friday, November 12". */
export function formatLongDate(date: CalendarDate): string {
  return dayjs.utc(date).format('dddd, MMMM D');
}

/** Returns "Fri, Nov 12". */
export function formatShortDate(date: CalendarDate): string {
  return dayjs.utc(date).format('ddd, MMM D');
}

/** Returns "Nov 12, 2027". */
export function formatDateWithYear(date: CalendarDate): string {
  return dayjs.utc(date).format('MMM D, YYYY');
}

/** Returns "Friday". */
export function formatWeekday(date: CalendarDate): string {
  return dayjs.utc(date).format('dddd');
}

/** Returns "Fri, Nov 12, 2027". */
export function formatShortDateWithYear(date: CalendarDate): string {
  return dayjs.utc(date).format('ddd, MMM D, YYYY');
}

/** Returns "November 2027". */
export function formatLongMonth(date: CalendarDate): string {
  return dayjs.utc(date).format('MMMM YYYY');
}

/** Returns "Nov 2027". */
export function formatShortMonthWithYear(date: CalendarDate): string {
  return dayjs.utc(date).format('MMM YYYY');
}

/** Returns "Nov". */
export function formatShortMonth(date: CalendarDate): string {
  return dayjs.utc(date).format('MMM');
}

/** Returns "Sun" for `weekday` 0 through "Sat" for 6. */
export function formatShortWeekday(weekday: number): string {
  return dayjs.utc(0).day(weekday).format('ddd');
}
