import {
  DEG2RAD,
  HOUR2RAD,
  KM_PER_AU,
  Observer,
  ObserverVector,
  RAD2DEG,
  SiderealTime,
} from 'astronomy-engine';

import { evaluateCubic } from '@/domain/astronomy/cubic';
import { type Trajectory, toAstroTime } from '@/domain/astronomy/ephemeris';

/** Maps epoch milliseconds to degrees above the rise and set horizon. */
export type AltitudeFunction = (epochMs: number) => number;

/** A sea-level observer on the WGS 84 ellipsoid. */
interface ObserverFrame {
  sinLatitude: number;
  cosLatitude: number;
  /** Distance from the Earth's axis. */
  axisDistanceAu: number;
  /** Distance north of the equatorial plane. */
  equatorDistanceAu: number;
  /** The instant at which the local sidereal time is `siderealRadians`. */
  epochMs: number;
  siderealRadians: number;
}

export const SUN_RADIUS_AU = 696_000 / KM_PER_AU;
export const MOON_RADIUS_AU = 1737.4 / KM_PER_AU;

const REFRACTION_DEGREES = 34 / 60;
const CIVIL_TWILIGHT_DEGREES = -6;
const EARTH_ROTATION_RADIANS_PER_MS = 7.2921159e-8;

export function createObserverFrame(lat: number, lon: number, epochMs: number): ObserverFrame {
  const time = toAstroTime(epochMs);
  const position = ObserverVector(time, new Observer(lat, lon, 0), true);
  return {
    sinLatitude: Math.sin(lat * DEG2RAD),
    cosLatitude: Math.cos(lat * DEG2RAD),
    axisDistanceAu: Math.hypot(position.x, position.y),
    equatorDistanceAu: position.z,
    epochMs,
    siderealRadians: SiderealTime(time) * HOUR2RAD + lon * DEG2RAD,
  };
}

/**
 * Returns the topocentric altitude of a body's upper limb plus 34′ of refraction, which is zero at
 * rise and set under the US Naval Observatory's convention.
 */
export function createAltitudeFunction(
  trajectory: Trajectory,
  radiusAu: number,
  observer: ObserverFrame,
): AltitudeFunction {
  const { sinLatitude, cosLatitude, axisDistanceAu, equatorDistanceAu } = observer;
  return (epochMs) => {
    const x = evaluateCubic(trajectory.x, epochMs);
    const y = evaluateCubic(trajectory.y, epochMs);
    const z = evaluateCubic(trajectory.z, epochMs);
    const siderealRadians =
      observer.siderealRadians + (epochMs - observer.epochMs) * EARTH_ROTATION_RADIANS_PER_MS;
    const sinSidereal = Math.sin(siderealRadians);
    const cosSidereal = Math.cos(siderealRadians);

    // Rotate onto the local meridian, then subtract the observer's position to apply parallax.
    const meridian = x * cosSidereal + y * sinSidereal - axisDistanceAu;
    const east = y * cosSidereal - x * sinSidereal;
    const polar = z - equatorDistanceAu;

    const up = meridian * cosLatitude + polar * sinLatitude;
    const north = polar * cosLatitude - meridian * sinLatitude;
    const horizontalSquared = north * north + east * east;
    const centerRadians = Math.atan2(up, Math.sqrt(horizontalSquared));
    const semidiameterRadians = radiusAu / Math.sqrt(horizontalSquared + up * up);
    return (centerRadians + semidiameterRadians) * RAD2DEG + REFRACTION_DEGREES;
  };
}

/** Returns the value of the sun's `AltitudeFunction` when its unrefracted center is at -6°. */
export function computeCivilTwilightAltitude(sunDistanceAu: number): number {
  return CIVIL_TWILIGHT_DEGREES + (SUN_RADIUS_AU / sunDistanceAu) * RAD2DEG + REFRACTION_DEGREES;
}
