import * as Location from 'expo-location';

import type { LocationService } from '../location-service';

export const deviceLocation: LocationService = {
  async requestPermission() {
    const { status, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.GRANTED) {
      return 'granted';
    }
    return canAskAgain ? 'denied' : 'blocked';
  },

  isEnabled() {
    return Location.hasServicesEnabledAsync();
  },

  async getCurrentCoordinates() {
    const { coords } = await Location.getCurrentPositionAsync({
      // The default accuracy relies on Wi-Fi and cell towers, so it can fail without a network.
      accuracy: Location.Accuracy.High,
      // Android would otherwise ask to turn on network location, and reject when the user declines.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
