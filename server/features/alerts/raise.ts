import type { AlertType } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { idsPerEvent, publish } from '../../realtime/events.ts';
import { livesThereSince } from '../households/access.ts';
import type { AlertParams } from './wording.ts';

export interface NewAlert<Type extends AlertType> {
  unit_id: string;
  ref_id: string;
  params: AlertParams[Type];
  /** A resident gets at most one alert with this key in each unit, ever. */
  once_key?: string;
  /** When the record happened in the unit. Those who moved in later cannot open it, so they are not told. */
  happened_at?: string;
}

/** Sends these alerts to their residents' sockets on commit. */
export async function announceAlerts(tx: Tx, ids: string[]): Promise<void> {
  for (let start = 0; start < ids.length; start += idsPerEvent)
    await publish(tx, 'alerts_raised', { ids: ids.slice(start, start + idsPerEvent) });
}

/**
 * Puts each alert in the inbox of everyone who lives in its unit today, if the condominium is active, and sends it to
 * their sockets on commit. Returns the alerts that it wrote.
 */
export async function raiseAlerts<Type extends AlertType>(
  tx: Tx,
  type: Type,
  alerts: NewAlert<Type>[],
  now: Date,
): Promise<{ id: string; ref_id: string }[]> {
  if (alerts.length === 0) return [];
  const { rows } = await sql<{ id: string; ref_id: string }>`
    insert into alerts (resident_id, unit_id, type, params, ref_id, once_key, created_at)
    select residents.id, units.id, ${type}, given.params, given.ref_id, given.once_key, ${now}
    from jsonb_to_recordset(${jsonb(alerts)}) as given (unit_id uuid, ref_id uuid, params jsonb, once_key text, happened_at timestamptz)
    join units on units.id = given.unit_id
    join condominiums on condominiums.id = units.condominium_id and condominiums.status = 'active'
    join residents on residents.unit_id = units.id and ${livesThereSince(sql`least(given.happened_at, ${now})`)}
    order by residents.id, given.once_key
    on conflict do nothing
    returning id, ref_id`.execute(tx);
  await announceAlerts(
    tx,
    rows.map(({ id }) => id),
  );
  return rows;
}
