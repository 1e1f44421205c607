import type { Coordinates, ZonedCoordinates } from '@/domain/location/place';
import { formatZoneCity } from '@/domain/time/format-zone';
import type { Instant } from '@/domain/time/instant';
import { findZoneAt, getOffsetDifferences, isNauticalZone } from '@/domain/time/suggest-zone';
import { isKnownZone } from '@/domain/time/zone';

/** The range of offsets across the contiguous United States. */
const MAX_NEARBY_OFFSET_MINUTES = 3 * 60;

/** How much closer to the selected zone's offset a nearby candidate must be than the input. */
const MIN_OFFSET_IMPROVEMENT_MINUTES = 6 * 60;

interface Candidate {
  coordinates: Coordinates;
  zone: string;
  negatedAxisCount: number;
}

/** Negates the positive values of `lat` and `lon` in each combination, keeping points on land. */
function createCandidates({ lat, lon }: Coordinates): Candidate[] {
  return [
    ...(lon > 0 ? [{ coordinates: { lat, lon: -lon }, negatedAxisCount: 1 }] : []),
    ...(lat > 0 ? [{ coordinates: { lat: -lat, lon }, negatedAxisCount: 1 }] : []),
    ...(lat > 0 && lon > 0 ? [{ coordinates: { lat: -lat, lon: -lon }, negatedAxisCount: 2 }] : []),
  ]
    .map((candidate) => ({ ...candidate, zone: findZoneAt(candidate.coordinates) }))
    .filter(({ zone }) => !isNauticalZone(zone) && isKnownZone(zone));
}

/** Compares cities, so that a legacy id (US/Central) equals its current id (America/Chicago). */
function isSameZone(firstZone: string, secondZone: string): boolean {
  return formatZoneCity(firstZone) === formatZoneCity(secondZone);
}

/**
 * Returns the coordinates of `place` with one or both signs reversed if they fit `place.timeZone`
 * clearly better than the input does, which indicates a missing minus sign. Otherwise null.
 */
export function suggestMirroredCoordinates(
  place: ZonedCoordinates,
  now: Instant,
): Coordinates | null {
  const inputZone = findZoneAt(place);
  // In a zone that spans the prime meridian or the equator (Europe/Madrid), both signs are valid.
  if (isSameZone(inputZone, place.timeZone)) return null;

  const candidates = createCandidates(place);
  const sameZoneCandidate = candidates.find(({ zone }) => isSameZone(zone, place.timeZone));
  if (sameZoneCandidate) return sameZoneCandidate.coordinates;
  if (!isKnownZone(inputZone) || !isKnownZone(place.timeZone)) return null;

  const getMaxDifference = (zone: string): number =>
    Math.max(...getOffsetDifferences(zone, place.timeZone, now));
  const inputDifference = getMaxDifference(inputZone);

  const nearbyCandidate = candidates.find(({ zone, negatedAxisCount }) => {
    const difference = getMaxDifference(zone);
    if (difference === 0 && isNauticalZone(inputZone)) return true;
    // Negating both axes maps much of Asia onto South America, so it requires equal offsets.
    const maxDifference = negatedAxisCount === 1 ? MAX_NEARBY_OFFSET_MINUTES : 0;
    return (
      difference <= maxDifference && inputDifference - difference >= MIN_OFFSET_IMPROVEMENT_MINUTES
    );
  });
  return nearbyCandidate?.coordinates ?? null;
}
