import { useRef, useState } from 'react';

import type { Entitlement } from '@/domain/entitlement/entitlement';
import { BILLING_TIMEOUT_MS, BillingCancelled, BillingRefused } from '@/services/billing-service';

import { useEntitlementRequest } from './use-entitlement-request';
import { useServices } from './use-services';

type PurchaseOperation = 'buy' | 'restore';

export type PurchaseFailure =
  'timeout' | 'refused' | 'unavailable' | 'unconfirmed' | 'nothingToRestore';

export interface Purchase {
  pendingOperation: PurchaseOperation | null;
  failure: PurchaseFailure | null;
  buy(productId: string): void;
  restore(): void;
}

function getFailure(error: unknown): PurchaseFailure | null {
  if (error instanceof BillingCancelled) return null;
  return error instanceof BillingRefused ? 'refused' : 'unavailable';
}

/** Runs one purchase or restore at a time. `onSuccess` also runs for a success after the timeout. */
export function usePurchase(onSuccess: () => void): Purchase {
  const { billing } = useServices();
  const requestEntitlement = useEntitlementRequest();
  const [pendingOperation, setPendingOperation] = useState<PurchaseOperation | null>(null);
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);
  const latestRequest = useRef<Promise<Entitlement>>(null);

  function trackRequest(operation: PurchaseOperation, request: Promise<Entitlement>): void {
    function finishRequest(nextFailure: PurchaseFailure | null): void {
      if (latestRequest.current !== request) return;
      setPendingOperation(null);
      setFailure(nextFailure);
    }

    latestRequest.current = request;
    setPendingOperation(operation);
    setFailure(null);
    const timer = setTimeout(() => finishRequest('timeout'), BILLING_TIMEOUT_MS);
    requestEntitlement(request)
      .then((grantsPro) => {
        if (!grantsPro)
          return finishRequest(operation === 'buy' ? 'unconfirmed' : 'nothingToRestore');
        finishRequest(null);
        onSuccess();
      })
      .catch((error: unknown) => finishRequest(getFailure(error)))
      .finally(() => clearTimeout(timer));
  }

  return {
    pendingOperation,
    failure,
    buy: (productId) => trackRequest('buy', billing.purchase(productId)),
    restore: () => trackRequest('restore', billing.restore()),
  };
}
