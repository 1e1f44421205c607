import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { Spot, SpotKind } from '@/domain/spots/spot';

export const SPOT_KIND_LABELS: Record<SpotKind, string> = {
  hunting: 'Hunting',
  fishing: 'Fishing',
};

/** Returns the accessibility label of a spot, which names the kind that its icon shows. */
export function formatSpotLabel(spot: Spot): string {
  return `${spot.name}, ${SPOT_KIND_LABELS[spot.kind]}, ${formatCoordinates(spot)}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns "1 spot" or "5,000 spots". */
export function formatSpotCount(count: number): string {
  return `${formatNumber(count)} ${count === 1 ? 'spot' : 'spots'}`;
}
