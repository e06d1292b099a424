import type { getAlert } from '../generated';

export type PushedAlert = Awaited<ReturnType<typeof getAlert>>;

/** The next alert waits for the returned promise. An alert whose listener fails is offered again. */
export type AlertListener = (alert: PushedAlert) => void | Promise<void>;

/** How new alerts reach this device. A push vendor would be one more of these. */
export interface PushChannel {
  /** Asks for permission to notify, and gives the token for `PATCH /me/push-token`, or null when refused. */
  register(): Promise<string | null>;
  /** Hears each new alert of the account once. Returns how to stop. */
  onMessage(listener: AlertListener): () => void;
}
