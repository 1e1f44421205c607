import { screen } from '@testing-library/react-native';

import { FakeConnectivity } from '@/dev/fake-connectivity';
import { FakeStorage } from '@/dev/fake-storage';
import { FakeAds } from '@/dev/FakeAds';
import { FakeBilling } from '@/dev/FakeBilling';
import { APP_OPEN_AD_TIMEOUT_MS } from '@/hooks/use-app-open-ad';
import { BANNER_AD_TIMEOUT_MS } from '@/hooks/use-banner-ad';
import { ENTITLEMENT_KEY } from '@/stores/entitlement-store';

import { createSubscription, LIFETIME_ENTITLEMENT } from './support/entitlement-fixtures';
import {
  advanceTime,
  performAction,
  pressButton,
  pressByRole,
  returnAppToForeground,
  sendAppToBackground,
} from './support/interactions';
import { relaunchApp, renderApp } from './support/render-app';
import { DEFAULT_PLACE } from './support/stored-settings';

const settings = { activePlace: DEFAULT_PLACE };
const NO_CALLS = { showBanner: 0, showAppOpen: 0 };
const SUBSCRIPTION = createSubscription('2027-11-20T00:00:00Z');
const AFTER_GRACE_PERIOD = '2027-11-25T00:00:00Z';

function createAds(fields: Partial<Pick<FakeAds, 'outcome' | 'delayMs'>>) {
  return Object.assign(new FakeAds(), fields);
}

function queryBannerSlot() {
  return screen.queryByTestId('banner-ad-slot');
}

describe('banner', () => {
  test('shows on Today for a free user who is online', async () => {
    await renderApp({ settings });

    expect(screen.getByTestId('banner-ad')).toBeOnTheScreen();
  });

  test('does not show on another tab', async () => {
    await renderApp({ settings });
    await pressByRole('tab', 'Settings');

    expect(queryBannerSlot()).not.toBeOnTheScreen();
  });

  test('takes no space when the load fails', async () => {
    const { ads } = await renderApp({
      settings,
      services: { ads: createAds({ outcome: 'failed' }) },
    });

    expect(ads.callCounts.showBanner).toBe(1);
    expect(queryBannerSlot()).not.toBeOnTheScreen();
  });

  test('takes no space when the service rejects', async () => {
    const ads = new FakeAds();
    jest.spyOn(ads, 'showBanner').mockRejectedValue(new Error('SDK error'));
    await renderApp({ settings, services: { ads } });

    expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
    expect(queryBannerSlot()).not.toBeOnTheScreen();
  });

  test('takes no space until it has loaded', async () => {
    const delayMs = BANNER_AD_TIMEOUT_MS - 1;
    await renderApp({ settings, services: { ads: createAds({ delayMs }) } });
    expect(queryBannerSlot()).not.toBeOnTheScreen();

    await advanceTime(delayMs);

    expect(queryBannerSlot()).toBeOnTheScreen();
  });

  test('is discarded when it loads after the timeout', async () => {
    const delayMs = BANNER_AD_TIMEOUT_MS + 1;
    await renderApp({ settings, services: { ads: createAds({ delayMs }) } });
    await advanceTime(2 * delayMs);

    expect(queryBannerSlot()).not.toBeOnTheScreen();
  });

  test('is removed when the phone goes offline', async () => {
    const { connectivity } = await renderApp({ settings });
    await performAction(() => connectivity.setOnline(false));

    expect(queryBannerSlot()).not.toBeOnTheScreen();
  });

  test('loads after a reconnect', async () => {
    const connectivity = new FakeConnectivity(false);
    await renderApp({ settings, services: { connectivity } });
    await performAction(() => connectivity.setOnline(true));

    expect(queryBannerSlot()).toBeOnTheScreen();
  });

  test('is removed when the store reports Pro', async () => {
    const billing = new FakeBilling();
    billing.entitlementOutcome = 'annual';
    billing.delaysMs.getEntitlement = 1000;
    await renderApp({ settings, services: { billing } });
    expect(queryBannerSlot()).toBeOnTheScreen();

    await advanceTime(1000);

    expect(queryBannerSlot()).not.toBeOnTheScreen();
  });

  test('returns when Pro expires', async () => {
    await renderApp({ settings, entitlement: SUBSCRIPTION });
    await returnAppToForeground({ now: AFTER_GRACE_PERIOD });

    expect(queryBannerSlot()).toBeOnTheScreen();
  });
});

