// The outbox is a table and not the scheduler's queue: it must be in backups, follow the server's clock, and merge
// several rows into one message.
import { dayMs, type MessageChannel } from '@concierge/rules';
import { type Selectable, sql } from 'kysely';
import type { Job } from '../context.ts';
import { jsonb } from '../database/sqlParts.ts';
import type { Db, Instant, OptionalInstant, Tables, Tx } from '../database/tables.ts';

export type KindName = 'battery-messages' | 'unanswered-alarms';

declare module '../database/tables.ts' {
  interface Tables {
    outbox: {
      kind: KindName;
      /** The alert or alarm that the message is about. */
      ref_id: string;
      queued_at: Instant;
      /** Null when there is nothing to send. */
      due_at: OptionalInstant;
      /** Rows with the same bundle go as one message. It and the channel are chosen when the row comes due. */
      bundle: string | null;
      channel: MessageChannel | null;
      /** A server is sending it, and will have finished by then. */
      claimed_until: OptionalInstant;
      times_sent: number;
      /** Since it was last queued or sent. */
      failed_tries: number;
      /** The first try that may have delivered it, and each one since. */
      unsure_tries: number;
      /** The bundle in which a sender refused it for good. */
      refused_bundle: string | null;
    };
  }
}

export type OutboxRow = Selectable<Tables['outbox']>;

export const timeAfter = (now: Date, ms: number) => new Date(now.getTime() + ms).toISOString();

/** The statement of `queueMessages`, for use inside another. */
export const insertMessages = (kind: KindName, refIds: string[], now: Date, delayMs: number) => sql`
  insert into outbox (kind, ref_id, queued_at, due_at)
  select ${kind}, unnest(${refIds}::uuid[]), ${now}, ${timeAfter(now, delayMs)}`;

/** Queues a message about each record, in the transaction that stores the records. */
export async function queueMessages(tx: Tx, kind: KindName, refIds: string[], now: Date, delayMs: number) {
  await insertMessages(kind, refIds, now, delayMs).execute(tx);
}

/** Starts the wait anew for those of these records' messages that have never gone. */
export async function queueUnsentAgain(tx: Tx, kind: KindName, refIds: string[], now: Date, delayMs: number) {
  if (refIds.length === 0) return;
  await sql`
    update outbox set queued_at = ${now}, due_at = ${timeAfter(now, delayMs)},
      bundle = null, channel = null, failed_tries = 0
    where kind = ${kind} and ref_id = any(array(
      select ref_id from outbox where kind = ${kind} and ref_id = any(${refIds}::uuid[]) and times_sent = 0
      order by ref_id for update
    ))`.execute(tx);
}

/** Writes changed rows back. It locks them in the same order as `queueUnsentAgain`. */
export async function saveRows(db: Db, rows: OutboxRow[]): Promise<void> {
  await sql`
    insert into outbox select * from jsonb_populate_recordset(null::outbox, ${jsonb(rows)}) order by ref_id
    on conflict (kind, ref_id) do update
    set (due_at, bundle, channel, claimed_until, times_sent, failed_tries, unsure_tries, refused_bundle) = (
      excluded.due_at, excluded.bundle, excluded.channel, excluded.claimed_until,
      excluded.times_sent, excluded.failed_tries, excluded.unsure_tries, excluded.refused_bundle
    )`.execute(db);
}

/** Longer than the week in which a battery alert can stand again. */
const keptMs = 14 * dayMs;

export const forgetFinishedMessages: Job = {
  name: 'forget-finished-messages',
  cron: '40 3 * * *',
  async run({ db, clock }) {
    await db
      .deleteFrom('outbox')
      .where('due_at', 'is', null)
      .where('queued_at', '<', timeAfter(clock.now(), -keptMs))
      .execute();
  },
};
