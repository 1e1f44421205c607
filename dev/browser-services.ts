import { deviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';

import { browserFiles } from './browser-files';
import { browserTiles } from './browser-tiles';
import { FakeNotifications } from './fake-notifications';

/** The device adapters, except for the calls that react-native-web does not implement. */
export const browserServices: Services = {
  ...deviceServices,
  files: browserFiles,
  notifications: new FakeNotifications(),
  system: {
    ...deviceServices.system,
    async openAppSettings() {
      console.info('On a phone, this opens the system settings of Moonwake.');
    },
    async shareText(text) {
      console.info(`On a phone, this opens the share sheet with:\n${text}`);
    },
    setAccessibilityFocus(view) {
      // A browser has one focus, so moving it would interrupt typing. A phone has two.
      if (!(view instanceof HTMLElement) || document.activeElement instanceof HTMLInputElement)
        return;
      if (!view.hasAttribute('tabindex')) view.tabIndex = -1;
      view.focus({ preventScroll: true });
    },
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
    },
  },
  tiles: browserTiles,
};
