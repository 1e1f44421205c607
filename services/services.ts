import { createContext } from 'react';

import type { AdsService } from './ads-service';
import type { BillingService } from './billing-service';
import type { ConnectivityService } from './connectivity-service';
import type { FileService } from './file-service';
import type { LocationService } from './location-service';
import type { NotificationService } from './notification-service';
import type { StorageService } from './storage-service';
import type { SystemService } from './system-service';
import type { TileService } from './tile-service';

/** Everything that the app needs from the device. An entry point passes it to `registerApp`. */
export interface Services {
  ads: AdsService;
  billing: BillingService;
  connectivity: ConnectivityService;
  files: FileService;
  location: LocationService;
  notifications: NotificationService;
  storage: StorageService;
  system: SystemService;
  tiles: TileService;
}

export const ServicesContext = createContext<Services | null>(null);
