import type { IconName } from '@/components/ui/icon';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { ResolvedPlace } from '@/domain/location/resolve-place';

export function formatPlaceName(place: ResolvedPlace): string {
  if (place.spot) return place.spot.name;
  return place.type === 'current' ? 'Current location' : formatCoordinates(place);
}

export function getPlaceIcon(place: ResolvedPlace): IconName {
  if (place.spot) return place.spot.kind;
  return place.type === 'current' ? 'navigate' : 'location';
}
