import { dayOf } from '@concierge/rules';
import { sql } from 'kysely';
import type { Tx } from '../../database/tables.ts';
import { startOfDay } from '../../time/zones.ts';

/** When each person was free to come: their registrations, up to any cancelling, and the past days of earlier ones. */
export const registrationPeriods = sql`(
  select id as visitor_id, unit_id, person_id, greatest(valid_from, counts_from) as valid_from,
    least(valid_until, cancelled_at) as valid_until, valid_until as planned_until
  from visitors where greatest(valid_from, counts_from) < least(valid_until, cancelled_at)
  union all
  select visitor_id, unit_id, person_id, counts_from, counts_until, counts_until
  from earlier_registrations where counts_from < counts_until
)`;

interface Edit {
  person_id: string;
  valid_from: Date;
  valid_until: Date;
}

/** Copies the visitor to `earlier_registrations` when an edit would change past reports. Call it before the edit. */
export async function saveEarlierRegistration(
  tx: Tx,
  id: string,
  edit: Edit,
  zone: string,
  now: Date,
): Promise<void> {
  const { counts_from, ...before } = await tx
    .selectFrom('visitors')
    .select(['id as visitor_id', 'unit_id', 'person_id', 'name', 'valid_from', 'valid_until', 'counts_from'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const hasExpired = new Date(before.valid_until) <= now;
  const startMoves = edit.valid_from.toISOString() !== before.valid_from;
  const endMoves = edit.valid_until.toISOString() !== before.valid_until;
  const endRewritesPast = endMoves && (hasExpired || edit.valid_until <= now);
  if (edit.person_id === before.person_id && !startMoves && !endRewritesPast) return;

  // Today is not past yet: a date that is corrected a minute after it was typed must leave no row in a report.
  const today = startOfDay(dayOf(now, zone), zone);
  await tx
    .insertInto('earlier_registrations')
    .values({
      ...before,
      counts_from: counts_from && counts_from > before.valid_from ? counts_from : before.valid_from,
      counts_until: hasExpired ? before.valid_until : today,
      replaced_at: now,
    })
    .execute();
  // A new start date counts as typed. With the old one, the edit counts from today, as the copy holds the days before.
  await tx
    .updateTable('visitors')
    .set({ counts_from: startMoves ? null : today })
    .where('id', '=', id)
    .execute();
}
