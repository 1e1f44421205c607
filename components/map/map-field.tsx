import { useState, type ReactElement } from 'react';

import { useCoordinateFields } from '@/components/coordinates/use-coordinate-fields';
import type { Coordinates } from '@/domain/location/place';
import { useSetting } from '@/hooks/use-settings';
import { useShowToast } from '@/hooks/use-toast';

import { MapPicker } from './map-picker';
import { MapPreview } from './map-preview';

interface MapFieldProps {
  /** Called after a confirmed pin has been written to the form. */
  onPinSelect(coordinates: Coordinates): void;
}

/** Shows and sets the coordinates of the enclosing `FormProvider`. Hides when tiles fail to load. */
export function MapField({ onPinSelect }: MapFieldProps): ReactElement | null {
  const { coordinates, setCoordinates } = useCoordinateFields();
  const activePlace = useSetting('activePlace');
  const showToast = useShowToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;

  function selectPin(pin: Coordinates): void {
    setCoordinates(pin);
    onPinSelect(pin);
  }

  function hideMap(): void {
    setHasFailed(true);
    if (isPickerOpen)
      showToast("The map couldn't be opened. Type the coordinates instead.", 'error');
  }

  return (
    <>
      <MapPreview
        pin={coordinates}
        defaultCenter={activePlace}
        onPress={() => setIsPickerOpen(true)}
        onError={hideMap}
      />
      <MapPicker
        isOpen={isPickerOpen}
        initialCenter={coordinates ?? activePlace}
        initialPin={coordinates}
        onSelect={selectPin}
        onClose={() => setIsPickerOpen(false)}
        onError={hideMap}
      />
    </>
  );
}
