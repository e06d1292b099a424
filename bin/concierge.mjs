#!/usr/bin/env node
// Runs the command line, on the Node that this package installs when the machine's own is too old.
import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { constants } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

if (parseInt(process.versions.node) >= 24) {
  // The channel closes when the launcher below is killed, and no server should outlive its launcher.
  if (process.env.CONCIERGE_LAUNCHED) {
    process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
    process.channel?.unref();
  }
  await import('../dist/server/main.mjs');
} else {
  const require = createRequire(import.meta.url);
  const execPath = join(dirname(require.resolve('node/package.json')), require('node/package.json').bin.node);
  const child = fork(fileURLToPath(import.meta.url), process.argv.slice(2), {
    execPath,
    env: { ...process.env, CONCIERGE_LAUNCHED: '1' },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}
