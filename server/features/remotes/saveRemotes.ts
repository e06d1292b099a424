import { type remoteSchema, serialKey } from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import { jsonb, violates } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { ApiError } from '../../http/errors.ts';
import { tellUnits } from '../../realtime/events.ts';
import { renameAlerts, settleAlerts } from './reviseAlerts.ts';

export type GivenRemote = z.output<typeof remoteSchema> & { id: string };

/**
 * Stores remotes of one condominium, and skips any id that belongs to another. Call it holding `lockRoster`.
 * A resident's name for a remote stays until the provider gives it a new label or another unit.
 * Returns how many were new or changed.
 */
export async function saveRemotes(
  tx: Tx,
  remotes: GivenRemote[],
  condominiumId: string,
  now: Date,
): Promise<number> {
  const given = remotes.map((remote) => ({
    ...remote,
    serial_key: serialKey(remote.serial),
    keeps_type: remote.battery_type === undefined,
  }));
  try {
    const { rows } = await sql<{ id: string; unit_id: string; earlier_unit_id: string | null }>`
      with saved as (
        insert into remotes (id, condominium_id, unit_id, serial, serial_key, label, battery_type, retired, created_at)
        select given.id, ${condominiumId}, given.unit_id, given.serial, given.serial_key, given.label,
          case when keeps_type then (select battery_type from remotes where id = given.id) else given.battery_type end,
          coalesce(given.retired, (select retired from remotes where id = given.id), false), ${now}
        from jsonb_to_recordset(${jsonb(given)}) as given (
          id uuid, unit_id uuid, serial text, serial_key text, label text, battery_type text, keeps_type boolean, retired boolean
        )
        order by given.id
        on conflict (id) do update
        set (unit_id, serial, serial_key, label, battery_type, retired) =
            (excluded.unit_id, excluded.serial, excluded.serial_key, excluded.label, excluded.battery_type, excluded.retired),
          reassigned_at = case when remotes.unit_id = excluded.unit_id then remotes.reassigned_at else ${now} end,
          resident_label = case
            when remotes.unit_id = excluded.unit_id and (excluded.label is null or excluded.label = remotes.label)
            then remotes.resident_label
          end
        where remotes.condominium_id = excluded.condominium_id
          and (remotes.unit_id, remotes.serial, remotes.label, remotes.battery_type, remotes.retired)
            is distinct from (excluded.unit_id, excluded.serial, excluded.label, excluded.battery_type, excluded.retired)
        returning id, unit_id
      )
      -- The rest of a statement still sees the table as it was.
      select id, unit_id, (select unit_id from remotes where id = saved.id) as earlier_unit_id from saved`.execute(
      tx,
    );
    const changedIds = rows.flatMap(({ id, earlier_unit_id }) => (earlier_unit_id ? id : []));
    await settleAlerts(tx, changedIds, 'removal', now);
    await renameAlerts(tx, changedIds);
    const unitIds = rows.flatMap(({ unit_id, earlier_unit_id }) => [unit_id, earlier_unit_id ?? unit_id]);
    await tellUnits(tx, ['remotes'], unitIds);
    return rows.length;
  } catch (error) {
    if (!violates(error, 'remotes_serial_unique')) throw error;
    throw new ApiError(409, 'duplicate_serial', {
      pt: 'Outro controle deste condomínio tem este número de série.',
      en: 'Another remote in this condominium has this serial.',
    });
  }
}
