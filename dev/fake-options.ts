import { z } from 'zod';

import { NOTIFICATION_OPERATIONS } from './fake-notifications';
import { ARCHIVE_FAILURES } from './fake-tiles';
import { BILLING_OUTCOMES, PRODUCTS_OUTCOMES } from './FakeBilling';

const billingOutcomeSchema = z.enum(BILLING_OUTCOMES).default('default');
const delaySchema = z
  .string()
  .regex(/^\d{1,9}$/, 'Expected a whole number of milliseconds')
  .transform(Number)
  .default(0);
const keyPrefixSchema = z.string().min(1, 'Expected "all" or a storage key prefix').optional();

const fakeOptionsSchema = z.strictObject({
  products: z.enum(PRODUCTS_OUTCOMES).default('default'),
  entitlement: billingOutcomeSchema,
  purchase: billingOutcomeSchema,
  restore: billingOutcomeSchema,
  manage: z.enum(['default', 'unreachable']).default('default'),
  ads: z.enum(['loaded', 'failed']).default('loaded'),
  productsDelayMs: delaySchema,
  entitlementDelayMs: delaySchema,
  purchaseDelayMs: delaySchema,
  restoreDelayMs: delaySchema,
  adsDelayMs: delaySchema,
  network: z.enum(['online', 'offline']).optional(),
  map: z.enum(ARCHIVE_FAILURES).optional(),
  notifications: z.enum(['granted', 'provisional', 'denied', 'blocked']).optional(),
  reminderCount: z
    .string()
    .regex(/^\d{1,2}$/, 'Expected 0 to 99')
    .transform(Number)
    .default(0),
  failNotifications: z.enum(NOTIFICATION_OPERATIONS).optional(),
  forgetPurchase: z.stringbool().default(false),
  failReads: keyPrefixSchema,
  failWrites: keyPrefixSchema,
});

export type FakeOptions = z.output<typeof fakeOptionsSchema>;
export type FakeQuery = z.input<typeof fakeOptionsSchema>;

/** Parses a query string such as `purchase=refuse&ads=failed`. Throws when it is invalid. */
export function parseFakeOptions(query: string): FakeOptions {
  const result = fakeOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(query.trim())));
  if (result.success) return result.data;
  throw new Error(
    [
      `Invalid fake options "${query}":`,
      z.prettifyError(result.error),
      `Valid keys: ${Object.keys(fakeOptionsSchema.shape).join(', ')}.`,
    ].join('\n'),
  );
}
