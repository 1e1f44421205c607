import type { CalendarDate } from '@/domain/time/types';
import { getDayInterval } from '@/domain/time/zone';

/** True for a date that `zone` omitted when it crossed the date line (Pacific/Apia, 2011-12-30). */
export function isSkippedDate(date: CalendarDate, zone: string): boolean {
  const { start, end } = getDayInterval(date, zone);
  return start === end;
}
