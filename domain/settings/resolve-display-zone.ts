import { isKnownZone } from '@/domain/time/zone';

import type { Settings } from './settings';

interface ZoneSources extends Pick<Settings, 'timeMode' | 'namedZone'> {
  placeZone: string;
  deviceZone: string;
}

export interface DisplayZone {
  zone: string;
  /** The stored zone that `zone` replaces because the device has no rules for it. */
  unknownZone: string | null;
}

export function resolveDisplayZone(sources: ZoneSources): DisplayZone {
  const { timeMode, namedZone, placeZone, deviceZone } = sources;
  const zonesByMode = { spot: placeZone, device: deviceZone, named: namedZone ?? deviceZone };
  const requestedZone = zonesByMode[timeMode];
  return isKnownZone(requestedZone)
    ? { zone: requestedZone, unknownZone: null }
    : { zone: deviceZone, unknownZone: requestedZone };
}
