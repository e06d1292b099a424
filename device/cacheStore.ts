import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ClearableStore } from './storage';

// In a browser the storage is shared with whatever else the origin serves.
const prefix = 'concierge.cache.';

/** The stored keys that begin with `start`. */
const keys = async (start: string) =>
  (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(prefix + start))
    .map((key) => key.slice(prefix.length));

/** Saved copies of server data. Nothing here outlives a sign-in. */
export const cacheStore: ClearableStore & { keys: typeof keys } = {
  getItem: (key) => AsyncStorage.getItem(prefix + key),
  setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
  removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  keys,
  clear: async () => void (await Promise.all((await keys('')).map(cacheStore.removeItem))),
};
