import type { Entitlement } from '@/domain/entitlement/entitlement';

/** After this time the app stops waiting for the store. A later success still counts. */
export const BILLING_TIMEOUT_MS = 15_000;

export interface Product {
  id: string;
  title: string;
  /** The store's own localized string, such as "$19.99". */
  price: string;
  period: 'monthly' | 'annual';
}

/** The store declined the request. */
export class BillingRefused extends Error {
  name = 'BillingRefused';
}

/** The store could not be reached. */
export class BillingUnavailable extends Error {
  name = 'BillingUnavailable';
}

/** The user closed the store's dialog. */
export class BillingCancelled extends Error {
  name = 'BillingCancelled';
}

/** Each method rejects with one of the errors above. It never reports a failure as "none". */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  /** Also returns an earlier lifetime purchase. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's subscription page. */
  openManage(): Promise<void>;
}
