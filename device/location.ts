import * as Location from 'expo-location';
import { onBackground } from './foreground';
import { type Fix, watchFixes } from './locationFixes';

export interface Place {
  lat: number;
  lng: number;
}

export type LocationPermission = 'granted' | 'denied' | 'unasked';

/** An older position could send help to where the resident no longer is. */
const recentMs = 120_000;

const permissionOf = (answer: Promise<Location.PermissionResponse>): Promise<LocationPermission> =>
  answer
    .then(({ granted, status }) => (granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied'))
    .catch(() => 'denied' as const);

export const locationPermission = () => permissionOf(Location.getForegroundPermissionsAsync());

/** Shows the system's question, for use while the app is open only. */
export const askForLocation = () => permissionOf(Location.requestForegroundPermissionsAsync());

export interface PlaceTracker {
  /** The newest fix, or else a recent position that the phone already had. */
  latest(): Place | undefined;
  /** Waits this long at most for a first fix. */
  waitForFix(waitMs: number): Promise<void>;
  stop(): void;
}

/** Follows the phone's position until it is stopped. It never asks the resident anything, and never fails. */
export function trackPlace(): PlaceTracker {
  let best: Fix | undefined;
  let endWait: () => void;
  const fixedOrFailed = new Promise<void>((resolve) => (endWait = resolve));

  async function watch() {
    if ((await locationPermission()) !== 'granted') return endWait();
    best = (await Location.getLastKnownPositionAsync({ maxAge: recentMs }))?.coords;
    return watchFixes((fix) => {
      best = fix;
      endWait();
    });
  }
  const watching = watch().catch(() => endWait());

  return {
    latest: () => best && { lat: best.latitude, lng: best.longitude },
    async waitForFix(waitMs) {
      const timer = setTimeout(endWait, waitMs);
      // A phone that is locked and pocketed would otherwise hold the alarm until it is opened again.
      const stopListening = onBackground(endWait);
      await fixedOrFailed;
      clearTimeout(timer);
      stopListening();
    },
    stop: () => void watching.then((subscription) => subscription?.remove()),
  };
}
