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
import { holdsContact } from './people.ts';

export interface CodeRequest extends Asker {
  /** A code works only for the purpose it was sent for. */
  purpose: string;
}

/** Six digits are quick to guess from a plain hash, so the hash is keyed with a secret that the database lacks. */
const hashCode = ({ providerKey }: Context, code: string) =>
  createHmac('sha256', providerKey).update(`one-time code ${code}`).digest('base64url');

const randomCode = () => randomInt(1_000_000).toString().padStart(6, '0');

/** Records a new code, which replaces the ones that this address asked for before. It is not sent yet. */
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
 * Uses up a code, or one of its tries. The guess is tried on the newest code of each address that asked for one, since
 * all of them reach the same inbox.
 */
export async function redeemCode(
  context: Context,
  { identifier, purpose, address }: CodeRequest,
  code: string,
): Promise<void> {
  const { db, clock } = context;
  const newest = db
    .selectFrom('one_time_codes')
    .select(({ fn }) => fn.max('serial').as('serial'))
    .where((row) => row.and({ identifier, purpose, failed: false }))
    .where('created_at', '>', new Date(clock.now().getTime() - codeLifeMs).toISOString())
    .groupBy('address');
  const hasTries = sql<boolean>`tries < ${maxTries} and (address = ${address} or tries_elsewhere < ${maxTriesElsewhere})`;
  const tried = await db.transaction().execute(async (tx) => {
    await lockName(tx, `codes to ${identifier}`);
    return tx
      .updateTable('one_time_codes')
      .set({
        tries: sql`tries + 1`,
        tries_elsewhere: sql`tries_elsewhere + (address <> ${address})::int`,
        used: sql`code_hash = ${hashCode(context, code)}`,
      })
      .where((row) => row.and({ identifier, used: false }))
      .where('serial', 'in', newest)
      .where(hasTries)
      .returning(['used', sql<boolean>`${hasTries}`.as('hasTries')])
      .execute();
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
