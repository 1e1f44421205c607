import type { Services } from '../services';
import { deviceLocation } from './device-location';
import { deviceStorage } from './device-storage';
import { deviceSystem } from './device-system';

export const deviceServices: Services = {
  location: deviceLocation,
  storage: deviceStorage,
  system: deviceSystem,
};
