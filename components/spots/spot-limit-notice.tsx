import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { FREE_SPOT_LIMIT, isActionAllowed } from '@/domain/entitlement/gates';
import { useIsPro } from '@/hooks/use-pro-gate';
import { useSpotSummary } from '@/hooks/use-spots';

/** Renders only when saving one more spot would open the Paywall. */
export function SpotLimitNotice(): ReactElement | null {
  const { spotCount } = useSpotSummary();
  const isPro = useIsPro();
  if (isActionAllowed({ type: 'addSpots', savedCount: spotCount, addedCount: 1 }, isPro))
    return null;
  return <Notice icon="lock-closed" title={`More than ${FREE_SPOT_LIMIT} spots needs Pro`} />;
}
