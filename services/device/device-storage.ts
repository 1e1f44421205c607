import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from '../storage-service';

export const deviceStorage: StorageService = {
  listKeys() {
    return AsyncStorage.getAllKeys();
  },

  async readEntries(keys) {
    const entries = new Map<string, string>();
    for (const [key, value] of await AsyncStorage.multiGet(keys)) {
      // A missing key gives null, or undefined when the native module omits it.
      if (typeof value === 'string') {
        entries.set(key, value);
      }
    }
    return entries;
  },

  async writeEntries(entries) {
    // multiSet throws on an empty array.
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },

  removeEntries(keys) {
    return AsyncStorage.multiRemove(keys);
  },
};
