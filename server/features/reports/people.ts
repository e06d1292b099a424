import { idField } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database/tables.ts';
import { type Paging, readCursor, toPage } from '../../http/paging.ts';
import { visitorsSeenBy } from '../households/access.ts';
import { statusAt } from '../visitors/lookups.ts';
import { visitorIdOf } from '../visitors/people.ts';
import type { Filter } from './filter.ts';
import type { PersonRow } from './shapes.ts';
import { countedVisits, stateCounts } from './visits.ts';

const order = sql`-visits, person_key collate "C", visitor_id`;

/** Everyone who visited in the range or was free to, one row a person, most visits first. */
export function selectPeople(db: Db, filter: Filter) {
  const { resident, start, end, now } = filter;
  const people = sql<PersonRow & { person_key: string }>`(
    with came as (
      select person_id, count(*) as visits, count(distinct day) as days, sum(minutes) as minutes, ${stateCounts},
        max(arrived_at) as last_arrived_at
      from ${countedVisits(db, filter)} as counted
      group by person_id
    ), invited as (
      select person_id, max(valid_until) as valid_until from visitors
      where ${visitorsSeenBy(resident, now)} and ${filter.people} and status <> 'cancelled'
        and ${start < end} and valid_until > ${start} and valid_from < ${end}
      group by person_id
    ), welcome as (
      select distinct person_id from visitors
      where unit_id = ${resident.unit_id} and valid_until > ${now} and status <> 'cancelled'
    )
    select latest.id as visitor_id, latest.name, latest.person_key,
      case when welcome.person_id is null then latest.status else 'active' end as status,
      case when visits > 0 then 'came'
        when least(invited.valid_until, ${end}) > ${now} then 'expected' else 'did_not_come' end as attendance,
      coalesce(visits, 0) as visits, coalesce(days, 0) as days, coalesce(minutes, 0) as minutes,
      coalesce(inside_now, 0) as inside_now, coalesce(no_exit, 0) as no_exit, last_arrived_at
    from (came full join invited using (person_id)) left join welcome using (person_id)
    cross join lateral (
      select id, name, person_key, ${statusAt(now)} as status from visitors
      where id = ${visitorIdOf(sql`coalesce(came.person_id, invited.person_id)`)} offset 0
    ) as latest
  )`;
  return db.selectFrom(people.as('people')).selectAll().orderBy(order);
}

// The key must come back exactly as stored, so it is checked and not cleaned.
const position = z.tuple([z.int32().min(0), z.string().regex(/^\P{Cc}*$/u), idField]);

export async function pageOfPeople(db: Db, filter: Filter, { cursor, limit }: Paging) {
  const after = readCursor(cursor, position);
  let people = selectPeople(db, filter).limit(limit + 1);
  if (after)
    people = people.where(
      sql<boolean>`(${order}) > (${-after[0]}::int, ${after[1]}::text, ${after[2]}::uuid)`,
    );
  return toPage(await people.execute(), limit, (row) => [row.visits, row.person_key, row.visitor_id]);
}
