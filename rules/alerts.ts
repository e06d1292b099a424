import type { PanicStatus } from './panic.ts';
import type { Wording } from './wording.ts';

export const alertTypes = [
  'visitor_registered',
  'remote_battery_low',
  'package_arrived',
  'plate_rotation',
  'message',
] as const;
export type AlertType = (typeof alertTypes)[number];

export interface AlertWords {
  title: Wording;
  body: Wording;
}

/** The kinds of record whose changes are announced to the residents who can see them. */
export type Topic =
  | 'alerts'
  | 'housemates'
  | 'incidents'
  | 'messages'
  | 'occurrences'
  | 'packages'
  | 'passages'
  | 'remotes'
  | 'reservations'
  | 'vehicles'
  | 'visitors';

/** For each topic, the API paths whose data it makes stale. A path covers its filters and all that lies under it. */
export type Follows = Partial<Record<Topic, string[]>>;

/** The frames that the app's socket, opened with a ticket, receives. They carry ids and nothing personal. */
export type TicketFrame =
  | { type: 'alert'; alert: { id: string; resident_id: string } }
  | { type: 'panic_status'; id: string; status: PanicStatus }
  /**
   * Something of these kinds that this resident can see is new or changed.
   * When many are told, each fetches at a random moment within `spread_ms`.
   */
  | { type: 'changed'; resident_id: string; topics: Topic[]; spread_ms?: number }
  /** Alerts were marked read, perhaps on another device. */
  | { type: 'alerts_read'; resident_id: string }
  /** The account's units, or their condominiums, changed: fetch `/me` again. */
  | { type: 'account_changed' }
  /** First frame: from here on nothing is missed, so a fetch now leaves no gap. */
  | { type: 'ready' }
  /** The answer to a `{"type":"ping"}` frame. */
  | { type: 'pong' };
