import type { VisitorStatus } from '@concierge/rules';
import { type RawBuilder, sql } from 'kysely';
import type { CurrentResident } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { notFound } from '../../http/errors.ts';
import { newestFirst, type Paging } from '../../http/paging.ts';
import { hasMovedIn, historyStart } from '../../time/zones.ts';

export const statusAt = (now: Date) =>
  sql<VisitorStatus>`case when visitors.status = 'cancelled' then 'cancelled'
    when visitors.valid_until <= ${now} then 'expired' else 'active' end`;

export const selectVisitors = (db: Db, now: Date) =>
  db
    .selectFrom('visitors')
    .select(['id', 'unit_id', 'created_by', 'name', 'document', 'phone'])
    .select(['valid_from', 'valid_until', 'recurring', 'created_at', statusAt(now).as('status')]);

/**
 * The unit's visitors who can still get in, and the past ones of the resident's own time there. Those cancelled by a
 * move-out on the very day that the resident moved in belong to the people who left.
 */
export function seenBy(resident: CurrentResident, now: Date) {
  const inUnit = sql`visitors.unit_id = ${resident.unit_id}`;
  if (!hasMovedIn(resident, now)) return sql<boolean>`${inUnit} and visitors.created_by = ${resident.id}`;
  const movedIn = historyStart(resident);
  return sql<boolean>`${inUnit} and (
    ${statusAt(now)} = 'active'
    or visitors.created_by = ${resident.id}
    or least(visitors.valid_until, visitors.cancelled_at - interval '24 hours' * visitors.host_left::int) > ${movedIn}
    or (select max(arrived_at) from visits where visits.visitor_id = visitors.id) >= ${movedIn}
  )`;
}

export const visitorInPath = (db: Db, resident: CurrentResident, id: string, now: Date) =>
  selectVisitors(db, now).where('id', '=', id).where(seenBy(resident, now)).executeTakeFirstOrThrow(notFound);

export function pageOfVisitors(
  db: Db,
  scope: RawBuilder<boolean>,
  query: Paging & { status?: VisitorStatus },
  now: Date,
) {
  let listed = selectVisitors(db, now).where(scope);
  if (query.status) listed = listed.where(statusAt(now), '=', query.status);
  return newestFirst(listed, ['created_at', 'id'], query);
}
