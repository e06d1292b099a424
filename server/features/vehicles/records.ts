import { plateKey, type vehicleSchema, type VehicleStatus, type Wording } from '@concierge/rules';
import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import type { CurrentResident } from '../../context.ts';
import { lockName, violates } from '../../database/sqlParts.ts';
import type { Db, Tables, Tx } from '../../database/tables.ts';
import { ApiError, notFound } from '../../http/errors.ts';
import { tellStaff, tellUnits } from '../../realtime/events.ts';
import { lockResident } from '../buildings/locks.ts';
import { vehiclesLeftBy, vehiclesSeenBy } from '../households/access.ts';

type Details = z.output<typeof vehicleSchema>;

export const allVehicles = (db: Db) => db.selectFrom('vehicles').selectAll();

export const vehiclesOf = (db: Db, resident: CurrentResident, now: Date) =>
  allVehicles(db).where(vehiclesSeenBy(resident, now));

export const oneVehicle = (among: ReturnType<typeof allVehicles>, id: string) =>
  among.where('id', '=', id).executeTakeFirstOrThrow(notFound);

const duplicatePlate = (wording: Wording) =>
  new ApiError(409, 'duplicate_plate', wording, { fields: { plate: wording } });

function refuseDuplicate(error: unknown): never {
  if (!violates(error, 'vehicles_plate_unique')) throw error;
  throw duplicatePlate({
    pt: 'Esta placa já está cadastrada no condomínio.',
    en: 'This plate is already registered in the condominium.',
  });
}

async function announce(tx: Tx, vehicles: { id: string; unit_id: string }[]) {
  await tellStaff(tx, 'vehicles', ...vehicles);
  await tellUnits(
    tx,
    ['vehicles'],
    vehicles.map(({ unit_id }) => unit_id),
  );
}

const notActive = () =>
  new ApiError(409, 'not_active', {
    pt: 'A remoção deste veículo já foi pedida, e ele não pode mais ser alterado.',
    en: "This vehicle's removal was requested, so it can no longer be changed.",
  });

/** Two edits that each take the other's plate would deadlock on the unique index, so they take turns. */
async function lockPlates(tx: Tx, resident: CurrentResident) {
  await lockResident(tx, resident);
  await lockName(tx, `plates ${resident.condominium_id}`);
}

/**
 * Someone who has moved within the condominium brings their own vehicle along by adding it.
 * A repeat under the same id gives the first vehicle.
 */
export async function addVehicle(tx: Tx, resident: CurrentResident, id: string, given: Details, now: Date) {
  const { condominium_id, unit_id } = resident;
  const plate_key = plateKey(given.plate);
  await lockPlates(tx, resident);
  const repeated = await allVehicles(tx)
    .where((row) => row.and({ unit_id }).and(row.or({ id, moved_by_request: id })))
    .executeTakeFirst();
  if (repeated) return repeated;

  const withPlate = allVehicles(tx).where((row) => row.and({ condominium_id, plate_key }));
  const leaving = withPlate.where('status', '=', 'removal_requested').where(vehiclesSeenBy(resident, now));
  if (await leaving.executeTakeFirst())
    throw duplicatePlate({
      pt: 'Este veículo está aguardando remoção. Para mantê-lo, fale com a portaria.',
      en: 'This vehicle is waiting to be removed. To keep it, talk to the concierge.',
    });

  const columns = { ...given, plate_key, unit_id, status: 'active' as const, created_by: resident.id };
  const own = await withPlate
    .where('status', '<>', 'removed')
    .where(vehiclesLeftBy(resident))
    .forNoKeyUpdate()
    .executeTakeFirst();
  const write = own
    ? tx
        .updateTable('vehicles')
        .set({ ...columns, removal_requested_at: null, household_left_at: null, moved_by_request: id })
        .where('id', '=', own.id)
        .returningAll()
    : tx
        .insertInto('vehicles')
        .values({ ...columns, id, condominium_id, created_at: now })
        .returningAll();
  const vehicle = await write.executeTakeFirstOrThrow().catch(refuseDuplicate);
  await announce(tx, [vehicle]);
  if (own) await tellUnits(tx, ['vehicles'], [own.unit_id]);
  return vehicle;
}

export async function editVehicle(
  tx: Tx,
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
  await announce(tx, [vehicle]);
  return vehicle;
}

/** Moves the vehicles that match to a status. */
export async function moveVehicles(
  tx: Tx,
  matches: ExpressionOrFactory<Tables, 'vehicles', SqlBool>,
  status: VehicleStatus,
  now: Date,
) {
  const moved = await tx
    .updateTable('vehicles')
    .set({
      status,
      ...(status === 'active'
        ? { removal_requested_at: null, household_left_at: null }
        : { removal_requested_at: sql`coalesce(removal_requested_at, ${now})` }),
    })
    .where('status', '<>', status)
    .where(matches)
    .returning(['id', 'unit_id'])
    .execute()
    .catch(refuseDuplicate);
  await announce(tx, moved);
  return moved;
}

/** Asks the operator to remove a vehicle, if it is active. */
export const requestRemoval = (tx: Tx, which: { id: string; unit_id: string }, now: Date) =>
  moveVehicles(tx, (row) => row.and({ ...which, status: 'active' }), 'removal_requested', now);
