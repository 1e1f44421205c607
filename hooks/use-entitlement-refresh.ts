import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from './use-is-online';
import { useEntitlementRequest } from './use-entitlement-request';
import { useForegroundListener } from './use-foreground-listener';
import { useServices } from './use-services';
import { useStores } from './use-stores';

/** Refreshes the entitlement cache on mount, on foreground and on reconnect. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const { entitlement } = useStores();
  const isOnline = useIsOnline();
  const requestEntitlement = useEntitlementRequest();

  async function refreshCache(): Promise<void> {
    // This repeats a failed read, which would otherwise hide Pro while offline.
    await entitlement.getState().load();
    if (!isOnline) return;
    // An unreachable store counts as offline: the cache stays as it is, with no message.
    await requestEntitlement(billing.getEntitlement()).catch(() => undefined);
  }

  const onConnectivityChange = useEffectEvent(refreshCache);
  useEffect(() => void onConnectivityChange(), [isOnline]);
  useForegroundListener(refreshCache);
}
