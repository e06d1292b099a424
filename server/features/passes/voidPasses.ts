import type { Db, Tables } from '../../database/tables.ts';

type Reason = Tables['access_passes']['void_reason'];

const voidPasses = (tx: Db, void_reason: Reason) =>
  tx.updateTable('access_passes').set({ void_reason }).where('void_reason', 'is', null);

export async function voidPassesOf(tx: Db, visitorId: string, reason: Reason): Promise<void> {
  await voidPasses(tx, reason).where('visitor_id', '=', visitorId).execute();
}

/**
 * Stops every code that a resident who leaves the unit was shown. A pass that names no resident may have been shown to
 * anyone who was on record when it was made.
 */
export async function voidPassesShownTo(tx: Db, residentId: string, unitId: string): Promise<void> {
  const onRecordSince = tx.selectFrom('residents').select('created_at').where('id', '=', residentId);
  await voidPasses(tx, 'cancelled')
    .where('visitor_id', 'in', tx.selectFrom('visitors').select('id').where('unit_id', '=', unitId))
    .where((row) =>
      row('resident_id', '=', residentId).or(
        row('resident_id', 'is', null).and('created_at', '>=', onRecordSince),
      ),
    )
    .execute();
}
