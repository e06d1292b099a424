import type { Duplex } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { closeCodes, closeSoon } from '../realtime/connection.ts';

/** How long requests may go on at shutdown. It is longer than sending a code may take. */
export const graceMs = 10_000;

/** Lets requests in flight finish, ends each connection as it falls idle, and cuts whatever outlasts the grace. */
export function drainOnClose(app: FastifyInstance): void {
  const connections = new Set<Duplex>();
  app.server.on('connection', (socket) => {
    connections.add(socket.once('close', () => connections.delete(socket)));
  });
  app.addHook('preClose', async () => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const cut = setTimeout(() => connections.forEach((socket) => socket.destroy()), graceMs).unref();
    app.server.once('close', () => [sweep, cut].forEach(clearTimeout));
  });
}

/** Asks clients to connect again, to this server or another. */
export async function closeSockets(this: FastifyInstance): Promise<void> {
  for (const socket of this.websocketServer.clients) closeSoon(socket, closeCodes.restart);
  this.websocketServer.close();
}
