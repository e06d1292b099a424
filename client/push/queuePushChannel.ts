import type { AlertListener, PushChannel, PushedAlert } from './pushChannel';

export interface QueuePushChannel extends PushChannel {
  /** Delivers an alert, or holds it until someone listens. */
  enqueue(alert: PushedAlert): void;
}

/** A channel that emits what a test puts in its queue. A null token stands for a refused permission. */
export function queuePushChannel(token: string | null = 'test-queue'): QueuePushChannel {
  const queue: PushedAlert[] = [];
  const listeners = new Set<AlertListener>();
  const drain = () => {
    if (listeners.size === 0) return;
    for (const alert of queue.splice(0)) for (const listener of listeners) void listener(alert);
  };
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
