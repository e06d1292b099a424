import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { extract } from 'tar';
import { onTestFinished } from 'vitest';
import { createBuilders, testProviderKey } from './builders.ts';
import { createPostgresDatabase, emptyCluster, postgresUrl } from './database.ts';
import { listenForTest } from './network.ts';

const main = fileURLToPath(new URL('../cli/main.ts', import.meta.url));
/** These processes end before optimising PGlite's code would pay. */
const skipOptimising = '--liftoff-only';
const compileCache = fileURLToPath(new URL('../node_modules/.cache/compiled', import.meta.url));

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'concierge-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the command line with only the given settings, until the test ends. */
export function runCli(args, settings = {}) {
  const child = spawn(process.execPath, [skipOptimising, main, ...args], {
    env: { PATH: process.env.PATH, NODE_COMPILE_CACHE: compileCache, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
  onTestFinished(() => stop('SIGKILL'));
  const printed = (pattern) =>
    new Promise((resolve, reject) => {
      const look = () => pattern.test(output) && resolve(pattern.exec(output));
      child.stdout.on('data', look);
      look();
      void ended.then(() => reject(new Error(`The command ended with: ${output}`)));
    });
  return { ended, stop, printed, output: () => output };
}

/** Spares a test the seconds that a first start takes. */
export async function folderWithCluster() {
  const folder = scratchFolder();
  const cwd = join(folder, 'postgres');
  mkdirSync(cwd, { mode: 0o700 });
  await extract({ file: await emptyCluster(), cwd, onwarn() {} });
  return folder;
}

/** Settings for `serve` on an empty, lasting database, and the texts that its SMS hook receives. */
export async function prepareServe({ newFolder = false } = {}) {
  const texts = [];
  const hook = createServer(async (request, response) => {
    texts.push(await json(request));
    response.end();
  });
  const postgres = postgresUrl && (await createPostgresDatabase());
  if (postgres) onTestFinished(postgres.drop);
  const settings = {
    PORT: '0',
    CONCIERGE_PROVIDER_KEY: testProviderKey,
    CONCIERGE_SMS_URL: `http://127.0.0.1:${await listenForTest(hook)}`,
    ...(postgres
      ? { DATABASE_URL: postgres.url }
      : { CONCIERGE_DATA_DIR: newFolder ? scratchFolder() : await folderWithCluster() }),
  };
  return { settings, texts };
}

let phones = 0;

/** Fields for a resident who signs in by a phone that nobody else has. */
export const byPhone = () => ({ email: null, phone: `11${987_000_000 + phones++}` });

/** `concierge serve` as its own process. Its residents sign in `byPhone`. */
export async function startServe({ settings, texts }) {
  const cli = runCli(['serve'], settings);
  const [, url] = await cli.printed(/Listening on (\S+)/);
  const lastCode = (phone) => /\d{6}/.exec(texts.findLast(({ to }) => to === phone).text)[0];
  return { ...cli, ...createBuilders(url, lastCode) };
}
