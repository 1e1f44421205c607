import { createStore, type StoreApi } from 'zustand';

export interface PaywallState {
  /** Runs the action that opened the Paywall. Route parameters cannot hold a function. */
  resumeAction: (() => void) | null;
}

export function createPaywallStore(): StoreApi<PaywallState> {
  return createStore<PaywallState>(() => ({ resumeAction: null }));
}
