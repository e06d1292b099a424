// Keeps `access_logs.standing` equal to what `standingsOf` makes of a person's reads in all units. A late or voided
// read changes only those next to it, so only they are judged again.
import { isPlaceholderDocument } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { type Change, toSpans } from './deriveVisits.ts';
import { type Standing, standingsOf, type UnitsRead } from './standings.ts';

interface Holder {
  id: string;
  unit_id: string;
  document: string;
}

/** Everyone in the condominium who has the document of one of these people. Placeholders join nobody. */
export async function findHolders(tx: Tx, condominiumId: string, personIds: string[]): Promise<Holder[]> {
  if (personIds.length === 0) return [];
  const { rows: given } = await sql<{ document: string }>`
    select distinct (select document from people where id = person_id)
    from unnest(${personIds}::uuid[]) as person_id`.execute(tx);
  const documents = given.map(({ document }) => document).filter((text) => !isPlaceholderDocument(text));
  const { rows } = await sql<Holder>`
    select holder.* from unnest(${documents}::text[]) as given,
      lateral (select id, unit_id, document from people where document = given offset 0) as holder
    where (select condominium_id from units where id = unit_id) = ${condominiumId}`.execute(tx);
  return rows;
}

/** How many instants on each side of a change are judged again. Three times as many reads are loaded, as context. */
const reach = 20;

interface NearbyPassage extends UnitsRead {
  id: string;
  unit_id: string;
  standing: Standing;
  span: number;
}

interface SharedSpan {
  people: string[];
  first: string;
  last: string;
}

async function readAround(tx: Tx, spans: SharedSpan[]) {
  const passages = sql`
    select id, unit_id, person_id, at, direction, standing, standing_by_dates from access_logs
    where person_id = person and voided_at is null`;
  const numbered = spans.map((times, span) => ({ ...times, span }));
  const { rows } = await sql<NearbyPassage>`
    select span, passage.*
    from jsonb_to_recordset(${jsonb(numbered)}) as given (span int, people uuid[], first timestamptz, last timestamptz),
      unnest(people) as person, lateral (
        (${passages} and at < first order by at desc limit ${sql.lit(3 * reach)})
        union all (${passages} and at between first and last offset 0)
        union all (${passages} and at > last order by at limit ${sql.lit(3 * reach)})
      ) as passage
    order by span, at`.execute(tx);
  return Map.groupBy(rows, ({ span }) => span);
}

function judgeAgain({ first, last }: SharedSpan, passages: NearbyPassage[] = []) {
  const instants = [...new Set(passages.map(({ at }) => at))];
  const [since = first] = instants.filter((at) => at < first).slice(-reach);
  const later = instants.filter((at) => at > last).slice(0, reach);
  const until = later.at(-1) ?? last;
  return standingsOf(passages)
    .filter(([copy, standing]) => copy.standing !== standing && since <= copy.at && copy.at <= until)
    .map(([{ id, unit_id, person_id, at }, standing]) => ({ id, unit_id, person_id, at, standing }));
}

/**
 * Judges the shared reads around passages that were stored or voided, and gives the copies whose standing changed. Call
 * it holding `lockUnits` for the units of `findHolders`.
 */
export async function settleSharedReads(
  tx: Tx,
  holders: Holder[],
  changes: (Change & { shared_read_id: string | null })[],
) {
  const changesOf = Map.groupBy(changes, ({ person_id }) => person_id);
  const spans = [...Map.groupBy(holders, ({ document }) => document).values()].flatMap((sharing) => {
    const people = sharing.map(({ id }) => id);
    const own = people.flatMap((id) => changesOf.get(id) ?? []);
    const isShared = people.length > 1 || own.some(({ shared_read_id }) => shared_read_id);
    return isShared ? toSpans(own).map((times) => ({ people, ...times })) : [];
  });
  if (spans.length === 0) return [];
  const nearby = await readAround(tx, spans);
  const changed = spans.flatMap((span, index) => judgeAgain(span, nearby.get(index)));
  for (const [standing, copies] of Map.groupBy(changed, (copy) => copy.standing)) {
    const ids = copies.map(({ id }) => id);
    await sql`update access_logs set standing = ${standing} where id = any(${ids}::uuid[])`.execute(tx);
  }
  return changed;
}
