import { believableStayMs, type Day, longestStayMs, type VisitState } from '@concierge/rules';
import { type InferResult, type RawBuilder, sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { withinRange } from '../../http/dateRange.ts';
import { firstDay, historyStart } from '../households/access.ts';
import type { Filter } from './filter.ts';
import type { Summary } from './shapes.ts';

const minutes = sql<number | null>`floor(date_part('epoch', left_at - arrived_at) / 60)::int`;

const isLongStay = sql<boolean>`(left_at - arrived_at > ${sql.lit(`${believableStayMs} milliseconds`)}::interval) is true`;

const isInside = ({ now }: Filter) =>
  sql`left_at is null and not followed and arrived_at > ${new Date(now.getTime() - believableStayMs)}`;

const stateOf = (filter: Filter) =>
  sql<VisitState>`case when left_at is not null then 'left' when ${isInside(filter)} then 'inside' else 'no_exit' end`;

/** The visits that touch the range: one scan of the unit's index, from the longest possible stay before it. */
export function matchingVisits(db: Db, filter: Filter, cursor?: string) {
  const { resident, start, end, now } = filter;
  const movedIn = historyStart(resident);
  const earliest = new Date(Math.max(movedIn.getTime(), start.getTime() - longestStayMs));
  return db
    .selectFrom('visits')
    .innerJoin('visitors', 'visitors.id', 'visits.visitor_id')
    .where('visits.unit_id', '=', resident.unit_id)
    .where(withinRange('arrived_at', { start: earliest, end }, cursor))
    .where(
      sql<boolean>`(arrived_at >= ${start} or left_at > ${start} or (${now >= start} and ${isInside(filter)}))`,
    )
    .where(filter.people);
}

const localDay = (instant: RawBuilder<unknown>, { resident }: Filter) =>
  sql`(${instant} at time zone ${resident.time_zone})::date`;

const countedDay = (filter: Filter) =>
  sql<Day>`greatest(${localDay(sql`arrived_at`, filter)}, ${filter.from}::date)`;

/** An exit at exactly midnight does not reach into the new day. */
function nights(filter: Filter) {
  const lastMoment = sql`case when ${isInside(filter)} then ${filter.now} else left_at - interval '1 millisecond' end`;
  return sql<number>`greatest(0, ${localDay(lastMoment, filter)} - ${localDay(sql`arrived_at`, filter)})`;
}

const selectVisits = (db: Db, filter: Filter, cursor?: string) =>
  matchingVisits(db, filter, cursor)
    .select(['person_name as visitor_name', 'arrived_at', 'left_at'])
    .select(['arrival_gate', 'arrival_method', 'departure_gate', 'departure_method'])
    .select([
      stateOf(filter).as('state'),
      minutes.as('minutes'),
      sql<boolean>`arrived_at < ${filter.start}`.as('began_before_range'),
      isLongStay.as('over_24_hours'),
    ]);

/** For the app's list, with where each falls in the calendar. */
export const selectListedVisits = (db: Db, filter: Filter, cursor?: string) =>
  selectVisits(db, filter, cursor).select([
    'visits.id',
    'visitor_id',
    countedDay(filter).as('day'),
    nights(filter).as('nights'),
  ]);

export const selectExportedVisits = (db: Db, filter: Filter) =>
  selectVisits(db, filter).select('person_id').orderBy('arrived_at', 'desc').orderBy('visits.id', 'desc');

export type ExportedVisit = InferResult<ReturnType<typeof selectExportedVisits>>[number];

/** The matching visits, with what totals need of each. */
export const countedVisits = (db: Db, filter: Filter) =>
  matchingVisits(db, filter).select([
    'person_id',
    'arrived_at',
    stateOf(filter).as('state'),
    minutes.as('minutes'),
    countedDay(filter).as('day'),
  ]);

export const stateCounts = sql`count(*) filter (where state = 'inside') as inside_now,
  count(*) filter (where state = 'no_exit') as no_exit`;

export async function summarize(db: Db, filter: Filter): Promise<Summary> {
  const { from, to, resident, cutByHistory } = filter;
  const totals = sql<Omit<Summary, 'from' | 'to' | 'history_from' | 'cut_by_history'>>`(
    with counted as ${countedVisits(db, filter)}
    select count(*) as visits, count(distinct person_id) as visitors, ${stateCounts},
      floor(percentile_cont(0.5) within group (order by minutes))::int as median_minutes,
      coalesce(sum(minutes), 0) as total_minutes,
      (select coalesce(json_agg(days order by date), '[]')
       from (select day as date, count(*) as visits from counted group by day) as days) as days
    from counted
  )`;
  const row = await db.selectFrom(totals.as('totals')).selectAll().executeTakeFirstOrThrow();
  return { ...row, from, to, history_from: firstDay(resident), cut_by_history: cutByHistory };
}
