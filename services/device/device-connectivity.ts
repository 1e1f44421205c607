import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { ConnectivityService } from '../connectivity-service';

/** On Android, `isConnected` is also true for a network with no route to the internet. */
function hasInternetAccess(state: NetworkState): boolean {
  return state.isInternetReachable === true;
}

export const deviceConnectivity: ConnectivityService = {
  isOnline() {
    return getNetworkStateAsync().then(hasInternetAccess, () => false);
  },

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasInternetAccess(state)));
    return () => subscription.remove();
  },
};
