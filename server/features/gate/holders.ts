// Each unit knows a person by an id of its own. This finds the ids that are one person at the gate.
import { isPlaceholderDocument } from '@concierge/rules';
import { sql } from 'kysely';
import type { Tx } from '../../database/tables.ts';
import { keepsDocument } from '../visitors/atGate.ts';

/** A person with one of their documents: the present one, or one that was corrected. */
export interface Holder {
  person_id: string;
  unit_id: string;
  document: string;
  identity: string;
  name: string;
  corrected_at: string | null;
  is_registered: boolean;
}

/** Everyone in the condominium whom documents link to one of these people. Placeholders link nobody. */
export async function findHolders(tx: Tx, condominiumId: string, personIds: Set<string>): Promise<Holder[]> {
  if (personIds.size === 0) return [];
  const { rows: given } = await sql<{ document: string }>`
    select distinct document from unnest(${[...personIds]}::uuid[]) as person_id, lateral (
      select document from people where id = person_id
      union all select document from people where corrected_to = person_id offset 0
    ) as own`.execute(tx);
  const documents = given.map(({ document }) => document).filter((text) => !isPlaceholderDocument(text));
  const { rows } = await sql<Holder>`
    select coalesce(corrected_to, id) as person_id, unit_id, document, identity, name, corrected_at,
      exists (select from visitors where person_id = holder.id offset 0) as is_registered
    from unnest(${documents}::text[]) as given,
      lateral (select * from people where document = given offset 0) as holder
    where (select condominium_id from units where id = unit_id) = ${condominiumId}`.execute(tx);
  const found = new Set(rows.map(({ person_id }) => person_id));
  return found.isSubsetOf(personIds) ? rows : findHolders(tx, condominiumId, found);
}

/** Those with one document are one person, however each unit names her, unless a unit registered several people with it. */
function splitByName(holders: Holder[]) {
  const registered = holders.filter(({ is_registered }) => is_registered);
  if (new Set(registered.map(({ unit_id }) => unit_id)).size === registered.length)
    return [holders.filter((holder) => keepsDocument(holder, registered))];
  return [...Map.groupBy(holders, ({ identity }) => identity).values()];
}

/** Gives the ids of each person among the holders. */
export function idsByPerson(holders: Holder[]): string[][] {
  const idsOf = new Map<string, string[]>();
  for (const linked of [...Map.groupBy(holders, ({ document }) => document).values()].flatMap(splitByName)) {
    const ids = [...new Set(linked.flatMap(({ person_id }) => idsOf.get(person_id) ?? person_id))];
    for (const id of ids) idsOf.set(id, ids);
  }
  return [...new Set(idsOf.values())];
}
