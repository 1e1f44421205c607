import type { LocationFailure } from '@/domain/location/location-failure';
import type { Coordinates } from '@/domain/location/place';

import type { LocationService } from './location-service';
import { withTimeout } from './with-timeout';

const FIX_TIMEOUT_MS = 20_000;

type FixResult = { ok: true; coordinates: Coordinates } | { ok: false; failure: LocationFailure };

/** Asks for permission, then makes one fix. The timeout starts after the permission dialog. */
export async function requestFix(location: LocationService): Promise<FixResult> {
  try {
    const permission = await location.requestPermission();
    // iOS reports a denied permission while location services are off, so check them first.
    if (!(await location.isEnabled())) return { ok: false, failure: 'servicesDisabled' };
    if (permission !== 'granted') return { ok: false, failure: permission };
    const coordinates = await withTimeout(location.getCurrentCoordinates(), FIX_TIMEOUT_MS);
    return { ok: true, coordinates };
  } catch {
    return { ok: false, failure: 'unavailable' };
  }
}
