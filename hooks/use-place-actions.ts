import { useNavigation } from '@react-navigation/native';

import type { LocationRefusal } from '@/domain/location/location-failure';
import type { Place, ZonedCoordinates } from '@/domain/location/place';
import type { PlaceTarget } from '@/types/navigation';

import { useCurrentLocation, type CurrentLocation } from './use-current-location';
import { usePlaceTarget } from './use-place-target';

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

/** Returns the actions that set `target`'s place. Each cancels a pending fix, then dismisses. */
export function usePlaceActions(
  target: PlaceTarget = 'active',
  onDismiss?: () => void,
): PlaceActions {
  const navigation = useNavigation();
  const { setPlace } = usePlaceTarget(target);

  function commitPlace(place: Place): void {
    onDismiss?.();
    setPlace(place);
  }

  function navigateToCoordinateEntry(locationRefusal?: LocationRefusal): void {
    onDismiss?.();
    navigation.navigate('CoordinateEntry', { target, locationRefusal });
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
      navigation.navigate('SpotForm', { coordinates: { lat, lon, timeZone }, target });
    },
    dismiss() {
      currentLocation.cancel();
      onDismiss?.();
    },
  };
}
