import type { DayForecast, Period } from '@/domain/forecast/types';
import { containsInstant, intersectIntervals, toEpochInterval } from '@/domain/time/epoch-interval';
import { MS_PER_MINUTE } from '@/domain/time/instant';

/** Returns the majors in daylight. Each counts only on the day that contains its center. */
export function getDaylightMajors({ periods, day }: DayForecast): Period[] {
  return periods.filter(
    (period) =>
      period.kind === 'major' && period.inDaylight && containsInstant(day, period.centerTime),
  );
}

/** Returns the minutes of the day in which a major is in progress and the sun is up. */
export function countDaylightMajorMinutes({ periods, daylightIntervals }: DayForecast): number {
  const majors = periods.filter((period) => period.kind === 'major').map(toEpochInterval);
  let totalMs = 0;
  for (const daylight of daylightIntervals.map(toEpochInterval)) {
    for (const major of majors) {
      const overlap = intersectIntervals(major, daylight);
      if (overlap) totalMs += overlap.end - overlap.start;
    }
  }
  return Math.round(totalMs / MS_PER_MINUTE);
}
