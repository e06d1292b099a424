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
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return near.resetAndDestroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    const link = [near, far];
    links.add(link);
    for (const end of link)
      end.on('error', () => {}).on('close', () => link.forEach((socket) => socket.destroy()));
    near.pipe(far).pipe(near);
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenForTest(relay)}`;
  const eachEnd = (action) => [...links].flat().forEach(action);
  return {
    url: url.href,
    cut: () => ((isCut = true), eachEnd((socket) => socket.destroy())),
    mend: () => (isCut = false),
    freeze: () => eachEnd((socket) => socket.unpipe().pause()),
  };
}
