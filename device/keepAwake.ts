import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen from locking, which would pause the app's timers. Returns how to stop. A refusal is ignored. */
export function keepAwake(tag: string): () => void {
  const active = activateKeepAwakeAsync(tag);
  const ignore = () => {};
  active.catch(ignore);
  return () => void active.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
