import { useSyncExternalStore } from 'react';

let listening = false;
const watchers = new Set<() => void>();

function watch(watcher: () => void) {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

export function setListening(value: boolean): void {
  listening = value;
  for (const watcher of watchers) watcher();
}

/** Whether the socket is open, so that the server can tell of changes. Requests may work while it is not. */
export const isListening = () => listening;

export const useListening = () => useSyncExternalStore(watch, isListening);
