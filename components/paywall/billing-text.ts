import type { PurchaseFailure } from '@/hooks/use-purchase';
import type { Product } from '@/services/billing-service';

export const PERIOD_TEXT: Record<Product['period'], { name: string; unit: string }> = {
  annual: { name: 'Annual', unit: 'per year' },
  monthly: { name: 'Monthly', unit: 'per month' },
};

export const FAILURE_TEXT: Record<
  PurchaseFailure,
  { title: string; message: string; tone: 'info' | 'error' }
> = {
  timeout: {
    title: 'The store is taking a while',
    message: 'If it goes through, Pro turns on by itself.',
    tone: 'info',
  },
  unconfirmed: {
    title: 'Waiting for the store',
    message: 'Pro turns on once the payment is approved.',
    tone: 'info',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'Check that this phone uses the store account that bought Pro.',
    tone: 'info',
  },
  refused: {
    title: 'The store declined that',
    message: 'Check your store account and payment method, then try again.',
    tone: 'error',
  },
  unavailable: {
    title: "Couldn't reach the store",
    message: 'Try again when you have signal.',
    tone: 'error',
  },
};
