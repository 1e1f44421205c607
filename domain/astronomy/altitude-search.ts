import type { AltitudeFunction } from '@/domain/astronomy/altitude';
import type { EpochInterval } from '@/domain/time/epoch-interval';
import { MS_PER_MINUTE } from '@/domain/time/instant';

interface AltitudeSample {
  epochMs: number;
  degrees: number;
}

/** The result of a scan. Every instant is in epoch milliseconds, on a whole minute. */
interface AltitudeProfile {
  computeAltitude: AltitudeFunction;
  maxima: number[];
  minima: number[];
  firstSample: AltitudeSample;
  /** Maxima and minima in chronological order. Altitude is monotonic between neighbors. */
  extrema: AltitudeSample[];
  lastSample: AltitudeSample;
}

/** Threshold crossings in epoch milliseconds, rounded to the nearest minute. */
export interface Crossings {
  ascending: number[];
  descending: number[];
  /** The parts of the scan in which the altitude is above the threshold. */
  intervalsAbove: EpochInterval[];
}

/** Finds every local extremum in `interval`: a scan in steps of `stepMinutes`, then of 1 minute. */
export function scanAltitude(
  computeAltitude: AltitudeFunction,
  interval: EpochInterval,
  stepMinutes: number,
): AltitudeProfile {
  const stepMs = stepMinutes * MS_PER_MINUTE;
  // A sample needs a neighbor on each side to be an extremum, so the scan exceeds `interval`.
  const firstMs = Math.floor(interval.start / stepMs) * stepMs - stepMs;
  const lastMs = Math.ceil(interval.end / stepMs) * stepMs + stepMs;

  let previous = computeAltitude(firstMs);
  let current = computeAltitude(firstMs + stepMs);
  const maxima: number[] = [];
  const minima: number[] = [];
  const extrema: AltitudeSample[] = [];
  const firstSample = { epochMs: firstMs, degrees: previous };

  for (let epochMs = firstMs + stepMs; epochMs < lastMs; epochMs += stepMs) {
    const next = computeAltitude(epochMs + stepMs);
    const isMaximum = current > previous && current >= next;
    const isMinimum = current < previous && current <= next;
    if (isMaximum || isMinimum) {
      const sample = { epochMs, degrees: current };
      const extremum = refineExtremum(computeAltitude, sample, isMaximum ? 1 : -1);
      (isMaximum ? maxima : minima).push(extremum.epochMs);
      extrema.push(extremum);
    }
    previous = current;
    current = next;
  }

  const lastSample = { epochMs: lastMs, degrees: current };
  return { computeAltitude, maxima, minima, firstSample, extrema, lastSample };
}

/**
 * Finds every crossing of `thresholdDegrees`. A monotonic segment contains at most one, so two
 * crossings between consecutive samples of the scan are both found.
 */
export function findCrossings(profile: AltitudeProfile, thresholdDegrees: number): Crossings {
  const crossings: Crossings = { ascending: [], descending: [], intervalsAbove: [] };
  let previous = profile.firstSample;
  let intervalStart = previous.epochMs;

  for (const current of [...profile.extrema, profile.lastSample]) {
    const startsAbove = previous.degrees > thresholdDegrees;
    const endsAbove = current.degrees > thresholdDegrees;
    if (startsAbove !== endsAbove) {
      const crossingMs = bisectToMinute(
        { start: previous.epochMs, end: current.epochMs },
        (epochMs) => profile.computeAltitude(epochMs) > thresholdDegrees === endsAbove,
      );
      if (endsAbove) {
        crossings.ascending.push(crossingMs);
        intervalStart = crossingMs;
      } else {
        crossings.descending.push(crossingMs);
        crossings.intervalsAbove.push({ start: intervalStart, end: crossingMs });
      }
    }
    previous = current;
  }

  if (profile.lastSample.degrees > thresholdDegrees) {
    crossings.intervalsAbove.push({ start: intervalStart, end: profile.lastSample.epochMs });
  }
  return crossings;
}

/** Searches from `sample` in 1-minute steps for a maximum (`sign` 1) or minimum (`sign` -1). */
function refineExtremum(
  computeAltitude: AltitudeFunction,
  sample: AltitudeSample,
  sign: 1 | -1,
): AltitudeSample {
  let { epochMs, degrees } = sample;
  for (const stepMs of [MS_PER_MINUTE, -MS_PER_MINUTE]) {
    let candidate = computeAltitude(epochMs + stepMs);
    while (sign * candidate > sign * degrees) {
      epochMs += stepMs;
      degrees = candidate;
      candidate = computeAltitude(epochMs + stepMs);
    }
  }
  return { epochMs, degrees };
}

/**
 * Returns the whole minute nearest to the instant in `bracket` at which `hasCrossed` becomes true.
 * Testing at half minutes decides the rounding exactly.
 */
function bisectToMinute(bracket: EpochInterval, hasCrossed: (epochMs: number) => boolean): number {
  let lowMinute = bracket.start / MS_PER_MINUTE;
  let highMinute = bracket.end / MS_PER_MINUTE;
  while (lowMinute < highMinute) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (hasCrossed((middleMinute + 0.5) * MS_PER_MINUTE)) highMinute = middleMinute;
    else lowMinute = middleMinute + 1;
  }
  return lowMinute * MS_PER_MINUTE;
}
