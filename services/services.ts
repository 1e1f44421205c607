import { createContext } from 'react';

import type { LocationService } from './location-service';
import type { StorageService } from './storage-service';
import type { SystemService } from './system-service';

/** Everything that the app needs from the device. An entry point passes it to `registerApp`. */
export interface Services {
  location: LocationService;
  storage: StorageService;
  system: SystemService;
}

export const ServicesContext = createContext<Services | null>(null);
