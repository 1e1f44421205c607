import { AstroTime, DEG2RAD } from 'astronomy-engine';

import { PERIODIC_TERMS, PLANETARY_TERMS } from '@/domain/astronomy/lunation-terms';
import { MS_PER_DAY } from '@/domain/time/instant';

/** The instants of the principal phases from one new moon to the next, in epoch milliseconds. */
export interface Lunation {
  newMoon: number;
  firstQuarter: number;
  fullMoon: number;
  lastQuarter: number;
  nextNewMoon: number;
}

const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);
const SYNODIC_MONTH_DAYS = 29.530588861;
/** The mean new moon of 2000-01-06, in days of Terrestrial Time since J2000. */
const LUNATION_ZERO_DAYS = 5.09766;
const LUNATIONS_PER_CENTURY = 1236.85;

/** Returns the lunation with `newMoon` <= `epochMs` < `nextNewMoon`. */
export function findLunation(epochMs: number): Lunation {
  const elapsedDays = (epochMs - J2000_EPOCH_MS) / MS_PER_DAY - LUNATION_ZERO_DAYS;
  const nearestIndex = Math.round(elapsedDays / SYNODIC_MONTH_DAYS);
  const nearestNewMoon = computePhaseInstant(nearestIndex);
  const hasStarted = nearestNewMoon <= epochMs;
  const index = hasStarted ? nearestIndex : nearestIndex - 1;
  return {
    newMoon: hasStarted ? nearestNewMoon : computePhaseInstant(index),
    firstQuarter: computePhaseInstant(index + 0.25),
    fullMoon: computePhaseInstant(index + 0.5),
    lastQuarter: computePhaseInstant(index + 0.75),
    nextNewMoon: hasStarted ? computePhaseInstant(index + 1) : nearestNewMoon,
  };
}

/**
 * Returns the epoch milliseconds of the true phase `k` lunations after the new moon of 2000-01-06,
 * where `k` is a multiple of 0.25 (Meeus, Astronomical Algorithms, chapter 49). Terms in T³ and T⁴
 * are omitted: they stay under a second from 1970 to 2100.
 */
function computePhaseInstant(k: number): number {
  const centuries = k / LUNATIONS_PER_CENTURY;
  const centuriesSquared = centuries * centuries;
  const eccentricityFactor = 1 - 0.002516 * centuries;
  const sunAnomaly = (2.5534 + 29.1053567 * k) * DEG2RAD;
  const moonAnomaly = (201.5643 + 385.81693528 * k + 0.0107582 * centuriesSquared) * DEG2RAD;
  const latitudeArgument = (160.7108 + 390.67050284 * k - 0.0016118 * centuriesSquared) * DEG2RAD;
  const nodeLongitude = (124.7746 - 1.56375588 * k) * DEG2RAD;

  const fraction = k - Math.floor(k);
  const phase = fraction === 0 ? 'new' : fraction === 0.5 ? 'full' : 'quarter';

  let days = LUNATION_ZERO_DAYS + SYNODIC_MONTH_DAYS * k + 0.00015437 * centuriesSquared;
  days -= 0.00017 * Math.sin(nodeLongitude);
  for (const term of PERIODIC_TERMS) {
    const angle =
      term.sun * sunAnomaly + term.moon * moonAnomaly + term.latitude * latitudeArgument;
    days += term[phase] * eccentricityFactor ** Math.abs(term.sun) * Math.sin(angle);
  }
  for (const term of PLANETARY_TERMS) {
    days += term.amplitude * Math.sin((term.offset + term.rate * k) * DEG2RAD);
  }
  if (phase === 'quarter') {
    const quarterCorrection =
      0.00306 -
      0.00038 * eccentricityFactor * Math.cos(sunAnomaly) +
      0.00026 * Math.cos(moonAnomaly) -
      0.00002 * Math.cos(moonAnomaly - sunAnomaly) +
      0.00002 * Math.cos(moonAnomaly + sunAnomaly) +
      0.00002 * Math.cos(2 * latitudeArgument);
    days += fraction === 0.25 ? quarterCorrection : -quarterCorrection;
  }
  return AstroTime.FromTerrestrialTime(days).date.getTime();
}
