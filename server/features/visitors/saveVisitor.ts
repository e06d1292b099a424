import { dayOf, searchKey, validityProblem, type visitorSchema } from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import { lockName } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { ApiError, invalid, notEnabled, notFound } from '../../http/errors.ts';
import { tellStaff } from '../../realtime/events.ts';
import { resolveInstant } from '../../time/zones.ts';
import { raiseAlerts } from '../alerts/raise.ts';
import { cannotMove, unitInBody } from '../buildings/lookups.ts';
import { selectVisitors } from './lookups.ts';

type Fields = z.output<typeof visitorSchema>;

export const visitorCancelled = () =>
  new ApiError(409, 'visitor_cancelled', {
    pt: 'Este visitante foi cancelado. Cadastre-o de novo.',
    en: 'This visitor was cancelled. Register them again.',
  });

const findVisitor = (tx: Db, id: string, now: Date) =>
  selectVisitors(tx, now).where('id', '=', id).executeTakeFirst();

/** A unit's visitors change one transaction at a time, under the lock that a move-out holds too. */
async function lockUnit(tx: Db, id: string) {
  await lockName(tx, `unit ${id}`);
  return unitInBody(tx, id);
}

function toColumns({ name, document, phone, recurring = false, ...given }: Fields, zone: string, now: Date) {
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
  return selectVisitors(tx, now).where('id', '=', id).executeTakeFirstOrThrow();
}

/**
 * Registers a visitor for a resident, or for the gate when `created_by` is null. Under an id that is taken, it updates
 * that visitor instead and alerts nobody. Call it in a transaction.
 */
export async function registerVisitor(
  tx: Db,
  id: string,
  { unit_id, created_by, ...given }: Fields & { unit_id: string; created_by: string | null },
  now: Date,
) {
  const { time_zone } = await lockUnit(tx, unit_id);
  const columns = toColumns(given, time_zone, now);
  if (created_by)
    await tx
      .selectFrom('residents')
      .select('id')
      .where((where) => where.and({ id: created_by, unit_id, moved_out: false }))
      .executeTakeFirstOrThrow(notEnabled);

  const person = { person_id: id, person_name: given.name, person_key: searchKey(given.name) };
  const isNew = await tx
    .insertInto('visitors')
    .values({ ...columns, ...person, id, unit_id, created_by, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) {
    const before = await findVisitor(tx, id, now);
    if (before?.unit_id !== unit_id) throw cannotMove('unit_id');
    // A late retry must not bring back someone whom a resident has since cancelled.
    return before.status === 'cancelled' ? before : changeVisitor(tx, id, given, now);
  }

  await refreshPerson(tx, unit_id, given.document);
  if (columns.status === 'active') {
    const from = dayOf(columns.valid_from, time_zone);
    const to = dayOf(columns.valid_until.getTime() - 1, time_zone);
    await raiseAlerts(
      tx,
      'visitor_registered',
      [{ unit_id, ref_id: id, params: { name: given.name, from, to } }],
      now,
    );
  }
  return announce(tx, id, now);
}

async function lockVisitor(tx: Db, id: string, now: Date) {
  const { unit_id } = await tx
    .selectFrom('visitors')
    .select('unit_id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const { time_zone } = await lockUnit(tx, unit_id);
  return { time_zone, before: await selectVisitors(tx, now).where('id', '=', id).executeTakeFirstOrThrow() };
}

/** A later `valid_until` makes an expired visitor active again. Call it in a transaction. */
export async function changeVisitor(tx: Db, id: string, changes: Partial<Fields>, now: Date) {
  const { before, time_zone } = await lockVisitor(tx, id, now);
  if (before.status === 'cancelled') throw visitorCancelled();
  const columns = toColumns({ ...before, ...changes }, time_zone, now);
  await tx.updateTable('visitors').set(columns).where('id', '=', id).execute();
  for (const document of new Set([before.document, columns.document]))
    await refreshPerson(tx, before.unit_id, document);
  return announce(tx, id, now);
}

/** Cancelling is final, and voids the visitor's passes with it. Call it in a transaction. */
export async function cancelVisitor(tx: Db, id: string, now: Date) {
  const { before } = await lockVisitor(tx, id, now);
  if (before.status === 'cancelled') return before;
  await tx
    .updateTable('visitors')
    .set({ status: 'cancelled', cancelled_at: now })
    .where('id', '=', id)
    .execute();
  return announce(tx, id, now);
}
