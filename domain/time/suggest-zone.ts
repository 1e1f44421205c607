import lookUpZone from '@photostructure/tz-lookup';

import type { Coordinates, ZonedCoordinates } from '@/domain/location/place';
import { MS_PER_DAY, toEpochMs, type Instant } from '@/domain/time/instant';
import { getUtcOffsetMinutes, isKnownZone } from '@/domain/time/zone';

export interface ZoneSuggestion {
  zone: string;
  /** True on the open sea, where `zone` is a fixed nautical offset with no city. */
  isAtSea: boolean;
  /** The coordinates with a sign reversed, if that puts them on land in the chosen zone's time. */
  mirroredCoordinates: Coordinates | null;
}

const QUARTER_MS = 91 * MS_PER_DAY;

/** Returns the IANA zone at `coordinates`. Can be wrong near a zone border. */
export function findZoneAt({ lat, lon }: Coordinates): string {
  return lookUpZone(lat, lon);
}

function isNauticalZone(zone: string): boolean {
  return zone.startsWith('Etc/');
}

/** Compares offsets in each season, since Phoenix and Denver agree in winter only. */
function compareOffsets(firstZone: string, secondZone: string, now: Instant): boolean[] {
  return [0, 1, 2, 3].map((quarterIndex) => {
    const instant = toEpochMs(now) + quarterIndex * QUARTER_MS;
    return getUtcOffsetMinutes(instant, firstZone) === getUtcOffsetMinutes(instant, secondZone);
  });
}

function findMirroredCoordinates(
  { lat, lon, timeZone }: ZonedCoordinates,
  now: Instant,
): Coordinates | null {
  // Only positive values can lack a minus sign.
  const candidates = [
    ...(lon > 0 ? [{ lat, lon: -lon }] : []),
    ...(lat > 0 ? [{ lat: -lat, lon }] : []),
    ...(lat > 0 && lon > 0 ? [{ lat: -lat, lon: -lon }] : []),
  ];
  const match = candidates.find((candidate) => {
    const zone = findZoneAt(candidate);
    if (isNauticalZone(zone) || !isKnownZone(zone)) return false;
    return compareOffsets(zone, timeZone, now).every(Boolean);
  });
  return match ?? null;
}

/**
 * Returns the zone at `place` if its offset differs from that of `place.timeZone` in the year
 * after `now`, or else null.
 */
export function suggestZone(place: ZonedCoordinates, now: Instant): ZoneSuggestion | null {
  const zone = findZoneAt(place);
  if (zone === place.timeZone || !isKnownZone(zone)) return null;

  const isAtSea = isNauticalZone(zone);
  if (!isKnownZone(place.timeZone)) return { zone, isAtSea, mirroredCoordinates: null };

  const offsetMatches = compareOffsets(zone, place.timeZone, now);
  if (offsetMatches.every(Boolean)) return null;

  const mirroredCoordinates = findMirroredCoordinates(place, now);
  // A boat offshore keeps the coast's clock, including its daylight saving time.
  if (isAtSea && !mirroredCoordinates && offsetMatches.some(Boolean)) return null;
  return { zone, isAtSea, mirroredCoordinates };
}
