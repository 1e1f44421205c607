import { useEffect, useState } from 'react';

import type { AdOutcome } from '@/services/ads-service';
import { withTimeout } from '@/services/with-timeout';

import { useAreAdsAllowed } from './use-are-ads-allowed';
import { useIsOnline } from './use-is-online';
import { useServices } from './use-services';

/** A banner that loads later is discarded, since it could appear where the user is tapping. */
export const BANNER_AD_TIMEOUT_MS = 5000;

/** Loads a banner for a free user who is online. Returns whether there is one to draw. */
export function useBannerAd(): boolean {
  const { ads } = useServices();
  const isOnline = useIsOnline();
  const isEligible = useAreAdsAllowed() && isOnline;
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isEligible) return;
    let isCanceled = false;
    void withTimeout(ads.showBanner(), BANNER_AD_TIMEOUT_MS)
      .catch((): AdOutcome => 'failed')
      .then((outcome) => {
        if (!isCanceled) setIsLoaded(outcome === 'loaded');
      });
    return () => {
      isCanceled = true;
      setIsLoaded(false);
    };
  }, [ads, isEligible]);

  return isEligible && isLoaded;
}
