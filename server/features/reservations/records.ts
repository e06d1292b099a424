import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';
import type { CurrentResident } from '../../context.ts';
import type { Db, Tables, Tx } from '../../database/tables.ts';
import { featureOff, notFound } from '../../http/errors.ts';
import { tellCondominium, tellStaff } from '../../realtime/events.ts';

export function requireReservations(resident: CurrentResident): void {
  if (!resident.reservations_enabled) throw featureOff();
}

export const areasOf = (db: Db, resident: CurrentResident) =>
  db.selectFrom('common_areas').selectAll().where('condominium_id', '=', resident.condominium_id);

export const allReservations = (db: Db) =>
  db
    .selectFrom('reservations')
    .innerJoin('common_areas', 'common_areas.id', 'reservations.area_id')
    .selectAll('reservations')
    .select([
      'common_areas.name as area_name',
      sql<string>`starts_at - make_interval(hours => cancel_cutoff_hours)`.as('cancel_until'),
    ]);

export const reservationsOf = (db: Db, resident: CurrentResident) =>
  allReservations(db).where('resident_id', '=', resident.id).where('unit_id', '=', resident.unit_id);

export const oneReservation = (among: ReturnType<typeof allReservations>, id: string) =>
  among.where('reservations.id', '=', id).executeTakeFirstOrThrow(notFound);

/** Tells staff, and every open app in the condominium, since neighbours see the free slots. */
export async function announce(tx: Tx, changed: { id: string; condominium_id: string }[]) {
  await tellStaff(tx, 'reservations', ...changed);
  for (const id of new Set(changed.map(({ condominium_id }) => condominium_id)))
    await tellCondominium(tx, ['reservations'], id);
}

/** Cancels the confirmed reservations that match, which frees their slots. */
export async function cancelWhere(tx: Tx, matches: ExpressionOrFactory<Tables, 'reservations', SqlBool>) {
  const cancelled = await tx
    .updateTable('reservations')
    .set({ status: 'cancelled' })
    .where('status', '=', 'confirmed')
    .where(matches)
    .returning(({ selectFrom }) => [
      'id',
      selectFrom('units')
        .select('condominium_id')
        .whereRef('units.id', '=', 'unit_id')
        .$asScalar()
        .as('condominium_id'),
    ])
    .execute();
  await announce(tx, cancelled);
}

export async function cancelReservation(tx: Tx, id: string) {
  await cancelWhere(tx, (row) => row('id', '=', id));
  return oneReservation(allReservations(tx), id);
}
