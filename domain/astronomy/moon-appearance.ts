import {
  AngleBetween,
  DEG2RAD,
  RotateVector,
  Rotation_EQD_ECT,
  SphereFromVector,
  Vector,
} from 'astronomy-engine';

import { type Ephemeris, interpolatePosition } from '@/domain/astronomy/ephemeris';

interface MoonAppearance {
  /** The moon's ecliptic longitude minus the sun's, in degrees from 0 to 360. */
  phaseAngle: number;
  /** Illuminated fraction of the disk, 0 to 1. */
  illumination: number;
}

/** Returns the geocentric appearance at `epochMs` (Meeus, Astronomical Algorithms, chapter 48). */
export function computeMoonAppearance(ephemeris: Ephemeris, epochMs: number): MoonAppearance {
  const sun = interpolatePosition(ephemeris.sun, epochMs);
  const moon = interpolatePosition(ephemeris.moon, epochMs);

  const toEcliptic = Rotation_EQD_ECT(moon.t);
  const sunLongitude = SphereFromVector(RotateVector(toEcliptic, sun)).lon;
  const moonLongitude = SphereFromVector(RotateVector(toEcliptic, moon)).lon;

  const sunToMoon = new Vector(moon.x - sun.x, moon.y - sun.y, moon.z - sun.z, moon.t);
  return {
    phaseAngle: (moonLongitude - sunLongitude + 360) % 360,
    illumination: (1 + Math.cos(AngleBetween(moon, sunToMoon) * DEG2RAD)) / 2,
  };
}
