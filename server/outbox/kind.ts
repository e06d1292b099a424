import type { MessageChannel } from '@concierge/rules';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../context.ts';
import type { Tx } from '../database/tables.ts';
import type { KindName, OutboxRow } from './rows.ts';

export interface OutboxRun {
  context: Context;
  log: FastifyBaseLogger;
  now: Date;
}

/** A row that can go now. Each kind adds what its message says. */
export interface Ready {
  row: OutboxRow;
  channel: MessageChannel;
  bundle: string;
}

export interface Postponed {
  row: OutboxRow;
  until: Date;
}

/** A kind of message, with its own timing and words. `outboxJob` sends it. */
export interface MessageKind<Item extends Ready> {
  name: KindName;
  /** How often each server looks for rows that are due. */
  everyMs: number;
  /** How many messages one server sends at a time. */
  atOnce: Record<MessageChannel, number>;
  /** Whether rows can share a bundle. Servers then take turns, so that two never split one. */
  merges: boolean;
  /** Says what becomes of rows that are due, given by `ref_id`. One that it leaves out is no longer wanted. */
  review(tx: Tx, rows: Map<string, OutboxRow>, run: OutboxRun): Promise<(Item | Postponed)[]>;
  /** Runs in the transaction that claims a bundle. */
  onClaim?(tx: Tx, items: [Item, ...Item[]], run: OutboxRun): Promise<void>;
  /** Sends a bundle as one message. It logs a sender's error, and throws it on. */
  send(items: [Item, ...Item[]], run: OutboxRun): Promise<void>;
  /** The wait if the try that starts now fails, or undefined to give up. */
  retryMs(item: Item, now: Date): number | undefined;
  /** The wait before a message that went goes again. */
  repeatMs?(timesSent: number): number | undefined;
}
