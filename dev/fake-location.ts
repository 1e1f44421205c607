import type { Coordinates } from '@/domain/location/place';
import type { LocationService, PermissionStatus } from '@/services/location-service';

/** A `pending` fix settles only when `resolvePendingFixes` is called. */
type FixOutcome = 'resolved' | 'rejected' | 'pending';

export class FakeLocation implements LocationService {
  permission: PermissionStatus = 'granted';
  enabled = true;
  coordinates: Coordinates = { lat: 45, lon: -93 };
  fixOutcome: FixOutcome = 'resolved';
  permissionRequestCount = 0;
  fixRequestCount = 0;

  private pendingResolvers: ((coordinates: Coordinates) => void)[] = [];

  async requestPermission(): Promise<PermissionStatus> {
    this.permissionRequestCount += 1;
    return this.permission;
  }

  async isEnabled(): Promise<boolean> {
    return this.enabled;
  }

  async getCurrentCoordinates(): Promise<Coordinates> {
    this.fixRequestCount += 1;
    switch (this.fixOutcome) {
      case 'resolved':
        return this.coordinates;
      case 'rejected':
        throw new Error('FakeLocation fix failed: fixOutcome is "rejected"');
      case 'pending':
        return new Promise((resolve) => this.pendingResolvers.push(resolve));
    }
  }

  resolvePendingFixes(): void {
    for (const resolve of this.pendingResolvers.splice(0)) {
      resolve(this.coordinates);
    }
  }
}
