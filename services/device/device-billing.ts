import { Linking, Platform } from 'react-native';

import { BillingUnavailable, type BillingService } from '../billing-service';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingUnavailable('No store billing library is connected.');
}

/** Only `openManage` works until store billing is connected. See docs/billing-and-ads.md. */
export const deviceBilling: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,

  async openManage() {
    const url = Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL;
    try {
      await Linking.openURL(url);
    } catch (cause) {
      throw new BillingUnavailable(`Cannot open ${url}.`, { cause });
    }
  },
};
