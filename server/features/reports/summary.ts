import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { withinRange } from '../../http/dateRange.ts';
import { hasWords } from '../../http/nameSearch.ts';
import { byNameAlone } from '../gate/listPassages.ts';
import { firstDay } from '../households/access.ts';
import type { Filter } from './filter.ts';
import type { Summary } from './shapes.ts';
import { countedVisits, localDay, loneExitsInRange, selectVisitTotals, visitsInsideNow } from './visits.ts';

type Counted = Omit<
  Summary,
  'from' | 'to' | 'history_from' | 'cut_by_history' | 'inside_now' | 'total_minutes'
> & {
  minutes: number;
};

/** A report on one person has none of these. */
function peopleLetInByName(db: Db, filter: Filter) {
  if (filter.person) return sql.lit(0);
  const entries = db
    .selectFrom('access_logs')
    .select(({ fn }) => fn.count('person_key').distinct().as('people'))
    .where('unit_id', '=', filter.resident.unit_id)
    .where(byNameAlone)
    .where(sql<boolean>`direction = 'in' and voided_at is null`)
    .where(withinRange('at', filter));
  return filter.search ? entries.where(hasWords(sql.ref('person_key'), filter.search)) : entries;
}

const distinctDays = (days: RawBuilder<unknown>) =>
  sql`(select coalesce(json_agg(distinct day order by day), '[]') from (${days}) as found (day))`;

export async function summarize(db: Db, filter: Filter): Promise<Summary> {
  const { from, to, resident, cutByHistory } = filter;
  const lastDay = sql`least(${localDay(sql`last_moment`, filter)}, ${to}::date)`;
  const totals = sql<Counted>`(
    with counted as ${countedVisits(db, filter)},
      lone as ${loneExitsInRange(db, filter)},
      by_day as (select day, count(*) as visits, max(last_moment) as last_moment from counted group by day)
    select ${selectVisitTotals}, count(distinct person_id) as visitors,
      floor(percentile_cont(0.5) within group (order by minutes))::int as median_minutes,
      (select count(*) from lone) as lone_exits,
      ${peopleLetInByName(db, filter)} as name_only,
      (select coalesce(json_agg(json_build_object('date', day, 'visits', visits) order by day), '[]') from by_day) as days,
      ${distinctDays(sql`select day + generate_series(0, greatest(0, ${lastDay} - day)) from by_day`)} as stay_days,
      ${distinctDays(sql`select ${localDay(sql`at`, filter)} from lone`)} as lone_exit_days,
      (select coalesce(json_agg(inside order by arrived_at desc, person_id), '[]')
       from ${visitsInsideNow(db, filter)} as inside) as inside
    from counted
  )`;
  const { minutes, inside, ...counts } = await db
    .selectFrom(totals.as('totals'))
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    total_minutes: minutes,
    inside_now: inside.length,
    inside: inside.map((visit) => ({ ...visit, arrived_at: new Date(visit.arrived_at).toISOString() })),
    from,
    to,
    history_from: firstDay(resident),
    cut_by_history: cutByHistory,
  };
}
