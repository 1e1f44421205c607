import { useEffect, useRef } from 'react';

import type { Services } from '@/services/services';

import { useAreAdsAllowed } from './use-are-ads-allowed';
import { useServices } from './use-services';
import { useSetting } from './use-settings';

/** After this time the user is reading Today, and a full-screen ad would interrupt. */
export const APP_OPEN_AD_TIMEOUT_MS = 3000;

async function showAppOpenAd({ ads, connectivity }: Services, signal: AbortSignal): Promise<void> {
  const isOnline = await connectivity.isOnline();
  if (isOnline && !signal.aborted) await ads.showAppOpen(signal);
}

/**
 * Requests the app-open ad if the user qualifies at mount, and never afterwards. Call it from a
 * component that mounts once per launch, after stored data has loaded.
 */
export function useAppOpenAd(): void {
  const services = useServices();
  const isFirstLaunch = useSetting('activePlace') === null;
  const isEligible = useAreAdsAllowed() && !isFirstLaunch;
  const hasMountedRef = useRef(false);

  useEffect(() => {
    if (hasMountedRef.current) return;
    hasMountedRef.current = true;
    if (!isEligible) return;

    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), APP_OPEN_AD_TIMEOUT_MS);
    // A failed ad needs no handling: Today is already on screen.
    showAppOpenAd(services, controller.signal).catch(() => undefined);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [services, isEligible]);
}
