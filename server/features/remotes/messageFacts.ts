import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { lastLanguage } from '../account/lastLanguage.ts';
import { livesThereSince } from '../households/access.ts';
import { remoteLabel } from './lookups.ts';
import { alertLevel } from './reviseAlerts.ts';

/** The addresses that this alert has already reached through a housemate's copy of it. */
const addressesTold = sql<string[]>`array(
  select outbox.bundle from alerts as copy
  join outbox on outbox.kind = 'battery-messages' and outbox.ref_id = copy.id and outbox.times_sent > 0
  where copy.type = 'remote_battery_low' and copy.ref_id = alerts.ref_id and copy.created_at = alerts.created_at
)`;

/** What each alert's message says and whom it is for. An alert that needs none, as once it is read, is left out. */
export const findMessageFacts = (db: Db, alertIds: string[]) =>
  db
    .selectFrom('alerts')
    .innerJoin('remotes', 'remotes.id', 'alerts.ref_id')
    .innerJoin('residents', 'residents.id', 'alerts.resident_id')
    .innerJoin('units', 'units.id', 'alerts.unit_id')
    .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .leftJoin('battery_sms_counts', 'battery_sms_counts.condominium_id', 'condominiums.id')
    .select(['alerts.id', 'alerts.created_at', 'alerts.stood_again_at', addressesTold.as('told')])
    .select(['remotes.id as remote_id', 'remotes.serial', 'remotes.battery_type'])
    .select([remoteLabel.as('label'), alertLevel.as('battery_pct')])
    .select(['residents.email', 'residents.phone', lastLanguage.as('language')])
    .select(['alerts.unit_id', 'units.label as unit', 'units.condominium_id', 'sms_day', 'sms_count'])
    .select(['condominiums.name as condominium', 'condominiums.concierge_phone', 'condominiums.time_zone'])
    .where(sql<boolean>`alerts.id = any(${alertIds}::uuid[])`)
    .where('alerts.read_at', 'is', null)
    .where('alerts.settled_at', 'is', null)
    .where('alerts.withdrawn', '=', false)
    // A weekly reminder's message takes the place of the alert's before it.
    .whereRef('remotes.last_alert_at', '=', 'alerts.created_at')
    .whereRef('residents.unit_id', '=', 'units.id')
    .where(livesThereSince(sql.ref('alerts.created_at')))
    .where(sql<boolean>`residents.alert_prefs->>'remote_battery_low' is distinct from 'false'`)
    .where('condominiums.status', '=', 'active')
    .orderBy('units.label')
    .orderBy('remotes.serial')
    .execute();

export type MessageFacts = Awaited<ReturnType<typeof findMessageFacts>>[number];
