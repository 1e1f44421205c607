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
