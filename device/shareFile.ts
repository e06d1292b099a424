import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './types';

/** The last shared file stays here until the next, because the receiving app may read it late. */
const outbox = 'shared';

function removeFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** Removes the last shared file, and the copies that picking and shrinking photos leave behind. */
export function forgetFiles(): void {
  for (const name of [outbox, 'ImagePicker', 'ImageManipulator']) removeFolder(name);
}

/** Opens the share sheet on a file. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  removeFolder(outbox);
  // The name becomes part of a URI, and Android's parser refuses characters such as `[` and `^`.
  const file = new File(Paths.cache, outbox, name.replace(/[^\w .À-ÿ-]/g, '-'));
  file.create({ intermediates: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
