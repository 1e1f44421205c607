import { LruCache } from '@/domain/lru-cache';
import { addDays } from '@/domain/time/calendar-date';
import { dayjs } from '@/domain/time/dayjs';
import { type Instant, toEpochMs, toIsoInstant } from '@/domain/time/instant';
import type { CalendarDate, Interval } from '@/domain/time/types';

/** Each conversion calls Intl, which is slow on Hermes, and every render repeats the same ones. */
const CACHE_CAPACITY = 500;
const knownZoneCache = new LruCache<boolean>(CACHE_CAPACITY);
const dateCache = new LruCache<CalendarDate>(CACHE_CAPACITY);

/** Returns true when the runtime's zone database has rules for `zone`. */
export function isKnownZone(zone: string): boolean {
  return knownZoneCache.getOrCreate(zone, () => {
    try {
      getUtcOffsetMinutes(0, zone);
      return true;
    } catch {
      return false;
    }
  });
}

/** Returns minutes east of UTC; fractional for a sub-minute offset (Africa/Monrovia until 1972). */
export function getUtcOffsetMinutes(instant: Instant, zone: string): number {
  return dayjs.utc(toEpochMs(instant)).tz(zone).utcOffset();
}

/** Formats the wall-clock time of `instant` in `zone` with a dayjs format `template`. */
export function formatInZone(instant: Instant, zone: string, template: string): string {
  return dayjs.utc(toEpochMs(instant)).tz(zone).format(template);
}

export function getDateInZone(instant: Instant, zone: string): CalendarDate {
  return dateCache.getOrCreate(`${instant}|${zone}`, () =>
    formatInZone(instant, zone, 'YYYY-MM-DD'),
  );
}

/**
 * Returns the epoch milliseconds of `hour` (an integer, 0 to 23) on `date` in `zone`. A repeated
 * time resolves to its first occurrence; a skipped time moves forward by the length of the gap.
 */
export function resolveWallClockTime(date: CalendarDate, hour: number, zone: string): number {
  return dayjs.tz(`${date}T${String(hour).padStart(2, '0')}:00`, zone).valueOf();
}

/**
 * Returns the interval from the first instant of `date` to the first instant of the next date.
 * It is empty for a date that `zone` skipped (2011-12-30 in Pacific/Apia).
 */
export function getDayInterval(date: CalendarDate, zone: string): Interval {
  return {
    start: toIsoInstant(resolveWallClockTime(date, 0, zone)),
    end: toIsoInstant(resolveWallClockTime(addDays(date, 1), 0, zone)),
  };
}
