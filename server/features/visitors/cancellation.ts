import type { CancelReason } from '@concierge/rules';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Tx } from '../../database/tables.ts';
import { tellStaff, tellUnits } from '../../realtime/events.ts';

async function announce(tx: Tx, visitors: { id: string; unit_id: string }[]) {
  await tellStaff(tx, 'visitors', ...visitors);
  await tellUnits(
    tx,
    ['visitors'],
    visitors.map(({ unit_id }) => unit_id),
  );
  return visitors;
}

/** Cancels the visitors that match, which stops their codes too. Their units must be locked. */
export async function cancelVisitors(tx: Tx, matches: Expression<SqlBool>, reason: CancelReason, now: Date) {
  const cancelled = await tx
    .updateTable('visitors')
    .set({ status: 'cancelled', cancelled_at: now, cancel_reason: reason })
    .where('status', '<>', 'cancelled')
    .where(matches)
    .returning(['id', 'unit_id'])
    .execute();
  return announce(tx, cancelled);
}

/** Undoes `cancelVisitors`. */
export async function restoreVisitors(tx: Tx, matches: Expression<SqlBool>, now: Date) {
  const restored = await tx
    .updateTable('visitors')
    .set({
      status: sql`case when valid_until > ${now} then 'active' else 'expired' end`,
      cancelled_at: null,
      cancel_reason: null,
    })
    .where('status', '=', 'cancelled')
    .where(matches)
    .returning(['id', 'unit_id'])
    .execute();
  return announce(tx, restored);
}
