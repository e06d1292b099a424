import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Runs a TCP or HTTP server on loopback until the test ends, and returns its port. */
export async function listenForTest(server) {
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return server.address().port;
}

/** The port of a server that hangs up on everyone. */
export const deadPort = () => listenForTest(createServer((socket) => socket.resetAndDestroy()));

/** Stands between a server and its database. `cut` is a restart; `freeze` is a machine that vanished without a word. */
export async function relayTo(databaseUrl) {
  const target = new URL(databaseUrl);
  const links = new Set();
  let state = 'up';
  let isListening = false;
  const relay = createServer((near) => {
    if (state === 'cut') return near.resetAndDestroy();
    if (state === 'frozen') return;
    const far = connect(Number(target.port || 5432), target.hostname);
    const link = [near, far];
    links.add(link);
    for (const end of link)
      end.on('error', () => {}).on('close', () => link.forEach((socket) => socket.destroy()));
    near.pipe(far).pipe(near);
    far.on('data', (bytes) => (isListening ||= bytes.includes('LISTEN')));
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenForTest(relay)}`;
  const eachEnd = (action) => [...links].flat().forEach(action);
  return {
    url: url.href,
    /** Whether the database has confirmed a `listen` since the last cut. */
    isListening: () => isListening,
    cut() {
      [state, isListening] = ['cut', false];
      eachEnd((socket) => socket.destroy());
    },
    freeze() {
      state = 'frozen';
      eachEnd((socket) => socket.unpipe().pause());
    },
    mend: () => (state = 'up'),
  };
}

/** A port that was free a moment ago, for a program that cannot pick its own. */
export async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
