import * as Location from 'expo-location';
import { onBackground } from './foreground';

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

/** The best position that can be had in the time given. It never asks the resident anything, and never fails. */
export function findPlace(waitMs: number): Promise<Place | undefined> {
  return new Promise((resolve) => {
    let best: Location.LocationObject | null = null;
    const finish = () => {
      clearTimeout(timer);
      stopWatching();
      resolve(best ? { lat: best.coords.latitude, lng: best.coords.longitude } : undefined);
    };
    const timer = setTimeout(finish, waitMs);
    // A phone that is locked and pocketed would otherwise hold the alarm until it is opened again.
    const stopWatching = onBackground(finish);
    const look = async () => {
      if ((await locationPermission()) !== 'granted') return;
      best = await Location.getLastKnownPositionAsync({ maxAge: recentMs });
      best = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      });
    };
    look().then(finish, finish);
  });
}
