import type { Lunation } from '@/domain/astronomy/lunation';
import type { PhaseName, Syzygy } from '@/domain/forecast/types';
import { containsInstant, type EpochInterval } from '@/domain/time/epoch-interval';
import { MS_PER_DAY } from '@/domain/time/instant';

/** A principal phase names only the day that contains its instant. */
export function getPhaseName(lunation: Lunation, day: EpochInterval): PhaseName {
  if (containsInstant(day, lunation.newMoon)) return 'New moon';
  if (day.end <= lunation.firstQuarter) return 'Waxing crescent';
  if (containsInstant(day, lunation.firstQuarter)) return 'First quarter';
  if (day.end <= lunation.fullMoon) return 'Waxing gibbous';
  if (containsInstant(day, lunation.fullMoon)) return 'Full moon';
  if (day.end <= lunation.lastQuarter) return 'Waning gibbous';
  if (containsInstant(day, lunation.lastQuarter)) return 'Last quarter';
  if (day.end <= lunation.nextNewMoon) return 'Waning crescent';
  return 'New moon';
}

/** Returns the new or full moon nearest to `epochMs`, which must lie in `lunation`. */
export function findNearestSyzygy(lunation: Lunation, epochMs: number): Syzygy {
  const newMoon = epochMs < lunation.fullMoon ? lunation.newMoon : lunation.nextNewMoon;
  const newOffsetDays = (newMoon - epochMs) / MS_PER_DAY;
  const fullOffsetDays = (lunation.fullMoon - epochMs) / MS_PER_DAY;
  return Math.abs(newOffsetDays) <= Math.abs(fullOffsetDays)
    ? { kind: 'new', offsetDays: newOffsetDays }
    : { kind: 'full', offsetDays: fullOffsetDays };
}
