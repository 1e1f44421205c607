import { Linking, Platform } from 'react-native';

import { BillingUnavailable } from '../billing-service';
import { deviceBilling } from './device-billing';

test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'] as const)(
  '%s rejects with BillingUnavailable',
  async (method) => {
    await expect(deviceBilling[method]('pro_annual')).rejects.toBeInstanceOf(BillingUnavailable);
  },
);

test("openManage opens the platform's subscription page", async () => {
  await deviceBilling.openManage();

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  );
});

test('openManage rejects with BillingUnavailable when the page cannot be opened', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expect(deviceBilling.openManage()).rejects.toBeInstanceOf(BillingUnavailable);
});
