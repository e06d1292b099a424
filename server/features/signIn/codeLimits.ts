import { dayMs, hourMs, minuteMs } from '@concierge/rules';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/tables.ts';
import { tooSoon } from '../../http/errors.ts';

export const codeLifeMs = 10 * minuteMs;
export const maxTries = 5;
/** Tries from another address than the one that asked. A phone may leave the Wi-Fi, but a stranger must not use all 5. */
export const maxTriesElsewhere = 2;

/** Daily limits count a code for a day after its last possible guess. */
export const countedForMs = dayMs + codeLifeMs;

export interface Asker {
  identifier: string;
  address: string;
  /** The signed-in resident who wants a new e-mail or phone. */
  asked_by: string | null;
}

const codes = (db: Db) => db.selectFrom('one_time_codes').select('created_at');

/** How long until there are fewer than `most` of these codes in the period; 0 when there are now. */
async function waitFor(counted: ReturnType<typeof codes>, most: number, withinMs: number, now: Date) {
  const oldestCounted = await counted
    .where('created_at', '>', new Date(now.getTime() - withinMs).toISOString())
    .orderBy('created_at', 'desc')
    .offset(most - 1)
    .limit(1)
    .executeTakeFirst();
  return oldestCounted ? Date.parse(oldestCounted.created_at) + withinMs - now.getTime() : 0;
}

/** Refuses a code past any limit. None of them depends on who is a resident. */
export async function checkCodeLimits(tx: Tx, { identifier, address, asked_by }: Asker, now: Date) {
  // Asking again while the sender is down costs a resident nothing, unless the code was guessed at.
  const sentOrTried = codes(tx).where(sql<boolean>`(not failed or tries > 0)`);
  const toIdentifier = sentOrTried.where('identifier', '=', identifier);
  const fromHere = toIdentifier.where('address', '=', address);
  const waits = [
    // Twenty codes of five tries are 100 guesses. One address can take only half of them.
    await waitFor(toIdentifier, 20, countedForMs, now),
    await waitFor(fromHere, 10, countedForMs, now),
    await waitFor(fromHere.where('used', '=', false), 5, 15 * minuteMs, now),
    // Used codes are left out, so that a whole building can sign in from one Wi-Fi address.
    await waitFor(codes(tx).where('address', '=', address).where('used', '=', false), 1_000, hourMs, now),
    asked_by ? await waitFor(sentOrTried.where('asked_by', '=', asked_by), 10, dayMs, now) : 0,
  ];
  const waitMs = Math.max(...waits);
  if (waitMs > 0) throw tooSoon(waitMs);
}

/**
 * Whether 60 sign-in codes in the last hour went unused by any resident. Residents' unused codes count too, or a caller
 * could tell from this limit who is a resident.
 */
export async function strangersAllowanceSpent(tx: Tx, now: Date): Promise<boolean> {
  const wasted = codes(tx).where(sql<boolean>`asked_by is null and not failed and not (known and used)`);
  return (await waitFor(wasted, 60, hourMs, now)) > 0;
}
