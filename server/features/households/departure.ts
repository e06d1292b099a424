import type { Db } from '../../database/tables.ts';
import { tellStaff } from '../../realtime/events.ts';
import { lockUnit } from '../buildings/locks.ts';
import { localToday, notCreatedBy } from '../buildings/lookups.ts';
import { voidPassesShownTo } from '../passes/voidPasses.ts';
import { cancelWhere } from '../reservations/records.ts';
import { requestRemoval } from '../vehicles/records.ts';

/** Everything that follows when a resident leaves a unit, by moving out or to another one. */
export async function recordDeparture(tx: Db, residentId: string, unitId: string, now: Date) {
  // Two residents who leave at once, for other condominiums, must not each count on the other staying.
  await lockUnit(tx, unitId);
  const remaining = await tx
    .selectFrom('residents')
    .innerJoin('units', 'units.id', 'residents.unit_id')
    .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .select((row) => ['residents.id', row('moved_in_on', '>', localToday(now)).as('toCome')])
    .where('unit_id', '=', unitId)
    .where('moved_out', '=', false)
    .execute();
  const awaited = remaining.filter(({ toCome }) => toCome).map(({ id }) => id);
  const unitEmpty = awaited.length === remaining.length;

  await cancelWhere(tx, (row) =>
    row('resident_id', '=', residentId).and('starts_at', '>', now.toISOString()),
  );
  await voidPassesShownTo(tx, [{ resident_id: residentId, unit_id: unitId }]);
  const cancelled = await tx
    .updateTable('visitors')
    .set({ status: 'cancelled', cancelled_at: now, host_left: true })
    .where('unit_id', '=', unitId)
    .where('status', '=', 'active')
    .where('valid_until', '>', now.toISOString())
    .where((row) => (unitEmpty ? notCreatedBy(awaited) : row('created_by', '=', residentId)))
    .returning('id')
    .execute();
  await tellStaff(tx, 'visitors', ...cancelled);
  if (!unitEmpty) return;
  await tx
    .updateTable('vehicles')
    .set({ left_behind: true })
    .where('unit_id', '=', unitId)
    .where(notCreatedBy(awaited))
    .execute();
  await requestRemoval(tx, { unit_id: unitId, left_behind: true }, now);
}
