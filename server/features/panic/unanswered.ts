import { formatPhone, minuteMs } from '@concierge/rules';
import type { Db } from '../../database/tables.ts';
import { outboxJob } from '../../outbox/job.ts';
import type { OutboxRun, Ready } from '../../outbox/kind.ts';
import { oneSms, shortUnit } from '../../sms.ts';
import { awaitsOperator, panicsForStaff } from './events.ts';

const maxReminders = 5;
const reminderGapMs = 2 * minuteMs;
const retryMs = 20_000;

/** A failed reminder is not tried again once its alarm is this old. */
const giveUpMs = 15 * minuteMs;

/** This leaves room for the start of the condominium's name and of the resident's. */
const unitLength = 48;

const findUnanswered = (db: Db, ids: string[]) =>
  panicsForStaff(db)
    .select('condominiums.duty_phone')
    .where('panic_events.id', 'in', ids)
    .where(awaitsOperator)
    .execute();

type Alarm = Awaited<ReturnType<typeof findUnanswered>>[number];
type Reminder = Ready & { alarm: Alarm };

const waitedMs = (alarm: Alarm, now: Date) => now.getTime() - Date.parse(alarm.created_at);

function reminderText(alarm: Alarm, now: Date): string {
  const ms = waitedMs(alarm, now);
  const waited = ms < minuteMs ? `${Math.floor(ms / 1000)} s` : `${Math.floor(ms / minuteMs)} min`;
  const unit = shortUnit(alarm.unit_label, unitLength);
  const phone = alarm.resident_phone ? `, ${formatPhone(alarm.resident_phone)}` : '';
  return oneSms(
    (condominium, name) =>
      `PÂNICO sem resposta há ${waited}: ${condominium}, ${unit}. ${name}${phone}. Atenda no console.`,
    alarm.condominium_name,
    alarm.resident_name,
  );
}

async function remind({ alarm, row }: Reminder, { context: { senders }, log, now }: OutboxRun) {
  const about = { alarm_id: alarm.id, condominium_id: alarm.condominium_id, reminder: row.times_sent + 1 };
  const notTexted = !alarm.duty_phone ? 'no duty_phone' : !senders.sms ? 'no SMS hook' : undefined;
  log.error({ ...about, not_texted: notTexted }, 'panic alarm unanswered');
  if (!alarm.duty_phone) return;
  try {
    await senders.sms?.({ to: alarm.duty_phone, subject: 'Pânico', text: reminderText(alarm, now) });
  } catch (err) {
    log.error({ ...about, err }, 'the duty phone could not be texted');
    throw err;
  }
}

/** Logs each alarm that no acknowledgement covers, and texts the condominium's duty phone. */
export const unansweredAlarms = outboxJob<Reminder>({
  name: 'unanswered-alarms',
  everyMs: 1_000,
  atOnce: { email: 0, sms: Infinity },
  merges: false,
  async review(tx, rows) {
    const alarms = await findUnanswered(tx, [...rows.keys()]);
    return alarms.flatMap((alarm) => {
      const row = rows.get(alarm.id);
      return row ? { row, alarm, channel: 'sms', bundle: alarm.id } : [];
    });
  },
  send: ([reminder], run) => remind(reminder, run),
  retryMs: ({ alarm }, now) => (waitedMs(alarm, now) < giveUpMs ? retryMs : undefined),
  repeatMs: (timesSent) => (timesSent < maxReminders ? reminderGapMs : undefined),
});
