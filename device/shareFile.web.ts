import type { SharedFile } from './types';

let lastUrl: string | undefined;

export function forgetFiles(): void {
  if (lastUrl) URL.revokeObjectURL(lastUrl);
}

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  forgetFiles();
  lastUrl = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}
