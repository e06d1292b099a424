import { panicForgottenMs, panicIntervalMs, panicStatuses, panicUnansweredMs } from '@concierge/rules';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { CurrentResident } from '../../context.ts';
import { lockName } from '../../database/sqlParts.ts';
import type { Db, Tables, Tx } from '../../database/tables.ts';
import { invalid, notFound, tooSoon } from '../../http/errors.ts';
import { queueMessages } from '../../outbox/rows.ts';
import { publish, tellStaff } from '../../realtime/events.ts';
import type { Clock } from '../../time/clock.ts';
import { reviewSample } from '../reviewer/sampleIds.ts';

type NewPanic = Omit<Insertable<Tables['panic_events']>, 'status' | 'created_at'>;
type Place = Pick<NewPanic, 'lat' | 'lng'>;

/** An open alarm that no acknowledgement covers. */
export const awaitsOperator = sql<boolean>`(panic_events.status = 'sent' and panic_events.answered_at is null)`;

/** Puts a resident's alarms and their acknowledgements in one order, whatever the servers' clocks say. */
const lockAlarmsOf = (tx: Tx, residentId: string) => lockName(tx, `panic ${residentId}`);

export const alarmsOf = (db: Db, { id, unit_id }: CurrentResident) =>
  db.selectFrom('panic_events').selectAll().where('resident_id', '=', id).where('unit_id', '=', unit_id);

export const panicsForStaff = (db: Db) =>
  db
    .selectFrom('panic_events')
    .innerJoin('residents', 'residents.id', 'panic_events.resident_id')
    .innerJoin('units', 'units.id', 'panic_events.unit_id')
    .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .selectAll('panic_events')
    .select(['residents.name as resident_name', 'residents.phone as resident_phone'])
    .select(['units.label as unit_label', 'units.condominium_id', 'condominiums.name as condominium_name'])
    .where('panic_events.unit_id', '<>', reviewSample.unitId);

export const panicForStaff = (db: Db, id: string) =>
  panicsForStaff(db).where('panic_events.id', '=', id).executeTakeFirstOrThrow(notFound);

/** A store reviewer's alarm reaches nobody. */
const isReal = ({ unit_id }: { unit_id: string }) => unit_id !== reviewSample.unitId;

/** Gives a stored alarm the coordinates that it lacks, or better ones. */
async function updatePlace(tx: Tx, stored: Selectable<Tables['panic_events']>, { lat, lng }: Place) {
  if (lat === undefined || (lat === stored.lat && lng === stored.lng)) return stored;
  await tellStaff(tx, 'panic-events', stored);
  return tx
    .updateTable('panic_events')
    .set({ lat, lng })
    .where('id', '=', stored.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Puts a late location fix on the resident's newest open alarm, but never on one left open from long before. */
export async function placePanic(tx: Tx, resident: CurrentResident, place: Place, now: Date) {
  await lockAlarmsOf(tx, resident.id);
  const open = await alarmsOf(tx, resident)
    .where('status', '<>', 'closed')
    .where('created_at', '>', new Date(now.getTime() - panicForgottenMs).toISOString())
    .orderBy('created_at', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
  return updatePlace(tx, open, place);
}

/** Stores an alarm, or finds the one that this id already made. Only stored alarms count towards the limit. */
export async function raisePanic(tx: Tx, alarm: NewPanic, clock: Clock) {
  await lockAlarmsOf(tx, alarm.resident_id);
  const now = clock.now();
  const earlier = tx.selectFrom('panic_events').selectAll().where('resident_id', '=', alarm.resident_id);
  const same = await earlier.where('id', '=', alarm.id).executeTakeFirst();
  if (same) return same.status === 'closed' ? same : updatePlace(tx, same, alarm);

  const recent = await earlier
    .where('created_at', '>', new Date(now.getTime() - panicIntervalMs).toISOString())
    // An alarm stamped by a clock that ran far ahead must not silence the resident until then.
    .where('created_at', '<', new Date(now.getTime() + panicIntervalMs).toISOString())
    .executeTakeFirst();
  if (recent) throw tooSoon(Date.parse(recent.created_at) + panicIntervalMs - now.getTime());

  if (isReal(alarm)) {
    await tellStaff(tx, 'panic-events', alarm);
    await queueMessages(tx, 'unanswered-alarms', [alarm.id], now, panicUnansweredMs);
  }
  return tx
    .insertInto('panic_events')
    .values({
      ...alarm,
      status: 'sent',
      created_at: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Moves an alarm forward, and tells its resident and every console. Repeating the move changes nothing. */
export async function advancePanic(tx: Tx, id: string, status: 'acknowledged' | 'closed', now: Date) {
  const alarm = tx
    .selectFrom('panic_events')
    .select(['resident_id', 'unit_id', 'status'])
    .where('id', '=', id);
  await lockAlarmsOf(tx, (await alarm.executeTakeFirstOrThrow(notFound)).resident_id);
  const before = await alarm.executeTakeFirstOrThrow();
  const steps = panicStatuses.indexOf(status) - panicStatuses.indexOf(before.status);
  if (steps < 0)
    throw invalid({ status: { pt: 'Este alarme já foi encerrado.', en: 'This alarm is already closed.' } });

  if (steps > 0) {
    await tx
      .updateTable('panic_events')
      .set('status', status)
      .set(`${status}_at`, now)
      .where('id', '=', id)
      .execute();
    // Help is on its way to this person, so none of the alarms that they have raised here so far is unanswered.
    if (status === 'acknowledged')
      await tx
        .updateTable('panic_events')
        .set({ answered_at: now })
        .where((row) => row.and({ resident_id: before.resident_id, unit_id: before.unit_id }))
        .where('status', '<>', 'closed')
        .where('answered_at', 'is', null)
        .execute();
    await tellStaff(tx, 'panic-events', { id });
    await publish(tx, 'resident_frame', {
      residentId: before.resident_id,
      frame: { type: 'panic_status', id, status },
    });
  }
  return panicForStaff(tx, id);
}
