import { type RemoteCondition, silentAfterMs } from '@concierge/rules';
import { sql } from 'kysely';
import type { CurrentResident } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { hasMovedIn, historyStart, livesThereSince } from '../households/access.ts';

/** A remote's name, in a query on `remotes`. A resident's name for it holds until their household leaves. */
export const remoteLabel = sql<string | null>`case
  when remotes.resident_label is null then remotes.label
  when exists (
    select from residents where residents.unit_id = remotes.unit_id and ${livesThereSince(sql.ref('remotes.named_at'))}
  ) then remotes.resident_label
  else remotes.label
end`;

export const conditionAt = (now: Date) => sql<RemoteCondition>`case
  when last_seen is null then 'unheard'
  when low then 'low'
  when last_seen < ${new Date(now.getTime() - silentAfterMs)} then 'silent'
  else 'ok'
end`;

const alertStands = sql<boolean>`exists (
  select from alerts where alerts.type = 'remote_battery_low' and alerts.ref_id = remotes.id
    and alerts.created_at = remotes.last_alert_at and alerts.settled_at is null offset 0
)`;

const remoteStates = (db: Db, now: Date) =>
  db
    .selectFrom('remotes')
    .select(['id', 'unit_id', 'serial', 'battery_type', 'retired', 'created_at'])
    .select(['battery_pct', 'low', 'last_seen', remoteLabel.as('label'), conditionAt(now).as('condition')]);

/** Every remote, as the provider sees it. */
export const allRemotes = (db: Db, now: Date) =>
  remoteStates(db, now).select(['last_alert_at', 'battery_changed_at', alertStands.as('alert_stands')]);

/** The remotes that a resident holds, in their present state. What earlier holders were told or said is left out. */
export function remotesOf(db: Db, resident: CurrentResident, now: Date) {
  const heldSince = sql<string>`greatest(${historyStart(resident)}::timestamptz, reassigned_at)`;
  const whileHeld = <Column extends string>(column: Column) =>
    sql<string | null>`case when ${sql.ref(column)} >= ${heldSince} then ${sql.ref(column)} end`.as(column);
  return remoteStates(db, now)
    .select([heldSince.as('held_since'), whileHeld('last_alert_at'), whileHeld('battery_changed_at')])
    .select(
      sql<boolean>`(last_alert_at >= ${historyStart(resident)}::timestamptz and ${alertStands})`.as(
        'alert_stands',
      ),
    )
    .where('unit_id', '=', resident.unit_id)
    .where(sql.lit(hasMovedIn(resident, now)));
}
