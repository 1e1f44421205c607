import type { Services } from '../services';
import { deviceAds } from './device-ads';
import { deviceBilling } from './device-billing';
import { deviceConnectivity } from './device-connectivity';
import { deviceFiles } from './device-files';
import { deviceLocation } from './device-location';
import { deviceNotifications } from './device-notifications';
import { deviceStorage } from './device-storage';
import { deviceSystem } from './device-system';
import { deviceTiles } from './device-tiles';

export const deviceServices: Services = {
  ads: deviceAds,
  billing: deviceBilling,
  connectivity: deviceConnectivity,
  files: deviceFiles,
  location: deviceLocation,
  notifications: deviceNotifications,
  storage: deviceStorage,
  system: deviceSystem,
  tiles: deviceTiles,
};
