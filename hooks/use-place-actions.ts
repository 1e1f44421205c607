import { useNavigation } from '@react-navigation/native';

import type { LocationRefusal } from '@/domain/location/location-failure';
import type { Place, ZonedCoordinates } from '@/domain/location/place';

import { useCurrentLocation, type CurrentLocation } from './use-current-location';
import { useUpdateSettings } from './use-settings';

export interface PlaceActions {
  locationStatus: CurrentLocation['status'];
  requestLocation(): void;
  selectPlace(place: Place): void;
  openCoordinateEntry(): void;
  /** Opens the form of a new spot at `coordinates`. */
  openSpotForm(coordinates: ZonedCoordinates): void;
  /** Ends the selection with no change. */
  dismiss(): void;
}

/** The ways to choose a place. Each one discards a pending fix and then calls `onDismiss`. */
export function usePlaceActions(onDismiss?: () => void): PlaceActions {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();

  function commitPlace(activePlace: Place): void {
    onDismiss?.();
    updateSettings({ activePlace });
  }

  function navigateToCoordinateEntry(locationRefusal?: LocationRefusal): void {
    onDismiss?.();
    navigation.navigate('CoordinateEntry', { locationRefusal });
  }

  const currentLocation = useCurrentLocation({
    onLocated: commitPlace,
    onRefused: navigateToCoordinateEntry,
  });

  return {
    locationStatus: currentLocation.status,
    requestLocation: () => void currentLocation.requestLocation(),
    selectPlace(place) {
      currentLocation.cancel();
      commitPlace(place);
    },
    openCoordinateEntry() {
      currentLocation.cancel();
      navigateToCoordinateEntry();
    },
    openSpotForm({ lat, lon, timeZone }) {
      currentLocation.cancel();
      onDismiss?.();
      navigation.navigate('SpotForm', { coordinates: { lat, lon, timeZone } });
    },
    dismiss() {
      currentLocation.cancel();
      onDismiss?.();
    },
  };
}
