import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { lockName } from '../../database/sqlParts.ts';
import { invalid } from '../../http/errors.ts';
import {
  type Asker,
  checkCodeLimits,
  codeLifeMs,
  maxTries,
  maxTriesElsewhere,
  strangersAllowanceSpent,
} from './codeLimits.ts';
import { holdsContact } from './reach.ts';

export interface CodeRequest extends Asker {
  /** A code works only for the purpose it was sent for. */
  purpose: string;
}

/** Six digits are quick to guess from a plain hash, so the hash is keyed with a secret that the database lacks. */
const hashCode = ({ providerKey }: Context, code: string) =>
  createHmac('sha256', providerKey).update(`one-time code ${code}`).digest('base64url');

const randomCode = () => randomInt(1_000_000).toString().padStart(6, '0');

/** Records a new code, which is not sent yet. Earlier ones still work, since they may be on their way. */
export function issueCode(context: Context, request: CodeRequest, code = randomCode()) {
  const { identifier, asked_by } = request;
  return context.db.transaction().execute(async (tx) => {
    if (asked_by) await lockName(tx, `codes asked by ${asked_by}`);
    await lockName(tx, `codes to ${identifier}`);
    const now = context.clock.now();
    await checkCodeLimits(tx, request, now);
    const allowanceSpent = await strangersAllowanceSpent(tx, now);
    const holder = tx.selectFrom('residents').select('id').where(holdsContact(identifier));
    const { id, known } = await tx
      .insertInto('one_time_codes')
      .values(({ exists }) => ({
        ...request,
        id: randomUUID(),
        code_hash: hashCode(context, code),
        known: asked_by ? true : exists(holder).$castTo<boolean>(),
        created_at: now,
      }))
      .returning(['id', 'known'])
      .executeTakeFirstOrThrow();
    return { id, identifier, code, known, allowanceSpent };
  });
}

export type IssuedCode = Awaited<ReturnType<typeof issueCode>>;

/**
 * Uses up a code, or else a try of every code that the guess was compared with. So each code faces the same number of
 * guesses, however many are working at once.
 */
export async function redeemCode(
  context: Context,
  { identifier, purpose, address }: CodeRequest,
  code: string,
): Promise<void> {
  const { db, clock } = context;
  const hasTries = sql<boolean>`tries < ${maxTries} and (address = ${address} or tries_elsewhere < ${maxTriesElsewhere})`;
  const tried = await db.transaction().execute(async (tx) => {
    await lockName(tx, `codes to ${identifier}`);
    const unused = tx
      .updateTable('one_time_codes')
      .where((row) => row.and({ identifier, purpose, failed: false, used: false }))
      .where('created_at', '>', new Date(clock.now().getTime() - codeLifeMs).toISOString());
    const compared = await unused
      .set({
        tries: sql`tries + 1`,
        tries_elsewhere: sql`tries_elsewhere + (address <> ${address})::int`,
        used: sql`code_hash = ${hashCode(context, code)}`,
      })
      .where(hasTries)
      .returning(['used', 'address', sql<boolean>`${hasTries}`.as('hasTries')])
      .execute();
    // Whoever asked for the right code has no more need of their others.
    const right = compared.find(({ used }) => used);
    if (right) await unused.set({ tries: maxTries }).where('address', '=', right.address).execute();
    return compared;
  });
  if (tried.some(({ used }) => used)) return;
  throw invalid({
    code: tried.some((row) => row.hasTries)
      ? { pt: 'Código incorreto. Confira e tente de novo.', en: 'Wrong code. Check it and try again.' }
      : {
          pt: 'Este código não vale mais. Peça um novo.',
          en: 'This code no longer works. Ask for a new one.',
        },
  });
}
