import { batteryMessageDelayMs, batteryReminderMs } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { insertMessages } from '../../outbox/rows.ts';
import { type NewAlert, raiseAlerts } from '../alerts/raise.ts';
import { followReplacements, mayChangeReplacements } from './replacements.ts';
import { lowRemoteParams, settleByReadings, standAlertsAgain } from './reviseAlerts.ts';

export interface Reading {
  remote_id: string;
  at: string;
  stamp: string | null;
  battery_pct: number | null;
  low: boolean;
}

/** What a batch brought. Each list is null when it is empty. */
interface News {
  /** The remote of each new reading. */
  stored: string[] | null;
  may_change_replacements: boolean;
  /** The low remotes that have alerted within the week, and the alerts for those that have not. */
  low_again: string[] | null;
  due: NewAlert<'remote_battery_low'>[] | null;
}

/**
 * Stores readings, sets each remote's state from its newest, and raises or settles its alerts. Returns how many
 * readings were new, and in which units.
 */
export async function recordReadings(tx: Tx, readings: Reading[], now: Date) {
  // Locking in one order makes concurrent batches take turns, so each sees the alerts of the one before.
  const remoteIds = [...new Set(readings.map(({ remote_id }) => remote_id))];
  const locked = await sql<{ id: string; unit_id: string; last_alert_at: string | null }>`
    select id, unit_id, last_alert_at
    from remotes where id = any(${remoteIds}::uuid[]) order by id for no key update`.execute(tx);

  const weekAgo = new Date(now.getTime() - batteryReminderMs);
  const { rows } = await sql<News>`
    with stored as (
      insert into battery_readings (remote_id, at, stamp, battery_pct, low)
      select * from jsonb_to_recordset(${jsonb(readings)})
        as (remote_id uuid, at timestamptz, stamp timestamptz, battery_pct int, low boolean)
      on conflict do nothing
      returning *
    ), moved as (
      update remotes set battery_pct = newest.battery_pct, low = newest.low, last_seen = newest.at,
        battery_changed_at = case when newest.at < battery_changed_at then battery_changed_at end
      from (select distinct on (remote_id) * from stored order by remote_id, at desc) as newest
      where remotes.id = any(${remoteIds}::uuid[]) and remotes.id = newest.remote_id
        and (last_seen is null or last_seen <= newest.at)
      -- A reading from before the battery was changed says nothing about the new one.
      returning remotes.*, remotes.low and not retired and last_seen >= ${weekAgo} and battery_changed_at is null as warns
    )
    select (select json_agg(remote_id) from stored) as stored,
      exists (select from stored as later where ${mayChangeReplacements}) as may_change_replacements,
      json_agg(id) filter (where warns and last_alert_at > ${weekAgo}) as low_again,
      json_agg(json_build_object('unit_id', unit_id, 'ref_id', id, 'params', ${lowRemoteParams}))
        filter (where warns and (last_alert_at > ${weekAgo}) is not true) as due
    from moved as remotes`.execute(tx);

  const hasAlerted = new Set(locked.rows.flatMap(({ id, last_alert_at }) => (last_alert_at ? id : [])));
  const good = readings.filter(({ remote_id, low }) => !low && hasAlerted.has(remote_id));
  await settleByReadings(tx, good, now);
  await standAlertsAgain(tx, rows[0]?.low_again ?? [], now);

  // The week between alerts starts only for remotes whose alert reached somebody.
  const raised = await raiseAlerts(tx, 'remote_battery_low', rows[0]?.due ?? [], now);
  if (raised.length > 0) {
    const [alertIds, alerted] = [raised.map(({ id }) => id), raised.map(({ ref_id }) => ref_id)];
    await sql`
      with queued as (${insertMessages('battery-messages', alertIds, now, batteryMessageDelayMs)})
      update remotes set last_alert_at = ${now} where id = any(${alerted}::uuid[])`.execute(tx);
  }

  if (rows[0]?.may_change_replacements) await followReplacements(tx, readings);

  const stored = rows[0]?.stored ?? [];
  const heard = new Set(stored);
  return {
    stored: stored.length,
    unitIds: locked.rows.filter(({ id }) => heard.has(id)).map(({ unit_id }) => unit_id),
  };
}
