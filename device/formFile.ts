import { File } from 'expo-file-system';

/**
 * A prepared photo as a form's file, or undefined when the system has cleared it away. React Native's `FormData` takes
 * this description in place of a `Blob`.
 */
export async function formFile(uri: string): Promise<Blob | undefined> {
  if (!new File(uri).exists) return undefined;
  const kind = uri.endsWith('.webp') ? 'webp' : 'jpeg';
  return { uri, name: `photo.${kind}`, type: `image/${kind}` } as unknown as Blob;
}
