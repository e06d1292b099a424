import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';

/** A proxy needs far less than this to pass on the largest body. */
const maxWaitMs = 2_000;

/**
 * Reads the rest of a refused request and throws it away. Answering first would close the connection while a proxy is
 * still writing to it, and nginx then gives the caller 502 in place of the refusal.
 */
export async function discardBody(request: IncomingMessage): Promise<void> {
  if (request.complete) return;
  request.unpipe().resume();
  await finished(request, { signal: AbortSignal.timeout(maxWaitMs) }).catch(() => {
    // The caller has left, or is slow: either way it is answered now.
  });
}
