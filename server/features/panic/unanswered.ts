import { formatPhone, minuteMs } from '@concierge/rules';
import type { FastifyBaseLogger } from 'fastify';
import type { Context, Job } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { oneSms } from '../../sms.ts';
import { panicsForStaff } from './events.ts';

const maxReminders = 5;
const reminderGapMs = 2 * minuteMs;

/** A reminder that failed, or whose server stopped, is due again after this. It is longer than a sender may take. */
const retryMs = 20_000;

/** A failed reminder is not tried again once its alarm is this old. */
const giveUpMs = 15 * minuteMs;

const alarmsAtOnce = 50;

const later = (from: Date, ms: number) => new Date(from.getTime() + ms);

/** Takes the alarms that are due, so that no other server does. While there are none it only reads. */
async function claimDueAlarms(db: Db, now: Date) {
  const due = db
    .selectFrom('panic_events')
    .select('id')
    .where('status', '=', 'sent')
    .where('remind_at', '<=', now.toISOString())
    .orderBy('remind_at')
    .limit(alarmsAtOnce);
  if (!(await due.executeTakeFirst())) return [];
  const claimed = await db
    .updateTable('panic_events')
    .set({ remind_at: later(now, retryMs) })
    .where('id', 'in', due.forNoKeyUpdate().skipLocked())
    .returning('id')
    .execute();
  if (claimed.length === 0) return [];
  return panicsForStaff(db)
    .select('condominiums.duty_phone')
    .where(
      'panic_events.id',
      'in',
      claimed.map(({ id }) => id),
    )
    .execute();
}

type DueAlarm = Awaited<ReturnType<typeof claimDueAlarms>>[number];

function reminderText(alarm: DueAlarm, waitedMs: number): string {
  const waited =
    waitedMs < minuteMs ? `${Math.floor(waitedMs / 1000)} s` : `${Math.floor(waitedMs / minuteMs)} min`;
  const phone = alarm.resident_phone ? `, ${formatPhone(alarm.resident_phone)}` : '';
  return oneSms(
    (condominium, unit, name) =>
      `PÂNICO sem resposta há ${waited}: ${condominium}, ${unit}. ${name}${phone}. Atenda no console.`,
    alarm.condominium_name,
    alarm.unit_label,
    alarm.resident_name,
  );
}

async function remind(alarm: DueAlarm, { db, clock, senders }: Context, log: FastifyBaseLogger) {
  const now = clock.now();
  const waitedMs = now.getTime() - Date.parse(alarm.created_at);
  const reminders = alarm.reminders + 1;
  const about = { alarm_id: alarm.id, condominium_id: alarm.condominium_id, reminder: reminders };
  const thisAlarm = db.updateTable('panic_events').where('id', '=', alarm.id);

  const notTexted = !alarm.duty_phone ? 'no duty_phone' : !senders.sms ? 'no SMS hook' : undefined;
  log.error({ ...about, not_texted: notTexted }, 'panic alarm unanswered');
  try {
    if (alarm.duty_phone)
      await senders.sms?.({ to: alarm.duty_phone, subject: 'Pânico', text: reminderText(alarm, waitedMs) });
  } catch (err) {
    log.error({ ...about, err }, 'the duty phone could not be texted');
    if (waitedMs >= giveUpMs) await thisAlarm.set({ remind_at: null }).execute();
    return;
  }
  await thisAlarm
    .set({ reminders, remind_at: reminders < maxReminders ? later(now, reminderGapMs) : null })
    .execute();
}

/** Logs each alarm that no operator has acknowledged, and texts the condominium's duty phone. */
export const unansweredAlarms: Job = {
  name: 'unanswered-alarms',
  everyMs: 1_000,
  async run(context, log) {
    const alarms = await claimDueAlarms(context.db, context.clock.now());
    await Promise.all(alarms.map((alarm) => remind(alarm, context, log)));
  },
};
