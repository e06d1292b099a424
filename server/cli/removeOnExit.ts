import { existsSync, rmSync } from 'node:fs';

/** Removes a temporary file or folder when the command ends, also when it is interrupted. */
export function removeOnExit(path: string): void {
  process.on('exit', () => existsSync(path) && rmSync(path, { recursive: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
}
