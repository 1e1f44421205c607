import { screen } from '@testing-library/react-native';

import { FakeConnectivity } from '@/dev/fake-connectivity';
import { FakeBilling } from '@/dev/FakeBilling';
import { ENTITLEMENT_KEY } from '@/stores/entitlement-store';

import { createSubscription, LIFETIME_ENTITLEMENT } from './support/entitlement-fixtures';
import {
  advanceTime,
  performAction,
  pressButton,
  pressByRole,
  returnAppToForeground,
} from './support/interactions';
import { renderApp } from './support/render-app';
import { DEFAULT_PLACE } from './support/stored-settings';

async function openSettings({ billingOptions = {}, isOnline = true, ...options } = {}) {
  const billing = Object.assign(new FakeBilling(), billingOptions);
  const connectivity = new FakeConnectivity();
  connectivity.setOnline(isOnline);
  const services = await renderApp({
    settings: { activePlace: DEFAULT_PLACE },
    services: { billing, connectivity },
    ...options,
  });
  await pressByRole('tab', 'Settings');
  return services;
}

test('acceptance check 8: Restore unlocks a lifetime purchase', async () => {
  const { storage } = await openSettings({ billingOptions: { restoreOutcome: 'lifetime' } });
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  await pressButton('Restore purchases');

  const cache = JSON.parse(storage.entries.get(ENTITLEMENT_KEY)).data;
  expect(cache).toMatchObject({ source: 'lifetime', isPro: true });
  expect(screen.getByText('Lifetime · never expires')).toBeOnTheScreen();
});

test('lifetime survives a refresh that returns none', async () => {
  const { billing } = await openSettings({
    entitlement: LIFETIME_ENTITLEMENT,
    billingOptions: { entitlementOutcome: 'none' },
  });

  expect(billing.callCounts.getEntitlement).toBe(1);
  expect(screen.getByText('Lifetime · never expires')).toBeOnTheScreen();
});

test('an offline subscription expires when its grace period ends', async () => {
  const entitlement = createSubscription('2027-11-09T20:21:30.000Z');
  await openSettings({ entitlement, isOnline: false });
  expect(screen.getByText(/^Go online by Nov 12, 2027/)).toBeOnTheScreen();
  await advanceTime(60_000);

  expect(screen.getByText('Pro has expired')).toBeOnTheScreen();
});

test('an unreachable store keeps the cached subscription', async () => {
  await openSettings({
    entitlement: createSubscription('2028-03-03T12:00:00.000Z'),
    billingOptions: { entitlementOutcome: 'unreachable' },
  });

  expect(screen.getByText('Subscribed until Mar 3, 2028')).toBeOnTheScreen();
});

test('the store is not called while offline', async () => {
  const { billing } = await openSettings({ isOnline: false });
  await returnAppToForeground();

  expect(billing.callCounts.getEntitlement).toBe(0);
});

test('the cache refreshes on reconnect', async () => {
  const { connectivity } = await openSettings({
    isOnline: false,
    billingOptions: { entitlementOutcome: 'monthly' },
  });
  await performAction(() => connectivity.setOnline(true));

  expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
});

test('the cache refreshes in the foreground', async () => {
  const { billing } = await openSettings({
    entitlement: createSubscription('2028-03-03T12:00:00.000Z'),
  });
  billing.entitlementOutcome = 'none';
  await returnAppToForeground();

  expect(screen.getByText('Pro has expired')).toBeOnTheScreen();
});

test('a slow refresh does not undo a later restore', async () => {
  const { billing } = await openSettings({
    billingOptions: { entitlementOutcome: 'none', restoreOutcome: 'annual' },
  });
  billing.delaysMs.getEntitlement = 10_000;
  await returnAppToForeground();
  await pressButton('Restore purchases');
  await advanceTime(10_000);

  expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
});

test("Manage subscription opens the store's page", async () => {
  const { billing } = await openSettings();
  await pressButton('Manage subscription');

  expect(billing.callCounts.openManage).toBe(1);
});

test('the cache refreshes in the foreground after a missed connectivity event', async () => {
  const { connectivity } = await openSettings({
    isOnline: false,
    billingOptions: { entitlementOutcome: 'monthly' },
  });
  jest.spyOn(connectivity, 'isOnline').mockResolvedValue(true);
  await returnAppToForeground();

  expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
});

test('the Paywall closes for a subscriber whose launch refresh failed', async () => {
  const { billing } = await openSettings({ billingOptions: { entitlementOutcome: 'unreachable' } });
  billing.entitlementOutcome = 'annual';
  await pressButton(/^Free plan/);

  expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
});

test('a purchase clears the message of an empty restore', async () => {
  await openSettings();
  await pressButton('Restore purchases');
  await pressButton(/^Free plan/);
  await pressButton(/^Buy/);

  expect(screen.queryByText('Nothing to restore')).toBeNull();
});
