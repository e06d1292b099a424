import { idField } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database/tables.ts';
import { type Paging, readCursor, readPage } from '../../http/paging.ts';
import { historyStart, visitorsSeenBy } from '../households/access.ts';
import { registrationPeriods } from '../visitors/history.ts';
import { statusAt } from '../visitors/lookups.ts';
import { visitorIdOf } from '../visitors/people.ts';
import type { Filter } from './filter.ts';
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

/** The people whose dates cover part of the range, with the outer ends of those dates. */
function invitedPeople({ resident, start, end, now, people }: Filter) {
  return sql`(
    select period.person_id, min(least(period.valid_from, seen.valid_from)) as valid_from,
      max(period.valid_until) as valid_until
    from ${registrationPeriods} as period
    join (select id, valid_from from visitors where ${visitorsSeenBy(resident, now)}) as seen on seen.id = visitor_id
    where unit_id = ${resident.unit_id} and ${people}
      and ${start < end} and period.valid_until > ${start} and period.valid_from < ${end}
    group by period.person_id
  )`;
}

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
  [...Object.keys(visitTotals), 'days', 'lone_exits']
    .map((name) => `coalesce(${name}, 0) as ${name}`)
    .join(', '),
);

/** Everyone who came in the range or was free to, one row a person, most visits first. */
export function selectPeople(db: Db, filter: Filter) {
  const { resident, end, now } = filter;
  const people = sql<PersonRow & { name_key: string }>`(
    with visited as (
      select person_id, ${selectVisitTotals}, count(distinct day) filter (where not began_before_range) as days,
        max(arrived_at) as last_arrived_at
      from ${countedVisits(db, filter)} as counted group by person_id
    ), lone as (
      select person_id, count(*) as lone_exits, max(at) as last_lone_exit_at
      from ${loneExitsInRange(db, filter)} as exits group by person_id
    ), found as materialized (
      select *, case when visits is null and lone_exits is null then ${entryWithoutExit(filter)} end as entered_at
      from visited full join lone using (person_id) full join ${invitedPeople(filter)} as invited using (person_id)
    ), welcome as (
      select distinct person_id from visitors
      where unit_id = ${resident.unit_id} and valid_until > ${now} and status <> 'cancelled'
    )
    select person_id, person.visitor_id, person.name, person.name_key,
      case when welcome.person_id is not null then 'active'
        else coalesce((select ${statusAt(now)} from visitors where id = person.visitor_id), 'cancelled') end as status,
      case when visits > 0 or lone_exits > 0 then 'came'
        when entered_at is not null then 'no_exit'
        when least(found.valid_until, ${end}) > ${now} then 'expected' else 'did_not_come' end as attendance,
      ${totalsOrZero}, coalesce(last_arrived_at, entered_at) as last_arrived_at, last_lone_exit_at,
      (inside.arrived_at is not null)::int as inside_now, inside.arrived_at as inside_since
    from found left join welcome using (person_id) left join ${visitsInsideNow(db, filter)} as inside using (person_id)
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