describe('the ads service is not called', () => {
  test.each([
    ['a subscriber', SUBSCRIPTION],
    ['a lifetime owner', LIFETIME_ENTITLEMENT],
  ])('for %s', async (_name, entitlement) => {
    const { ads } = await renderApp({ settings, entitlement });
    await advanceTime(BANNER_AD_TIMEOUT_MS);

    expect(ads.callCounts).toEqual(NO_CALLS);
  });

  test('while offline', async () => {
    const connectivity = new FakeConnectivity(false);
    const { ads } = await renderApp({ settings, services: { connectivity } });
    await advanceTime(BANNER_AD_TIMEOUT_MS);

    expect(ads.callCounts).toEqual(NO_CALLS);
  });

  test('when the entitlement cache cannot be read', async () => {
    const storage = new FakeStorage();
    const readEntries = storage.readEntries.bind(storage);
    storage.readEntries = (keys) =>
      keys.includes(ENTITLEMENT_KEY) ? Promise.reject(new Error('Read error')) : readEntries(keys);
    const { ads } = await renderApp({ settings, services: { storage } });
    await advanceTime(BANNER_AD_TIMEOUT_MS);

    expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
    expect(ads.callCounts).toEqual(NO_CALLS);
  });
});

describe('app-open ad', () => {
  test('is presented once per cold start', async () => {
    const services = await renderApp({ settings });
    expect(services.ads.presentedAppOpenCount).toBe(1);

    await relaunchApp(services);

    expect(services.ads.presentedAppOpenCount).toBe(2);
  });

  test('is not requested again on return to the foreground', async () => {
    const { ads } = await renderApp({ settings });
    await sendAppToBackground();
    await returnAppToForeground({ now: '2027-11-13T06:00:00-06:00' });

    expect(ads.callCounts.showAppOpen).toBe(1);
  });

  test('is not requested on the first launch', async () => {
    const { ads } = await renderApp();
    await pressButton('Use current location');

    expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
    expect(ads.callCounts.showAppOpen).toBe(0);
  });

  test('is not requested on a reconnect', async () => {
    const connectivity = new FakeConnectivity(false);
    const { ads } = await renderApp({ settings, services: { connectivity } });
    await performAction(() => connectivity.setOnline(true));

    expect(ads.callCounts.showAppOpen).toBe(0);
  });

  test('is not requested when Pro expires', async () => {
    const { ads } = await renderApp({ settings, entitlement: SUBSCRIPTION });
    await returnAppToForeground({ now: AFTER_GRACE_PERIOD });

    expect(ads.callCounts.showAppOpen).toBe(0);
  });

  test('does not delay Today', async () => {
    const ads = createAds({ delayMs: 60_000 });
    await renderApp({ settings, services: { ads } });

    expect(ads.callCounts.showAppOpen).toBe(1);
    expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
  });

  test('is not presented when it loads after the timeout', async () => {
    const ads = createAds({ delayMs: APP_OPEN_AD_TIMEOUT_MS + 1 });
    await renderApp({ settings, services: { ads } });
    await advanceTime(ads.delayMs);

    expect(ads.presentedAppOpenCount).toBe(0);
  });

  test('is not presented when the store reports Pro during the load', async () => {
    const ads = createAds({ delayMs: 1000 });
    const billing = new FakeBilling();
    billing.entitlementOutcome = 'annual';
    await renderApp({ settings, services: { ads, billing } });
    await advanceTime(ads.delayMs);

    expect(ads.presentedAppOpenCount).toBe(0);
  });
});

test('a subscriber whose renewal is not cached yet causes no ad call', async () => {
  const billing = new FakeBilling();
  billing.entitlementOutcome = 'monthly';
  billing.delaysMs.getEntitlement = 2000;
  const { ads } = await renderApp({
    settings,
    entitlement: SUBSCRIPTION,
    now: AFTER_GRACE_PERIOD,
    services: { billing },
  });
  await advanceTime(2000);

  expect(ads.callCounts).toEqual(NO_CALLS);
});
