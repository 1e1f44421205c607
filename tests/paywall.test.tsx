import { screen } from '@testing-library/react-native';

import { FakeBilling } from '@/dev/FakeBilling';
import { ENTITLEMENT_KEY } from '@/stores/entitlement-store';

import { advanceTime, pressButton, pressByRole } from './support/interactions';
import { renderApp } from './support/render-app';
import { DEFAULT_PLACE } from './support/stored-settings';

const BUY = /^Buy/;

async function openPaywall(billingOptions = {}) {
  const billing = Object.assign(new FakeBilling(), billingOptions);
  const services = await renderApp({
    settings: { activePlace: DEFAULT_PLACE },
    services: { billing },
  });
  await pressByRole('tab', 'Settings');
  await pressButton(/^Free plan/);
  return services;
}

test("shows the store's price strings", async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: 'Annual, $19.99 per year' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Monthly, $2.99 per month' })).toBeOnTheScreen();
});

test('disables Buy while products load', async () => {
  await openPaywall({ getProducts: () => new Promise(() => {}) });

  expect(screen.getByText(/^Getting prices/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('retries a failed product list', async () => {
  const { billing } = await openPaywall({ productsOutcome: 'unreachable' });
  billing.productsOutcome = 'default';
  await pressButton('Try again');

  expect(screen.getByText('$19.99')).toBeOnTheScreen();
});

test('buys the selected product and closes', async () => {
  await openPaywall();
  await pressByRole('radio', /^Monthly/);
  await pressButton('Buy · $2.99 per month');

  expect(screen.getByText('Subscribed until Dec 12, 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Restore')).toBeNull();
});

test.each([
  ['refuse', 'The store declined that'],
  ['unreachable', "Couldn't reach the store"],
])('a purchase outcome of %s shows a message and keeps the cache', async (outcome, expected) => {
  const { storage } = await openPaywall({ purchaseOutcome: outcome });
  const cacheText = storage.entries.get(ENTITLEMENT_KEY);
  await pressButton(BUY);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(storage.entries.get(ENTITLEMENT_KEY)).toBe(cacheText);
});

test('a canceled purchase shows no message', async () => {
  await openPaywall({ purchaseOutcome: 'cancel' });
  await pressButton(BUY);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
});

test('a restore that finds nothing says so', async () => {
  await openPaywall();
  await pressButton('Restore');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

describe('a purchase that settles after 20 seconds', () => {
  async function startSlowPurchase() {
    const { billing } = await openPaywall();
    billing.delaysMs.purchase = 20_000;
    await pressButton(BUY);
  }

  test('disables Buy and Restore for 15 seconds', async () => {
    await startSlowPurchase();
    await advanceTime(14_000);

    expect(screen.getByRole('button', { name: BUY })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('enables Buy with a message after 15 seconds', async () => {
    await startSlowPurchase();
    await advanceTime(15_000);

    expect(screen.getByText('The store is taking a while')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
  });

  test('keeps Buy disabled in a reopened Paywall', async () => {
    await startSlowPurchase();
    await pressButton('Close');
    await pressButton(/^Free plan/);

    expect(screen.getByRole('button', { name: BUY })).toBeDisabled();
  });

  test('still unlocks Pro', async () => {
    await startSlowPurchase();
    await advanceTime(20_000);

    expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
  });

  test('still unlocks Pro after the Paywall was closed', async () => {
    await startSlowPurchase();
    await pressButton('Close');
    await advanceTime(20_000);

    expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
  });
});

test.each([
  ['Terms', 'Subscriptions'],
  ['Privacy', 'Your data stays on this phone'],
])('opens %s inside the app', async (link, expectedHeading) => {
  await openPaywall();
  await pressButton(link);

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});
