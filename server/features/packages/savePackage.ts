import type { packageSchema } from '@concierge/rules';
import type { z } from 'zod';
import { lockName } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { invalid } from '../../http/errors.ts';
import { pastInstant } from '../../http/pastInstant.ts';
import { raiseAlerts } from '../alerts/raise.ts';
import { unitInBody } from '../buildings/lookups.ts';

/** Stores a package, and alerts a unit when it first has it waiting. Call it in a transaction. */
export async function savePackage(tx: Db, id: string, given: z.output<typeof packageSchema>, now: Date) {
  const { unit_id, carrier } = given;
  const { time_zone } = await unitInBody(tx, unit_id);
  await lockName(tx, `package ${id}`);
  const before = await tx.selectFrom('packages').selectAll().where('id', '=', id).executeTakeFirst();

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

  // A package logged under the wrong unit is news to the right one.
  if (!picked_up_at && before?.unit_id !== unit_id) {
    const alert = { unit_id, ref_id: id, params: { carrier }, happened_at: received_at };
    await raiseAlerts(tx, 'package_arrived', [{ ...alert, once_key: `package ${id}` }], now);
  }
  return record;
}
