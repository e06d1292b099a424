import { dayMs } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { peopleIn, type PersonRecord, personRecords } from './reach.ts';
import { tellSignIns } from './sessions.ts';

/** How long a sign-in that reached nobody may wait for the provider to add its resident. */
export const waitForRecordMs = 30 * dayMs;

const recordsWithIds = (tx: Tx, ids: string[]) =>
  personRecords(tx)
    .where(sql<boolean>`residents.id = any(${ids}::uuid[])`)
    .execute();

const contactsOf = ({ email, phone }: PersonRecord) => [email, phone].filter((text) => text !== null);

/** The records that a sign-in belongs to after a change. `holders` are the changed ones with its e-mail or phone. */
function recordsAfter(
  identifier: string,
  had: PersonRecord[],
  holders: PersonRecord[],
  reassignedIds: Set<string>,
) {
  const holds = (record: PersonRecord) => contactsOf(record).includes(identifier);
  const own = had.filter(({ id }) => !reassignedIds.has(id));
  // All of that person's units go. If one stayed, putting the old number back would let the sign-in regain the rest.
  const replaced = peopleIn(own.filter((record) => record.current && !holds(record)));
  const kept = own.filter((record) => holds(record) && !replaced.has(record.person_id));
  const people = peopleIn(kept);
  return [...kept, ...holders.filter((holder) => people.has(holder.person_id))];
}

/**
 * Keeps sign-ins with their people, and tells their devices. Call it just after writing these
 * resident records. A sign-in gains its people's new units, loses a person whose e-mail or phone was replaced, and ends
 * when it has nobody left. `reassignedIds` are the records that were given to someone else.
 */
export async function updateSignIns(
  tx: Tx,
  ids: string[],
  now: Date,
  reassignedIds = new Set<string>(),
): Promise<void> {
  const signIns = await tx
    .selectFrom('sessions')
    .select(['id', 'identifier', 'resident_ids', 'shared', 'created_at'])
    .where(
      sql<boolean>`id in (
        select id from unnest(${ids}::uuid[]) as changed join sessions on resident_ids @> array[changed]
        union select id from sessions
        where identifier in (select unnest(array[email, phone]) from residents where id = any(${ids}::uuid[]))
      )`,
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (signIns.length === 0) return;

  const changed = await recordsWithIds(tx, ids);
  const belongedTo = await recordsWithIds(
    tx,
    signIns.flatMap(({ resident_ids }) => resident_ids),
  );
  const recordById = new Map(belongedTo.map((record) => [record.id, record]));
  const current = changed.filter((record) => record.current);
  const [byEmail, byPhone] = [
    Map.groupBy(current, ({ email }) => email),
    Map.groupBy(current, ({ phone }) => phone),
  ];

  const updates = signIns.flatMap((signIn) => {
    const had = signIn.resident_ids.flatMap((id) => recordById.get(id) ?? []);
    const holders = byEmail.get(signIn.identifier) ?? byPhone.get(signIn.identifier) ?? [];
    const stillWaiting = now.getTime() - Date.parse(signIn.created_at) <= waitForRecordMs;
    if (had.length === 0 && stillWaiting && holders.length === 0) return [];
    const records =
      had.length === 0 && stillWaiting
        ? holders
        : recordsAfter(signIn.identifier, had, holders, reassignedIds);
    const shared = signIn.shared || peopleIn(records).size > 1;
    return { id: signIn.id, shared, resident_ids: [...new Set(records.map(({ id }) => id))] };
  });

  const wanted = sql`jsonb_to_recordset(${jsonb(updates)}) as wanted (id uuid, shared boolean, resident_ids uuid[])`;
  await sql`
    delete from sessions using ${wanted}
    where sessions.id = wanted.id and wanted.resident_ids = '{}'`.execute(tx);
  await sql`
    update sessions set (resident_ids, shared) = (wanted.resident_ids, wanted.shared) from ${wanted}
    where sessions.id = wanted.id and sessions.resident_ids <> wanted.resident_ids`.execute(tx);
  await tellSignIns(tx, signIns);
}
