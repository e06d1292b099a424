import type { WebSocket } from '@fastify/websocket';
import { closeCodes, closeSoon } from '../realtime/connection.ts';
import { allowance } from './allowance.ts';
import { limits } from './limits.ts';

/** A socket gets one frame read in each turn of the event loop. Fragments raise no event, so they need their own limit. */
export const socketOptions = { maxPayload: 1024, maxFragments: 16, allowSynchronousEvents: false };

/** Closes a socket that floods, with frames of any kind. */
export function limitFrames(socket: WebSocket): void {
  const isAllowed = allowance(limits.frames);
  const count = () => {
    if (isAllowed() || socket.isPaused) return;
    socket.pause();
    closeSoon(socket, closeCodes.flooding);
  };
  socket.on('message', count).on('ping', count).on('pong', count);
}
