import type { DayForecast, Period } from '@/domain/forecast/types';
import { containsInstant } from '@/domain/time/epoch-interval';
import { toIsoInstant } from '@/domain/time/instant';

export function hasSunOverlap({ periods, ratingParts }: DayForecast, period: Period): boolean {
  return ratingParts.overlaps.some((overlap) => periods[overlap.periodIndex] === period);
}

/** Returns the period in progress at `nowMs`, a major first, or else the next one to start. */
export function findCurrentOrNextPeriod(periods: Period[], nowMs: number): Period | undefined {
  const now = toIsoInstant(nowMs);
  const currentPeriods = periods.filter((period) => containsInstant(period, now));
  const futurePeriods = periods
    .filter((period) => period.start > now)
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
  return (
    currentPeriods.find((period) => period.kind === 'major') ??
    currentPeriods[0] ??
    futurePeriods[0]
  );
}

/** Returns the most useful period centered in the day: the first match of `criteria`, in order. */
export function findTopPeriod(forecast: DayForecast): Period | undefined {
  const criteria: ((period: Period) => boolean)[] = [
    (period) => period.kind === 'major' && hasSunOverlap(forecast, period) && period.inDaylight,
    (period) => period.kind === 'major' && hasSunOverlap(forecast, period),
    (period) => period.kind === 'major' && period.inDaylight,
    (period) => hasSunOverlap(forecast, period),
    (period) => period.kind === 'major',
    () => true,
  ];
  const candidates = forecast.periods.filter((period) =>
    containsInstant(forecast.day, period.centerTime),
  );
  for (const isMatch of criteria) {
    const match = candidates.find(isMatch);
    if (match) return match;
  }
  return undefined;
}
