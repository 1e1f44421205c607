import {
  type AstroTime,
  Body,
  C_AUDAY,
  GeoMoon,
  HelioVector,
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  Vector,
} from 'astronomy-engine';

import { type Cubic, evaluateCubic, fitCubic } from '@/domain/astronomy/cubic';
import type { EpochInterval } from '@/domain/time/epoch-interval';

/** Geocentric position in AU, on the true equator of date, as cubics in epoch milliseconds. */
export interface Trajectory {
  x: Cubic;
  y: Cubic;
  z: Cubic;
}

export interface Ephemeris {
  sun: Trajectory;
  moon: Trajectory;
}

const SUN_LIGHT_TIME_DAYS = 1 / C_AUDAY;

/**
 * Interpolates the sun and moon through four positions each, evenly spaced over `interval`. Over
 * 28 hours the interpolation error is about an arcsecond, and an evaluation is far cheaper than
 * the series that astronomy-engine sums for a position.
 */
export function createEphemeris(interval: EpochInterval): Ephemeris {
  const startTime = toAstroTime(interval.start);
  const stepMs = (interval.end - interval.start) / 3;
  // Precession and nutation are under an arcsecond a day, so one rotation matrix is sufficient.
  const rotation = Rotation_EQJ_EQD(startTime);

  function fitTrajectory(computePosition: (time: AstroTime) => Vector): Trajectory {
    const computeNode = (index: number): Vector =>
      RotateVector(rotation, computePosition(toAstroTime(interval.start + index * stepMs)));
    const [p0, p1, p2, p3] = [computeNode(0), computeNode(1), computeNode(2), computeNode(3)];
    return {
      x: fitCubic(interval.start, stepMs, [p0.x, p1.x, p2.x, p3.x]),
      y: fitCubic(interval.start, stepMs, [p0.y, p1.y, p2.y, p3.y]),
      z: fitCubic(interval.start, stepMs, [p0.z, p1.z, p2.z, p3.z]),
    };
  }

  return { sun: fitTrajectory(computeSunPosition), moon: fitTrajectory(GeoMoon) };
}

export function interpolatePosition(trajectory: Trajectory, epochMs: number): Vector {
  return new Vector(
    evaluateCubic(trajectory.x, epochMs),
    evaluateCubic(trajectory.y, epochMs),
    evaluateCubic(trajectory.z, epochMs),
    toAstroTime(epochMs),
  );
}

export function toAstroTime(epochMs: number): AstroTime {
  return MakeTime(new Date(epochMs));
}

/** Returns the apparent J2000 position in AU. Backdating by the light time applies aberration. */
function computeSunPosition(time: AstroTime): Vector {
  const earth = HelioVector(Body.Earth, time.AddDays(-SUN_LIGHT_TIME_DAYS));
  return new Vector(-earth.x, -earth.y, -earth.z, time);
}
