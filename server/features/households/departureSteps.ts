// What a departure does to a unit's visitors, codes, vehicles and alerts, and how that is taken back.
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { restorePasses, voidPassesShownTo } from '../passes/voidPasses.ts';
import { moveVehicles } from '../vehicles/records.ts';
import { cancelVisitors, restoreVisitors } from '../visitors/cancellation.ts';
import { hasAccess } from './access.ts';
import type { PlannedDeparture } from './handover.ts';
import { isHandover } from './timeline.ts';

type UnitRecord = { id: string; unit_id: string };

const asRows = (departures: PlannedDeparture[]) =>
  sql`jsonb_to_recordset(${jsonb(departures)}) as departure
    (id uuid, unit_id uuid, recorded_at timestamptz, resident_ids uuid[], newcomer_ids uuid[], arrived_at timestamptz)`;

const isAmong = (ids: string[]) => sql<boolean>`id = any(${ids}::uuid[])`;
const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

/** Spares what the newcomers registered, and what the gate registered after they arrived. */
async function hideLeftBehind(tx: Tx, table: 'visitors' | 'vehicles', handovers: PlannedDeparture[]) {
  const { rows } = await sql<UnitRecord>`
    update ${sql.table(table)} as record set household_left_at = recorded_at from ${asRows(handovers)}
    where record.unit_id = departure.unit_id and household_left_at is null and created_at <= recorded_at and case
      when created_by is null then (created_at >= arrived_at) is not true
      else created_by <> all(newcomer_ids)
    end
    returning record.id, record.unit_id`.execute(tx);
  return rows;
}

/** Hides the alerts that newcomers got about the old household's records before its move-out was recorded. */
async function withdrawAlerts(tx: Tx, unitIds: string[]) {
  const { rows } = await sql<UnitRecord>`
    update alerts set withdrawn = true from residents
    where residents.unit_id = any(${unitIds}::uuid[]) and alerts.resident_id = residents.id
      and alerts.unit_id = residents.unit_id and not withdrawn
      and case
        when type = 'visitor_registered' then (select household_left_at is not null from visitors where id = ref_id)
        when type = 'plate_rotation' then (select household_left_at is not null from vehicles where id = ref_id)
        when alerts.created_at < history_from then false
        when type = 'package_arrived' then (select received_at < history_from from packages where id = ref_id)
        when type = 'message' then (select unit_id is not null and sent_at < history_from from messages where id = ref_id)
      end
    returning alerts.id, alerts.unit_id`.execute(tx);
  return rows;
}

async function handOver(tx: Tx, handovers: PlannedDeparture[], at: Date) {
  const visitors = await hideLeftBehind(tx, 'visitors', handovers);
  const vehicles = await hideLeftBehind(tx, 'vehicles', handovers);
  const alerts = await withdrawAlerts(
    tx,
    handovers.map(({ unit_id }) => unit_id),
  );
  const inUse = sql<boolean>`${isAmong(idsOf(vehicles))} and status = 'active'`;
  const cancelled = [
    ...(await cancelVisitors(tx, isAmong(idsOf(visitors)), 'handover', at)),
    ...(await moveVehicles(tx, inUse, 'removal_requested', at)),
  ];
  await noteForUndo(tx, handovers, cancelled, [...visitors, ...vehicles, ...alerts]);
}

/**
 * Cancels the visitors whom only the leavers had registered or sent a code. Expired ones go too, or new dates would let
 * them in again. The leavers' codes must have been voided.
 */
async function cancelOwnVisitors(tx: Tx, departures: PlannedDeparture[], at: Date) {
  const remaining = sql`array(select id from residents where unit_id = departure.unit_id and ${hasAccess})`;
  const passes = sql`select from access_passes where visitor_id = visitors.id`;
  const theirsAlone = sql<boolean>`id in (
    select visitors.id from visitors join ${asRows(departures)} using (unit_id)
    where created_at <= recorded_at and created_by is not null
      and (created_by = any(resident_ids)
        or (created_by <> all(${remaining}) and exists (${passes} and voided_by = departure.id)))
      and not exists (${passes} and (void_reason is null or (void_reason = 'expired' and shown_to && ${remaining})))
  )`;
  await noteForUndo(tx, departures, await cancelVisitors(tx, theirsAlone, 'host_left', at), []);
}

async function noteForUndo(
  tx: Tx,
  departures: PlannedDeparture[],
  cancelled: UnitRecord[],
  hidden: UnitRecord[],
) {
  const byUnit = (records: UnitRecord[]) => Map.groupBy(records, ({ unit_id }) => unit_id);
  const [cancelledIn, hiddenIn] = [byUnit(cancelled), byUnit(hidden)];
  const notes = departures.map(({ id, unit_id }) => ({
    id,
    cancelled_ids: idsOf(cancelledIn.get(unit_id) ?? []),
    hidden_ids: idsOf(hiddenIn.get(unit_id) ?? []),
  }));
  await sql`
    update departures set (cancelled_ids, hidden_ids) = (note.cancelled_ids, note.hidden_ids)
    from jsonb_populate_recordset(null::departures, ${jsonb(notes)}) as note where departures.id = note.id`.execute(
    tx,
  );
}

/** Takes departures from different units that were all recorded `at` one instant. */
export async function applyDepartures(tx: Tx, departures: PlannedDeparture[], at: Date) {
  await voidPassesShownTo(tx, departures, at);
  const { handovers, others } = Object.groupBy(departures, (each) =>
    isHandover(each) ? 'handovers' : 'others',
  );
  if (handovers) await handOver(tx, handovers, at);
  if (others) await cancelOwnVisitors(tx, others, at);
}

/** The same person was registered again, and someone then chose to cancel them. */
const dismissedSince = sql`exists (
  select from visitors as later where later.person_id = visitors.person_id
    and later.created_at >= visitors.cancelled_at and later.cancel_reason in ('resident', 'staff')
)`;

/** Undoes `applyDepartures`. A vehicle stays as it is once it was removed, left with the next household or moved. */
export async function takeBackDepartures(tx: Tx, departures: PlannedDeparture[], now: Date) {
  const notes = await tx
    .selectFrom('departures')
    .selectAll()
    .where(isAmong(idsOf(departures)))
    .execute();
  const stillThere = (ids: string[]) =>
    sql<boolean>`${isAmong(ids)} and unit_id = any(${notes.map(({ unit_id }) => unit_id)}::uuid[])`;
  const wasCancelled = stillThere(notes.flatMap(({ cancelled_ids }) => cancelled_ids));
  const wasHidden = stillThere(notes.flatMap(({ hidden_ids }) => hidden_ids));
  const awaitsRemoval = sql<boolean>`${wasCancelled} and status = 'removal_requested' and household_left_at is not null`;
  await restorePasses(tx, idsOf(departures));
  await restoreVisitors(tx, sql<boolean>`${wasCancelled} and not ${dismissedSince}`, now);
  await moveVehicles(tx, awaitsRemoval, 'active', now);
  for (const table of ['visitors', 'vehicles'] as const)
    await tx.updateTable(table).set({ household_left_at: null }).where(wasHidden).execute();
  await tx.updateTable('alerts').set({ withdrawn: false }).where(wasHidden).execute();
}
