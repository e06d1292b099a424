import type { MessageChannel } from '@concierge/rules';
import { sql } from 'kysely';
import { lockName } from '../database/sqlParts.ts';
import type { Db, Tx } from '../database/tables.ts';
import { failureOf, type SendFailure } from '../senders.ts';
import type { MessageKind, OutboxRun, Postponed, Ready } from './kind.ts';
import { type KindName, type OutboxRow, saveRows, timeAfter } from './rows.ts';

/** Longer than a sender may take. */
const claimMs = 20_000;

const reviewedAtOnce = 100;

const unclaimedRows = (db: Db, kind: KindName, now: Date) =>
  db
    .selectFrom('outbox')
    .selectAll()
    .where('kind', '=', kind)
    .where('due_at', 'is not', null)
    .where(sql<boolean>`(claimed_until > ${now}) is not true`);

export const dueRows = (db: Db, kind: KindName, now: Date) =>
  unclaimedRows(db, kind, now).where('due_at', '<=', now.toISOString());

const lockDueRows = (tx: Tx, kind: KindName, now: Date) => dueRows(tx, kind, now).forUpdate().skipLocked();

const noBundle = { bundle: null, channel: null };

/** Rows with no bundle come first, so that a bundle is whole when it goes. It takes along those awaiting a retry. */
async function lockNextRows(tx: Tx, kind: KindName, channels: MessageChannel[], now: Date) {
  const due = lockDueRows(tx, kind, now);
  const unbundled = await due.where('channel', 'is', null).limit(reviewedAtOnce).execute();
  if (unbundled.length > 0) return unbundled;
  // The message on its way to an address may turn out to cover the next.
  const isBundleFree = sql<boolean>`not exists (
    select from outbox as other
    where other.bundle = outbox.bundle and other.due_at is not null and other.claimed_until > ${now} offset 0
  )`;
  const oldestFirst = due.where(isBundleFree).orderBy('due_at').limit(1);
  for (const channel of channels) {
    const oldest = await oldestFirst.where('channel', '=', channel).executeTakeFirst();
    if (oldest)
      return unclaimedRows(tx, kind, now)
        .where('bundle', '=', oldest.bundle)
        .forUpdate()
        .skipLocked()
        .execute();
  }
  return [];
}

/** What postpones one bundle, such as nightfall, usually holds for thousands. Without bundles they are reviewed in bulk. */
async function undoBundles(tx: Tx, kind: KindName, channel: MessageChannel, now: Date) {
  const due = lockDueRows(tx, kind, now).where('channel', '=', channel).clearSelect().select('ref_id');
  await tx
    .updateTable('outbox')
    .set(noBundle)
    .where('kind', '=', kind)
    .where(sql<boolean>`ref_id = any(array${due.limit(5 * reviewedAtOnce)})`)
    .execute();
}

/** The row as its review leaves it, or undefined if it can go as it stands. */
function revisedRow(row: OutboxRow, verdict: Ready | Postponed | undefined): OutboxRow | undefined {
  if (!verdict) return { ...row, ...noBundle, due_at: null };
  if ('until' in verdict) return { ...row, ...noBundle, due_at: verdict.until.toISOString() };
  const { bundle, channel } = verdict;
  return bundle === row.bundle ? undefined : { ...row, bundle, channel };
}

function rowAfterTry<Item extends Ready>(
  kind: MessageKind<Item>,
  item: Item,
  outcome: 'sent' | SendFailure,
  now: Date,
): OutboxRow {
  const row = { ...item.row, claimed_until: null };
  const dueIn = (ms: number | undefined) => (ms === undefined ? null : timeAfter(now, ms));
  if (outcome === 'sent') {
    const times_sent = row.times_sent + 1;
    return {
      ...row,
      times_sent,
      failed_tries: 0,
      unsure_tries: 0,
      due_at: dueIn(kind.repeatMs?.(times_sent)),
    };
  }
  if (outcome === 'refused') return { ...row, refused_bundle: row.bundle, ...noBundle, due_at: dueIn(0) };
  return {
    ...row,
    failed_tries: row.failed_tries + 1,
    unsure_tries: outcome === 'unsure' || row.unsure_tries > 0 ? row.unsure_tries + 1 : 0,
    due_at: dueIn(kind.retryMs(item, now)),
  };
}

/**
 * Takes one step through what is due. It finds `nothing`, or has `revised` some rows, or claims a message on one of
 * these channels. Call its `send` after the commit, so that it holds no lock.
 */
export async function claimNext<Item extends Ready>(
  tx: Tx,
  kind: MessageKind<Item>,
  channels: MessageChannel[],
  run: OutboxRun,
): Promise<'nothing' | 'revised' | { channel: MessageChannel; send(): Promise<void> }> {
  const { context, now } = run;
  if (kind.merges) await lockName(tx, `outbox ${kind.name}`);
  const rows = await lockNextRows(tx, kind.name, channels, now);
  if (rows.length === 0) return 'nothing';

  const verdicts = await kind.review(tx, new Map(rows.map((row) => [row.ref_id, row])), run);
  const verdictOf = new Map(verdicts.map((verdict) => [verdict.row, verdict]));
  const revised = rows.flatMap((row) => revisedRow(row, verdictOf.get(row)) ?? []);
  const [first, ...others] = verdicts.filter((verdict): verdict is Item => !('until' in verdict));
  if (!first || revised.length > 0) {
    await saveRows(tx, revised);
    const postponedOn = verdicts.find((verdict) => 'until' in verdict)?.row.channel;
    if (postponedOn) await undoBundles(tx, kind.name, postponedOn, now);
    return 'revised';
  }

  const rowsAfter = (outcome: 'sent' | SendFailure) =>
    [first, ...others].map((item) => rowAfterTry(kind, item, outcome, now));
  // Until the sender answers, the rows say what is true if this server dies: the message may have gone.
  const claimed = rowsAfter('unsure').map((row) => ({ ...row, claimed_until: timeAfter(now, claimMs) }));
  await saveRows(tx, claimed);
  await kind.onClaim?.(tx, [first, ...others], run);
  return {
    channel: first.channel,
    async send() {
      const outcome = await kind.send([first, ...others], run).then(() => 'sent' as const, failureOf);
      await saveRows(context.db, rowsAfter(outcome));
    },
  };
}
