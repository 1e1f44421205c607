import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from './device-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  await deviceStorage.writeEntries([
    ['first', '1'],
    ['second', '2'],
  ]);
  jest.clearAllMocks();
});

test('lists the written keys', async () => {
  expect(await deviceStorage.listKeys()).toEqual(['first', 'second']);
});

test('reads the written values', async () => {
  const entries = await deviceStorage.readEntries(['first', 'second']);

  expect(Object.fromEntries(entries)).toEqual({ first: '1', second: '2' });
});

test('keeps an empty string', async () => {
  // The library's mock, unlike its native modules, reads an empty string as null.
  jest.mocked(AsyncStorage.multiGet).mockResolvedValueOnce([['first', '']]);

  const entries = await deviceStorage.readEntries(['first']);

  expect(entries.get('first')).toBe('');
});

test('omits a key that does not exist', async () => {
  const entries = await deviceStorage.readEntries(['first', 'missing']);

  expect([...entries.keys()]).toEqual(['first']);
});

test('removes only the given key', async () => {
  await deviceStorage.removeEntries(['first']);

  expect(await deviceStorage.listKeys()).toEqual(['second']);
});

test('does not pass an empty array to multiSet', async () => {
  await deviceStorage.writeEntries([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('rejects when a read fails', async () => {
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Row too big'));

  await expect(deviceStorage.readEntries(['first'])).rejects.toThrow('Row too big');
});

test('rejects when a write fails', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk is full'));

  await expect(deviceStorage.writeEntries([['first', '2']])).rejects.toThrow('Disk is full');
});
