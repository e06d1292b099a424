import {
  dayOf,
  isDocumentCorrection,
  isSamePerson,
  type Named,
  validityProblem,
  type visitorSchema,
} from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { CurrentResident } from '../../context.ts';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { ApiError, invalid, notFound } from '../../http/errors.ts';
import { tellStaff, tellUnits } from '../../realtime/events.ts';
import { resolveInstant } from '../../time/zones.ts';
import { raiseAlerts } from '../alerts/raise.ts';
import { lockResident, lockUnit } from '../buildings/locks.ts';
import { cannotMove, unitInBody } from '../buildings/lookups.ts';
import { voidPassesOf } from '../passes/voidPasses.ts';
import { cancelVisitors } from './cancellation.ts';
import { correctDocument } from './correction.ts';
import { saveEarlierRegistration } from './history.ts';
import { selectVisitors } from './lookups.ts';
import { recordPerson, refreshName } from './personRecords.ts';
import type { Visitor } from './shapes.ts';

type Fields = z.output<typeof visitorSchema>;

export const visitorCancelled = () =>
  new ApiError(409, 'visitor_cancelled', {
    pt: 'Este visitante foi cancelado. Cadastre-o de novo.',
    en: 'This visitor was cancelled. Register them again.',
  });

const isSomeoneElse = (before: Named, after: Named) =>
  !isSamePerson(before, after) && !isDocumentCorrection(before, after);

const oneVisitor = (tx: Tx, id: string, now: Date) =>
  selectVisitors(tx, now).where('id', '=', id).executeTakeFirstOrThrow();

function toColumns({ name, document, phone, ...given }: Fields, zone: string, now: Date) {
  const recurring = given.recurring ?? false;
  const valid_from = resolveInstant(given.valid_from, zone);
  const valid_until = resolveInstant(given.valid_until, zone);
  const wrong = validityProblem(valid_from, valid_until, recurring);
  if (wrong) throw invalid({ valid_until: wrong });
  const status = valid_until > now ? ('active' as const) : ('expired' as const);
  return { name, document, phone, recurring, valid_from, valid_until, status };
}

async function announce(tx: Tx, id: string, now: Date) {
  const visitor = await oneVisitor(tx, id, now);
  await tellStaff(tx, 'visitors', { id });
  await tellUnits(tx, ['visitors'], [visitor.unit_id]);
  return visitor;
}

/** Tells the unit of a visitor who can now get in. */
async function alertUnit(tx: Tx, visitor: Visitor, zone: string, now: Date) {
  const { id, unit_id, name, status, valid_from, valid_until } = visitor;
  if (status !== 'active') return;
  const params = { name, from: dayOf(valid_from, zone), to: dayOf(Date.parse(valid_until) - 1, zone) };
  await raiseAlerts(tx, 'visitor_registered', [{ unit_id, ref_id: id, params }], now);
}

type Origin = { id: string; unit_id: string; created_by: string | null };

/** Gives the new visitor, or nothing when the id is taken. */
async function addVisitor(tx: Tx, origin: Origin, given: Fields, zone: string, now: Date) {
  await lockUnit(tx, origin.unit_id);
  if (await tx.selectFrom('visitors').select('id').where('id', '=', origin.id).executeTakeFirst())
    return undefined;
  const columns = toColumns(given, zone, now);
  const person_id = await recordPerson(tx, origin.unit_id, given);
  const provided = origin.created_by ? null : jsonb(given);
  const isNew = await tx
    .insertInto('visitors')
    .values({ ...origin, ...columns, person_id, provided, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return undefined;
  await refreshName(tx, person_id);
  const visitor = await announce(tx, origin.id, now);
  await alertUnit(tx, visitor, zone, now);
  return visitor;
}

/** A repeat under the same id gives the first visitor. */
export async function inviteVisitor(tx: Tx, host: CurrentResident, id: string, given: Fields, now: Date) {
  await lockResident(tx, host);
  const origin = { id, unit_id: host.unit_id, created_by: host.id };
  return (await addVisitor(tx, origin, given, host.time_zone, now)) ?? oneVisitor(tx, id, now);
}

/**
 * Stores the gate's view of a visitor. What the gate only repeats leaves a resident's edit or
 * cancellation alone, and dates that let an expired visitor in again alert the unit like a new one.
 */
export async function putVisitor(
  tx: Tx,
  id: string,
  { unit_id, ...given }: Fields & { unit_id: string },
  now: Date,
) {
  const { time_zone } = await unitInBody(tx, unit_id);
  const added = await addVisitor(tx, { id, unit_id, created_by: null }, given, time_zone, now);
  if (added) return added;

  const before = await selectVisitors(tx, now)
    .select('provided')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (before.unit_id !== unit_id) throw cannotMove('unit_id');
  const changes = Object.entries(given).filter(([field, value]) => before.provided?.[field] !== value);
  if (before.status === 'cancelled' || changes.length === 0) return before;

  await tx
    .updateTable('visitors')
    .set({ provided: jsonb(given) })
    .where('id', '=', id)
    .execute();
  const after = await changeVisitor(tx, id, Object.fromEntries(changes), now);
  // An edit into another person has alerted already.
  if (before.status === 'expired' && !isSomeoneElse(before, after))
    await alertUnit(tx, after, time_zone, now);
  return after;
}

async function lockVisitor(tx: Tx, id: string, now: Date) {
  const { unit_id } = await tx
    .selectFrom('visitors')
    .select('unit_id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  await lockUnit(tx, unit_id);
  return oneVisitor(tx, id, now);
}

/**
 * A later `valid_until` makes an expired visitor active again, but not their codes. An edit into another person voids
 * the codes and alerts the unit. A corrected document keeps the codes and the history.
 */
export async function changeVisitor(tx: Tx, id: string, changes: Partial<Fields>, now: Date) {
  const before = await lockVisitor(tx, id, now);
  if (before.status === 'cancelled') throw visitorCancelled();
  const { time_zone } = await unitInBody(tx, before.unit_id);
  const recurring = changes.recurring ?? before.recurring;
  const columns = toColumns({ ...before, ...changes, recurring }, time_zone, now);
  const replacesPerson = isSomeoneElse(before, columns);
  const person_id = await recordPerson(tx, before.unit_id, columns);
  if (isDocumentCorrection(before, columns))
    await correctDocument(tx, id, { ...columns, to: person_id }, now);
  await saveEarlierRegistration(tx, id, { ...columns, person_id }, time_zone, now);
  await tx
    .updateTable('visitors')
    .set({ ...columns, person_id })
    .where('id', '=', id)
    .execute();
  await refreshName(tx, person_id);
  if (before.status === 'expired') await voidPassesOf(tx, id, 'expired');
  else if (replacesPerson) await voidPassesOf(tx, id, 'cancelled');
  const after = await announce(tx, id, now);
  if (replacesPerson) await alertUnit(tx, after, time_zone, now);
  return after;
}

/** Cancelling is final, and voids the visitor's passes with it. */
export async function cancelVisitor(tx: Tx, id: string, by: 'resident' | 'staff', now: Date) {
  await lockVisitor(tx, id, now);
  await cancelVisitors(tx, sql`id = ${id}`, by, now);
  return oneVisitor(tx, id, now);
}
