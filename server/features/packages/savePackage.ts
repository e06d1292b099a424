import type { packageSchema } from '@concierge/rules';
import type { z } from 'zod';
import { lockName } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { invalid } from '../../http/errors.ts';
import { pastInstant } from '../../http/pastInstant.ts';
import { tellUnits } from '../../realtime/events.ts';
import { raiseAlerts } from '../alerts/raise.ts';
import { correctAlerts, withdrawAlerts } from '../alerts/revise.ts';
import { unitInBody } from '../buildings/lookups.ts';

/** Stores a package and alerts its unit once. A later correction updates or withdraws that alert. */
export async function savePackage(tx: Tx, id: string, given: z.output<typeof packageSchema>, now: Date) {
  const { unit_id } = given;
  const { time_zone } = await unitInBody(tx, unit_id);
  await lockName(tx, `package ${id}`);
  const before = await tx.selectFrom('packages').selectAll().where('id', '=', id).executeTakeFirst();

  const { carrier = before?.carrier ?? null } = given;
  const received = given.received_at ?? before?.received_at ?? now.toISOString();
  // A late retry of the arrival must not undo the collection.
  const pickedUp = given.picked_up_at === undefined ? before?.picked_up_at : given.picked_up_at;
  const received_at = pastInstant(received, 'received_at', time_zone, now);
  const picked_up_at = pickedUp ? pastInstant(pickedUp, 'picked_up_at', time_zone, now) : null;
  if (picked_up_at && picked_up_at < received_at)
    throw invalid({
      picked_up_at: {
        pt: 'A retirada é anterior à chegada.',
        en: 'This is before the package was received.',
      },
    });

  const record = { id, unit_id, carrier, received_at, picked_up_at };
  await tx
    .insertInto('packages')
    .values(record)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(record))
    .execute();

  const params = { carrier, collected: !!picked_up_at };
  if (before?.unit_id === unit_id) await correctAlerts(tx, 'package_arrived', id, params);
  else if (before) await withdrawAlerts(tx, 'package_arrived', id);

  // The unit is also alerted when a package moves to it from the wrong unit, or was marked collected by mistake.
  const wasWaitingHere = before?.unit_id === unit_id && !before.picked_up_at;
  if (!picked_up_at && !wasWaitingHere) {
    const alert = { unit_id, ref_id: id, params, happened_at: received_at };
    await raiseAlerts(tx, 'package_arrived', [{ ...alert, once_key: `package ${id}` }], now);
  }
  if (before) await tellUnits(tx, ['packages', 'alerts'], [before.unit_id, unit_id]);
  else await tellUnits(tx, ['packages'], [unit_id]);
  return record;
}
