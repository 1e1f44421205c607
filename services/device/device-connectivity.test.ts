import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { deviceConnectivity } from './device-connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  { state: { isConnected: true, isInternetReachable: true }, expected: true },
  { state: { isConnected: true, isInternetReachable: false }, expected: false },
  { state: {}, expected: false },
])('maps $state to $expected', async ({ state, expected }) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await deviceConnectivity.isOnline()).toBe(expected);
});

test('reports offline when the read fails', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('Unavailable'));

  expect(await deviceConnectivity.isOnline()).toBe(false);
});

test('passes a network change to the listener', () => {
  const listener = jest.fn();
  deviceConnectivity.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isInternetReachable: true });

  expect(listener).toHaveBeenCalledWith(true);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = deviceConnectivity.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
