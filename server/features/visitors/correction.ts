// A correction gives a person another document. Their registrations and history move to the person with that document.
import { isSamePerson, mayBeOneName, type Named, searchKey } from '@concierge/rules';
import { sql } from 'kysely';
import type { Tx } from '../../database/tables.ts';
import { tellStaff, tellUnits } from '../../realtime/events.ts';
import { deriveHistories } from '../gate/deriveVisits.ts';
import { personIdOf, refreshName, withNames } from './personRecords.ts';

interface Correction extends Named {
  /** The person with the new document, who may already have a history. */
  to: string;
}

const namesOf = (visitors: { name: string }[]) => visitors.map(({ name }) => searchKey(name)).join('\n');

/**
 * A registration under a name that cannot be theirs stays behind with its passages: Maria Lima may have been given Maria
 * Souza's document by mistake. Call it holding `lockUnit`.
 */
export async function correctDocument(
  tx: Tx,
  visitorId: string,
  { to, name, document }: Correction,
  now: Date,
): Promise<void> {
  const {
    id: from,
    unit_id,
    all_names,
  } = await tx
    .selectFrom('people')
    .selectAll()
    .where('id', '=', personIdOf(visitorId))
    .executeTakeFirstOrThrow();
  const registrations = await tx
    .selectFrom('visitors')
    .select(['id', 'name'])
    .where('person_id', '=', from)
    .execute();
  const { own = [], others = [] } = Object.groupBy(registrations, (visitor) =>
    mayBeOneName(visitor.name, name) && isSamePerson({ ...visitor, document }, { name, document })
      ? 'own'
      : 'others',
  );
  const follows = (column: string) =>
    sql<boolean>`person_id = ${from} and ${sql.ref(column)} <> all(${others.map(({ id }) => id)}::uuid[])`;
  await tx.updateTable('visitors').set({ person_id: to, document }).where(follows('id')).execute();
  for (const table of ['earlier_registrations', 'access_logs'] as const)
    await tx.updateTable(table).set({ person_id: to }).where(follows('visitor_id')).execute();
  await deriveHistories(tx, [from, to]);

  const people = tx.updateTable('people');
  const ownNames = withNames(others.length > 0 ? namesOf(own) : all_names);
  await people.set('all_names', ownNames).where('id', '=', to).execute();
  if (others.length > 0) {
    await people.set('all_names', namesOf(others)).where('id', '=', from).execute();
    await refreshName(tx, from);
  } else
    await people
      .set({ corrected_to: to, corrected_at: sql`coalesce(corrected_at, ${now})` })
      .where('unit_id', '=', unit_id)
      .where(sql<boolean>`${from}::uuid in (id, corrected_to)`)
      .execute();

  await tellStaff(tx, 'visitors', ...own);
  await tellUnits(tx, ['passages'], [unit_id]);
}
