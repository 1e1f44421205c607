import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { Place } from '@/domain/location/place';

export function formatPlaceName(place: Place): string {
  return place.type === 'current' ? 'Current location' : formatCoordinates(place);
}
