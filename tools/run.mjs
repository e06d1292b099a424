// Shared by the scripts here, which may start on Node 20.
import { spawn } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** The environment for a command in a folder of the workspace: the pinned Node and that package's tools are on the path. */
export function environmentOf(folder) {
  const tools = [folder, '.', 'tools'].map((name) => join(root, name, 'node_modules', '.bin'));
  const PATH = [...tools, process.env.PATH].join(delimiter);
  return { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
}

/**
 * Runs a command in a folder of the workspace, and resolves to `{ok, output, seconds}`. A command with `args` runs without
 * a shell. `onLine` gets each line of output as it comes.
 */
export function run(folder, command, { args, env, onLine } = {}) {
  const started = Date.now();
  const child = spawn(command, args, {
    cwd: join(root, folder),
    shell: !args,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...environmentOf(folder), ...env },
  });
  let output = '';
  for (const input of [child.stdout, child.stderr])
    createInterface({ input }).on('line', (line) => {
      output += `${line}\n`;
      onLine?.(line);
    });
  return new Promise((resolve) =>
    child.on('close', (code) =>
      resolve({ ok: code === 0, output, seconds: Math.round((Date.now() - started) / 1000) }),
    ),
  );
}
