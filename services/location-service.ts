import type { Coordinates } from '@/domain/location/place';

/** `blocked` means that the system no longer shows its prompt; only its settings can grant. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface LocationService {
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves false when location services are off for the whole device. */
  isEnabled(): Promise<boolean>;
  /** Makes one fix. It has no timeout, so the promise may never settle. */
  getCurrentCoordinates(): Promise<Coordinates>;
}
