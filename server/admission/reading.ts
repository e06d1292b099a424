// Node parses each read whole as it arrives, and 64 KiB can hold ten thousand pieces of a body. These rules share out
// that work, which comes before any caller is known.
import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { giveWay } from '../time/turns.ts';
import { limits } from './limits.ts';

const ignore = () => {};

/** Each parses one slice of its connection, and joins the line again if it has more. */
const line = new Set<() => void>();
let isMoving = false;

async function join(parseSlice: () => void): Promise<void> {
  line.add(parseSlice);
  if (isMoving) return;
  isMoving = true;
  while (line.size > 0) {
    await setImmediate();
    await giveWay();
    const until = performance.now() + limits.parsing.msPerTurn;
    for (const next of line) {
      line.delete(next);
      next();
      if (performance.now() > until) break;
    }
  }
  isMoving = false;
}

export interface Reader {
  /** Gives the connection another slice that need not wait, for its next request. */
  renew(): void;
  stop(): void;
}

/** A request's first slice, which holds the whole of a panic, is parsed at once. The rest waits for its turn. */
export function readInSlices(socket: Readable): Reader {
  const [push, readMore] = [socket.push.bind(socket), socket._read.bind(socket)];
  const { sliceBytes } = limits.parsing;
  /** `null` is the end of the stream. */
  const unparsed: (Buffer | null)[] = [];
  let bytesSinceReply = 0;
  let isStopped = false;
  const mayParse = () => !isStopped && !socket.destroyed && !socket.isPaused();

  function waitForTurn() {
    if (unparsed.length > 0) void join(parseSlice);
  }
  function parseSlice() {
    if (!mayParse()) return;
    const read = unparsed.shift();
    if (read === undefined) return;
    if (read && read.length > sliceBytes) unparsed.unshift(read.subarray(sliceBytes));
    push(read && read.subarray(0, sliceBytes));
    waitForTurn();
  }

  socket.push = (read: Buffer | null) => {
    bytesSinceReply += read?.length ?? 0;
    if (unparsed.length === 0 && bytesSinceReply <= sliceBytes && mayParse()) return push(read);
    unparsed.push(read);
    waitForTurn();
    return false;
  };
  socket._read = (size) => unparsed.length === 0 && readMore(size);
  // Without a second listener for data, Node's parser goes around the stream.
  socket.on('resume', waitForTurn).on('data', ignore).off('data', ignore);
  return { renew: () => void (bytesSinceReply = 0), stop: () => void (isStopped = true) };
}

/** Joins the pieces of a chunked body that are parsed together. Each would take hundreds of bytes, however short. */
export function joinPieces(body: Readable): void {
  const push = body.push.bind(body);
  const pieces: Buffer[] = [];
  const pushJoined = () => pieces.length > 0 && push(Buffer.concat(pieces.splice(0)));
  body.push = (piece: Buffer | null) => {
    if (piece === null) {
      pushJoined();
      return push(null);
    }
    if (pieces.push(piece) === 1) process.nextTick(pushJoined);
    return body.readableLength < body.readableHighWaterMark;
  };
}
