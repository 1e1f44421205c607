import { useState } from 'react';
import { useStore } from 'zustand';

import type { Entitlement } from '@/domain/entitlement/entitlement';
import { BILLING_TIMEOUT_MS, BillingCancelled, BillingRefused } from '@/services/billing-service';
import type { PurchaseOperation } from '@/stores/paywall-store';

import { useEntitlementRequest } from './use-entitlement-request';
import { useServices } from './use-services';
import { useStores } from './use-stores';

export type PurchaseFailure =
  'timeout' | 'refused' | 'unavailable' | 'unconfirmed' | 'nothingToRestore';

interface Purchase {
  pendingOperation: PurchaseOperation | null;
  failure: PurchaseFailure | null;
  buyProduct(productId: string): void;
  restorePurchases(): void;
}

function getFailure(error: unknown): PurchaseFailure | null {
  if (error instanceof BillingCancelled) return null;
  return error instanceof BillingRefused ? 'refused' : 'unavailable';
}

/** Runs one purchase or restore at a time. `onSuccess` also runs for a success after the timeout. */
export function usePurchase(onSuccess: () => void): Purchase {
  const { billing } = useServices();
  const requestEntitlement = useEntitlementRequest();
  const { paywall } = useStores();
  const pendingOperation = useStore(paywall, (state) => state.pendingOperation);
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);

  function runOperation(
    operation: PurchaseOperation,
    sendRequest: () => Promise<Entitlement>,
  ): void {
    if (paywall.getState().pendingOperation !== null) return;
    paywall.setState({ pendingOperation: operation });
    setFailure(null);

    let hasTimedOut = false;
    const timer = setTimeout(() => {
      finishOperation('timeout');
      hasTimedOut = true;
    }, BILLING_TIMEOUT_MS);

    function finishOperation(nextFailure: PurchaseFailure | null): void {
      clearTimeout(timer);
      // After the timeout, `pendingOperation` belongs to a newer request or is already null.
      if (!hasTimedOut) paywall.setState({ pendingOperation: null });
      if (paywall.getState().pendingOperation === null) setFailure(nextFailure);
    }

    const failureWithoutPro = operation === 'buy' ? 'unconfirmed' : 'nothingToRestore';
    requestEntitlement(sendRequest()).then(
      (grantsPro) => {
        finishOperation(grantsPro ? null : failureWithoutPro);
        if (grantsPro) onSuccess();
      },
      (error: unknown) => finishOperation(getFailure(error)),
    );
  }

  return {
    pendingOperation,
    failure,
    buyProduct: (productId) => runOperation('buy', () => billing.purchase(productId)),
    restorePurchases: () => runOperation('restore', () => billing.restore()),
  };
}
