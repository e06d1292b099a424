import type { VisitorStatus } from '@concierge/rules';
import { type RawBuilder, sql } from 'kysely';
import type { CurrentResident } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { notFound } from '../../http/errors.ts';
import { hasWords } from '../../lists/nameSearch.ts';
import { newestFirst, type Paging } from '../../lists/paging.ts';
import { matchesPerson } from '../../lists/personSearch.ts';
import { visitorsSeenBy } from '../households/access.ts';
import { visitorShape } from './shapes.ts';

export const statusAt = (now: Date) =>
  sql<VisitorStatus>`case when visitors.status = 'cancelled' then 'cancelled'
    when visitors.valid_until <= ${now} then 'expired' else 'active' end`;

export const selectVisitors = (db: Db, now: Date) =>
  db
    .selectFrom('visitors')
    .select(['id', 'unit_id', 'created_by', 'name', 'document', 'phone', 'cancel_reason'])
    .select(['valid_from', 'valid_until', 'recurring', 'created_at', statusAt(now).as('status')]);

export const visitorInPath = (db: Db, resident: CurrentResident, id: string, now: Date) =>
  selectVisitors(db, now)
    .where('id', '=', id)
    .where(visitorsSeenBy(resident, now))
    .executeTakeFirstOrThrow(notFound);

/** A name finds all of a person's registrations, however each spells it. */
const isFoundBy = (typed: string) =>
  matchesPerson(
    {
      hasName: (words) => sql`exists (
        select from people where people.id = visitors.person_id and ${hasWords(sql.ref('all_names'), words)}
      )`,
      document: sql.ref('visitors.document'),
      phone: sql.ref('visitors.phone'),
    },
    typed,
  );

export function pageOfVisitors(
  db: Db,
  scope: RawBuilder<boolean>,
  query: Paging & { status?: VisitorStatus; q?: string },
  now: Date,
) {
  let listed = selectVisitors(db, now).where(scope);
  if (query.status) listed = listed.where(statusAt(now), '=', query.status);
  if (query.q) listed = listed.where(isFoundBy(query.q));
  return newestFirst(db, visitorShape, listed, ['created_at', 'id'], query);
}
