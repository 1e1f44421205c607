import { formatDateWithYear } from '@/domain/time/format-date';
import { formatZoneCity } from '@/domain/time/format-zone';
import type { CalendarDate } from '@/domain/time/types';

export function formatSkippedDate(date: CalendarDate, zone: string): string {
  return `${formatDateWithYear(date)} did not exist in ${formatZoneCity(zone)}`;
}

export const SKIPPED_DATE_MESSAGE =
  'The time zone moved across the date line and skipped this day. Choose the day before or after.';
