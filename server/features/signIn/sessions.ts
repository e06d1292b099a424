import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/tables.ts';
import { notEnabled } from '../../http/errors.ts';
import { hashSecret, newSecret } from '../../http/secrets.ts';
import { publish } from '../../realtime/events.ts';
import { holdsContact, isWaiting, peopleIn, personRecords } from './reach.ts';

/** As many of the longest e-mail addresses as fit in one event. */
const identifiersPerEvent = 28;

/** Has the devices of these sign-ins fetch their account again, and closes the sockets of those that lost access. */
export async function tellSignIns(tx: Tx, sessions: { identifier: string }[]): Promise<void> {
  const identifiers = [...new Set(sessions.map(({ identifier }) => identifier))];
  for (let start = 0; start < identifiers.length; start += identifiersPerEvent)
    await publish(tx, 'accounts_changed', {
      identifiers: identifiers.slice(start, start + identifiersPerEvent),
    });
}

/** Starts a sign-in for whoever holds a verified e-mail or phone now, or for that one record alone. Gives its token. */
export function startSignIn(db: Db, identifier: string, now: Date, onlyRecordId?: string): Promise<string> {
  return db.transaction().execute(async (tx) => {
    // The lock makes a change of this contact either come first, or find this sign-in and end it.
    const records = await personRecords(tx)
      .where(holdsContact(identifier))
      .$if(onlyRecordId !== undefined, (query) => query.where('id', '=', onlyRecordId ?? ''))
      .orderBy('id')
      .forShare()
      .execute();
    if (onlyRecordId && records.length === 0) throw notEnabled();
    const token = newSecret();
    await tx
      .insertInto('sessions')
      .values({
        id: randomUUID(),
        token_hash: hashSecret(token),
        identifier,
        resident_ids: records.map(({ id }) => id),
        shared: peopleIn(records).size > 1,
        created_at: now,
      })
      .execute();
    return token;
  });
}

/** Ends the sign-ins that belong to these records, and the waiting ones that would gain them. Says how many. */
export async function endSignIns(tx: Tx, records: { id: string }[], exceptSessionId?: string) {
  const ids = sql`${records.map(({ id }) => id)}::uuid[]`;
  const contacts = sql`array(select unnest(array[email, phone]) from residents where id = any(${ids}))`;
  const inLockOrder = tx
    .selectFrom('sessions')
    .select('id')
    .where(sql<boolean>`(resident_ids && ${ids} or (identifier = any(${contacts}) and ${isWaiting}))`)
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .orderBy('id')
    .forUpdate();
  const ended = await tx
    .deleteFrom('sessions')
    .where('id', 'in', inLockOrder)
    .returning('identifier')
    .execute();
  await tellSignIns(tx, ended);
  return ended.length;
}
