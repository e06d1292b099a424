// A closed app may not hear of an alert for hours, so one that stays unread also goes out by e-mail or SMS.
import { batteryMessageAddress, dayMs, hourMs, minuteMs } from '@concierge/rules';
import { DateTime } from 'luxon';
import type { Context } from '../../context.ts';
import { outboxJob } from '../../outbox/job.ts';
import type { OutboxRun, Postponed, Ready } from '../../outbox/kind.ts';
import type { OutboxRow } from '../../outbox/rows.ts';
import { failureOf, smtpConnections } from '../../senders.ts';
import { findMessageFacts, type MessageFacts } from './messageFacts.ts';
import { wordMessage } from './messageWording.ts';
import { countSms, isOutOfSms, smsPerDay } from './smsLimit.ts';

const quietHours = { from: 21, until: 8 };
const retry = { firstMs: 5 * minuteMs, longestMs: 2 * hourMs };
const maxUnsureTries = 3;

/** Past this a message is old news, as after a long outage or a restored backup. */
const staleAfterMs = 3 * dayMs;

/** The channels that carry battery alerts: those that the settings allow and that have a sender. */
export const channelsInUse = ({ batteryMessages, senders }: Context) =>
  batteryMessages.filter((channel) => senders[channel]);

/** An alert whose message can go. Its bundle is the address, so one message covers all that is due there. */
type ReadyAlert = Ready & MessageFacts;

interface Decision {
  /** Left out when no message goes. */
  verdict?: ReadyAlert | Postponed;
  /** What the provider should know. */
  warning?: string;
}

function decide(row: OutboxRow, facts: MessageFacts, { context, now }: OutboxRun): Decision {
  const channels = channelsInUse(context);
  if (channels.length === 0) return {};
  if (now.getTime() - Date.parse(facts.stood_again_at ?? facts.created_at) > staleAfterMs)
    return { warning: 'battery messages dropped: their alerts are over three days old' };
  if (row.unsure_tries >= maxUnsureTries)
    return { warning: 'battery messages given up: the sender never said whether they went' };

  const email = facts.email === row.refused_bundle ? null : facts.email;
  const address = batteryMessageAddress({ email, phone: facts.phone }, channels);
  if (!address) return { warning: 'battery messages dropped: no e-mail or mobile can take them' };
  if (facts.told.includes(address.to)) return {};

  const local = DateTime.fromJSDate(now, { zone: facts.time_zone });
  const morning = (days: number) => ({
    row,
    until: local.plus({ days }).startOf('hour').set({ hour: quietHours.until }).toJSDate(),
  });
  if (local.hour < quietHours.until) return { verdict: morning(0) };
  if (local.hour >= quietHours.from) return { verdict: morning(1) };
  if (address.channel === 'sms' && isOutOfSms(facts, now))
    return { verdict: morning(1), warning: `battery messages wait: the day's ${smsPerDay} SMS are used` };
  return { verdict: { ...facts, row, channel: address.channel, bundle: address.to } };
}

export const batteryMessages = outboxJob<ReadyAlert>({
  name: 'battery-messages',
  everyMs: 10_000,
  // One connection is always left for sign-in codes.
  atOnce: { email: smtpConnections - 1, sms: 5 },
  merges: true,

  async review(tx, rows, run) {
    const decisions = (await findMessageFacts(tx, [...rows.keys()])).flatMap((facts) => {
      const row = rows.get(facts.id);
      return row ? { ...decide(row, facts, run), facts } : [];
    });
    for (const [warning, alike] of Map.groupBy(decisions, (decision) => decision.warning)) {
      if (!warning) continue;
      for (const [condominium_id, here] of Map.groupBy(alike, ({ facts }) => facts.condominium_id))
        run.log.warn(
          { condominium_id, unit_ids: [...new Set(here.map(({ facts }) => facts.unit_id))] },
          warning,
        );
    }
    return decisions.flatMap(({ verdict }) => verdict ?? []);
  },

  async onClaim(tx, alerts, { now }) {
    if (alerts[0].channel === 'sms') await countSms(tx, alerts, now, 1);
  },

  async send(alerts, { context, log, now }) {
    const { channel, bundle: to } = alerts[0];
    try {
      await context.senders[channel]?.({ to, ...wordMessage(alerts, channel) });
    } catch (err) {
      const failure = failureOf(err);
      log.error({ err, channel, failure }, 'a battery message could not be sent');
      if (channel === 'sms' && failure === 'down') await countSms(context.db, alerts, now, -1);
      throw err;
    }
  },

  retryMs: ({ row }) => Math.min(retry.firstMs * 2 ** row.failed_tries, retry.longestMs),
});
