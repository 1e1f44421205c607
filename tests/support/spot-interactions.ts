import { screen } from '@testing-library/react-native';

import { FakeStorage } from '@/dev/fake-storage';
import { createSpotPlace } from '@/domain/location/resolve-place';
import type { Spot } from '@/domain/spots/spot';

import { enterCoordinates, enterText, pressButton, pressByRole } from './interactions';
import { renderApp, type RenderAppOptions } from './render-app';
import { createSpotEntries } from './spot-fixtures';
import { DEFAULT_PLACE } from './stored-settings';

/** Launches the app on Today with `spots` in storage. */
export function renderAppWithSpots(spots: Spot[], options: RenderAppOptions = {}) {
  return renderApp({
    settings: { activePlace: DEFAULT_PLACE },
    services: { storage: new FakeStorage(createSpotEntries(spots)) },
    ...options,
  });
}

/** Launches the app on Today with `spot` in storage and as the active place. */
export function renderAppWithActiveSpot(spot: Spot, now?: string) {
  return renderAppWithSpots([spot], { now, settings: { activePlace: createSpotPlace(spot) } });
}

export async function openSpotsTab() {
  await pressByRole('tab', 'Spots');
}

/** Returns the names of the rendered rows of the Spots tab. */
export function getListedSpotNames(): string[] {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map(({ props }) => props.accessibilityLabel.replace('Options for ', ''));
}

export async function selectSpotAction(spotName: string, action: string) {
  await pressButton(`Options for ${spotName}`);
  await pressButton(action);
}

/** Opens the form from the Spots tab and fills it, without saving. */
export async function enterNewSpot(name: string) {
  await pressButton(/^Add (a )?spot$/);
  await enterText('Name', name);
  await enterCoordinates('44.5', '-92.5');
}
