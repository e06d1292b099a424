import NetInfo from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';
import { serverUrl } from './serverUrl';

let online = true;
let lastRecheck = 0;
const listeners = new Set<(online: boolean) => void>();

/** Probes our own server and no other, so "online" means that it can be reached. Returns how to stop. */
export function watchConnection(): () => void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl()}/health`,
    // The body of a GET would lie unread and hold its connection.
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3_000,
    reachabilityRequestTimeout: 8_000,
    shouldFetchWiFiSSID: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null means that a probe is under way: the last answer stands until it returns.
    if (typeof isInternetReachable !== 'boolean' || isInternetReachable === online) return;
    online = isInternetReachable;
    lastRecheck = 0;
    for (const listener of listeners) listener(online);
  });
}

/** Reports whether a request reached the server. If that contradicts the last probe, the server is probed again now. */
export function reportReachable(reached: boolean): void {
  // A new probe cancels the one under way, so a run of failures must not keep restarting it.
  if (reached === online || Date.now() - lastRecheck < 10_000) return;
  lastRecheck = Date.now();
  void NetInfo.refresh();
}

export function onConnectionChange(listener: (online: boolean) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, () => online);
}
