import type { WebSocket } from '@fastify/websocket';

const heartbeatMs = 30_000;
const closeGraceMs = 1_000;
const maxBacklogBytes = 256 * 1024;

export const closeCodes = {
  flooding: 1008,
  restart: 1012,
  signedOut: 4401,
  notEnabled: 4403,
  replaced: 4429,
};

/** Closes a socket without waiting long for the client's answer. */
export function closeSoon(socket: WebSocket, code: number): void {
  socket.close(code);
  setTimeout(() => socket.terminate(), closeGraceMs).unref();
}

/** Sends a JSON frame. A client that has stopped reading is dropped; it catches up by fetching when it returns. */
export function sendFrame(socket: WebSocket, frame: object, onSent?: (error?: Error) => void): void {
  if (socket.bufferedAmount > maxBacklogBytes) socket.terminate();
  else socket.send(JSON.stringify(frame), onSent);
}

/** Drops a client that stops answering, and answers any message with `pong`, since apps cannot send protocol pings. */
export function keepAlive(socket: WebSocket): void {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, heartbeatMs).unref();
  socket.on('pong', () => (answered = true));
  socket.on('message', () => sendFrame(socket, { type: 'pong' }));
  socket.on('close', () => clearInterval(heartbeat));
}
