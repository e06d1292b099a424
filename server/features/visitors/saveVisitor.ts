import { dayOf, searchKey, validityProblem, type visitorSchema } from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { CurrentResident } from '../../context.ts';
import { jsonb } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { ApiError, invalid, notFound } from '../../http/errors.ts';
import { tellStaff } from '../../realtime/events.ts';
import { resolveInstant } from '../../time/zones.ts';
import { raiseAlerts } from '../alerts/raise.ts';
import { lockResident, lockUnit } from '../buildings/locks.ts';
import { cannotMove, unitInBody } from '../buildings/lookups.ts';
import { selectVisitors } from './lookups.ts';
import type { Visitor } from './shapes.ts';

type Fields = z.output<typeof visitorSchema>;

export const visitorCancelled = () =>
  new ApiError(409, 'visitor_cancelled', {
    pt: 'Este visitante foi cancelado. Cadastre-o de novo.',
    en: 'This visitor was cancelled. Register them again.',
  });

const oneVisitor = (tx: Db, id: string, now: Date) =>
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

/** Points every registration of a document at its latest. One loaded after it expired counts as made back then. */
async function refreshPerson(tx: Db, unitId: string, document: string) {
  const samePerson = sql<boolean>`unit_id = ${unitId} and document = ${document}`;
  const latest = await tx
    .selectFrom('visitors')
    .select(['id', 'name'])
    .where(samePerson)
    .orderBy(sql`least(created_at, valid_until) desc, serial desc`)
    .limit(1)
    .executeTakeFirst();
  if (!latest) return;
  await tx
    .updateTable('visitors')
    .set({ person_id: latest.id, person_name: latest.name, person_key: searchKey(latest.name) })
    .where(samePerson)
    .where(sql<boolean>`(person_id, person_name) <> (${latest.id}::uuid, ${latest.name}::text)`)
    .execute();
}

async function announce(tx: Db, id: string, now: Date) {
  await tellStaff(tx, 'visitors', { id });
  return oneVisitor(tx, id, now);
}

/** Tells the unit of a visitor who can now get in. */
async function alertUnit(tx: Db, visitor: Visitor, zone: string, now: Date) {
  const { id, unit_id, name, status, valid_from, valid_until } = visitor;
  if (status !== 'active') return;
  const params = { name, from: dayOf(valid_from, zone), to: dayOf(Date.parse(valid_until) - 1, zone) };
  await raiseAlerts(tx, 'visitor_registered', [{ unit_id, ref_id: id, params }], now);
}

type Origin = { id: string; unit_id: string; created_by: string | null };

/** Gives the new visitor, or nothing when the id is taken. */
async function addVisitor(tx: Db, origin: Origin, given: Fields, zone: string, now: Date) {
  await lockUnit(tx, origin.unit_id);
  const person = { person_id: origin.id, person_name: given.name, person_key: searchKey(given.name) };
  const provided = origin.created_by ? null : jsonb(given);
  const isNew = await tx
    .insertInto('visitors')
    .values({ ...origin, ...toColumns(given, zone, now), ...person, provided, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return undefined;
  await refreshPerson(tx, origin.unit_id, given.document);
  const visitor = await announce(tx, origin.id, now);
  await alertUnit(tx, visitor, zone, now);
  return visitor;
}

/** Call it in a transaction. A repeat under the same id gives the first visitor. */
export async function inviteVisitor(tx: Db, host: CurrentResident, id: string, given: Fields, now: Date) {
  await lockResident(tx, host);
  const origin = { id, unit_id: host.unit_id, created_by: host.id };
  return (await addVisitor(tx, origin, given, host.time_zone, now)) ?? oneVisitor(tx, id, now);
}

/**
 * Stores the gate's view of a visitor. Call it in a transaction. What the gate only repeats leaves a resident's edit or
 * cancellation alone, and dates that let an expired visitor in again alert the unit like a new one.
 */
export async function putVisitor(
  tx: Db,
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
  if (before.status === 'expired') await alertUnit(tx, after, time_zone, now);
  return after;
}

async function lockVisitor(tx: Db, id: string, now: Date) {
  const { unit_id } = await tx
    .selectFrom('visitors')
    .select('unit_id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  await lockUnit(tx, unit_id);
  return oneVisitor(tx, id, now);
}

/** A later `valid_until` makes an expired visitor active again. Call it in a transaction. */
export async function changeVisitor(tx: Db, id: string, changes: Partial<Fields>, now: Date) {
  const before = await lockVisitor(tx, id, now);
  if (before.status === 'cancelled') throw visitorCancelled();
  const { time_zone } = await unitInBody(tx, before.unit_id);
  const recurring = changes.recurring ?? before.recurring;
  const columns = toColumns({ ...before, ...changes, recurring }, time_zone, now);
  await tx.updateTable('visitors').set(columns).where('id', '=', id).execute();
  for (const document of new Set([before.document, columns.document]))
    await refreshPerson(tx, before.unit_id, document);
  return announce(tx, id, now);
}

/** Cancelling is final, and voids the visitor's passes with it. Call it in a transaction. */
export async function cancelVisitor(tx: Db, id: string, now: Date) {
  const before = await lockVisitor(tx, id, now);
  if (before.status === 'cancelled') return before;
  await tx
    .updateTable('visitors')
    .set({ status: 'cancelled', cancelled_at: now })
    .where('id', '=', id)
    .execute();
  return announce(tx, id, now);
}
