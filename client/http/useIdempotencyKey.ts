import { randomId } from '@concierge/device';
import { useCallback, useState } from 'react';

/**
 * One key for one thing to be created, however often it is retried: pass `{ request: { idempotencyKey } }` to a
 * generated hook. Call `renewKey` before the same screen creates another.
 */
export function useIdempotencyKey() {
  const [idempotencyKey, setKey] = useState(() => randomId());
  const renewKey = useCallback(() => setKey(randomId()), []);
  return { idempotencyKey, renewKey };
}
