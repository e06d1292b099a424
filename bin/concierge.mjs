#!/usr/bin/env node
// Runs the command line with V8's memory held down, on the Node that this package installs if the machine's is too old.
import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { constants } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const v8Flags = [
  // V8 sizes its heap by the machine, and on a large one lets garbage reach ten times the live data.
  '--max-semi-space-size=8',
  '--heap-growing-percent=30',
  // Optimising the embedded database's WebAssembly takes 600 MB for a moment, and saves a sixth of its time.
  '--liftoff-only',
];

// After a large photo, glibc would keep the freed memory for each of its threads, hundreds of megabytes in all.
const env = { MALLOC_MMAP_THRESHOLD_: '131072', ...process.env };

function installedNode() {
  const require = createRequire(import.meta.url);
  return join(dirname(require.resolve('node/package.json')), require('node/package.json').bin.node);
}

const isRecent = parseInt(process.versions.node) >= 24;
const [script, args] = [fileURLToPath(import.meta.url), process.argv.slice(2)];
// Flags that were given to this Node come last, and so win.
const execArgv = [...v8Flags, ...process.execArgv];

if (isRecent && v8Flags.every((flag) => process.execArgv.includes(flag))) {
  // The channel closes when the launcher below is killed, and no server should outlive its launcher.
  if (process.env.CONCIERGE_LAUNCHED) {
    process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
    process.channel?.unref();
  }
  await import('../dist/server/main.mjs');
} else if (isRecent && process.platform !== 'win32') {
  process.execve(process.execPath, [process.execPath, ...execArgv, script, ...args], env);
} else {
  const child = fork(script, args, {
    execPath: isRecent ? process.execPath : installedNode(),
    execArgv,
    env: { ...env, CONCIERGE_LAUNCHED: '1' },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}
