import type { ChosenFile, PhotoSource } from './types';

/** In a browser, expo-image-picker drops the whole choice when one file of it is not a picture. */
export function choosePhotos(source: PhotoSource, most: number): Promise<ChosenFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: source === 'gallery' && most > 1,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(
        Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file), mimeType: file.type })),
      );
      input.remove();
    };
    // Safari reports nothing from an input that is outside the page.
    document.body.appendChild(input).click();
  });
}

export const recoverChosenPhotos = async (): Promise<ChosenFile[]> => [];
