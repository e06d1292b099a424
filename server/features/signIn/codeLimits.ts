import { dayMs, hourMs, minuteMs } from '@concierge/rules';
import type { Db } from '../../database/tables.ts';
import { tooSoon } from '../../http/errors.ts';

interface Limit {
  most: number;
  withinMs: number;
}

// Only codes that were never used count, so a whole building can sign in from one Wi-Fi address.
const perIdentifier: Limit[] = [
  { most: 5, withinMs: 15 * minuteMs },
  { most: 20, withinMs: dayMs },
];
const perAddress: Limit = { most: 300, withinMs: hourMs };
const forUnknownIdentifiers: Limit = { most: 60, withinMs: hourMs };

const unusedCodes = (db: Db) =>
  db.selectFrom('one_time_codes').select('created_at').where('used', '=', false);

/** How long until the codes are under the limit again; 0 when they are now. */
async function waitFor(codes: ReturnType<typeof unusedCodes>, { most, withinMs }: Limit, now: Date) {
  const oldestCounted = await codes
    .where('created_at', '>', new Date(now.getTime() - withinMs).toISOString())
    .orderBy('created_at', 'desc')
    .offset(most - 1)
    .limit(1)
    .executeTakeFirst();
  return oldestCounted ? Date.parse(oldestCounted.created_at) + withinMs - now.getTime() : 0;
}

export async function checkCodeLimits(tx: Db, identifier: string, address: string, now: Date): Promise<void> {
  let waitMs = await waitFor(unusedCodes(tx).where('address', '=', address), perAddress, now);
  for (const limit of perIdentifier)
    waitMs = Math.max(
      waitMs,
      await waitFor(unusedCodes(tx).where('identifier', '=', identifier), limit, now),
    );
  if (waitMs > 0) throw tooSoon(waitMs);
}

/** Strangers can have only so many messages sent at the provider's cost, whether they use them or not. */
export async function mayWriteToStranger(tx: Db, now: Date): Promise<boolean> {
  const codes = tx.selectFrom('one_time_codes').select('created_at').where('known', '=', false);
  return (await waitFor(codes, forUnknownIdentifiers, now)) === 0;
}
