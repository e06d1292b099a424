// Carries out the departures of a plan, and counts what they did.
import { sql } from 'kysely';
import type { Tx } from '../../database/tables.ts';
import { tellUnits } from '../../realtime/events.ts';
import { cancelledByDepartures, lockUnitsWithHolders, restoreReads } from '../gate/restoreReads.ts';
import { cancelWhere } from '../reservations/records.ts';
import { tellThoseWhoRemain } from './departureMessage.ts';
import { applyDepartures, takeBackDepartures } from './departureSteps.ts';
import type { PlannedDeparture } from './handover.ts';
import type { Counts } from './shapes.ts';
import { isHandover } from './timeline.ts';

export interface Departure {
  unit_id: string;
  resident_ids: string[];
  handover: boolean;
  /** Only those that still worked. */
  cancelled: Counts;
}

/** By unit, the visitors, vehicles and codes that can get someone in, now or later. */
async function countWorking(tx: Tx, unitIds: string[], now: Date) {
  const isExpected = sql`visitors.unit_id = unit.id and status <> 'cancelled' and valid_until > ${now}`;
  const { rows } = await sql<Counts & { id: string }>`
    select id,
      (select count(*) from visitors where ${isExpected}) as visitors,
      (select count(*) from vehicles where unit_id = unit.id and status = 'active') as vehicles,
      (select count(*) from visitors join access_passes on visitor_id = visitors.id
        where ${isExpected} and void_reason is null and (recurring or used_at is null)) as codes
    from unnest(${unitIds}::uuid[]) as unit (id)`.execute(tx);
  return new Map(rows.map((counts) => [counts.id, counts]));
}

function surplus(more: Counts | undefined, fewer: Counts | undefined): Counts {
  const of = (kind: keyof Counts) => Math.max(0, (more?.[kind] ?? 0) - (fewer?.[kind] ?? 0));
  return { visitors: of('visitors'), vehicles: of('vehicles'), codes: of('codes') };
}

async function redo(tx: Tx, departures: PlannedDeparture[], now: Date) {
  await takeBackDepartures(tx, departures, now);
  for (const departure of departures) {
    if (departure.resident_ids.length > 0)
      await applyDepartures(tx, [departure], new Date(departure.recorded_at));
    else await tx.deleteFrom('departures').where('id', '=', departure.id).execute();
  }
}

/** Call it once the residencies are stored. `redone` are earlier departures of one unit that staff have corrected. */
export async function carryOutDepartures(
  tx: Tx,
  added: PlannedDeparture[],
  redone: PlannedDeparture[],
  now: Date,
): Promise<{ departures: Departure[]; restored?: Counts }> {
  const unitIds = [...added, ...redone].map(({ unit_id }) => unit_id);
  if (unitIds.length === 0) return { departures: [] };
  const mayComeBack = await cancelledByDepartures(
    tx,
    redone.map(({ unit_id }) => unit_id),
  );
  await lockUnitsWithHolders(tx, unitIds, mayComeBack);
  const before = await countWorking(tx, unitIds, now);
  if (redone.length > 0) await redo(tx, redone, now);
  await restoreReads(tx, mayComeBack);
  await applyDepartures(tx, added, now);
  const leaverIds = added.flatMap(({ resident_ids }) => resident_ids);
  await cancelWhere(tx, sql`resident_id = any(${leaverIds}::uuid[]) and starts_at > ${now}`);
  const after = await countWorking(tx, unitIds, now);

  const departures = [...added, ...redone.filter(isHandover)].map((departure) => ({
    ...departure,
    handover: isHandover(departure),
    cancelled: surplus(before.get(departure.unit_id), after.get(departure.unit_id)),
  }));
  await tellThoseWhoRemain(tx, departures, now);
  await tellUnits(tx, ['visitors'], unitIds);
  const undone = redone.find((departure) => !isHandover(departure));
  return { departures, restored: undone && surplus(after.get(undone.unit_id), before.get(undone.unit_id)) };
}
