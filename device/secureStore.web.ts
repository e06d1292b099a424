import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from './storage';

/** A browser has no keychain, so this is the origin's local storage. */
export const secureStore: TextStore = AsyncStorage;
