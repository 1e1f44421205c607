import type {
  DayEvents,
  Period,
  Rating,
  RatingParts,
  SunEvent,
  SunOverlap,
  Syzygy,
} from '@/domain/forecast/types';
import {
  createCenteredInterval,
  type EpochInterval,
  intersectIntervals,
  toEpochInterval,
} from '@/domain/time/epoch-interval';
import { MS_PER_MINUTE, toEpochMs } from '@/domain/time/instant';
import type { IsoInstant } from '@/domain/time/types';

/** Largest distance in days from local noon to a new or full moon that earns 2 phase points. */
export const TWO_POINT_PHASE_DAYS = 1.5;
/** Largest distance in days from local noon to a new or full moon that earns 1 phase point. */
export const ONE_POINT_PHASE_DAYS = 3.5;
const MAX_OVERLAP_POINTS = 2;
/** Minutes before and after a sunrise or sunset in which a period earns an overlap point. */
const SUN_WINDOW_HALF_WIDTH_MINUTES = 60;

type SunEventTimes = Pick<DayEvents, 'sunrises' | 'sunsets'>;

interface SunWindow {
  sunEvent: SunEvent;
  sunEventTime: IsoInstant;
  interval: EpochInterval;
}

export function computeRatingParts(
  nearestSyzygy: Syzygy,
  periods: Period[],
  sunEventTimes: SunEventTimes,
): RatingParts {
  const overlaps = findSunOverlaps(periods, sunEventTimes);
  const overlappingPeriodCount = new Set(overlaps.map((overlap) => overlap.periodIndex)).size;
  return {
    phase: computePhasePoints(nearestSyzygy),
    overlap: Math.min(overlappingPeriodCount, MAX_OVERLAP_POINTS),
    overlapEvents: [...new Set(overlaps.map((overlap) => overlap.sunEvent))],
    overlaps,
  };
}

export function sumRatingParts(parts: RatingParts): Rating {
  return (parts.phase + parts.overlap) as Rating;
}

function computePhasePoints(nearestSyzygy: Syzygy): number {
  const distanceDays = Math.abs(nearestSyzygy.offsetDays);
  if (distanceDays <= TWO_POINT_PHASE_DAYS) return 2;
  if (distanceDays <= ONE_POINT_PHASE_DAYS) return 1;
  return 0;
}

function findSunOverlaps(periods: Period[], { sunrises, sunsets }: SunEventTimes): SunOverlap[] {
  const sunWindows = [
    ...sunrises.map((time) => createSunWindow('sunrise', time)),
    ...sunsets.map((time) => createSunWindow('sunset', time)),
  ];
  return periods.flatMap((period, periodIndex) => {
    const periodInterval = toEpochInterval(period);
    return sunWindows
      .filter(({ interval }) => intersectIntervals(interval, periodInterval) !== null)
      .map(({ sunEvent, sunEventTime }) => ({ periodIndex, sunEvent, sunEventTime }));
  });
}

function createSunWindow(sunEvent: SunEvent, sunEventTime: IsoInstant): SunWindow {
  const halfWidthMs = SUN_WINDOW_HALF_WIDTH_MINUTES * MS_PER_MINUTE;
  const interval = createCenteredInterval(toEpochMs(sunEventTime), halfWidthMs);
  return { sunEvent, sunEventTime, interval };
}
