import { dayMs, hourMs, minuteMs } from './calendar.ts';
import { canGetSms } from './contact.ts';

/** A reading below this percentage is low. */
export const lowBatteryPct = 20;

/** A remote alerts at most once in this time. A reading older than this raises no alert. */
export const batteryReminderMs = 168 * hourMs;

/** A rise of this many points reads as a new battery. */
export const replacementRisePct = 25;

/** A tired battery can recover for a while. Falling back this close to the old level, this soon, shows that it did. */
export const relapse = { marginPct: 10, withinMs: 7 * dayMs };

/** How far back a remote's chart reaches. */
export const batteryChartDays = 90;

/** A good reading older than this no longer says that the battery is good. */
export const silentAfterMs = 14 * dayMs;

export const remoteConditions = ['ok', 'low', 'silent', 'unheard'] as const;
export type RemoteCondition = (typeof remoteConditions)[number];

/** How long an alert stays unread before it also goes out by e-mail or SMS. */
export const batteryMessageDelayMs = 30 * minuteMs;

export const messageChannels = ['email', 'sms'] as const;
export type MessageChannel = (typeof messageChannels)[number];

/** Where a resident's unread battery alert goes, given the channels that carry them: by e-mail, or else to a mobile. */
export function batteryMessageAddress(
  { email, phone }: { email: string | null; phone: string | null },
  channels: readonly MessageChannel[],
): { channel: MessageChannel; to: string } | undefined {
  if (email && channels.includes('email')) return { channel: 'email', to: email };
  if (phone && canGetSms(phone) && channels.includes('sms')) return { channel: 'sms', to: phone };
  return undefined;
}
