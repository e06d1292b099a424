import { batteryMessageDelayMs, batteryReminderMs } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { type NewAlert, raiseAlerts } from '../alerts/raise.ts';
import { remoteLabel } from './lookups.ts';

export interface Reading {
  remote_id: string;
  at: string;
  stamp: string | null;
  battery_pct: number | null;
  low: boolean;
}

/**
 * Stores readings, sets each remote's state from its newest, and raises the alerts that are due. Returns how many
 * readings were new, and in which units.
 */
export async function recordReadings(tx: Tx, readings: Reading[], now: Date) {
  // Locking in one order makes concurrent batches take turns, so each sees the alerts of the one before.
  const remoteIds = [...new Set(readings.map(({ remote_id }) => remote_id))];
  const locked = await sql<{ id: string; unit_id: string }>`
    select id, unit_id from remotes where id = any(${remoteIds}::uuid[]) order by id for no key update`.execute(
    tx,
  );

  const weekAgo = new Date(now.getTime() - batteryReminderMs);
  const { rows } = await sql<{ stored: string[] | null; due: NewAlert<'remote_battery_low'>[] | null }>`
    with stored as (
      insert into battery_readings (remote_id, at, stamp, battery_pct, low)
      select * from jsonb_to_recordset(${jsonb(readings)})
        as (remote_id uuid, at timestamptz, stamp timestamptz, battery_pct int, low boolean)
      on conflict do nothing
      returning *
    ), moved as (
      update remotes set battery_pct = newest.battery_pct, low = newest.low, last_seen = newest.at
      from (select distinct on (remote_id) * from stored order by remote_id, at desc) as newest
      where remotes.id = any(${remoteIds}::uuid[]) and remotes.id = newest.remote_id
        and (last_seen is null or last_seen <= newest.at)
      returning remotes.*
    )
    select (select json_agg(remote_id) from stored) as stored, json_agg(json_build_object(
      'unit_id', unit_id,
      'ref_id', id,
      'params', json_build_object(
        'serial', serial, 'label', ${remoteLabel}, 'battery_pct', battery_pct, 'battery_type', battery_type,
        'record', json_build_object(
          'battery_pct', battery_pct, 'low', true, 'condition', 'low', 'last_seen', last_seen
        )
      )
    )) as due
    from moved as remotes
    where low and not retired and last_seen >= ${weekAgo} and (last_alert_at is null or last_alert_at <= ${weekAgo})
  `.execute(tx);

  // The week between alerts starts only for remotes whose alert reached somebody.
  const raised = await raiseAlerts(tx, 'remote_battery_low', rows[0]?.due ?? [], now);
  if (raised.length > 0)
    await sql`
      with queued as (
        insert into battery_messages (alert_id, due_at)
        select unnest(${raised.map(({ id }) => id)}::uuid[]), ${new Date(now.getTime() + batteryMessageDelayMs)}
      )
      update remotes set last_alert_at = ${now} where id = any(${raised.map(({ ref_id }) => ref_id)}::uuid[])`.execute(
      tx,
    );

  const stored = rows[0]?.stored ?? [];
  const heard = new Set(stored);
  return {
    stored: stored.length,
    unitIds: locked.rows.filter(({ id }) => heard.has(id)).map(({ unit_id }) => unit_id),
  };
}
