import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ChosenFile, PhotoSource } from './types';

/** Undefined when the camera is denied, or the device has none. */
async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync({ mediaTypes: ['images'] }).catch(() => undefined) : undefined;
}

/** Opens the camera, or the gallery when the camera cannot be used. Gives no files when the resident cancels. */
export async function choosePhotos(source: PhotoSource, most: number): Promise<ChosenFile[]> {
  const { assets } =
    (source === 'camera' ? await takePhoto() : undefined) ??
    (await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
    }));
  return assets ?? [];
}

/** What was chosen while Android had ended the app to make room for the camera. */
export async function recoverChosenPhotos(): Promise<ChosenFile[]> {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}
