// Shared by the scripts here, which may start on Node 20.
import { spawn } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a shell command in a folder of the workspace, with the pinned Node and that package's tools on the path.
 * Resolves to `{ok, output, seconds}`.
 */
export function run(folder, command, env = {}) {
  const tools = [folder, '.', 'tools'].map((name) => join(root, name, 'node_modules', '.bin'));
  const started = Date.now();
  const child = spawn(command, {
    cwd: join(root, folder),
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      PATH: [...tools, process.env.PATH].join(delimiter),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  return new Promise((resolve) =>
    child.on('close', (code) =>
      resolve({ ok: code === 0, output, seconds: Math.round((Date.now() - started) / 1000) }),
    ),
  );
}
