import { identityOf, type Named, searchKey } from '@concierge/rules';
import { type Expression, sql } from 'kysely';
import type { Tx } from '../../database/tables.ts';

/** Orders `visitors`. One that was loaded after it had expired counts as made back then. */
const latestFirst = sql`least(created_at, valid_until) desc, serial desc`;

/** The id by which reports name a person: their latest registration, or their own id when they have none left. */
export const visitorIdOf = (personId: Expression<unknown>) =>
  sql<string>`coalesce(
    (select id from visitors as own where own.person_id = ${personId} order by ${latestFirst} limit 1),
    ${personId}
  )`;

/** The person behind any of their registrations, or behind an id from `visitorIdOf`. */
export const personIdOf = (visitorId: string) =>
  sql<string>`coalesce(
    (select person_id from visitors as own where own.id = ${visitorId}),
    (select corrected_to from people as own where own.id = ${visitorId}),
    ${visitorId}::uuid
  )`;

/** The value of `people.all_names` with these names too, given one a line. */
export const withNames = (keys: string) =>
  sql<string>`(
    select string_agg(distinct line, chr(10)) from string_to_table(people.all_names || chr(10) || ${keys}, chr(10)) as line
  )`;

/** Gives the id of the person that a registration is for, who is added when new. */
export async function recordPerson(tx: Tx, unitId: string, { name, document }: Named): Promise<string> {
  const [identity, key] = [identityOf({ name, document }), searchKey(name)];
  const { id } = await tx
    .insertInto('people')
    .values({ unit_id: unitId, document, identity, name, name_key: key, all_names: key })
    .onConflict((conflict) =>
      conflict.columns(['document', 'unit_id', 'identity']).doUpdateSet({
        all_names: withNames(key),
        corrected_to: null,
        corrected_at: null,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Gives a person the name on their latest registration. */
export async function refreshName(tx: Tx, personId: string): Promise<void> {
  const { name } = await tx
    .selectFrom('visitors')
    .select('name')
    .where('person_id', '=', personId)
    .orderBy(latestFirst)
    .limit(1)
    .executeTakeFirstOrThrow();
  await tx
    .updateTable('people')
    .set({ name, name_key: searchKey(name) })
    .where('id', '=', personId)
    .execute();
}
