import type { DimensionValue } from 'react-native';

import { clamp } from '@/domain/clamp';
import { toEpochMs, type Instant } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/types';

/** A horizontal extent, in fractions of the day's length. */
export interface Span {
  start: number;
  end: number;
}

/** The position of `instant` along `day`: 0 at its start, 1 at its end, unbounded outside it. */
export function getDayPosition(instant: Instant, day: Interval): number {
  const startMs = toEpochMs(day.start);
  // A date that its zone skipped has a length of 0.
  const lengthMs = Math.max(toEpochMs(day.end) - startMs, 1);
  return (toEpochMs(instant) - startMs) / lengthMs;
}

/** The part of `interval` that lies inside `day`. */
export function getClippedSpan(interval: Interval, day: Interval): Span {
  return {
    start: clamp(getDayPosition(interval.start, day), 0, 1),
    end: clamp(getDayPosition(interval.end, day), 0, 1),
  };
}

export function getSpanCenter({ start, end }: Span): number {
  return (start + end) / 2;
}

export function isInsideDay(position: number): boolean {
  return position >= 0 && position < 1;
}

export function formatPercentage(fraction: number): DimensionValue {
  return `${Number((fraction * 100).toFixed(3))}%`;
}
