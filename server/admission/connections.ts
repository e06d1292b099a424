// Node parses all that a connection sends, whether or not its earlier requests were answered. These rules hold it back.
import { subscribe } from 'node:diagnostics_channel';
import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { Server as TlsServer } from 'node:tls';
import { addressOf } from './caller.ts';
import { limits } from './limits.ts';
import { joinPieces, type Reader, readInSlices } from './reading.ts';

/** What one address has. Its oldest connection comes first. */
interface Peer {
  connections: Set<Socket>;
  pipelined: number;
}

const connections = new WeakMap<Socket, { peer: Peer; unanswered: number; reader: Reader }>();

/** Node's documented calls cannot stop the parsing of a slice, which may hold a hundred requests. */
function dropRestOfSlice(socket: Socket & { parser?: { onIncoming(): number } }): void {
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

interface Exchange {
  socket: Socket;
  response: ServerResponse;
}

// These channels also tell of the requests that Node or the router refuses before any hook runs.
subscribe('http.server.request.start', (message) => {
  const { socket, response } = message as Exchange;
  const connection = connections.get(socket);
  if (!connection) return;
  const { peer } = connection;
  if (response.req.headers['transfer-encoding']) joinPieces(response.req);
  if (connection.unanswered++ === 0) return;

  const isOneTooMany = ++peer.pipelined > limits.waiting.perCaller;
  if (isOneTooMany) {
    response.setHeader('connection', 'close');
    dropRestOfSlice(socket);
    connection.reader.stop();
  }
  const isNext = new Promise((resolve) => response.once('socket', resolve).once('close', resolve)).then(
    () => void peer.pipelined--,
  );
  pipelined.set(response, { isNext, isOneTooMany });
});

subscribe('http.server.response.finish', (message) => {
  const { socket, response } = message as Exchange;
  const connection = connections.get(socket);
  if (!connection) return;
  if (--connection.unanswered === 0) connection.reader.renew();
  // Node would go on reading a body that nobody wants, however long it is.
  if (!response.req.complete) socket.destroySoon();
});

/** Behind a proxy, every connection is the proxy's, so their number is for it to limit. */
export function limitConnections(server: Server, isBehindProxy: boolean): void {
  const peers = new Map<string, Peer>();
  const addressOfPeer = (socket: Socket) => addressOf({ ip: socket.remoteAddress ?? '' });

  server.on('connection', (socket) => {
    const address = addressOfPeer(socket);
    const peer = peers.get(address) ?? { connections: new Set<Socket>(), pipelined: 0 };
    peers.set(address, peer);
    peer.connections.add(socket);
    socket.once('close', () => {
      if (peer.connections.delete(socket) && peer.connections.size === 0) peers.delete(address);
    });
    if (isBehindProxy || peer.connections.size <= limits.connectionsPerAddress) return;
    // The newest may bring the panic of a neighbour who shares the address.
    const [oldest = socket] = peer.connections;
    peer.connections.delete(oldest.destroy());
  });

  server.on(server instanceof TlsServer ? 'secureConnection' : 'connection', (socket: Socket) => {
    // A connection that was reset has no address any more.
    const peer = peers.get(addressOfPeer(socket));
    if (!peer) return void socket.destroy();
    connections.set(socket, { peer, unanswered: 0, reader: readInSlices(socket) });
  });
}
