// How one stored visit reads in a report: its state, its minutes, and the part of it that the range holds.
import { believableStayMs, type Day, longestStayMs, minuteMs, type VisitState } from '@concierge/rules';
import { type InferResult, type RawBuilder, sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { withinRange } from '../../lists/dateRange.ts';
import { historyStart } from '../households/access.ts';
import type { Filter } from './filter.ts';

/** Minutes since 1970, with the seconds dropped as the screen drops them. */
const minuteOf = (column: string) => sql`floor(date_part('epoch', ${sql.ref(column)}) / 60)::int`;
const [arrivalMinute, exitMinute] = [minuteOf('arrived_at'), minuteOf('left_at')];

const minutes = sql<number | null>`(${exitMinute} - ${arrivalMinute})`;

function minutesInRange({ start, end }: Filter) {
  const [first, last] = [start, end].map((edge) => Math.floor(edge.getTime() / minuteMs));
  return sql<number | null>`case when left_at is not null
    then least(${exitMinute}, ${last}) - greatest(${arrivalMinute}, ${first}) end`;
}

const isLongStay = sql<boolean>`(${minutes} > ${sql.lit(believableStayMs / minuteMs)}) is true`;

const insideSince = ({ now }: Filter) => new Date(now.getTime() - believableStayMs);

const isInside = (filter: Filter) =>
  sql<boolean>`left_at is null and not followed and arrived_at > ${insideSince(filter)}`;

const stateOf = (filter: Filter) =>
  sql<VisitState>`case when left_at is not null then 'left' when ${isInside(filter)} then 'inside' else 'no_exit' end`;

const visitsOfFilter = (db: Db, { resident, people }: Filter) =>
  db.selectFrom('visits').where('unit_id', '=', resident.unit_id).where(people);

/** The visits that touch the range: one scan of the unit's index, from the longest possible stay before it. */
function matchingVisits(db: Db, filter: Filter, cursor?: string) {
  const { resident, start, end, now } = filter;
  const earliest = new Date(Math.max(historyStart(resident).getTime(), start.getTime() - longestStayMs));
  return visitsOfFilter(db, filter)
    .where(withinRange('arrived_at', { start: earliest, end }, cursor))
    .where(
      sql<boolean>`(arrived_at >= ${start} or left_at > ${start} or (${now >= start} and ${isInside(filter)}))`,
    );
}

/** Who is inside at this moment, whatever the range. A person has one such visit at most. */
export const visitsInsideNow = (db: Db, filter: Filter) =>
  visitsOfFilter(db, filter)
    .select(['visitor_id', 'person_id', 'visitor_name as name', 'arrived_at'])
    .where(isInside(filter))
    .where('arrived_at', '>=', historyStart(filter.resident).toISOString());

export const loneExitsInRange = (db: Db, filter: Filter) =>
  db
    .selectFrom('lone_exits')
    .select(['person_id', 'at'])
    .where('unit_id', '=', filter.resident.unit_id)
    .where(filter.people)
    .where(withinRange('at', filter));

export const localDay = (instant: RawBuilder<unknown>, { resident }: Filter) =>
  sql<Day>`(${instant} at time zone ${resident.time_zone})::date`;

const countedDay = (filter: Filter) =>
  sql<Day>`greatest(${localDay(sql`arrived_at`, filter)}, ${filter.from}::date)`;

/** The last instant that a visit touches. An exit at exactly midnight does not reach into the new day. */
const lastMoment = (filter: Filter) => sql<string>`greatest(arrived_at,
  case when ${isInside(filter)} then ${filter.now} else left_at - interval '1 millisecond' end)`;

const figuresOf = (filter: Filter) => [
  stateOf(filter).as('state'),
  minutes.as('minutes'),
  minutesInRange(filter).as('minutes_in_range'),
  sql<boolean>`arrived_at < ${filter.start}`.as('began_before_range'),
  isLongStay.as('over_24_hours'),
];

const selectVisits = (db: Db, filter: Filter, cursor?: string) =>
  matchingVisits(db, filter, cursor)
    .select(['person_id', 'visitor_name', 'arrived_at', 'left_at'])
    .select(['arrival_gate', 'arrival_method', 'departure_gate', 'departure_method'])
    .select(figuresOf(filter));

/** For the app's list, with where each falls in the calendar. */
export const selectListedVisits = (db: Db, filter: Filter, cursor?: string) =>
  selectVisits(db, filter, cursor).select([
    'id',
    'visitor_id',
    countedDay(filter).as('day'),
    sql<number>`${localDay(lastMoment(filter), filter)} - ${localDay(sql`arrived_at`, filter)}`.as('nights'),
  ]);

export const selectExportedVisits = (db: Db, filter: Filter) =>
  selectVisits(db, filter).orderBy('arrived_at', 'desc').orderBy('id', 'desc');

export type ExportedVisit = InferResult<ReturnType<typeof selectExportedVisits>>[number];

/** The matching visits, with what totals need of each. */
export const countedVisits = (db: Db, filter: Filter) =>
  matchingVisits(db, filter)
    .select(['person_id', 'arrived_at', 'left_at'])
    .select([countedDay(filter).as('day'), lastMoment(filter).as('last_moment')])
    .select(figuresOf(filter));

const countOf = (condition: string) => `count(*) filter (where ${condition})`;

/** The totals that the summary and each person's row share, as aggregates over `countedVisits`. */
export const visitTotals = {
  visits: 'count(*)',
  minutes: 'sum(minutes_in_range) filter (where not over_24_hours)',
  long_stay_minutes: 'sum(minutes_in_range) filter (where over_24_hours)',
  long_stays: countOf('over_24_hours'),
  still_inside: countOf(`state = 'inside'`),
  no_exit: countOf(`state = 'no_exit'`),
  cut_visits: countOf('minutes_in_range < minutes'),
  began_earlier: countOf('began_before_range'),
};

export const selectVisitTotals = sql.raw(
  Object.entries(visitTotals)
    .map(([name, aggregate]) => `coalesce(${aggregate}, 0) as ${name}`)
    .join(', '),
);
