import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './types';

const outbox = () => new Directory(Paths.cache, 'shared');

/** Removes the last shared file, which is kept until now because the receiving app may read it late. */
export function forgetSharedFiles(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}

/** Opens the share sheet on a file. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  forgetSharedFiles();
  const file = new File(outbox(), name.replace(/[\\/:*?"<>|%#]/g, '-'));
  file.create({ intermediates: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
