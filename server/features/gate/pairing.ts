import { dayMs, longestStayMs, secondGateMs } from '@concierge/rules';
import { type Selectable, sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Db, Tables } from '../../database/tables.ts';

type Visit = Selectable<Tables['visits']>;

interface Moment {
  visitor_id: string;
  at: string;
}

type Event = Moment &
  Pick<Selectable<Tables['access_logs']>, 'id' | 'unit_id' | 'direction' | 'gate' | 'method'> & {
    /** The visitor has a visit after the stretch that this event is in. */
    followed: boolean;
  };

/** How far to look for the end of a stretch. Finding none is safe: it then runs to the visitor's last event. */
const lookAheadEvents = 50;

/** The visits in events that are sorted by visitor, then time, with entries first on a tie. */
function pair(events: Event[]): Visit[] {
  const visits: Visit[] = [];
  for (const { id, unit_id, visitor_id, at, direction, gate, method, followed } of events) {
    const last = visits.at(-1);
    const latest = last?.visitor_id === visitor_id ? last : undefined;
    const open = latest?.left_at === null ? latest : undefined;
    const openFor = open ? Date.parse(at) - Date.parse(open.arrived_at) : Infinity;
    if (direction === 'out') {
      if (open && openFor <= longestStayMs)
        Object.assign(open, { left_at: at, departure_gate: gate, departure_method: method });
    } else if (openFor > secondGateMs) {
      if (latest) latest.followed = true;
      const arrival = { arrived_at: at, arrival_gate: gate, arrival_method: method };
      const departure = { left_at: null, departure_gate: null, departure_method: null };
      visits.push({ id, unit_id, visitor_id, followed, ...arrival, ...departure });
    }
  }
  return visits;
}

/** Groups sorted moments that are close together, so that each group is looked up once. */
function toRuns(moments: Moment[]) {
  const runs: { visitor_id: string; first: string; last: string }[] = [];
  for (const { visitor_id, at } of moments) {
    const run = runs.at(-1);
    if (run?.visitor_id === visitor_id && Date.parse(at) - Date.parse(run.last) <= dayMs) run.last = at;
    else runs.push({ visitor_id, first: at, last: at });
  }
  return runs;
}

/**
 * Derives visits again around newly stored events, given sorted by visitor and time. The work does not grow with
 * history, because only one stretch can change. It begins with the last visit before the new events, whose start they
 * cannot affect. It ends at the first later entry with no other in the ten minutes before it, which begins a visit
 * whatever came earlier.
 */
export async function pairAround(tx: Db, added: Moment[]): Promise<void> {
  if (added.length === 0) return;
  // `offset 0` keeps each lookup an index probe, also where the planner has no statistics.
  const { rows } = await sql<Event>`
    with stretches as (
      select visitor_id, lower(span) as since, upper(span) as until
      from (
        select run.visitor_id, unnest(range_agg(tstzrange(
          coalesce(
            (select arrived_at from visits where visitor_id = run.visitor_id and arrived_at < run.first
             order by arrived_at desc limit 1),
            run.first
          ),
          coalesce(
            (select at from (
               select at, direction from access_logs where visitor_id = run.visitor_id and at > run.last
               order by at limit ${sql.lit(lookAheadEvents)}
             ) as entry where direction = 'in' and not exists (
               select from access_logs where visitor_id = run.visitor_id and direction = 'in'
                 and at < entry.at and at >= entry.at - ${sql.lit(`${secondGateMs} milliseconds`)}::interval
               offset 0
             ) order by at limit 1),
            'infinity'
          )
        ))) as span
        from jsonb_to_recordset(${jsonb(toRuns(added))}) as run (visitor_id uuid, first timestamptz, last timestamptz)
        group by run.visitor_id
      ) as merged
    ), outdated as (
      delete from visits where ctid = any(array(
        select visit.ctid from stretches, lateral (
          select ctid from visits
          where visitor_id = stretches.visitor_id and arrived_at >= since and arrived_at < until offset 0
        ) as visit
      ))
    )
    select event.*, isfinite(until) as followed
    from stretches, lateral (
      select id, unit_id, visitor_id, at, direction, gate, method from access_logs
      where visitor_id = stretches.visitor_id and at >= since and at < until offset 0
    ) as event
    order by event.visitor_id, at, direction = 'out', id
  `.execute(tx);

  await sql`insert into visits select * from jsonb_populate_recordset(null::visits, ${jsonb(pair(rows))})`.execute(
    tx,
  );
}
