import type { Day } from '@concierge/rules';
import { type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Context, CurrentResident } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import type { DateRange } from '../../lists/dateRange.ts';
import { notFound } from '../../http/errors.ts';
import { hasWords } from '../../lists/nameSearch.ts';
import { startOfDay } from '../../time/zones.ts';
import { historyStart, visibleRange, visitorsSeenBy } from '../households/access.ts';
import { registrationPeriods } from '../visitors/history.ts';
import { personIdOf } from '../visitors/personRecords.ts';
import type { filterQuery } from './shapes.ts';

type Query = z.output<typeof filterQuery>;

/** What one report is about. The list, the totals, the visitor report and the exports all start from it. */
export interface Filter extends DateRange {
  resident: CurrentResident;
  now: Date;
  /** The first day that was asked for, before the resident's history cut the range. */
  askedFrom?: Day;
  cutByHistory: boolean;
  /** Only then do rows and files tell today's status and who is inside. */
  includesToday: boolean;
  person?: { id: string; name: string };
  search?: string;
  /** A condition on `person_id`. It keeps all of a person's visits or none, so their totals are never partial. */
  people: RawBuilder<boolean>;
}

/** Keeps the `access_logs` that may have been for this unit. Newcomers get none about the old household's visitors. */
export const unsureReadsSeenBy = (resident: CurrentResident, now: Date) =>
  sql<boolean>`(standing = 'unsure' and exists (
    select from visitors
    where (visitors.person_id = access_logs.person_id or visitors.id = access_logs.visitor_id)
      and (${visitorsSeenBy(resident, now)}) is true offset 0
  ))`;

/** Someone whose only registration was edited into another person is still known by their passages. */
function findPerson(db: Db, resident: CurrentResident, visitorId: string, now: Date) {
  return db
    .selectFrom('people')
    .select(['id', 'name'])
    .where('id', '=', personIdOf(visitorId))
    .where('unit_id', '=', resident.unit_id)
    .where(
      sql<boolean>`(
        exists (
          select from visitors where ${visitorsSeenBy(resident, now)} and (person_id = people.id or id = any(array(
            select visitor_id from ${registrationPeriods} as period
            where period.person_id = people.id and period.valid_until > ${historyStart(resident)}
          ))) offset 0
        ) or exists (
          select from access_logs
          where person_id = people.id and voided_at is null and at >= ${historyStart(resident)}
            and (standing = 'sure' or ${unsureReadsSeenBy(resident, now)}) offset 0
        )
      )`,
    )
    .executeTakeFirstOrThrow(notFound);
}

export async function readFilter(
  { db, clock }: Context,
  resident: CurrentResident,
  query: Query,
): Promise<Filter> {
  const now = clock.now();
  const range = visibleRange(query, resident, now);
  const person = query.visitor_id ? await findPerson(db, resident, query.visitor_id, now) : undefined;
  const conditions = [sql`true`];
  if (person) conditions.push(sql`person_id = ${person.id}`);
  // `is true` makes it one hashed lookup. As a join it can turn quadratic where the planner has no statistics.
  if (query.q)
    conditions.push(sql`(person_id in (
      select id from people where unit_id = ${resident.unit_id} and ${hasWords(sql.ref('all_names'), query.q)}
    )) is true`);
  const askedStart = query.from && startOfDay(query.from, resident.time_zone);
  return {
    ...range,
    resident,
    now,
    askedFrom: query.from,
    cutByHistory: range.from > range.to || (!!askedStart && askedStart < historyStart(resident)),
    includesToday: range.start <= now && now < range.end,
    person,
    search: query.q || undefined,
    people: sql`${sql.join(conditions, sql` and `)}`,
  };
}
