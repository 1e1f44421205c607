import { createNotificationRequest } from '@/services/reminder-scheduling';
import type { Services } from '@/services/services';
import type { StorageService } from '@/services/storage-service';
import { ENTITLEMENT_KEY } from '@/stores/entitlement-store';

import { createFailingStorage } from './failing-storage';
import { FakeConnectivity } from './fake-connectivity';
import { FakeNotifications } from './fake-notifications';
import type { FakeOptions } from './fake-options';
import { FakeTiles } from './fake-tiles';
import { FakeAds } from './FakeAds';
import { FakeBilling } from './FakeBilling';
import { createSampleReminders } from './sample-reminders';

function createBilling(storage: StorageService, options: FakeOptions): FakeBilling {
  const billing = new FakeBilling(storage);
  billing.productsOutcome = options.products;
  billing.entitlementOutcome = options.entitlement;
  billing.purchaseOutcome = options.purchase;
  billing.restoreOutcome = options.restore;
  billing.manageOutcome = options.manage;
  billing.delaysMs.getProducts = options.productsDelayMs;
  billing.delaysMs.getEntitlement = options.entitlementDelayMs;
  billing.delaysMs.purchase = options.purchaseDelayMs;
  billing.delaysMs.restore = options.restoreDelayMs;
  return billing;
}

function createNotifications(options: FakeOptions): FakeNotifications | null {
  if (!options.notifications && !options.failNotifications && !options.reminderCount) return null;
  const reminders = createSampleReminders(options.reminderCount);
  const notifications = new FakeNotifications(reminders.map(createNotificationRequest));
  notifications.permission = options.notifications ?? 'granted';
  notifications.failingOperation = options.failNotifications ?? null;
  return notifications;
}

/** Returns `baseServices` with fake billing and ads, in the states that `options` selects. */
export function createDevServices(baseServices: Services, options: FakeOptions): Services {
  const { connectivity, storage } = baseServices;
  const billing = createBilling(storage, options);
  if (options.forgetPurchase) {
    void billing.forgetPurchase();
    // The app never drops a cached lifetime entitlement by itself.
    void storage.removeEntries([ENTITLEMENT_KEY]);
  }

  const ads = new FakeAds();
  ads.outcome = options.ads;
  ads.delayMs = options.adsDelayMs;

  return {
    ...baseServices,
    ads,
    billing,
    connectivity: options.network
      ? new FakeConnectivity(options.network === 'online')
      : connectivity,
    notifications: createNotifications(options) ?? baseServices.notifications,
    storage: createFailingStorage(storage, options),
    tiles: options.map ? new FakeTiles(options.map) : baseServices.tiles,
  };
}
