import type { Page } from '@playwright/test';

import type { Coordinates } from '@/domain/location/place';

/** The coordinates of a fix, or the reason why there is none. A `pending` fix never settles. */
export type GeolocationState = Coordinates | 'denied' | 'disabled' | 'pending';

/** Configures the browser API that expo-location calls in the preview. */
export async function emulateGeolocation(page: Page, state: GeolocationState) {
  const context = page.context();
  await context.grantPermissions(state === 'denied' ? [] : ['geolocation']);

  if (state === 'disabled') {
    await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'geolocation'));
  } else if (state === 'pending') {
    await page.addInitScript(() => {
      navigator.geolocation.getCurrentPosition = () => {};
    });
  } else if (state !== 'denied') {
    await context.setGeolocation({ latitude: state.lat, longitude: state.lon });
  }
}
