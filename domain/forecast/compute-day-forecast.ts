import type { AltitudeFunction } from '@/domain/astronomy/altitude';
import { createEphemeris } from '@/domain/astronomy/ephemeris';
import { findLunation } from '@/domain/astronomy/lunation';
import { computeMoonAppearance } from '@/domain/astronomy/moon-appearance';
import { findSkyEvents, type SkyEvents } from '@/domain/astronomy/sky-events';
import { findNearestSyzygy, getPhaseName } from '@/domain/forecast/moon-phase';
import { buildPeriods, PERIOD_HALF_WIDTH_MINUTES } from '@/domain/forecast/periods';
import { computeRatingParts, sumRatingParts } from '@/domain/forecast/rating';
import type { DayEvents, DayForecast, ForecastQuery } from '@/domain/forecast/types';
import {
  containsInstant,
  type EpochInterval,
  intersectIntervals,
  toEpochInterval,
  toIsoInterval,
} from '@/domain/time/epoch-interval';
import { MS_PER_DAY, MS_PER_MINUTE, toIsoInstant } from '@/domain/time/instant';
import type { Interval, IsoInstant } from '@/domain/time/types';
import { getDayInterval, resolveWallClockTime } from '@/domain/time/zone';

/** A period centered up to this far outside the day still intersects it. */
const SEARCH_MARGIN_MS = PERIOD_HALF_WIDTH_MINUTES.major * MS_PER_MINUTE;
const MOON_ALTITUDE_SEGMENT_COUNT = 48;

/** Computes the forecast without caching. `zone` must satisfy `isKnownZone`. */
export function computeDayForecast({ date, lat, lon, zone }: ForecastQuery): DayForecast {
  const isoDay = getDayInterval(date, zone);
  const day = toEpochInterval(isoDay);
  // The noon of a date that the zone skipped resolves to the next date, outside the ephemeris.
  const noonMs = Math.min(resolveWallClockTime(date, 12, zone), day.end);

  const searchInterval = { start: day.start - SEARCH_MARGIN_MS, end: day.end + SEARCH_MARGIN_MS };
  const ephemeris = createEphemeris(searchInterval);
  const sky = findSkyEvents(ephemeris, lat, lon, searchInterval);
  const events = selectDayEvents(sky, day);
  const moonEvents = {
    overhead: sky.moonMaxima,
    underfoot: sky.moonMinima,
    rise: sky.moonHorizon.ascending,
    set: sky.moonHorizon.descending,
  };
  const periods = buildPeriods(moonEvents, sky.computeSunAltitude, day);

  const lunation = findLunation(noonMs);
  const nearestSyzygy = findNearestSyzygy(lunation, noonMs);
  const ratingParts = computeRatingParts(nearestSyzygy, periods, events);

  return {
    date,
    lat,
    lon,
    zone,
    day: isoDay,
    sunrise: events.sunrises[0] ?? null,
    sunset: events.sunsets[0] ?? null,
    moonrise: events.moonrises[0] ?? null,
    moonset: events.moonsets[0] ?? null,
    moonTransit: events.moonTransits[0] ?? null,
    moonUnderfoot: events.moonUnderfoots[0] ?? null,
    events,
    daylightIntervals: clipIntervals(sky.sunHorizon.intervalsAbove, day),
    civilLightIntervals: clipIntervals(sky.civilTwilight.intervalsAbove, day),
    moonAltitudes: sampleAltitudes(sky.computeMoonAltitude, day),
    phaseName: getPhaseName(lunation, day),
    phaseAge: (noonMs - lunation.newMoon) / MS_PER_DAY,
    ...computeMoonAppearance(ephemeris, noonMs),
    nearestSyzygy,
    periods,
    rating: sumRatingParts(ratingParts),
    ratingParts,
  };
}

function selectDayEvents(sky: SkyEvents, day: EpochInterval): DayEvents {
  const selectInstants = (instants: number[]): IsoInstant[] =>
    instants.filter((epochMs) => containsInstant(day, epochMs)).map(toIsoInstant);
  return {
    sunrises: selectInstants(sky.sunHorizon.ascending),
    sunsets: selectInstants(sky.sunHorizon.descending),
    civilDawns: selectInstants(sky.civilTwilight.ascending),
    civilDusks: selectInstants(sky.civilTwilight.descending),
    moonrises: selectInstants(sky.moonHorizon.ascending),
    moonsets: selectInstants(sky.moonHorizon.descending),
    moonTransits: selectInstants(sky.moonMaxima),
    moonUnderfoots: selectInstants(sky.moonMinima),
  };
}

function clipIntervals(intervals: EpochInterval[], day: EpochInterval): Interval[] {
  return intervals
    .map((interval) => intersectIntervals(interval, day))
    .filter((interval) => interval !== null)
    .map(toIsoInterval);
}

function sampleAltitudes(computeAltitude: AltitudeFunction, day: EpochInterval): number[] {
  const stepMs = (day.end - day.start) / MOON_ALTITUDE_SEGMENT_COUNT;
  return Array.from({ length: MOON_ALTITUDE_SEGMENT_COUNT + 1 }, (_, index) =>
    computeAltitude(day.start + index * stepMs),
  );
}
