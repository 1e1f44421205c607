import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement/entitlement';
import { toEpochMs } from '@/domain/time/instant';
import {
  BillingCancelled,
  BillingRefused,
  BillingUnavailable,
  type BillingService,
  type Product,
} from '@/services/billing-service';
import type { StorageService } from '@/services/storage-service';

import { waitForDelay } from './delay';
import { LIFETIME_ENTITLEMENT, PRODUCTS, startSubscription } from './fake-products';
import { FakeStorage } from './fake-storage';

export const PURCHASE_KEY = 'fake-billing:purchase';

const FAILURES = ['refuse', 'cancel', 'unreachable'] as const;
export const PRODUCTS_OUTCOMES = ['default', 'none', ...FAILURES] as const;
export const BILLING_OUTCOMES = [...PRODUCTS_OUTCOMES, 'monthly', 'annual', 'lifetime'] as const;

/** With `default`, a purchase succeeds and the other methods report the remembered purchase. */
type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

function throwIfFailure(outcome: BillingOutcome): void {
  const message = `FakeBilling outcome is "${outcome}".`;
  if (outcome === 'refuse') throw new BillingRefused(message);
  if (outcome === 'cancel') throw new BillingCancelled(message);
  if (outcome === 'unreachable') throw new BillingUnavailable(message);
}

/** Returns the entitlement that `outcome` forces, or null for `default`. Throws for a failure. */
function resolveOutcome(outcome: BillingOutcome): Entitlement | null {
  throwIfFailure(outcome);
  if (outcome === 'monthly' || outcome === 'annual') return startSubscription(outcome);
  if (outcome === 'lifetime') return LIFETIME_ENTITLEMENT;
  return outcome === 'none' ? NO_ENTITLEMENT : null;
}

function getProduct(productId: string): Product {
  const product = Object.values(PRODUCTS).find(({ id }) => id === productId);
  if (!product) throw new BillingRefused(`Unknown productId "${productId}".`);
  return product;
}

/** A store that keeps the last purchase in `storage`, apart from the app's own records. */
export class FakeBilling implements BillingService {
  productsOutcome: (typeof PRODUCTS_OUTCOMES)[number] = 'default';
  entitlementOutcome: BillingOutcome = 'default';
  purchaseOutcome: BillingOutcome = 'default';
  restoreOutcome: BillingOutcome = 'default';
  manageOutcome: 'default' | 'unreachable' = 'default';
  delaysMs = { getProducts: 0, getEntitlement: 0, purchase: 0, restore: 0, openManage: 0 };
  callCounts = { getProducts: 0, getEntitlement: 0, purchase: 0, restore: 0, openManage: 0 };

  constructor(private readonly storage: StorageService = new FakeStorage()) {}

  async getProducts(): Promise<Product[]> {
    await this.startCall('getProducts');
    throwIfFailure(this.productsOutcome);
    return this.productsOutcome === 'none' ? [] : Object.values(PRODUCTS);
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.startCall('getEntitlement');
    return resolveOutcome(this.entitlementOutcome) ?? this.readPurchase();
  }

  async purchase(productId: string): Promise<Entitlement> {
    await this.startCall('purchase');
    const { period } = getProduct(productId);
    const entitlement = resolveOutcome(this.purchaseOutcome) ?? startSubscription(period);
    if (entitlement.isPro) await this.rememberPurchase(entitlement);
    return entitlement;
  }

  async restore(): Promise<Entitlement> {
    await this.startCall('restore');
    const entitlement = resolveOutcome(this.restoreOutcome) ?? (await this.readPurchase());
    if (entitlement.isPro) await this.rememberPurchase(entitlement);
    return entitlement;
  }

  async openManage(): Promise<void> {
    await this.startCall('openManage');
    throwIfFailure(this.manageOutcome);
  }

  rememberPurchase(entitlement: Entitlement): Promise<void> {
    return this.storage.writeEntries([[PURCHASE_KEY, JSON.stringify(entitlement)]]);
  }

  forgetPurchase(): Promise<void> {
    return this.storage.removeEntries([PURCHASE_KEY]);
  }

  private startCall(method: keyof BillingService): Promise<void> {
    this.callCounts[method] += 1;
    return waitForDelay(this.delaysMs[method]);
  }

  /** A subscription does not renew: after `expiresAt` the store reports none. */
  private async readPurchase(): Promise<Entitlement> {
    const text = (await this.storage.readEntries([PURCHASE_KEY])).get(PURCHASE_KEY);
    const purchase: Entitlement = text ? JSON.parse(text) : NO_ENTITLEMENT;
    const hasExpired = purchase.expiresAt !== null && toEpochMs(purchase.expiresAt) <= Date.now();
    return hasExpired ? NO_ENTITLEMENT : purchase;
  }
}
