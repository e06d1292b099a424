import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ClearableStore } from './storage';

// In a browser the storage is shared with whatever else the origin serves.
const prefix = 'concierge.cache.';

/** Saved copies of server data. Nothing here outlives a sign-in. */
export const cacheStore: ClearableStore = {
  getItem: (key) => AsyncStorage.getItem(prefix + key),
  setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
  removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  async clear() {
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(
      keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)),
    );
  },
};
