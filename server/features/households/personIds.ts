import type { Named } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { lockPersonIds } from '../buildings/locks.ts';
import { providedName } from './records.ts';
import { choosePersonIds, personKey } from './samePerson.ts';

/** Looks in every condominium for the people that these records belong to. */
export async function findPersonIds(tx: Tx, saved: Parameters<typeof choosePersonIds>[0]) {
  if (saved.length === 0) return new Map<string, string>();
  await lockPersonIds(tx);
  const documents = saved.map(({ after }) => after.document);
  const personIds = saved.flatMap(({ before }) => before?.person_id ?? []);
  const found = await tx
    .selectFrom('residents')
    .select(['id', 'person_id', 'document', 'email', 'phone', providedName.as('name')])
    .where(sql<boolean>`(document = any(${documents}::text[]) or person_id = any(${personIds}::uuid[]))`)
    .orderBy('created_at')
    .execute();
  const savedIds = new Set(saved.map(({ after }) => after.id));
  return choosePersonIds(
    saved,
    found.filter(({ id }) => !savedIds.has(id)),
  );
}

/**
 * Takes what is personal off records that were given to someone else. Occurrences and photos are only marked with their
 * `former_holder`, so that they come back if it was a mistake.
 */
export async function changeHolders(tx: Tx, records: { id: string; before: Named; after: Named }[]) {
  if (records.length === 0) return;
  const changes = records.map(({ id, before, after }) => ({
    id,
    former: personKey(before),
    next: personKey(after),
  }));
  for (const table of ['occurrences', 'photos'])
    await sql`
      update ${sql.table(table)} set former_holder = nullif(coalesce(former_holder, change.former), change.next)
      from jsonb_to_recordset(${jsonb(changes)}) as change (id uuid, former text, next text)
      where resident_id = change.id`.execute(tx);
  await sql`
    update residents set photo_url = null, push_token = null, alert_prefs = default
    where id = any(${records.map(({ id }) => id)}::uuid[])`.execute(tx);
}
