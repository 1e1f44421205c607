import { BillingRefused } from '@/services/billing-service';
import { deviceServices } from '@/services/device/device-services';
import { ENTITLEMENT_KEY } from '@/stores/entitlement-store';

import { createDevServices } from './dev-services';
import { parseFakeOptions } from './fake-options';
import { PRODUCTS } from './fake-products';
import { FakeStorage } from './fake-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function launchServices(query: string, storage = new FakeStorage()) {
  return createDevServices({ ...deviceServices, storage }, parseFakeOptions(query));
}

test('the user is free by default', async () => {
  expect(await launchServices('').billing.getEntitlement()).toMatchObject({ isPro: false });
});

test('a purchase is remembered at the next launch', async () => {
  const storage = new FakeStorage();
  const purchase = await launchServices('', storage).billing.purchase(PRODUCTS.monthly.id);

  expect(await launchServices('', storage).billing.getEntitlement()).toEqual(purchase);
});

test("forgetPurchase removes the purchase and the app's cache of it, and nothing else", async () => {
  const storage = new FakeStorage({ [ENTITLEMENT_KEY]: 'cache', settings: 'settings' });
  await launchServices('', storage).billing.purchase(PRODUCTS.monthly.id);

  launchServices('forgetPurchase=true', storage);

  expect(await storage.listKeys()).toEqual(['settings']);
});

test('each billing method takes its own outcome', async () => {
  const { billing } = launchServices('entitlement=annual&purchase=refuse&restore=lifetime');

  expect(await billing.getEntitlement()).toMatchObject({ productId: PRODUCTS.annual.id });
  await expect(billing.purchase(PRODUCTS.annual.id)).rejects.toBeInstanceOf(BillingRefused);
  expect(await billing.restore()).toMatchObject({ source: 'lifetime' });
});

test('network=offline overrides the device state', async () => {
  const { connectivity } = launchServices('network=offline');

  expect(connectivity).not.toBe(deviceServices.connectivity);
  expect(await connectivity.isOnline()).toBe(false);
});

test('failReads rejects only for keys with its prefix', async () => {
  const { storage } = launchServices('failReads=spot');

  await expect(storage.readEntries(['spot:1'])).rejects.toThrow('Simulated storage failure');
  await expect(storage.readEntries(['settings'])).resolves.toEqual(new Map());
});

test('failWrites=all rejects every write', async () => {
  const { storage } = launchServices('failWrites=all');

  await expect(storage.writeEntries([['settings', '']])).rejects.toThrow('Simulated storage');
});

test('map=corrupt rejects every tile', async () => {
  const { tiles } = launchServices('map=corrupt');

  await expect(tiles.loadTile({ zoom: 0, x: 0, y: 0 })).rejects.toThrow('Tile archive');
});
