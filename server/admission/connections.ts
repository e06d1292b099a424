// Node parses all that a connection sends, whether or not its earlier requests were answered. These rules hold it back.
import { subscribe } from 'node:diagnostics_channel';
import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { addressOf } from './caller.ts';
import { limits } from './limits.ts';

/** How many of something each address has. */
class Tally extends Map<string, number> {
  add(address: string, step: number): number {
    const count = (this.get(address) ?? 0) + step;
    if (count > 0) this.set(address, count);
    else this.delete(address);
    return count;
  }
}

const peerOf = (socket: Socket) => addressOf({ ip: socket.remoteAddress ?? '' });

/** Node's documented calls stop the next read, but not the parsing of this one, which may hold thousands of requests. */
function dropRestOfRead(socket: Socket & { parser?: { onIncoming(): number } }): void {
  const stopParsing = 2;
  if (socket.parser) socket.parser.onIncoming = () => stopParsing;
}

interface Pipelined {
  /** Settles once the connection's earlier requests are answered, or it has closed. */
  isNext: Promise<void>;
  isOneTooMany: boolean;
}

/** The requests that were sent before the previous one on their connection was answered. */
export const pipelined = new WeakMap<ServerResponse, Pipelined>();

const pipelinedByAddress = new WeakMap<Server, Tally>();
const unanswered = new WeakMap<Socket, number>();

/** Node resumes reading after each request that it parses. */
function stayPaused(this: Socket): void {
  this.pause();
}

interface Exchange {
  server: Server;
  socket: Socket;
  response: ServerResponse;
}

// These channels also tell of the requests that Node or the router refuses before any hook runs.
subscribe('http.server.request.start', (message) => {
  const { server, socket, response } = message as Exchange;
  const tally = pipelinedByAddress.get(server);
  if (!tally) return;
  const ahead = unanswered.get(socket) ?? 0;
  unanswered.set(socket, ahead + 1);
  if (ahead === 0) return;
  if (ahead === 1) socket.pause().on('resume', stayPaused);

  const address = peerOf(socket);
  const isOneTooMany = tally.add(address, 1) > limits.waiting.perCaller;
  if (isOneTooMany) {
    response.setHeader('connection', 'close');
    dropRestOfRead(socket);
    // What was dropped is never answered, so the connection is not read again.
    unanswered.set(socket, Infinity);
  }
  const isNext = new Promise((resolve) => response.once('socket', resolve).once('close', resolve)).then(
    () => void tally.add(address, -1),
  );
  pipelined.set(response, { isNext, isOneTooMany });
});

subscribe('http.server.response.finish', (message) => {
  const { server, socket, response } = message as Exchange;
  if (!pipelinedByAddress.has(server)) return;
  // Node would go on reading a body that nobody wants, however long it is.
  if (!response.req.complete) socket.destroySoon();
  const left = (unanswered.get(socket) ?? 1) - 1;
  unanswered.set(socket, left);
  if (left === 1) socket.off('resume', stayPaused).resume();
});

/** Behind a proxy, every connection is the proxy's, so their number is for it to limit. */
export function limitConnections(server: Server, isBehindProxy: boolean): void {
  pipelinedByAddress.set(server, new Tally());
  if (isBehindProxy) return;
  const open = new Tally();
  server.on('connection', (socket) => {
    const address = peerOf(socket);
    socket.once('close', () => open.add(address, -1));
    if (open.add(address, 1) > limits.connectionsPerAddress) socket.destroy();
  });
}
