import { batteryReminderMs, lowBatteryPct, serialKey } from '@concierge/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { jsonb, storeInSlices } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { Batch, type BatchReply } from '../../http/batch.ts';
import { type NewAlert, raiseAlerts } from '../alerts/raise.ts';
import { condominiumInPath } from '../buildings/lookups.ts';
import { readingRow } from './shapes.ts';

const compiledRow = z.compile(readingRow);

interface Reading {
  remote_id: string;
  at: string;
  battery_pct: number | null;
  low: boolean;
}

/**
 * Each remote's newest reading first, then the rest, without repeats. However the batch is then sliced, or cut short by
 * a crash, a reading that a later one in the same request outdates never becomes the state and never alerts.
 */
function statesFirst(readings: Reading[]): Reading[] {
  const byMoment = new Map<string, Reading>();
  const newest = new Map<string, Reading>();
  for (const reading of readings) {
    const moment = reading.remote_id + reading.at;
    if (byMoment.has(moment)) continue;
    byMoment.set(moment, reading);
    if (reading.at > (newest.get(reading.remote_id)?.at ?? '')) newest.set(reading.remote_id, reading);
  }
  return [...new Set([...newest.values(), ...byMoment.values()])];
}

/** Stores readings, moves states forward and alerts. Returns how many readings were new. */
async function record(tx: Db, readings: Reading[], now: Date): Promise<number> {
  // Locking in one order makes concurrent batches take turns, so each sees the alerts of the one before.
  const remoteIds = [...new Set(readings.map(({ remote_id }) => remote_id))];
  await sql`select from remotes where id = any(${remoteIds}::uuid[]) order by id for no key update`.execute(
    tx,
  );

  const weekAgo = new Date(now.getTime() - batteryReminderMs);
  const { rows } = await sql<{ stored: number; due: NewAlert<'remote_battery_low'>[] | null }>`
    with stored as (
      insert into battery_readings (remote_id, at, battery_pct, low)
      select * from jsonb_to_recordset(${jsonb(readings)}) as (remote_id uuid, at timestamptz, battery_pct int, low boolean)
      on conflict do nothing
      returning *
    ), moved as (
      update remotes set battery_pct = newest.battery_pct, low = newest.low, last_seen = newest.at
      from (select distinct on (remote_id) * from stored order by remote_id, at desc) as newest
      where remotes.id = any(${remoteIds}::uuid[]) and remotes.id = newest.remote_id
        and (last_seen is null or last_seen < newest.at)
      returning remotes.*
    )
    select (select count(*) from stored) as stored, json_agg(json_build_object(
      'unit_id', unit_id,
      'ref_id', id,
      'params', json_build_object('serial', serial, 'label', label, 'battery_pct', battery_pct)
    )) as due
    from moved
    where low and not retired and last_seen >= ${weekAgo} and (last_alert_at is null or last_alert_at <= ${weekAgo})
  `.execute(tx);

  // The limit is used up only for remotes whose alert reached somebody.
  const told = await raiseAlerts(tx, 'remote_battery_low', rows[0]?.due ?? [], now);
  if (told.size > 0)
    await sql`update remotes set last_alert_at = ${now} where id = any(${[...told]}::uuid[])`.execute(tx);
  return rows[0]?.stored ?? 0;
}

export async function ingestReadings(
  { db, clock }: Context,
  condominiumId: string,
  rows: unknown[],
): Promise<BatchReply> {
  const batch = new Batch(rows);
  const { time_zone } = await condominiumInPath(db, condominiumId);
  const wellFormed = await batch.read(compiledRow, time_zone, clock.now());

  const keys = [...new Set(wellFormed.map(({ serial }) => serialKey(serial)))];
  const known = await db
    .selectFrom('remotes')
    .select(['serial_key', 'id'])
    .where('condominium_id', '=', condominiumId)
    .where(sql<boolean>`serial_key = any(${keys}::text[])`)
    .execute();
  const idByKey = new Map(known.map(({ serial_key, id }) => [serial_key, id]));

  const readings = wellFormed.flatMap(({ index, serial, at, battery_pct = null, low }) => {
    const remote_id = idByKey.get(serialKey(serial));
    if (!remote_id) return batch.reject(index, 'serial: No remote has this serial in this condominium.');
    return {
      remote_id,
      at,
      battery_pct,
      low: battery_pct === null ? low === true : battery_pct < lowBatteryPct,
    };
  });

  const accepted = await storeInSlices(db, statesFirst(readings), (tx, slice) =>
    record(tx, slice, clock.now()),
  );
  return batch.reply(accepted);
}
