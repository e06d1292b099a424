// Everything that follows when residents leave a unit, by moving out or to another one. Each step takes them all at once.
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { tellStaff, tellUnits } from '../../realtime/events.ts';
import { lockUnits } from '../buildings/locks.ts';
import { voidPassesShownTo } from '../passes/voidPasses.ts';
import { cancelWhere } from '../reservations/records.ts';
import { moveVehicles } from '../vehicles/records.ts';
import type { Handover } from './timeline.ts';

export interface Leaver {
  resident_id: string;
  unit_id: string;
}

/**
 * Marks the visitors or vehicles of the households that left. It spares what the newcomers registered, and what the gate
 * registered after they arrived.
 */
const markLeftBehind = (tx: Tx, table: 'visitors' | 'vehicles', handovers: Handover[], now: Date) =>
  sql`
    update ${sql.table(table)} as record set household_left_at = ${now}
    from jsonb_to_recordset(${jsonb(handovers)}) as handover (unit_id uuid, newcomer_ids uuid[], arrived_at timestamptz)
    where record.unit_id = handover.unit_id and household_left_at is null and case
      when created_by is null then (created_at >= arrived_at) is not true
      else created_by <> all(newcomer_ids)
    end`.execute(tx);

/** Cancels expired visitors too, or new dates would let them in again. */
async function cancelVisitors(tx: Tx, leavers: Leaver[], now: Date) {
  const { rows } = await sql<{ id: string }>`
    update visitors set status = 'cancelled', cancelled_at = ${now}
    from jsonb_to_recordset(${jsonb(leavers)}) as leaver (resident_id uuid, unit_id uuid)
    where visitors.unit_id = leaver.unit_id and status <> 'cancelled'
      and (created_by = leaver.resident_id or household_left_at is not null)
    returning id`.execute(tx);
  await tellStaff(tx, 'visitors', ...rows);
}

/** Hides the alerts that newcomers got about the old household's records before its move-out was recorded. */
async function withdrawAlerts(tx: Tx, unitIds: string[]) {
  await sql`
    update alerts set withdrawn = true from residents
    where residents.unit_id = any(${unitIds}::uuid[]) and alerts.resident_id = residents.id
      and alerts.unit_id = residents.unit_id and alerts.created_at >= history_from and not withdrawn
      and case alerts.type
        when 'visitor_registered' then (select household_left_at is not null from visitors where id = ref_id)
        when 'plate_rotation' then (select household_left_at is not null from vehicles where id = ref_id)
        when 'package_arrived' then (select received_at < history_from from packages where id = ref_id)
        when 'message' then (select unit_id is not null and sent_at < history_from from messages where id = ref_id)
      end`.execute(tx);
}

async function handOver(tx: Tx, handovers: Handover[], now: Date) {
  const unitIds = handovers.map(({ unit_id }) => unit_id);
  await markLeftBehind(tx, 'visitors', handovers, now);
  await markLeftBehind(tx, 'vehicles', handovers, now);
  await moveVehicles(
    tx,
    sql`unit_id = any(${unitIds}::uuid[]) and household_left_at is not null and status = 'active'`,
    'removal_requested',
    now,
  );
  await withdrawAlerts(tx, unitIds);
}

/** Call it once the leavers' stays have ended. `handovers` names the units where the whole household has left. */
export async function recordDepartures(tx: Tx, leavers: Leaver[], handovers: Handover[], now: Date) {
  if (leavers.length === 0) return;
  const unitIds = leavers.map(({ unit_id }) => unit_id);
  const residentIds = leavers.map(({ resident_id }) => resident_id);
  await lockUnits(tx, unitIds);
  if (handovers.length > 0) await handOver(tx, handovers, now);
  await cancelVisitors(tx, leavers, now);
  await voidPassesShownTo(tx, leavers);
  await cancelWhere(tx, sql`resident_id = any(${residentIds}::uuid[]) and starts_at > ${now}`);
  await tellUnits(tx, ['visitors'], unitIds);
}
