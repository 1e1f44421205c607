import { getPublicPlaceName } from '@/domain/location/public-place-name';
import { createSpotPlace } from '@/domain/location/resolve-place';
import type { Spot } from '@/domain/spots/spot';

import type { Reminder } from './reminder';

/**
 * Returns `reminder` itself if it agrees with its edited `spot`, a replacement if its times are
 * still correct, or null if it must be canceled.
 */
export function reconcileReminder(reminder: Reminder, spot: Spot): Reminder | null {
  const { place, display, spotName } = reminder;
  if (place.lat !== spot.lat || place.lon !== spot.lon) return null;
  const hasZoneChanged = place.timeZone !== spot.timeZone;
  if (hasZoneChanged && display.zone === place.timeZone) return null;
  if (!hasZoneChanged && spotName === spot.name) return reminder;
  return {
    ...reminder,
    place: createSpotPlace(spot),
    spotName: spot.name,
    publicName: getPublicPlaceName({ spot }),
  };
}
