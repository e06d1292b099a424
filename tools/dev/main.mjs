// `npm run dev`: the demo's server, its page and the app, all from source and on loopback, following each save.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import concurrently from 'concurrently';
import { environmentOf, root } from '../run.mjs';
import { buildDemoPage } from '../steps.mjs';
import { createDevProxy } from './proxy.mjs';

const serverPort = Number(process.env.PORT || 8080);
const [metroPort, appPort] = [serverPort + 1, serverPort + 2];
const urlOf = (port) => `http://127.0.0.1:${port}`;

try {
  for (const port of [serverPort, metroPort, appPort]) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  }
} catch (error) {
  console.error(`PORT: it and the two ports after it must be free. ${error.message}`);
  process.exit(1);
}

const folder = mkdtempSync(join(tmpdir(), 'concierge-dev-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
mkdirSync(join(folder, 'page'));

const providerKey = process.env.CONCIERGE_PROVIDER_KEY || randomBytes(24).toString('base64url');
createDevProxy({ serverUrl: urlOf(serverPort), metroUrl: urlOf(metroPort) }).listen(appPort, '127.0.0.1');

console.log(`
  The app            ${urlOf(appPort)}
  The demo's page    ${urlOf(serverPort)}/demo
  The provider key   ${providerKey}

Sign in as ana@example.com. The first load takes about a minute. Data lasts until you press Ctrl+C.
`);

const task = (name, home, command, env) => ({
  name,
  command,
  cwd: join(root, home),
  env: { ...environmentOf(home), ...env },
});

const { result } = concurrently(
  [
    task('server', '.', 'nodemon --config tools/dev/nodemon.json', {
      PORT: String(serverPort),
      CONCIERGE_PROVIDER_KEY: providerKey,
      DEV_FOLDER: folder,
      DEV_APP_URL: urlOf(appPort),
    }),
    task(
      'page',
      'server',
      `${buildDemoPage} --watch --no-clean --logLevel warn --out-dir "${join(folder, 'page')}"`,
    ),
    task('app', 'shell', `expo start --localhost --port ${metroPort}`, {
      // Metro watches no files when CI is set.
      CI: undefined,
      // Expo would want a tsconfig.json and a compiler in shell/, where the app's packages share the root's.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    }),
  ],
  { killOthersOn: ['success', 'failure'], padPrefix: true },
);
process.exit(await result.then(() => 0).catch(() => 1));
