import { AppState } from 'react-native';

/** What the stand-ins for the phone's native modules hold. Each test starts with a new phone. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    keychain: jest.requireActual('../../device/storage').memoryStore(),
    /** What the system reports, and what the resident answers when asked. */
    permission: 'undetermined',
    answer: 'granted',
    channelBlocked: false,
    /** Every notification ever shown, and those still in the tray. */
    notified: [],
    tray: [],
    lastTap: null,
    toasts: [],
    /** What was handed to the share sheet. */
    shared: [],
    scheduledTasks: new Set(),
  });
}

export const tapListeners = new Set();
export const definedTasks = new Map();

/** Taps a notification, whether or not the app is running. */
export function tapNotification(request) {
  phone.lastTap = { notification: { request } };
  for (const listener of tapListeners) listener(phone.lastTap);
}

/** What the system does every so often while the app is closed. */
export const runBackgroundTasks = () =>
  Promise.all([...phone.scheduledTasks].map((name) => definedTasks.get(name)()));

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

const enter = (state) => () => appStateListeners.forEach((listener) => listener(state));

export const returnToForeground = enter('active');
export const leaveScreen = enter('background');
