import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { ChosenFile } from './types';

export * from './choosePhotos';
export * from './formFile';

/** The server reads no HEIC, and a camera's file is often over its limit. */
async function shrink({ uri, mimeType = '' }: ChosenFile, side: number): Promise<string> {
  // A JPEG turns what was transparent black. A browser can paint white under it; a phone leaves that to the server.
  const mayBeTransparent = !/jpeg|hei[cf]/.test(mimeType);
  const inBrowser = Platform.OS === 'web';
  const context = ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side });
  let image = await context.renderAsync();
  if (mayBeTransparent && inBrowser) {
    const { width, height } = image;
    image.release();
    image = await context.extent({ width, height, backgroundColor: 'white' }).renderAsync();
  }
  const format = mayBeTransparent && !inBrowser ? SaveFormat.WEBP : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.85 });
  context.release();
  image.release();
  return saved.uri;
}

interface PrepareOptions {
  /** The longest side, in pixels. */
  side: number;
  most: number;
}

/** Gives the URIs of small copies of up to `most` files, and how many files were no picture that this device reads. */
export async function preparePhotos(files: ChosenFile[], { side, most }: PrepareOptions) {
  const uris: string[] = [];
  let unreadable = 0;
  // One at a time, since each fills a lot of memory. A browser's picker has no limit of its own.
  for (const file of files) {
    if (uris.length === most) break;
    await shrink(file, side).then(
      (uri) => uris.push(uri),
      () => unreadable++,
    );
  }
  return { uris, unreadable };
}
