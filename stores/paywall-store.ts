import { createStore, type StoreApi } from 'zustand';

export type PurchaseOperation = 'buy' | 'restore';

interface PaywallState {
  /** Runs the action that opened the Paywall. Route parameters cannot hold a function. */
  resumeAction: (() => void) | null;
  /** Shared by all screens, so that reopening the Paywall cannot start a second purchase. */
  pendingOperation: PurchaseOperation | null;
}

export function createPaywallStore(): StoreApi<PaywallState> {
  return createStore<PaywallState>(() => ({ resumeAction: null, pendingOperation: null }));
}
