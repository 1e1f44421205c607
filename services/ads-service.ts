import type { ComponentType } from 'react';

export type AdOutcome = 'loaded' | 'failed';

/** No method takes coordinates, so that an ad vendor never receives them from the app. */
export interface AdsService {
  /** Draws the loaded banner. It is mounted only after `showBanner` resolves "loaded". */
  Banner: ComponentType;
  /** Loads a banner. It has no timeout, so the promise may never settle. */
  showBanner(): Promise<AdOutcome>;
  /** Loads a full-screen ad and presents it, unless `signal` is aborted before it has loaded. */
  showAppOpen(signal: AbortSignal): Promise<AdOutcome>;
}
