import {
  type AltitudeFunction,
  computeCivilTwilightAltitude,
  createAltitudeFunction,
  createObserverFrame,
  MOON_RADIUS_AU,
  SUN_RADIUS_AU,
} from '@/domain/astronomy/altitude';
import { type Crossings, findCrossings, scanAltitude } from '@/domain/astronomy/altitude-search';
import { type Ephemeris, interpolatePosition } from '@/domain/astronomy/ephemeris';
import type { EpochInterval } from '@/domain/time/epoch-interval';

/** Instants are in epoch milliseconds, rounded to the nearest minute. */
export interface SkyEvents {
  sunHorizon: Crossings;
  civilTwilight: Crossings;
  moonHorizon: Crossings;
  moonMaxima: number[];
  moonMinima: number[];
  computeSunAltitude: AltitudeFunction;
  computeMoonAltitude: AltitudeFunction;
}

const MOON_STEP_MINUTES = 10;
/** The sun's extrema only bracket its crossings, so a larger step does not reduce accuracy. */
const SUN_STEP_MINUTES = 30;

/** Returns every event in `interval` at `lat` and `lon` degrees, and possibly some just outside. */
export function findSkyEvents(
  ephemeris: Ephemeris,
  lat: number,
  lon: number,
  interval: EpochInterval,
): SkyEvents {
  const observer = createObserverFrame(lat, lon, interval.start);
  const computeSunAltitude = createAltitudeFunction(ephemeris.sun, SUN_RADIUS_AU, observer);
  const computeMoonAltitude = createAltitudeFunction(ephemeris.moon, MOON_RADIUS_AU, observer);
  const sunProfile = scanAltitude(computeSunAltitude, interval, SUN_STEP_MINUTES);
  const moonProfile = scanAltitude(computeMoonAltitude, interval, MOON_STEP_MINUTES);
  const sunDistanceAu = interpolatePosition(ephemeris.sun, interval.start).Length();

  return {
    sunHorizon: findCrossings(sunProfile, 0),
    civilTwilight: findCrossings(sunProfile, computeCivilTwilightAltitude(sunDistanceAu)),
    moonHorizon: findCrossings(moonProfile, 0),
    moonMaxima: moonProfile.maxima,
    moonMinima: moonProfile.minima,
    computeSunAltitude,
    computeMoonAltitude,
  };
}
