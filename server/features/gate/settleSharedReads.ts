// Keeps `access_logs.standing` equal to what `standingsOf` makes of a person's reads in all units. A late or voided
// read changes only the trips next to it, so only they are judged again.
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { type Change, toSpans } from './deriveVisits.ts';
import { type Holder, idsByPerson } from './holders.ts';
import { freshStarts } from './pairing.ts';
import { type Standing, standingsOf, type UnitsRead } from './standings.ts';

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

/** Gives each span's passages, with up to `reach` more on each side. */
async function readAround(tx: Tx, spans: SharedSpan[], reach: number) {
  const passages = (clauses: string) => sql`(
    select own.* from unnest(people) as person, lateral (
      select id, unit_id, person_id, at, direction, standing, standing_by_dates from access_logs
      where person_id = person and voided_at is null and ${sql.raw(clauses)}
    ) as own where ${sql.raw(clauses)}
  )`;
  const numbered = spans.map((times, span) => ({ ...times, span }));
  const { rows } = await sql<NearbyPassage>`
    select span, passage.*
    from jsonb_to_recordset(${jsonb(numbered)}) as given (span int, people uuid[], first timestamptz, last timestamptz),
      lateral (
        ${passages(`at < first order by at desc limit ${reach}`)}
        union all ${passages('at between first and last offset 0')}
        union all ${passages(`at > last order by at limit ${reach}`)}
      ) as passage
    order by span, at`.execute(tx);
  return Map.groupBy(rows, ({ span }) => span);
}

/** The passages from the last fresh start before the span to the first after it. Nothing, if one is out of reach. */
function tripsAround({ first, last }: SharedSpan, passages: NearbyPassage[], reach: number) {
  const [before, after] = [passages.filter(({ at }) => at < first), passages.filter(({ at }) => at > last)];
  // The limit may have left out some reads of the outermost instant.
  const startsAmong = (side: NearbyPassage[], outermost: number) =>
    freshStarts(side.filter(({ at }) => side.length < reach || at !== side.at(outermost)?.at));
  const [since, until] = [startsAmong(before, 0).at(-1), startsAmong(after, -1).at(0)];
  if ((!since && before.length === reach) || (!until && after.length === reach)) return undefined;
  return passages.filter(({ at }) => (!since || at >= since) && (!until || at < until));
}

/** Gives the passages of the trips that each span can affect, and reads further until it has them whole. */
async function readTrips(tx: Tx, spans: SharedSpan[], reach = 32): Promise<NearbyPassage[][]> {
  if (spans.length === 0) return [];
  const nearby = await readAround(tx, spans, reach);
  const trips = spans.map((span, index) => tripsAround(span, nearby.get(index) ?? [], reach));
  const unfinished = spans.filter((_, index) => !trips[index]);
  return [...trips.filter((whole) => whole !== undefined), ...(await readTrips(tx, unfinished, reach * 8))];
}

/**
 * Judges the shared reads around passages that were stored or voided, and gives the copies whose standing changed. Call
 * it holding `lockUnits` for the holders' units.
 */
export async function settleSharedReads(
  tx: Tx,
  holders: Holder[],
  changes: (Change & { shared_read_id: string | null })[],
) {
  const changesOf = Map.groupBy(changes, ({ person_id }) => person_id);
  const spans = idsByPerson(holders).flatMap((people) => {
    const own = people.flatMap((id) => changesOf.get(id) ?? []);
    const isShared = people.length > 1 || own.some(({ shared_read_id }) => shared_read_id);
    return isShared ? toSpans(own).map((times) => ({ people, ...times })) : [];
  });
  const changed = (await readTrips(tx, spans))
    .flatMap(standingsOf)
    .filter(([copy, standing]) => copy.standing !== standing)
    .map(([{ id, unit_id, person_id, at }, standing]) => ({ id, unit_id, person_id, at, standing }));
  for (const [standing, copies] of Map.groupBy(changed, (copy) => copy.standing)) {
    const ids = copies.map(({ id }) => id);
    await sql`update access_logs set standing = ${standing} where id = any(${ids}::uuid[])`.execute(tx);
  }
  return changed;
}
