import { useEffect, useRef, useState } from 'react';

import { roundCoordinate } from '@/domain/coordinates/axis';
import type { LocationRefusal } from '@/domain/location/location-failure';
import { createPlace, type Place } from '@/domain/location/place';
import { toIsoInstant } from '@/domain/time/instant';
import { requestFix } from '@/services/request-fix';

import { useServices } from './use-services';
import { useUpdateSettings } from './use-settings';

interface LocationCallbacks {
  onLocated(place: Place): void;
  onRefused(refusal: LocationRefusal): void;
}

export interface CurrentLocation {
  status: 'idle' | 'locating' | 'unavailable';
  requestLocation(): Promise<void>;
  /** Discards the result of the request in progress. */
  cancel(): void;
}

export function useCurrentLocation({ onLocated, onRefused }: LocationCallbacks): CurrentLocation {
  const { location, system } = useServices();
  const updateSettings = useUpdateSettings();
  const [status, setStatus] = useState<CurrentLocation['status']>('idle');
  const activeRequest = useRef<symbol | null>(null);

  useEffect(
    () => () => {
      activeRequest.current = null;
    },
    [],
  );

  function cancel(): void {
    activeRequest.current = null;
    setStatus('idle');
  }

  async function requestLocation(): Promise<void> {
    const request = Symbol();
    activeRequest.current = request;
    setStatus('locating');
    const result = await requestFix(location);
    if (activeRequest.current !== request) return;

    if (result.ok) {
      const lastFix = {
        lat: roundCoordinate(result.coordinates.lat),
        lon: roundCoordinate(result.coordinates.lon),
        timeZone: system.getRegionalSettings().timeZone,
      };
      setStatus('idle');
      updateSettings({ lastFix, lastFixAt: toIsoInstant(Date.now()) });
      onLocated(createPlace('current', lastFix));
    } else if (result.failure === 'unavailable') {
      setStatus('unavailable');
    } else {
      setStatus('idle');
      onRefused(result.failure);
    }
  }

  return { status, requestLocation, cancel };
}
