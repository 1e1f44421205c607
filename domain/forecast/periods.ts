import type { AltitudeFunction } from '@/domain/astronomy/altitude';
import type { MoonEvent, Period, PeriodKind } from '@/domain/forecast/types';
import {
  createCenteredInterval,
  type EpochInterval,
  intersectIntervals,
  toIsoInterval,
} from '@/domain/time/epoch-interval';
import { MS_PER_MINUTE, toIsoInstant } from '@/domain/time/instant';

/** Minutes from a period's center to each of its ends. */
export const PERIOD_HALF_WIDTH_MINUTES: Record<PeriodKind, number> = { major: 60, minor: 30 };

const PERIOD_KINDS: Record<MoonEvent, PeriodKind> = {
  overhead: 'major',
  underfoot: 'major',
  rise: 'minor',
  set: 'minor',
};

const MOON_EVENTS: MoonEvent[] = ['overhead', 'underfoot', 'rise', 'set'];

/**
 * Returns every period whose window intersects `day`, ordered by center. `moonEvents` (epoch
 * milliseconds) must extend past `day` by the half width of a major.
 */
export function buildPeriods(
  moonEvents: Record<MoonEvent, number[]>,
  computeSunAltitude: AltitudeFunction,
  day: EpochInterval,
): Period[] {
  const periods: Period[] = [];
  for (const centerEvent of MOON_EVENTS) {
    const kind = PERIOD_KINDS[centerEvent];
    for (const centerMs of moonEvents[centerEvent]) {
      const span = createCenteredInterval(
        centerMs,
        PERIOD_HALF_WIDTH_MINUTES[kind] * MS_PER_MINUTE,
      );
      if (!intersectIntervals(span, day)) continue;
      periods.push({
        kind,
        centerEvent,
        centerTime: toIsoInstant(centerMs),
        ...toIsoInterval(span),
        inDaylight: computeSunAltitude(centerMs) > 0,
      });
    }
  }
  return periods.sort((a, b) => Date.parse(a.centerTime) - Date.parse(b.centerTime));
}
