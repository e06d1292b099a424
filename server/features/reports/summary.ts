import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { hasWords } from '../../lists/nameSearch.ts';
import { firstDay } from '../households/access.ts';
import { countDaysToCheck, entriesByNameAlone } from './daysToCheck.ts';
import type { Filter } from './filter.ts';
import type { Summary } from './shapes.ts';
import {
  countedVisits,
  localDay,
  loneExitsInRange,
  selectVisitTotals,
  visitsInsideNow,
  type visitTotals,
} from './visits.ts';

/** The figures that cannot be added up from a report's rows. */
export type Extras = Pick<
  Summary,
  'median_minutes' | 'lone_exits' | 'name_only' | 'days_to_check' | 'inside'
>;

type Totals = Extras &
  Pick<Summary, 'visitors' | 'days' | 'stay_days' | 'lone_exit_days'> &
  Record<keyof typeof visitTotals, number>;

/** A report on one person has none of these. */
function peopleLetInByName(db: Db, filter: Filter) {
  if (filter.person) return sql.lit(0);
  const entries = entriesByNameAlone(db, filter).select(({ fn }) =>
    fn.count('person_key').distinct().as('people'),
  );
  return filter.search ? entries.where(hasWords(sql.ref('person_key'), filter.search)) : entries;
}

/** The columns of `Extras`, in a query on `countedVisits` that names them `counted`. */
const selectExtras = (db: Db, filter: Filter) => sql`
  floor(percentile_cont(0.5) within group (order by minutes))::int as median_minutes,
  (select count(*) from ${loneExitsInRange(db, filter)} as exits) as lone_exits,
  ${peopleLetInByName(db, filter)} as name_only,
  ${countDaysToCheck(db, filter, sql`counted`)} as days_to_check,
  (select coalesce(json_agg(inside order by arrived_at desc, person_id), '[]')
   from ${visitsInsideNow(db, filter)} as inside) as inside`;

async function readFigures<Figures extends Extras>(db: Db, query: RawBuilder<Figures>) {
  const [figures] = (await query.execute(db)).rows as [Figures];
  // JSON from the database spells an instant its own way.
  const inside = figures.inside.map((visit) => ({
    ...visit,
    arrived_at: new Date(visit.arrived_at).toISOString(),
  }));
  return { ...figures, inside };
}

/** For an export, which adds up the rest itself. It takes a fraction of the time of `summarize`. */
export const readExtras = (db: Db, filter: Filter): Promise<Extras> =>
  readFigures(
    db,
    sql<Extras>`with counted as not materialized ${countedVisits(db, filter)} select ${selectExtras(db, filter)} from counted`,
  );

const distinctDays = (days: RawBuilder<unknown>) =>
  sql`(select coalesce(json_agg(distinct day order by day), '[]') from (${days}) as found (day))`;

export async function summarize(db: Db, filter: Filter): Promise<Summary> {
  const { from, to, resident, cutByHistory } = filter;
  const lastDay = sql`least(${localDay(sql`last_moment`, filter)}, ${to}::date)`;
  const stayDays = sql`select day + generate_series(0, greatest(0, ${lastDay} - day)) from by_day`;
  const loneExitDays = sql`select ${localDay(sql`at`, filter)} from ${loneExitsInRange(db, filter)} as exits`;
  const totals = sql<Totals>`
    with counted as ${countedVisits(db, filter)},
      by_day as (select day, count(*) as visits, max(last_moment) as last_moment from counted group by day)
    select ${selectVisitTotals}, ${selectExtras(db, filter)}, count(distinct person_id) as visitors,
      (select coalesce(json_agg(json_build_object('date', day, 'visits', visits) order by day), '[]') from by_day) as days,
      ${distinctDays(stayDays)} as stay_days, ${distinctDays(loneExitDays)} as lone_exit_days
    from counted`;
  const { minutes, ...figures } = await readFigures(db, totals);
  return {
    ...figures,
    total_minutes: minutes,
    inside_now: figures.inside.length,
    from,
    to,
    history_from: firstDay(resident),
    cut_by_history: cutByHistory,
  };
}
