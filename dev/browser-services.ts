import { deviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';

import { browserTiles } from './browser-tiles';

/** The device adapters, except for the calls that react-native-web does not implement. */
export const browserServices: Services = {
  ...deviceServices,
  system: {
    ...deviceServices.system,
    async openAppSettings() {
      console.info('On a phone, this opens the system settings of Moonwake.');
    },
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
    },
  },
  tiles: browserTiles,
};
