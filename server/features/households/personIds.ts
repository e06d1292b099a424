import { sql } from 'kysely';
import type { Tx } from '../../database/tables.ts';
import { lockPersonIds } from '../buildings/locks.ts';
import { providedName } from './records.ts';
import { choosePersonIds } from './samePerson.ts';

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
