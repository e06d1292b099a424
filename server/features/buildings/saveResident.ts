import { dayOf, type residentSchema } from '@concierge/rules';
import type { z } from 'zod';
import type { Departure } from '../../context.ts';
import { jsonb, lockName } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { publish } from '../../realtime/events.ts';
import * as features from '../index.ts';
import { unitInBody } from './lookups.ts';
import type { EditableDetails } from './tables.ts';

async function recordDeparture(tx: Db, departure: Omit<Departure, 'unitEmpty'>) {
  // Two residents who leave at once must not each count on the other staying.
  await lockName(tx, `unit ${departure.unitId}`);
  const remaining = await tx
    .selectFrom('residents')
    .select('id')
    .where('unit_id', '=', departure.unitId)
    .where('moved_out', '=', false)
    .executeTakeFirst();
  for (const feature of Object.values(features))
    await feature.onDeparture?.(tx, { ...departure, unitEmpty: !remaining });
}

/** Stores the provider's view of a resident. Call it in a transaction. */
export async function saveResident(tx: Db, id: string, given: z.output<typeof residentSchema>, now: Date) {
  const unit = await unitInBody(tx, given.unit_id);
  await lockName(tx, `resident ${id}`);
  const before = await tx
    .selectFrom('residents')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();

  // A value that the provider only repeats leaves the resident's own edit alone.
  const provided: EditableDetails = { name: given.name, email: given.email, phone: given.phone };
  const detail = <Name extends keyof EditableDetails>(name: Name): EditableDetails[Name] =>
    before?.provided[name] === provided[name] ? before[name] : provided[name];

  const moved_out = given.moved_out ?? before?.moved_out ?? false;
  const arrives = !before || before.unit_id !== unit.id || (before.moved_out && !moved_out);
  const values = {
    unit_id: unit.id,
    name: detail('name'),
    email: detail('email'),
    phone: detail('phone'),
    document: given.document,
    provided: jsonb(provided),
    moved_in_on: given.moved_in_on ?? (arrives ? dayOf(now, unit.time_zone) : before.moved_in_on),
    moved_out,
  };
  const after = await tx
    .insertInto('residents')
    .values({ ...values, id, created_at: now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();

  if (before && !before.moved_out && (moved_out || arrives))
    await recordDeparture(tx, { residentId: id, unitId: before.unit_id, now });
  const identifiers = [before?.email, before?.phone, after.email, after.phone].filter((text) => text != null);
  await publish(tx, 'accounts_changed', { identifiers });
  return after;
}
