import lookUpZone from '@photostructure/tz-lookup';

import type { Coordinates, ZonedCoordinates } from '@/domain/location/place';
import { MS_PER_DAY, toEpochMs, type Instant } from '@/domain/time/instant';
import { getUtcOffsetMinutes, isKnownZone } from '@/domain/time/zone';

interface ZoneSuggestion {
  zone: string;
  /** True on the open sea, where `zone` is a fixed nautical offset with no city. */
  isAtSea: boolean;
}

const QUARTER_MS = 91 * MS_PER_DAY;

/** Returns the IANA zone at `coordinates`. Can be wrong near a zone border. */
export function findZoneAt({ lat, lon }: Coordinates): string {
  return lookUpZone(lat, lon);
}

export function isNauticalZone(zone: string): boolean {
  return zone.startsWith('Etc/');
}

/**
 * Returns the absolute difference in UTC offset, in minutes, for each quarter of the year after
 * `now`. One sample is not enough: Phoenix and Denver have the same offset in winter only.
 */
export function getOffsetDifferences(
  firstZone: string,
  secondZone: string,
  now: Instant,
): number[] {
  return [0, 1, 2, 3].map((quarterIndex) => {
    const instant = toEpochMs(now) + quarterIndex * QUARTER_MS;
    return Math.abs(
      getUtcOffsetMinutes(instant, firstZone) - getUtcOffsetMinutes(instant, secondZone),
    );
  });
}

/**
 * Returns the zone at `place` if its offset differs from that of `place.timeZone` in the year
 * after `now`, or else null.
 */
export function suggestZone(place: ZonedCoordinates, now: Instant): ZoneSuggestion | null {
  const zone = findZoneAt(place);
  if (zone === place.timeZone || !isKnownZone(zone)) return null;

  const isAtSea = isNauticalZone(zone);
  if (!isKnownZone(place.timeZone)) return { zone, isAtSea };

  const differences = getOffsetDifferences(zone, place.timeZone, now);
  if (differences.every((difference) => difference === 0)) return null;
  // Nautical zones have no daylight saving time, so a match in any quarter is sufficient.
  if (isAtSea && differences.includes(0)) return null;
  return { zone, isAtSea };
}
