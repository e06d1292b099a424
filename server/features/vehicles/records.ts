import { plateKey, type vehicleSchema, type VehicleStatus } from '@concierge/rules';
import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import type { CurrentResident } from '../../context.ts';
import { lockName, violates } from '../../database/sqlParts.ts';
import type { Db, Tables } from '../../database/tables.ts';
import { ApiError, notFound } from '../../http/errors.ts';
import { tellStaff } from '../../realtime/events.ts';
import { lockResident } from '../buildings/locks.ts';
import { vehiclesSeenBy } from '../households/access.ts';

type Details = z.output<typeof vehicleSchema>;

export const allVehicles = (db: Db) => db.selectFrom('vehicles').selectAll();

export const vehiclesOf = (db: Db, resident: CurrentResident, now: Date) =>
  allVehicles(db).where(vehiclesSeenBy(resident, now));

export const oneVehicle = (among: ReturnType<typeof allVehicles>, id: string) =>
  among.where('id', '=', id).executeTakeFirstOrThrow(notFound);

function refuseDuplicate(error: unknown): never {
  if (!violates(error, 'vehicles_plate_unique')) throw error;
  const wording = {
    pt: 'Esta placa já está cadastrada no condomínio.',
    en: 'This plate is already registered in the condominium.',
  };
  throw new ApiError(409, 'duplicate_plate', wording, { fields: { plate: wording } });
}

const notActive = () =>
  new ApiError(409, 'not_active', {
    pt: 'A remoção deste veículo já foi pedida, e ele não pode mais ser alterado.',
    en: "This vehicle's removal was requested, so it can no longer be changed.",
  });

/** Two edits that each take the other's plate would deadlock on the unique index, so they take turns. */
async function lockPlates(tx: Db, resident: CurrentResident) {
  await lockResident(tx, resident);
  await lockName(tx, `plates ${resident.condominium_id}`);
}

/** Call it in a transaction. A repeat under the same id gives the first vehicle. */
export async function addVehicle(tx: Db, resident: CurrentResident, id: string, given: Details, now: Date) {
  const { condominium_id, unit_id } = resident;
  await lockPlates(tx, resident);
  const added = await tx
    .insertInto('vehicles')
    .values({
      ...given,
      plate_key: plateKey(given.plate),
      id,
      condominium_id,
      unit_id,
      status: 'active',
      created_at: now,
      created_by: resident.id,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute()
    .catch(refuseDuplicate);
  await tellStaff(tx, 'vehicles', ...added);
  return oneVehicle(allVehicles(tx), id);
}

/** Call it in a transaction. */
export async function editVehicle(
  tx: Db,
  resident: CurrentResident,
  id: string,
  changes: Partial<Details>,
  now: Date,
) {
  await lockPlates(tx, resident);
  const before = await oneVehicle(vehiclesOf(tx, resident, now), id);
  const vehicle = await tx
    .updateTable('vehicles')
    .set({ ...changes, plate_key: plateKey(changes.plate ?? before.plate) })
    .where((row) => row.and({ id, status: 'active' }))
    .returningAll()
    .executeTakeFirstOrThrow(notActive)
    .catch(refuseDuplicate);
  await tellStaff(tx, 'vehicles', vehicle);
  return vehicle;
}

/** Moves the vehicles that match to a status. Call it in a transaction. */
export async function moveVehicles(
  tx: Db,
  matches: ExpressionOrFactory<Tables, 'vehicles', SqlBool>,
  status: VehicleStatus,
  now: Date,
) {
  const moved = await tx
    .updateTable('vehicles')
    .set({
      status,
      ...(status === 'active'
        ? { removal_requested_at: null, left_behind: false }
        : { removal_requested_at: sql`coalesce(removal_requested_at, ${now})` }),
    })
    .where('status', '<>', status)
    .where(matches)
    .returning('id')
    .execute()
    .catch(refuseDuplicate);
  await tellStaff(tx, 'vehicles', ...moved);
}

/** Asks the operator to remove those of a unit's active vehicles that match. */
export const requestRemoval = (
  tx: Db,
  which: { unit_id: string; id?: string; left_behind?: true },
  now: Date,
) => moveVehicles(tx, (row) => row.and({ ...which, status: 'active' }), 'removal_requested', now);
