import { type Instant, toEpochMs, toIsoInstant } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/types';

/** The half-open interval [start, end) in epoch milliseconds. */
export interface EpochInterval {
  start: number;
  end: number;
}

export function toEpochInterval(interval: Interval): EpochInterval {
  return { start: toEpochMs(interval.start), end: toEpochMs(interval.end) };
}

export function toIsoInterval(interval: EpochInterval): Interval {
  return { start: toIsoInstant(interval.start), end: toIsoInstant(interval.end) };
}

export function createCenteredInterval(centerMs: number, halfWidthMs: number): EpochInterval {
  return { start: centerMs - halfWidthMs, end: centerMs + halfWidthMs };
}

/** Compares epoch milliseconds or ISO instants; both sort chronologically. */
export function containsInstant<Value extends Instant>(
  interval: { start: Value; end: Value },
  instant: Value,
): boolean {
  return interval.start <= instant && instant < interval.end;
}

/** Returns the common part, or null when the intervals are disjoint or only touch. */
export function intersectIntervals(a: EpochInterval, b: EpochInterval): EpochInterval | null {
  const start = Math.max(a.start, b.start);
  const end = Math.min(a.end, b.end);
  return start < end ? { start, end } : null;
}
