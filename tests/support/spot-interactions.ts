import { screen } from '@testing-library/react-native';

import { FakeStorage } from '@/dev/fake-storage';
import type { Spot } from '@/domain/spots/spot';

import { enterText, pressButton, pressByRole } from './interactions';
import { renderApp } from './render-app';
import { createSpotEntries } from './spot-fixtures';
import { DEFAULT_PLACE } from './stored-settings';

/** Launches the app on Today with `spots` in storage. */
export function renderAppWithSpots(spots: Spot[], options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    settings: { activePlace: DEFAULT_PLACE },
    services: { storage: new FakeStorage(createSpotEntries(spots)) },
    ...options,
  });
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
  await enterText('Latitude', '44.5');
  await enterText('Longitude', '-92.5');
}
