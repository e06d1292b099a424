// Battery replacements are worked out as readings are stored, so that a remote's page need not go through them all.
import { relapse, replacementRisePct } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';

/** Whether the reading `later` shows that the `rise` was only a tired battery's recovery. */
const takesBack = sql`later.remote_id = rise.remote_id
  and later.at between rise.at and rise.at + ${sql.lit(`${relapse.withinMs} milliseconds`)}::interval
  and (later.low or later.battery_pct <= rise.old_pct + ${sql.lit(relapse.marginPct)})`;

/**
 * Whether a new reading, `later`, needs `followReplacements`, in the statement that stores it. A low one that comes in
 * order can only take a rise back, so an alert seldom waits for that work.
 */
export const mayChangeReplacements = sql`(not later.low
  or later.at <= (select last_seen from remotes where id = later.remote_id)
  or exists (select from battery_replacements as rise where ${takesBack}))`;

/**
 * Updates `battery_replacements` once readings at these times are stored. Call it holding the remotes' locks. A late
 * reading gives the next one a new reading before it, so both are judged.
 */
export async function followReplacements(tx: Tx, readings: { remote_id: string; at: string }[]) {
  const remoteIds = [...new Set(readings.map(({ remote_id }) => remote_id))];
  await sql`
    with judged as (
      select reading.* from jsonb_to_recordset(${jsonb(readings)}) as given (remote_id uuid, at timestamptz), lateral (
        select * from battery_readings where remote_id = given.remote_id and at >= given.at
        order by at fetch first 2 rows with ties
      ) as reading
    ), undone as (
      delete from battery_replacements as rise using judged as later
      where rise.remote_id = any(${remoteIds}::uuid[]) and later.remote_id = rise.remote_id
        and (later.at > rise.old_at and later.at < rise.at or ${takesBack})
    )
    insert into battery_replacements (remote_id, at, old_at, old_pct)
    select rise.* from (
      select judged.remote_id, judged.at, earlier.at as old_at, earlier.battery_pct as old_pct
      from judged, lateral (
        select * from battery_readings where remote_id = judged.remote_id and at < judged.at order by at desc limit 1
      ) as earlier
      where not judged.low and coalesce(judged.battery_pct - earlier.battery_pct >= ${sql.lit(replacementRisePct)}, earlier.low)
    ) as rise
    -- The offset keeps this a look-up in the index for each rise.
    where not exists (select from battery_readings as later where ${takesBack} offset 0)
    on conflict do nothing`.execute(tx);
}
