import fs from 'node:fs';
import { dirname, join } from 'node:path';

export function syncPath(path: string): void {
  // Windows cannot open a folder, and needs no such sync.
  if (process.platform === 'win32') return;
  const descriptor = fs.openSync(path, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Gives a finished file or folder its real name. After a crash or a power cut, that name holds all of it or nothing. */
export function putInPlace(draft: string, path: string): void {
  if (fs.statSync(draft).isDirectory())
    for (const name of fs.readdirSync(draft, { recursive: true, encoding: 'utf8' }))
      syncPath(join(draft, name));
  syncPath(draft);
  fs.renameSync(draft, path);
  syncPath(dirname(path));
}
