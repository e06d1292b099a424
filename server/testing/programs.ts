import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { delimiter, join } from 'node:path';
import { onTestFinished, vi } from 'vitest';

/** The file of an installed program. Debian keeps servers in /usr/sbin, which is on root's path only. */
export const findProgram = (name) =>
  [...process.env.PATH.split(delimiter), '/usr/sbin'].map((folder) => join(folder, name)).find(existsSync);

/** Runs a program until the test ends, and waits until it listens on the port. */
export async function startProgram(file, args, { port, env = {} }) {
  const child = spawn(file, args, { env, stdio: ['ignore', 'ignore', 'pipe'] });
  let errors = '';
  child.stderr.on('data', (data) => (errors += data));
  const ended = once(child, 'close');
  onTestFinished(() => (child.kill(), ended));
  const knock = async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect').catch(() =>
      Promise.reject(new Error(`${file} is not listening. ${errors}`)),
    );
    socket.destroy();
  };
  await vi.waitFor(knock, { timeout: 30_000 });
}

/** The example in that language which docs/operations.md shows. */
export function documentedExample(language) {
  const page = readFileSync(new URL('../../docs/operations.md', import.meta.url), 'utf8');
  return page.split(new RegExp(`\`\`\`${language}\\s`))[1].split('```')[0];
}
