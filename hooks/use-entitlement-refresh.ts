import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from './use-connectivity';
import { useEntitlementRequest } from './use-entitlement-request';
import { useForegroundListener } from './use-foreground-listener';
import { useServices } from './use-services';

/** Refreshes the entitlement cache on launch, foreground and reconnect. Call it once. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const requestEntitlement = useEntitlementRequest();

  function refreshIfOnline(): void {
    if (!isOnline) return;
    // An unreachable store counts as offline: the cache stays as it is, with no message.
    requestEntitlement(billing.getEntitlement()).catch(() => undefined);
  }

  const onConnectivityChange = useEffectEvent(refreshIfOnline);
  useEffect(() => onConnectivityChange(), [isOnline]);
  useForegroundListener(refreshIfOnline);
}
