// The days on which the gate's reads leave a doubt about someone. Every report takes them from here.
import { type CheckReason, checkReasons, dayField, idField } from '@concierge/rules';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database/tables.ts';
import { withinRange } from '../../lists/dateRange.ts';
import { type Paging, readCursor, readPage } from '../../lists/paging.ts';
import { byNameAlone } from '../gate/listPassages.ts';
import { historyStart } from '../households/access.ts';
import { mayBeOnePerson, nameWords } from '../visitors/nameWords.ts';
import { type Filter, unsureReadsSeenBy } from './filter.ts';
import { invitationsInRange } from './invitations.ts';
import { type DayToCheck, dayToCheckShape, type StatementDay } from './shapes.ts';
import { countedVisits, localDay, loneExitsInRange } from './visits.ts';

const passagesInRange = (db: Db, filter: Filter) =>
  db
    .selectFrom('access_logs')
    .where('unit_id', '=', filter.resident.unit_id)
    .where('voided_at', 'is', null)
    .where(withinRange('at', filter));

export const entriesByNameAlone = (db: Db, filter: Filter) =>
  passagesInRange(db, filter).where(byNameAlone).where('direction', '=', 'in');

/** The last visit that began by the end of a `doubt`'s day. */
const lastVisit = ({ resident }: Filter) => sql`lateral (
  select arrived_at, left_at from visits
  where person_id = doubt.person_id and arrived_at >= ${historyStart(resident)}
    and arrived_at < (day + 1)::timestamp at time zone ${resident.time_zone}
  order by arrived_at desc limit 1
) as last_visit`;

// Each of the next four selects a person, a day, a reason, and the time and name that the statement shows for it.

const doubtfulVisits = (visits: Expression<unknown>, filter: Filter) => sql`
  select person_id, ${localDay(sql`moment`, filter)}, reason, shown, null::text
  from ${visits} as counted, lateral (values
    (state = 'no_exit', 'no_exit', arrived_at, null::timestamptz),
    (over_24_hours, 'long_stay', arrived_at, null),
    (over_24_hours, 'long_stay', last_moment, left_at)
  ) as doubt (applies, reason, moment, shown)
  where (state = 'no_exit' or over_24_hours) and applies and ${withinRange('moment', filter)}`;

const exitsWithNoEntry = (db: Db, filter: Filter) => sql`
  select person_id, ${localDay(sql`at`, filter)}, 'no_entry', at, null from ${loneExitsInRange(db, filter)} as exits`;

/** It shows no time, since it may be another household's business. */
const unsureReads = (db: Db, filter: Filter) => sql`
  select person_id, ${localDay(sql`at`, filter)}, 'unit_unsure', null, null
  from ${passagesInRange(db, filter).selectAll()} as access_logs
  where ${unsureReadsSeenBy(filter.resident, filter.now)} and ${filter.people}`;

/** A full join is always hashed. An inner one can turn quadratic where the planner has no statistics. */
const namesLetIn = (db: Db, filter: Filter) => sql`(
  with entry as materialized (
    select at, ${localDay(sql`at`, filter)} as day, person_name, ${nameWords(sql`person_key`)} as words
    from ${entriesByNameAlone(db, filter).select(['at', 'person_name', 'person_key'])} as passage
  ), invited as materialized (
    select person_id, ${nameWords(sql`name_key`)} as words, ${localDay(sql`valid_from`, filter)} as first_day,
      ${localDay(sql`(valid_until - interval '1 millisecond')`, filter)} as last_day
    from ${invitationsInRange(filter)} as invitation,
      string_to_table((select all_names from people where id = person_id), chr(10)) as name_key
  ), matched as materialized (
    select person_id, day, at, person_name from entry full join invited
      on ${mayBeOnePerson(sql`entry.words`, sql`invited.words`)} and day between first_day and last_day
    where exists (select from entry)
  )
  select distinct person_id, day, 'name_only', at, person_name
  from matched as doubt left join ${lastVisit(filter)} on true
  where person_id is not null and day is not null and ${localDay(sql`arrived_at`, filter)} is distinct from day
)`;

const doubts = (db: Db, filter: Filter, visits: Expression<unknown>) => sql`(
  ${doubtfulVisits(visits, filter)} union all ${exitsWithNoEntry(db, filter)}
  union all ${unsureReads(db, filter)} union all ${namesLetIn(db, filter)}
) as doubt (person_id, day, reason, shown, name)`;

/** How many rows `daysToCheck` has, for a statement that has read its `countedVisits` already. */
export const countDaysToCheck = (db: Db, filter: Filter, visits: Expression<unknown>) =>
  sql`(select count(distinct (person_id, day)) from ${doubts(db, filter, visits)})`;

export interface DoubtfulDay extends Pick<
  StatementDay,
  'date' | 'lone_exits' | 'name_only' | 'long_stay_left_at'
> {
  check: CheckReason[];
  /** It has a lone exit and no visit touches it, so it counts although no visit began on it. */
  counts_by_exit: boolean;
}

const reasonsInOrder = sql.raw(
  checkReasons.map((reason) => `min(reason) filter (where reason = '${reason}')`).join(', '),
);

/** One row for each person and day of the range that is to check. */
export const daysToCheck = (db: Db, filter: Filter) => sql<DoubtfulDay>`(
  select person_id, day as date, array_remove(array[${reasonsInOrder}], null) as "check",
    bool_or(reason = 'no_entry' and (ended_on >= day) is not true) as counts_by_exit,
    coalesce(json_agg(shown order by shown) filter (where reason = 'no_entry'), '[]') as lone_exits,
    coalesce(
      json_agg(json_build_object('name', name, 'at', shown) order by shown) filter (where reason = 'name_only'), '[]'
    ) as name_only,
    max(shown) filter (where reason = 'long_stay') as long_stay_left_at
  from ${doubts(db, filter, countedVisits(db, filter))} left join ${lastVisit(filter)} on true,
    lateral (select ${localDay(sql`greatest(arrived_at, left_at - interval '1 millisecond')`, filter)}) as last_day (ended_on)
  group by person_id, day
)`;

const position = z.tuple([dayField, idField]);

export function pageOfDaysToCheck(db: Db, filter: Filter, { cursor, limit }: Paging) {
  const after = readCursor(cursor, position);
  const page = sql<DayToCheck>`(
    select person_id, (select name from people where id = person_id), date, "check"
    from ${daysToCheck(db, filter)} as days
    where ${after ? sql`(date, person_id) < (${after[0]}::date, ${after[1]}::uuid)` : sql`true`}
    order by date desc, person_id desc limit ${limit + 1}
  )`;
  return readPage(db, dayToCheckShape, page, ['date', 'person_id'], limit);
}
