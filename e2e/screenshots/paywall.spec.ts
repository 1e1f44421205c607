import { createSubscription, LIFETIME_ENTITLEMENT } from '@/tests/support/entitlement-fixtures';
import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';

const settings = { activePlace: DEFAULT_PLACE };

const PAYWALL_STATES = [
  { name: 'paywall', expectedText: '$2.99' },
  { name: 'paywall-loading', fakes: { productsDelayMs: '60000' }, expectedText: 'Getting prices' },
  { name: 'paywall-no-products', fakes: { products: 'unreachable' }, expectedText: 'load prices' },
  {
    name: 'paywall-buying',
    fakes: { purchaseDelayMs: '60000' },
    button: /^Buy ·/,
    expectedText: '$2.99',
  },
  {
    name: 'paywall-slow',
    fakes: { purchaseDelayMs: '60000' },
    button: /^Buy ·/,
    elapsedMs: 15_000,
    expectedText: 'taking a while',
  },
  {
    name: 'paywall-refused',
    fakes: { purchase: 'refuse' },
    button: /^Buy ·/,
    expectedText: 'declined',
  },
  {
    name: 'paywall-unreachable',
    fakes: { purchase: 'unreachable' },
    button: /^Buy ·/,
    expectedText: 'reach the store',
  },
  { name: 'paywall-nothing-to-restore', button: /^Restore$/, expectedText: 'Nothing to restore' },
  { name: 'paywall-success', button: /^Buy ·/, expectedText: 'Moonwake Pro is on' },
  { name: 'terms', button: /^Terms$/, expectedText: 'Using Moonwake' },
  { name: 'privacy', button: /^Privacy$/, expectedText: 'Your data stays' },
];

for (const { name, fakes, button, elapsedMs, expectedText } of PAYWALL_STATES) {
  captureState(name, async ({ page, openApp }) => {
    await openApp({ settings, fakes });
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Free plan/ }).click();
    if (button) await page.getByRole('button', { name: button }).click();
    if (elapsedMs) await page.clock.fastForward(elapsedMs);
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

const ENTITLEMENTS_BY_STATUS = {
  free: undefined,
  subscribed: createSubscription('2028-03-03T12:00:00.000Z'),
  grace: createSubscription('2027-11-11T12:00:00.000Z'),
  expired: createSubscription('2027-10-01T12:00:00.000Z'),
  lifetime: LIFETIME_ENTITLEMENT,
};

for (const [status, entitlement] of Object.entries(ENTITLEMENTS_BY_STATUS)) {
  captureState(`settings-${status}`, async ({ page, openApp }) => {
    await openApp({ settings, entitlement, fakes: { network: 'offline' } });
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByText('Show times in')).toBeVisible();
  });
}
