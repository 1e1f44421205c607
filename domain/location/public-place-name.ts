import { parseCoordinatePair } from '@/domain/coordinates/parse-coordinates';

import type { ResolvedPlace } from './resolve-place';

/** A degree sign, or a number with 2 or more decimals. */
const COORDINATE_PATTERN = /°|\d[.,]\d{2}/;

/**
 * Returns the name to use in text that others can read, or null when there is none that hides the
 * coordinates. GPS units often name a waypoint after its position.
 */
export function getPublicPlaceName({ spot }: Pick<ResolvedPlace, 'spot'>): string | null {
  if (!spot || COORDINATE_PATTERN.test(spot.name) || parseCoordinatePair(spot.name).ok) return null;
  return spot.name;
}
