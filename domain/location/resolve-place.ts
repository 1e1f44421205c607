import type { Spot } from '@/domain/spots/spot';

import { createPlace, type Place, type ZonedCoordinates } from './place';

/** A place with the current values of its spot. `spot` is null if it has none that can be read. */
export type ResolvedPlace = Place & { spot: Spot | null };

/** `unavailable` means that the spot may exist but is not loaded or could not be read. */
export type SpotLookup = Spot | 'missing' | 'unavailable';

export function createSpotPlace({ id, lat, lon, timeZone }: Spot): Place {
  return { type: 'spot', spotId: id, lat, lon, timeZone };
}

/** Returns the place that replaces a deleted spot at `coordinates`. */
export function createFallbackPlace(
  coordinates: ZonedCoordinates,
  lastFix: ZonedCoordinates | null,
): Place {
  return lastFix ? createPlace('current', lastFix) : createPlace('manual', coordinates);
}

/** `spotLookup` is the result of looking up `place.spotId`. */
export function resolvePlace(
  place: Place,
  spotLookup: SpotLookup,
  lastFix: ZonedCoordinates | null,
): ResolvedPlace {
  if (place.type !== 'spot' || spotLookup === 'unavailable') return { ...place, spot: null };
  if (spotLookup === 'missing') return { ...createFallbackPlace(place, lastFix), spot: null };
  return { ...createSpotPlace(spotLookup), spot: spotLookup };
}
