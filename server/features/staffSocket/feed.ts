import { setImmediate } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import PQueue from 'p-queue';
import type { Context } from '../../context.ts';
import { closeCodes, keepAlive, sendFrame } from '../../realtime/connection.ts';
import type { Events } from '../../realtime/events.ts';
import { panicForStaff, panicsForStaff } from '../panic/events.ts';
import { staffPanicShape } from '../panic/shapes.ts';

const panicFrame = (row: unknown) => ({ type: 'panic', panic: staffPanicShape.parse(row) });

const reads = new PQueue({ concurrency: 1 });

/** However many consoles there are, they use one of the panics' connections, and let new panics in between reads. */
function inLine<Rows>(read: () => Promise<Rows>): Promise<Rows> {
  return reads.add(() => setImmediate().then(read));
}

/**
 * Sends a console every open alarm, `ready`, and then each change. It listens before it reads, and reads in turn, so
 * that no alarm falls in between and none is told with an older status than before.
 */
export function feedConsole(socket: WebSocket, { db, events }: Context, log: FastifyBaseLogger): void {
  const askToReconnect = () => socket.close(closeCodes.restart);

  const queue = new PQueue({ concurrency: 1 });
  const inTurn = (load: () => Promise<object[]>) => {
    queue
      .add(async () => {
        // Waiting on each frame keeps a long list of open alarms from being taken for a stalled console.
        for (const frame of await load()) await new Promise((sent) => sendFrame(socket, frame, sent));
      })
      .catch((err: unknown) => {
        if (socket.readyState !== socket.OPEN) return;
        log.error({ err }, 'a console could not be told');
        askToReconnect();
      });
  };

  const tell = ({ list, id }: Events['staff_list_changed']) =>
    inTurn(async () => [
      list === 'panic-events'
        ? panicFrame(await inLine(() => panicForStaff(db, id)))
        : { type: 'list_changed', list, id },
    ]);

  events.on('staff_list_changed', tell).on('gap', askToReconnect);
  socket.on('close', () => {
    events.off('staff_list_changed', tell).off('gap', askToReconnect);
    queue.clear();
  });
  keepAlive(socket);

  inTurn(async () => {
    const open = await inLine(() =>
      panicsForStaff(db)
        .where('panic_events.status', '<>', 'closed')
        .orderBy('panic_events.created_at')
        .execute(),
    );
    return [...open.map(panicFrame), { type: 'ready' }];
  });
}
