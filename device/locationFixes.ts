import * as Location from 'expo-location';

export type Fix = Pick<Location.LocationObjectCoords, 'latitude' | 'longitude'>;

/** Reports each fix as it comes, rough ones first. A single accurate fix can take ten seconds. */
export const watchFixes = (onFix: (fix: Fix) => void): Promise<{ remove(): void }> =>
  Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      timeInterval: 1_000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    ({ coords }) => onFix(coords),
  );
