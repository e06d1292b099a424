import { type remoteSchema, serialKey } from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import { lockName, violates } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { ApiError } from '../../http/errors.ts';
import { cannotMove, unitInBody } from '../buildings/lookups.ts';

/** Call it in a transaction. */
export async function saveRemote(tx: Db, id: string, given: z.output<typeof remoteSchema>, now: Date) {
  const { condominium_id } = await unitInBody(tx, given.unit_id);
  const values = { ...given, serial_key: serialKey(given.serial) };
  // A retry that races its first try would otherwise collide with it on the serial.
  await lockName(tx, `remote ${id}`);
  return tx
    .insertInto('remotes')
    .values({ ...values, id, condominium_id, retired: given.retired ?? false, created_at: now })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({
          ...values,
          reassigned_at: sql`case when remotes.unit_id = excluded.unit_id then remotes.reassigned_at else ${now} end`,
        })
        .where('remotes.condominium_id', '=', condominium_id),
    )
    .returningAll()
    .executeTakeFirstOrThrow(() => cannotMove('unit_id'))
    .catch((error: unknown) => {
      if (!violates(error, 'remotes_serial_unique')) throw error;
      throw new ApiError(409, 'duplicate_serial', {
        pt: 'Outro controle deste condomínio tem este número de série.',
        en: 'Another remote in this condominium has this serial.',
      });
    });
}
