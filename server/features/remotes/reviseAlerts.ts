// Keeps battery alerts true to their remotes. Call each function holding the remotes' locks, once they are updated.
import { batteryMessageDelayMs, batteryReminderMs, replacementRisePct } from '@concierge/rules';
import { type Expression, sql } from 'kysely';
import type { Tx } from '../../database/tables.ts';
import { queueUnsentAgain } from '../../outbox/rows.ts';
import { tellUnits } from '../../realtime/events.ts';
import { announceAlerts } from '../alerts/raise.ts';
import type { SettledBy } from './alertWording.ts';
import { remoteLabel } from './lookups.ts';

const nameParams = sql`jsonb_build_object('serial', serial, 'label', ${remoteLabel}, 'battery_type', battery_type)`;

/** What an alert stores of a low remote, in a query on `remotes`. */
export const lowRemoteParams = sql`${nameParams} || jsonb_build_object(
  'battery_pct', battery_pct,
  'record', jsonb_build_object('battery_pct', battery_pct, 'low', true, 'condition', 'low', 'last_seen', last_seen)
)`;

const stillHeld = sql`(not remotes.retired and remotes.unit_id = alerts.unit_id)`;

/** Changes some of these remotes' alerts, and tells their inboxes. Both parts may read `alerts` and `remotes`. */
async function revise(tx: Tx, remoteIds: string[], which: Expression<unknown>, changes: Expression<unknown>) {
  if (remoteIds.length === 0) return [];
  // Marking alerts read locks them in the same order.
  const { rows } = await sql<{ id: string; unit_id: string; read_at: string | null }>`
    update alerts set ${changes} from remotes
    where remotes.id = alerts.ref_id and alerts.id = any(array(
      select alerts.id from alerts join remotes on remotes.id = alerts.ref_id
      where alerts.type = 'remote_battery_low' and alerts.ref_id = any(${remoteIds}::uuid[]) and ${which}
      order by alerts.id for no key update of alerts
    ))
    returning alerts.id, alerts.unit_id, alerts.read_at`.execute(tx);
  await tellUnits(
    tx,
    ['alerts'],
    rows.map(({ unit_id }) => unit_id),
  );
  return rows;
}

/** The level at which an alert last began to stand, in a query on `alerts`. */
export const alertLevel = sql<number | null>`(params ->> 'battery_pct')::int`;

async function settle(tx: Tx, remoteIds: string[], by: SettledBy, which: Expression<unknown>, now: Date) {
  await revise(
    tx,
    remoteIds,
    sql`settled_at is null and ${which}`,
    sql`settled_at = ${now}, params = params || jsonb_build_object('settled_by', ${by}::text)`,
  );
}

const settles = { resident: stillHeld, removal: sql`not ${stillHeld}` };

/** Settles those of the remotes' standing alerts that this cause ends. */
export const settleAlerts = (tx: Tx, remoteIds: string[], by: keyof typeof settles, now: Date) =>
  settle(tx, remoteIds, by, settles[by], now);

/**
 * Settles the alerts that these stored readings end. Any reading since a remote was last low counts, so it does not
 * matter whether it came late or in a batch.
 */
export async function settleByReadings(tx: Tx, readings: { remote_id: string; at: string }[], now: Date) {
  const [oldest] = readings.map(({ at }) => at).sort();
  const recent = sql`battery_readings as reading where remote_id = remotes.id and at >= ${oldest}`;
  const lastLow = sql`(select coalesce(max(at), '-infinity') from ${recent} and reading.low)`;
  const highest = sql`greatest(battery_pct, (select max(reading.battery_pct) from ${recent} and at > ${lastLow}))`;
  const recovered = sql`not low and (${alertLevel} is null or ${highest} >= ${alertLevel} + ${sql.lit(replacementRisePct)})`;
  await settle(tx, [...new Set(readings.map(({ remote_id }) => remote_id))], 'reading', recovered, now);
}

/** These remotes have just read low, so their settled alerts of the last week stand again, at the new level. */
export async function standAlertsAgain(tx: Tx, remoteIds: string[], now: Date): Promise<void> {
  const weekAgo = new Date(now.getTime() - batteryReminderMs);
  const standing = await revise(
    tx,
    remoteIds,
    sql`settled_at is not null and alerts.created_at > ${weekAgo} and ${stillHeld}`,
    sql`settled_at = null, stood_again_at = ${now},
      read_at = case when params ->> 'settled_by' <> 'resident' then read_at end,
      params = ${lowRemoteParams} || '{"again": true}'`,
  );
  const unread = standing.flatMap(({ id, read_at }) => (read_at ? [] : id));
  await announceAlerts(tx, unread);
  await queueUnsentAgain(tx, 'battery-messages', unread, now, batteryMessageDelayMs);
}

/** Gives alerts their remote's present name. A unit does not learn what another calls a remote that it once held. */
export async function renameAlerts(tx: Tx, remoteIds: string[]): Promise<void> {
  await revise(
    tx,
    remoteIds,
    sql`remotes.unit_id = alerts.unit_id and not params @> ${nameParams}`,
    sql`params = params || ${nameParams}`,
  );
}
