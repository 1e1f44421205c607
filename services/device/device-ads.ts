import type { AdsService } from '../ads-service';

/** No ad vendor is connected, so every load fails. See docs/billing-and-ads.md. */
export const deviceAds: AdsService = {
  Banner: () => null,
  showBanner: async () => 'failed',
  showAppOpen: async () => 'failed',
};
