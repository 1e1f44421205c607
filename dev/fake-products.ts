import type { Entitlement } from '@/domain/entitlement/entitlement';
import { MS_PER_DAY, toIsoInstant } from '@/domain/time/instant';
import type { Product } from '@/services/billing-service';

export const PRODUCTS: Record<Product['period'], Product> = {
  annual: { id: 'pro_annual', title: 'Annual', price: '$19.99', period: 'annual' },
  monthly: { id: 'pro_monthly', title: 'Monthly', price: '$2.99', period: 'monthly' },
};

const PERIOD_DAY_COUNTS: Record<Product['period'], number> = { annual: 365, monthly: 30 };

export const LIFETIME_ENTITLEMENT: Entitlement = {
  isPro: true,
  source: 'lifetime',
  productId: 'pro_lifetime',
  expiresAt: null,
};

/** `expiresAt` is an ISO instant with an offset. */
export function createSubscription(
  expiresAt: string,
  period: Product['period'] = 'annual',
): Entitlement {
  return { isPro: true, source: 'subscription', productId: PRODUCTS[period].id, expiresAt };
}

/** Returns a subscription whose first period starts now. */
export function startSubscription(period: Product['period']): Entitlement {
  const expiresAt = toIsoInstant(Date.now() + PERIOD_DAY_COUNTS[period] * MS_PER_DAY);
  return createSubscription(expiresAt, period);
}
