import { sql } from 'kysely';
import type { CurrentResident } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { hasMovedIn, historyStart } from '../households/access.ts';

/** The remotes that a resident holds, in their present state. An alert to earlier holders is left out. */
export function remotesOf(db: Db, resident: CurrentResident, now: Date) {
  const heldSince = sql<string>`greatest(${historyStart(resident)}::timestamptz, reassigned_at)`;
  return db
    .selectFrom('remotes')
    .select(['id', 'unit_id', 'serial', 'label', 'battery_pct', 'low', 'last_seen', 'retired', 'created_at'])
    .select([
      heldSince.as('held_since'),
      sql<string | null>`case when last_alert_at >= ${heldSince} then last_alert_at end`.as('last_alert_at'),
    ])
    .where('unit_id', '=', resident.unit_id)
    .where(sql.lit(hasMovedIn(resident, now)));
}
