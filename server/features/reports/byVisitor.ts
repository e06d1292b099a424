import { idField } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database/tables.ts';
import { type Paging, readCursor, readPage } from '../../lists/paging.ts';
import { historyStart } from '../households/access.ts';
import { statusAt } from '../visitors/lookups.ts';
import { visitorIdOf } from '../visitors/personRecords.ts';
import { daysToCheck } from './daysToCheck.ts';
import type { Filter } from './filter.ts';
import { invitationsInRange } from './invitations.ts';
import { type PersonRow, personShape } from './shapes.ts';
import {
  countedVisits,
  localDay,
  loneExitsInRange,
  selectVisitTotals,
  visitsInsideNow,
  visitTotals,
} from './visits.ts';

const order = sql`-visits, name_key collate "C", person_id`;

/**
 * The people whose dates cover part of the range, with the outer ends of those dates. Dates that were cancelled on their
 * first day leave no row, like those corrected on it.
 */
const invitedPeople = (filter: Filter) => sql`(
  select person_id, min(least(valid_from, registered_from)) as valid_from, max(valid_until) as valid_until,
    max(planned_until) as planned_until
  from ${invitationsInRange(filter)} as invitation
  where valid_until = planned_until or ${localDay(sql`valid_until`, filter)} > ${localDay(sql`valid_from`, filter)}
  group by person_id
)`;

const statusToday = ({ now }: Filter) => sql`case
  when exists (
    select from visitors where person_id = found.person_id and valid_until > ${now} and status <> 'cancelled' offset 0
  ) then 'active'
  else coalesce((select ${statusAt(now)} from visitors where id = person.visitor_id), 'cancelled') end`;

/** Nothing that is done after the range changes it. */
const statusAtEnd = ({ end }: Filter) => sql`case when found.valid_until >= ${end} then 'active'
  when found.valid_until < found.planned_until then 'cancelled' else 'expired' end`;

/** When an invited person entered, if that was within their dates and is their last read before the range. */
function entryWithoutExit(filter: Filter) {
  return sql`(
    select arrived_at from (
      select arrived_at, left_at from visits
      where person_id = invited.person_id and arrived_at < ${filter.start} order by arrived_at desc limit 1
    ) as last_visit
    where left_at is null and arrived_at >= ${historyStart(filter.resident)}
      and ${localDay(sql`arrived_at`, filter)} >= ${localDay(sql`invited.valid_from`, filter)}
      and not exists (
        select from lone_exits where person_id = invited.person_id and at > arrived_at and at < ${filter.start} offset 0
      )
  )`;
}

const totalsOrZero = sql.raw(
  [...Object.keys(visitTotals), 'lone_exits', 'days_to_check']
    .map((name) => `coalesce(${name}, 0) as ${name}`)
    .join(', '),
);

/** Everyone who came in the range or was free to, one row a person, most visits first. */
export function selectPeople(db: Db, filter: Filter) {
  const { end, now, includesToday } = filter;
  const inside = visitsInsideNow(db, filter).where(sql.lit(includesToday));
  const people = sql<PersonRow & { name_key: string }>`(
    with visited as (
      select person_id, ${selectVisitTotals}, count(distinct day) filter (where not began_before_range) as arrival_days,
        max(array[arrived_at, left_at]) as last_visit
      from ${countedVisits(db, filter)} as counted group by person_id
    ), lone as (
      select person_id, count(*) as lone_exits, max(at) as last_lone_exit_at
      from ${loneExitsInRange(db, filter)} as exits group by person_id
    ), doubted as (
      select person_id, count(*) as days_to_check, count(*) filter (where counts_by_exit) as exit_days
      from ${daysToCheck(db, filter)} as days group by person_id
    ), found as materialized (
      select *, case when visits is null and lone_exits is null then ${entryWithoutExit(filter)} end as entered_at
      from visited full join lone using (person_id) full join doubted using (person_id)
      full join ${invitedPeople(filter)} as invited using (person_id)
    )
    select person_id, person.visitor_id, person.name, person.name_key,
      ${now < end ? statusToday(filter) : statusAtEnd(filter)} as status,
      case when visits > 0 or lone_exits > 0 then 'came'
        when entered_at is not null then 'no_exit'
        when least(found.valid_until, ${end}) > ${now} and found.valid_until is not null then 'expected'
        else 'did_not_come' end as attendance,
      case when found.valid_until > ${now} and found.valid_until < ${end} then found.valid_until end as dates_end_at,
      ${totalsOrZero}, coalesce(arrival_days, 0) + coalesce(exit_days, 0) as days,
      coalesce(last_visit[1], entered_at) as last_arrived_at, last_visit[2] as last_left_at, last_lone_exit_at,
      (inside.arrived_at is not null)::int as inside_now, inside.arrived_at as inside_since
    from found left join ${inside} as inside using (person_id)
    cross join lateral (
      select name, name_key, ${visitorIdOf(sql`people.id`)} as visitor_id from people where id = found.person_id offset 0
    ) as person
  )`;
  return db.selectFrom(people.as('report')).selectAll().orderBy(order);
}

// The key must come back exactly as stored, so it is checked and not cleaned.
const position = z.tuple([z.int32().min(0), z.string().regex(/^\P{Cc}*$/u), idField]);

export function pageOfPeople(db: Db, filter: Filter, { cursor, limit }: Paging) {
  const after = readCursor(cursor, position);
  let people = selectPeople(db, filter).limit(limit + 1);
  if (after)
    people = people.where(
      sql<boolean>`(${order}) > (${-after[0]}::int, ${after[1]}::text, ${after[2]}::uuid)`,
    );
  return readPage(db, personShape, people, ['visits', 'name_key', 'person_id'], limit);
}
