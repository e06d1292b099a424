import type { IncomingMessage } from 'node:http';
import { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';

/** A proxy needs far less than this to pass on the largest body. */
const maxWaitMs = 2_000;

/**
 * Reads the rest of a refused request and throws it away. Answering first would close the connection while a proxy is
 * still writing to it, and nginx then gives the caller 502 in place of the refusal.
 */
export async function discardBody(request: IncomingMessage): Promise<void> {
  if (request.complete) return;
  // One piece in each turn of the event loop, since a body can come a byte at a time.
  request.unpipe().pipe(new Writable({ write: (_piece, _encoding, done) => setImmediate(done) }));
  await finished(request, { signal: AbortSignal.timeout(maxWaitMs) }).catch(() => {
    // The caller has left, or is slow: either way it is answered now.
  });
}
