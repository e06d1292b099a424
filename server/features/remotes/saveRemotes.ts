import { type remoteSchema, serialKey } from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import { jsonb, violates } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { ApiError } from '../../http/errors.ts';

export type GivenRemote = z.output<typeof remoteSchema> & { id: string };

/**
 * Stores remotes of one condominium, under `lockRoster`, and leaves alone any id that another condominium holds.
 * Returns how many were new or changed.
 */
export async function saveRemotes(
  tx: Db,
  remotes: GivenRemote[],
  condominiumId: string,
  now: Date,
): Promise<number> {
  const rows = remotes.map((remote) => ({ ...remote, serial_key: serialKey(remote.serial) }));
  try {
    const { numAffectedRows } = await sql`
      insert into remotes (id, condominium_id, unit_id, serial, serial_key, label, retired, created_at)
      select given.id, ${condominiumId}, given.unit_id, given.serial, given.serial_key, given.label,
        coalesce(given.retired, (select retired from remotes where id = given.id), false), ${now}
      from jsonb_populate_recordset(null::remotes, ${jsonb(rows)}) as given
      order by given.id
      on conflict (id) do update
      set (unit_id, serial, serial_key, label, retired) =
          (excluded.unit_id, excluded.serial, excluded.serial_key, excluded.label, excluded.retired),
        reassigned_at = case when remotes.unit_id = excluded.unit_id then remotes.reassigned_at else ${now} end
      where remotes.condominium_id = excluded.condominium_id
        and (remotes.unit_id, remotes.serial, remotes.label, remotes.retired)
          is distinct from (excluded.unit_id, excluded.serial, excluded.label, excluded.retired)`.execute(tx);
    return Number(numAffectedRows);
  } catch (error) {
    if (!violates(error, 'remotes_serial_unique')) throw error;
    throw new ApiError(409, 'duplicate_serial', {
      pt: 'Outro controle deste condomínio tem este número de série.',
      en: 'Another remote in this condominium has this serial.',
    });
  }
}
