import { type PanicEvent, refreshLists, useFrames, useListPanics, useResident } from '@concierge/client';
import { hourMs, minuteMs, type PanicStatus } from '@concierge/rules';
import { useNow } from '@concierge/ui';
import { useEffect } from 'react';
import { type Attempt, setAttempt, useAttempts } from './attempts';
import { resumeAlarm } from './delivery';
import { useUnanswered } from './useUnanswered';

export type Stage = 'sending' | 'retrying' | 'failed' | 'limited' | 'unanswered' | PanicStatus;

export interface Alarm {
  /** Undefined when there is nothing to tell. */
  stage?: Stage;
  /** What the server holds, when the stage is about it. */
  event?: PanicEvent;
  /** When a resident who pressed again too soon may send another. */
  until?: number;
}

/** How long an alarm stays on screen after its last step. Operators do not always close one. */
const shownForMs: Record<PanicStatus, number> = {
  sent: 6 * hourMs,
  acknowledged: 6 * hourMs,
  closed: 5 * minuteMs,
};

/** A waiting alarm is also asked about, since a dead socket would hide the operator's answer. */
const askAgainMs = 10_000;

/** When an alarm took its last step. On a phone whose clock runs ahead, its own alarm is no older than its press. */
function lastStepAt(event: PanicEvent, attempt: Attempt | undefined): number {
  const pressedAt = attempt?.key === event.idempotency_key ? attempt.pressedAt : 0;
  return Math.max(pressedAt, Date.parse(event.closed_at ?? event.acknowledged_at ?? event.created_at));
}

/** The state of the resident's alarm: this phone's attempt at first, then the server's record once it exists. */
export function useAlarm(): Alarm {
  const resident = useResident();
  const attempt = useAttempts((attempts) => attempts[resident.id]);
  const { data, refetch } = useListPanics({ limit: 5 });
  const now = useNow();
  useFrames(({ type }) => type === 'panic_status' && void refreshLists('/panic'));
  useEffect(() => void resumeAlarm(resident), [resident]);

  // If the server's list holds the attempt, it was sent, even if every reply was lost.
  const listed = attempt && data?.items.find((event) => event.idempotency_key === attempt.key);
  useEffect(() => {
    if (listed && attempt.phase !== 'stored')
      setAttempt(resident.id, { ...attempt, phase: 'stored', event: listed });
  }, [resident.id, attempt, listed]);

  const latest = attempt?.phase === 'stored' && !listed ? attempt.event : data?.items[0];
  const event = latest && now - lastStepAt(latest, attempt) < shownForMs[latest.status] ? latest : undefined;
  const waiting = event?.status === 'sent';
  const unanswered = useUnanswered(waiting ? lastStepAt(event, attempt) : undefined);
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), askAgainMs);
    return () => clearInterval(timer);
  }, [waiting, refetch]);

  if (attempt && attempt.phase !== 'stored' && attempt.phase !== 'limited') return { stage: attempt.phase };
  const stage = unanswered ? 'unanswered' : event?.status;
  if (attempt?.phase !== 'limited') return { stage, event };
  // What became of the first alarm matters more than that the second was too soon.
  return { stage: !stage || stage === 'sent' ? 'limited' : stage, event, until: attempt.until };
}
