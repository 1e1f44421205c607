import type { Services } from '../services';
import { deviceAds } from './device-ads';
import { deviceBilling } from './device-billing';
import { deviceConnectivity } from './device-connectivity';
import { deviceLocation } from './device-location';
import { deviceStorage } from './device-storage';
import { deviceSystem } from './device-system';
import { deviceTiles } from './device-tiles';

export const deviceServices: Services = {
  ads: deviceAds,
  billing: deviceBilling,
  connectivity: deviceConnectivity,
  location: deviceLocation,
  storage: deviceStorage,
  system: deviceSystem,
  tiles: deviceTiles,
};
