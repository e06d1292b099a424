import pLimit from 'p-limit';
import type { AlertListener, PushChannel, PushedAlert } from './pushChannel';

export interface QueuePushChannel extends PushChannel {
  /** Delivers an alert after those before it, or holds it until someone listens. */
  enqueue(alert: PushedAlert): void;
}

/** A channel that emits what a test puts in its queue. A null token stands for a refused permission. */
export function queuePushChannel(token: string | null = 'test-queue'): QueuePushChannel {
  const queue: PushedAlert[] = [];
  const listeners = new Set<AlertListener>();
  const oneAtATime = pLimit(1);

  async function deliver() {
    for (let alert = queue[0]; alert && listeners.size > 0; alert = queue[0]) {
      for (const listener of listeners) await listener(alert);
      queue.shift();
    }
  }
  const drain = () => void oneAtATime(deliver).catch(() => undefined);

  return {
    register: async () => token,
    onMessage(listener) {
      listeners.add(listener);
      drain();
      return () => void listeners.delete(listener);
    },
    enqueue(alert) {
      queue.push(alert);
      drain();
    },
  };
}
