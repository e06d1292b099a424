// Keeps `visits` and `lone_exits` equal to what `pairReads` makes of each person's whole history. A new or voided
// passage can change only the visits near it, so only that stretch of time is paired again.
import { dayMs, secondGateMs } from '@concierge/rules';
import { type Selectable, sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Db, Tables, Tx } from '../../database/tables.ts';
import { lockUnits } from '../buildings/locks.ts';
import { pairReads } from './pairing.ts';

type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** A passage that was stored or voided. */
export interface Change {
  person_id: string;
  at: string;
}

/** The time from one changed passage of a person to another. */
interface Span {
  person_id: string;
  first: string;
  last: string;
}

type Passage = Pick<Row<'access_logs'>, 'id' | 'unit_id' | 'person_name' | 'direction' | 'gate' | 'method'> &
  Change & {
    visitor_id: string;
    unsure: boolean;
    stretch: number;
    /** An entry comes right after the stretch that this passage is in. */
    followed: boolean;
  };

const secondGate = sql`${sql.lit(`${secondGateMs} milliseconds`)}::interval`;

/** Keeps the `access_logs` that pairing takes: those of the unit, and entries that may have been. */
const isPaired = sql`voided_at is null and (standing = 'sure' or (standing = 'unsure' and direction = 'in'))`;

/** Pairing cannot start at an instant at which an earlier visit ended, since it would not know of that visit. */
const endsNoVisit = (time: string) => sql`${sql.ref(time)} is distinct from (
  select left_at from visits where person_id = span.person_id and arrived_at < ${sql.ref(time)}
  order by arrived_at desc limit 1
)`;

/** How many possible starts of a stretch to try. Finding none is safe: it then starts earlier. */
const lookBack = sql.lit(4);

/**
 * A stretch starts at the last visit, lone exit or unsure entry before the change, since earlier reads cannot affect
 * what follows those. It skips a visit that the change may turn into a stray read.
 */
const stretchStart = sql`coalesce(greatest(
  (select arrived_at from (
     select * from visits where person_id = span.person_id and arrived_at < span.first
     order by arrived_at desc limit ${lookBack}
   ) as visit
   where not after_exit or (left_at < span.first and ${endsNoVisit('visit.arrived_at')})
   order by arrived_at desc limit 1),
  (select at from lone_exits where person_id = span.person_id and at < span.first order by at desc limit 1),
  (select at from (
     select * from access_logs where person_id = span.person_id and standing = 'unsure' and at < span.first
     order by at desc limit ${lookBack}
   ) as entry
   where ${isPaired} and ${endsNoVisit('entry.at')}
   order by at desc limit 1)
), '-infinity')`;

/** How far to look for the end of a stretch. Finding none is safe: it then runs to the person's last passage. */
const lookAheadPassages = 50;

/** A stretch ends at the next entry with no other read in the ten minutes before it, which always begins a visit. */
const stretchEnd = sql`coalesce((
  select at from (
    select id, at, direction from access_logs
    where person_id = span.person_id and ${isPaired} and at > span.last + ${secondGate}
    order by at limit ${sql.lit(lookAheadPassages)}
  ) as entry
  where direction = 'in' and not exists (
    select from access_logs
    where person_id = span.person_id and ${isPaired} and at between entry.at - ${secondGate} and entry.at
      and id <> entry.id
    offset 0
  )
  order by at limit 1
), 'infinity')`;

