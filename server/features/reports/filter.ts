import { type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Context, CurrentResident } from '../../context.ts';
import type { DateRange } from '../../http/dateRange.ts';
import { notFound } from '../../http/errors.ts';
import { hasWords } from '../../http/nameSearch.ts';
import { firstDay, visibleRange, visitorsSeenBy } from '../households/access.ts';
import type { filterQuery } from './shapes.ts';

/** What one report is about. The list, the totals, the visitor report and the exports all start from it. */
export interface Filter extends DateRange {
  resident: CurrentResident;
  now: Date;
  cutByHistory: boolean;
  /** The person's name, or the words searched for. */
  narrowedTo: string[];
  /** A condition on `visitors`. */
  people: RawBuilder<boolean>;
}

export async function readFilter(
  { db, clock }: Context,
  resident: CurrentResident,
  query: z.output<typeof filterQuery>,
): Promise<Filter> {
  const now = clock.now();
  const range = visibleRange(query, resident, now);
  const conditions = [sql`true`];
  const narrowedTo = [];
  if (query.visitor_id) {
    const { document, person_name } = await db
      .selectFrom('visitors')
      .select(['document', 'person_name'])
      .where(
        'document',
        '=',
        sql<string>`(select document from visitors where id = ${query.visitor_id} and unit_id = ${resident.unit_id})`,
      )
      .where(visitorsSeenBy(resident, now))
      .limit(1)
      .executeTakeFirstOrThrow(notFound);
    conditions.push(sql`visitors.document = ${document}`);
    narrowedTo.push(person_name);
  }
  if (query.q) {
    conditions.push(hasWords(sql.ref('visitors.person_key'), query.q));
    narrowedTo.push(`“${query.q}”`);
  }
  const cutByHistory = query.from !== undefined && query.from < firstDay(resident);
  return {
    ...range,
    resident,
    now,
    cutByHistory,
    narrowedTo,
    people: sql`${sql.join(conditions, sql` and `)}`,
  };
}
