// A closed app may not hear of an alert for hours, so one that stays unread also goes out by e-mail or SMS.
import { batteryMessageAddress, dayMs, minuteMs } from '@concierge/rules';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Context, Job } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { letRequestsRun } from '../../time/turns.ts';
import { lastLanguage } from '../account/lastLanguage.ts';
import { livesThereSince } from '../households/access.ts';
import { remoteLabel } from './lookups.ts';
import { wordMessage } from './messageWording.ts';

const quietHours = { from: 21, until: 8 };
const retryAfterMs = 5 * minuteMs;
const sentAtOnce = 10;

/** A run takes no new messages after this long, since the server waits for it when it stops. */
const longestRunMs = 3_000;

/** The channels that carry battery alerts: those that the settings allow and that have a sender. */
export const channelsInUse = ({ batteryMessages, senders }: Context) =>
  batteryMessages.filter((channel) => senders[channel]);

/**
 * Claims some due messages by moving `due_at` ahead, so that no other server sends them and no lock is held while
 * sending. If sending fails, or this server dies, they come due again.
 */
async function claimDue(db: Db, now: Date): Promise<string[]> {
  const { rows } = await sql<{ alert_id: string }>`
    update battery_messages set due_at = ${new Date(now.getTime() + retryAfterMs)}
    where alert_id = any(array(
      select alert_id from battery_messages where due_at <= ${now} order by due_at limit ${sentAtOnce}
      for update skip locked
    ))
    returning alert_id`.execute(db);
  return rows.map(({ alert_id }) => alert_id);
}

/** What a message says and whom it is for. Finds nothing once it is not needed, as when the alert has been read. */
const findIfStillWanted = (db: Db, alertId: string, now: Date) =>
  db
    .selectFrom('battery_messages')
    .innerJoin('alerts', 'alerts.id', 'battery_messages.alert_id')
    .innerJoin('remotes', 'remotes.id', 'alerts.ref_id')
    .innerJoin('residents', 'residents.id', 'alerts.resident_id')
    .innerJoin('units', 'units.id', 'alerts.unit_id')
    .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .select(['remotes.serial', 'remotes.battery_pct', 'remotes.battery_type', remoteLabel.as('label')])
    .select(['residents.email', 'residents.phone', lastLanguage.as('language'), 'units.label as unit'])
    .select(['condominiums.name as condominium', 'condominiums.concierge_phone', 'condominiums.time_zone'])
    .where('alert_id', '=', alertId)
    .where(sql<boolean>`(first_tried_at < ${new Date(now.getTime() - dayMs)}) is not true`)
    .where('alerts.read_at', 'is', null)
    .where(sql<boolean>`remotes.low and not remotes.retired and remotes.unit_id = units.id`)
    // Only the remote's latest alert is sent, so a week-long outage does not end in two messages.
    .whereRef('remotes.last_alert_at', '=', 'alerts.created_at')
    .whereRef('residents.unit_id', '=', 'units.id')
    .where(livesThereSince(sql.ref('alerts.created_at')))
    .where(sql<boolean>`residents.alert_prefs->>'remote_battery_low' is distinct from 'false'`)
    .where('condominiums.status', '=', 'active')
    .executeTakeFirst();

/** When the quiet hours end, if `now` is in them. */
function endOfQuietHours(now: Date, zone: string): Date | undefined {
  const local = DateTime.fromJSDate(now, { zone });
  const morning = local.startOf('hour').set({ hour: quietHours.until });
  if (local.hour < quietHours.until) return morning.toJSDate();
  return local.hour >= quietHours.from ? morning.plus({ days: 1 }).toJSDate() : undefined;
}

async function deliver(context: Context, log: FastifyBaseLogger, alertId: string): Promise<unknown> {
  const { db, clock, senders } = context;
  const now = clock.now();
  const update = db.updateTable('battery_messages').where('alert_id', '=', alertId);
  const finish = () => db.deleteFrom('battery_messages').where('alert_id', '=', alertId).execute();

  const facts = await findIfStillWanted(db, alertId, now);
  const address = facts && batteryMessageAddress(facts, channelsInUse(context));
  if (!address) return finish();
  const morning = endOfQuietHours(now, facts.time_zone);
  if (morning) return update.set({ due_at: morning }).execute();

  try {
    await senders[address.channel]?.({ to: address.to, ...wordMessage(facts, address.channel) });
  } catch (err) {
    log.error({ err }, 'a battery message could not be sent');
    return update.set({ first_tried_at: now }).where('first_tried_at', 'is', null).execute();
  }
  return finish();
}

export const batteryMessages: Job = {
  name: 'battery-messages',
  everyMs: 10_000,
  async run(context, log) {
    const timeUp = AbortSignal.timeout(longestRunMs);
    let claimed;
    do {
      claimed = await claimDue(context.db, context.clock.now());
      await Promise.all(claimed.map((alertId) => deliver(context, log, alertId)));
      await letRequestsRun();
    } while (claimed.length === sentAtOnce && !timeUp.aborted);
  },
};
