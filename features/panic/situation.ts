import type { KnownAlarm } from '@concierge/client';
import { minuteMs, panicForgottenMs, type PanicStatus, panicUnansweredMs } from '@concierge/rules';
import type { Attempt } from './attempts';

export type Stage = 'sending' | 'retrying' | 'failed' | 'limited' | 'unanswered' | 'unknown' | PanicStatus;

export interface Facts {
  /** What the server last said, newest first. */
  alarms: KnownAlarm[];
  /** This phone's last attempt. */
  attempt: Attempt | undefined;
  /** The server is answering, so `alarms` is current. */
  connected: boolean;
  now: number;
}

export interface Situation {
  stage: Stage;
  /** The alarm that the stage is about, once the server holds one. */
  alarm?: KnownAlarm;
  /** When the attempt that was not sent was made. */
  failedAt?: number;
  /** When a resident who pressed again too soon may send another. */
  waitUntil?: number;
}

const closedShownMs = 5 * minuteMs;

/** Nobody is known to be helping, and the resident should call. */
export const isUrgent = (stage: Stage) => ['retrying', 'failed', 'unanswered', 'unknown'].includes(stage);

/** The server holds an alarm that no operator is known to have seen. */
export const awaitsAnswer = (alarm: KnownAlarm | undefined) => alarm?.status === 'sent' && !alarm.answered_at;

export const isAlarmOf = (attempt: Attempt | undefined, alarm: KnownAlarm) =>
  attempt?.key === alarm.idempotency_key;

/** The phone's clock may be wrong, but an alarm was raised after its press and before the phone heard of it. */
function raisedAt(alarm: KnownAlarm, attempt: Attempt | undefined): number {
  const pressedAt = attempt && isAlarmOf(attempt, alarm) ? attempt.pressedAt : 0;
  return Math.max(pressedAt, Math.min(Date.parse(alarm.created_at), alarm.heardAt));
}

/** What the server's alarms say together: a waiting one comes before an answered one, and that before a closed one. */
function standingOf({
  alarms,
  attempt,
  connected,
  now,
}: Facts): Pick<Situation, 'stage' | 'alarm'> | undefined {
  const shown = alarms.filter((alarm) => {
    const lastStep = Date.parse(alarm.closed_at ?? alarm.answered_at ?? alarm.created_at);
    const lastStepAt = raisedAt(alarm, attempt) + lastStep - Date.parse(alarm.created_at);
    return now - lastStepAt < (alarm.status === 'closed' ? closedShownMs : panicForgottenMs);
  });

  const waiting = shown.find(awaitsAnswer);
  if (waiting) {
    if (!connected) return { stage: 'unknown', alarm: waiting };
    const isOverdue = now - raisedAt(waiting, attempt) >= panicUnansweredMs;
    return { stage: isOverdue ? 'unanswered' : 'sent', alarm: waiting };
  }
  const open = shown.find(({ status }) => status !== 'closed');
  if (open) return { stage: 'acknowledged', alarm: open };
  return shown[0] && { stage: 'closed', alarm: shown[0] };
}

/** What to tell the resident, or undefined when there is nothing to tell. */
export function situationOf(facts: Facts): Situation | undefined {
  const { alarms, attempt, now } = facts;

  // An attempt that the server lists was sent, even if every reply to it was lost.
  const unsent = alarms.some((alarm) => isAlarmOf(attempt, alarm)) ? undefined : attempt;
  if (unsent?.phase === 'sending' || unsent?.phase === 'retrying') return { stage: unsent.phase };
  if (unsent?.phase === 'failed' && !alarms.some((alarm) => raisedAt(alarm, attempt) > unsent.pressedAt))
    return { stage: 'failed', failedAt: unsent.pressedAt };

  const standing = standingOf(facts);
  if (attempt?.phase === 'limited' && now < attempt.until + closedShownMs) {
    // What became of the first alarm matters more than that the second was too soon.
    const stage = !standing || standing.stage === 'sent' ? 'limited' : standing.stage;
    return { ...standing, stage, waitUntil: attempt.until };
  }
  return standing;
}
