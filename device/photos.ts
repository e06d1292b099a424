import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { formFile } from './formFile';

export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  /** For a preview. */
  uri: string;
  /** For a request's form. */
  file: Blob;
}

interface PickOptions {
  /** The longest side, in pixels. */
  side: number;
  most?: number;
}

/** Undefined when the camera is denied, or the device has none. */
async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync({ mediaTypes: ['images'] }).catch(() => undefined) : undefined;
}

/** The server reads no HEIC, and a camera's file is often over its limit. */
async function toSmallJpeg(original: string, side: number): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(original, { maxWidth: side, maxHeight: side });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  context.release();
  image.release();
  return { uri, file: await formFile(uri) };
}

/**
 * Asks for photos, from the gallery when the camera cannot be used. Gives none when the resident cancels, and fails
 * when a file is not a picture that this device can read.
 */
export async function pickPhotos(
  source: PhotoSource,
  { side, most = 1 }: PickOptions,
): Promise<PickedPhoto[]> {
  const { assets } =
    (source === 'camera' ? await takePhoto() : undefined) ??
    (await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
    }));
  const photos = [];
  // One at a time, since each fills a lot of memory. A browser ignores the selection limit.
  for (const { uri } of assets?.slice(0, most) ?? []) photos.push(await toSmallJpeg(uri, side));
  return photos;
}