/** Deletes what was derived in the stretches of history that the spans can affect, and gives their passages. */
async function clearStretches(tx: Tx, spans: Span[]): Promise<Passage[]> {
  // `offset 0` keeps each lookup an index probe, also where the planner has no statistics.
  const clear = (table: string, time: string) => sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select derived.ctid from stretches, lateral (
        select ctid from ${sql.table(table)}
        where person_id = stretches.person_id and ${sql.ref(time)} >= since and ${sql.ref(time)} < until offset 0
      ) as derived
    ))`;
  const { rows } = await sql<Passage>`
    with stretches as (
      select row_number() over () as stretch, person_id, lower(times) as since, upper(times) as until
      from (
        select span.person_id, unnest(range_agg(tstzrange(${stretchStart}, ${stretchEnd}))) as times
        from jsonb_to_recordset(${jsonb(spans)}) as span (person_id uuid, first timestamptz, last timestamptz)
        group by span.person_id
      ) as merged
    ), old_visits as (${clear('visits', 'arrived_at')}), old_lone_exits as (${clear('lone_exits', 'at')})
    select passage.*, stretch, isfinite(until) as followed
    from stretches, lateral (
      select id, unit_id, visitor_id, person_id, person_name, at, direction, gate, method, standing = 'unsure' as unsure
      from access_logs
      where person_id = stretches.person_id and ${isPaired} and at >= since and at < until offset 0
    ) as passage
    order by stretch, at, id`.execute(tx);
  return rows;
}

function deriveRows(passages: Passage[]) {
  const { stays, loneExits } = pairReads(passages);
  const lastUnsureAt = passages.findLast(({ unsure }) => unsure)?.at ?? '';
  const visits = stays.map(({ entry, exit, afterExit }, index): Row<'visits'> => ({
    id: entry.id,
    unit_id: entry.unit_id,
    visitor_id: entry.visitor_id,
    person_id: entry.person_id,
    visitor_name: entry.person_name,
    arrived_at: entry.at,
    left_at: exit?.at ?? null,
    followed: entry.followed || index < stays.length - 1 || entry.at < lastUnsureAt,
    after_exit: afterExit,
    arrival_gate: entry.gate,
    arrival_method: entry.method,
    departure_gate: exit?.gate ?? null,
    departure_method: exit?.method ?? null,
  }));
  return { visits, loneExits };
}

async function insertAll(tx: Tx, table: keyof Tables, rows: object[]) {
  const into = sql.table(table);
  if (rows.length > 0)
    await sql`insert into ${into} select * from jsonb_populate_recordset(null::${into}, ${jsonb(rows)})`.execute(
      tx,
    );
}

async function deriveSpans(tx: Tx, spans: Span[]) {
  if (spans.length === 0) return;
  const stretches = Map.groupBy(await clearStretches(tx, spans), ({ stretch }) => stretch);
  const derived = [...stretches.values()].map(deriveRows);
  const [visits, loneExits] = [
    derived.flatMap((rows) => rows.visits),
    derived.flatMap((rows) => rows.loneExits),
  ];
  await insertAll(tx, 'visits', visits);
  await insertAll(tx, 'lone_exits', loneExits);
}

/** Joins changes that are at most a day apart. */
export function toSpans(changes: Change[]) {
  const spans: Pick<Span, 'first' | 'last'>[] = [];
  for (const at of changes.map((change) => change.at).sort()) {
    const span = spans.at(-1);
    if (span && Date.parse(at) - Date.parse(span.last) <= dayMs) span.last = at;
    else spans.push({ first: at, last: at });
  }
  return spans;
}

/**
 * Derives visits again around changes. Only the stretch next to each can differ, so the work does not grow with history.
 * Call it holding `lockUnits`, so that it sees every earlier change.
 */
export const deriveAround = (tx: Tx, changes: Change[]): Promise<void> =>
  deriveSpans(
    tx,
    [...Map.groupBy(changes, ({ person_id }) => person_id)].flatMap(([person_id, own]) =>
      toSpans(own).map((times) => ({ person_id, ...times })),
    ),
  );

/** The same for the whole history of these people. */
export const deriveHistories = (tx: Tx, personIds: string[]): Promise<void> =>
  deriveSpans(
    tx,
    personIds.map((person_id) => ({ person_id, first: '-infinity', last: 'infinity' })),
  );

const peoplePerCommit = 50;

/**
 * Derives the whole history of the people whom a migration listed in `people_to_pair`. It runs after all migrations
 * and before the server listens, so it always meets today's schema. A start that is cut short carries on at the next.
 */
export async function deriveAfterUpgrade(db: Db, onProgress?: (line: string) => void): Promise<void> {
  const deriveSome = async (tx: Tx) => {
    const { rows: people } = await sql<{ person_id: string; unit_id: string }>`
      delete from people_to_pair where person_id = any(array(
        select person_id from people_to_pair order by person_id limit ${sql.lit(peoplePerCommit)} for update
      )) returning person_id, (select unit_id from people where id = person_id)`.execute(tx);
    if (people.length === 0) return 0;
    await lockUnits(
      tx,
      people.map(({ unit_id }) => unit_id),
    );
    await deriveHistories(
      tx,
      people.map(({ person_id }) => person_id),
    );
    return people.length;
  };
  const { length: total } = await db.selectFrom('people_to_pair').select('person_id').execute();
  const tenthsOf = (count: number) => Math.floor((count * 10) / total);
  let done = 0;
  for (let count; (count = await db.transaction().execute(deriveSome)); done += count)
    if (tenthsOf(done + count) > tenthsOf(done))
      onProgress?.(`Pairing visits again: ${tenthsOf(done + count) * 10}%.`);
  if (done > 0) await sql`analyze access_logs, visits, lone_exits`.execute(db);
}
