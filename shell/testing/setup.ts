import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { queryClient } from '../../client/cache/queryClient';
import '../../ui/node_modules/@shopify/flash-list/jestSetup';
import {
  definedTasks as mockTasks,
  phone as mockPhone,
  resetPhone,
  tapListeners as mockTapListeners,
} from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The real sheet needs the UI thread's animations.
jest.mock('../../ui/node_modules/@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('../../ui/node_modules/@gorhom/bottom-sheet/mock'),
}));
jest.mock('burnt', () => ({ toast: ({ title }) => mockPhone.toasts.push(title) }));
jest.mock('burnt/web', () => ({ Toaster: () => null }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'concierge', extra: { apiUrl: globalThis.server.url } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, { mimeType }) => mockPhone.shared.push({ uri, mimeType }),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: (key) => mockPhone.keychain.getItem(key),
  setItemAsync: (key, value) => mockPhone.keychain.setItem(key, value),
  deleteItemAsync: (key) => mockPhone.keychain.removeItem(key),
}));

jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => mockTasks.set(name, task) }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async (name) => mockPhone.scheduledTasks.add(name),
  unregisterTaskAsync: async (name) => mockPhone.scheduledTasks.delete(name),
}));

jest.mock('expo-notifications', () => {
  const permission = async () => ({
    status: mockPhone.permission,
    granted: mockPhone.permission === 'granted',
    canAskAgain: mockPhone.permission === 'undetermined',
  });
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    getNotificationChannelAsync: async () => ({ importance: mockPhone.channelBlocked ? 2 : 6 }),
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => {},
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      mockPhone.permission = mockPhone.answer;
      return permission();
    },
    async scheduleNotificationAsync(request) {
      mockPhone.notified.push(request);
      mockPhone.tray.push(request);
    },
    getPresentedNotificationsAsync: async () => mockPhone.tray.map((request) => ({ request })),
    dismissNotificationAsync: async (id) =>
      (mockPhone.tray = mockPhone.tray.filter((n) => n.identifier !== id)),
    dismissAllNotificationsAsync: async () => (mockPhone.tray = []),
    getLastNotificationResponse: () => mockPhone.lastTap,
    clearLastNotificationResponse: () => (mockPhone.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
      mockTapListeners.add(listener);
      return { remove: () => mockTapListeners.delete(listener) };
    },
  };
});

// Replies from the real server arrive when they will, outside any `act`.
const logError = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || logError(...parts);

// The cache's clean-up timers would keep the process alive for days.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
  server.clock.release();
});
