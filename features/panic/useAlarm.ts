import { type PanicEvent, refreshLists, useFrames, useListPanics, useResident } from '@concierge/client';
import { minuteMs, type PanicStatus } from '@concierge/rules';
import { useEffect } from 'react';
import { setAttempt, useAttempts } from './attempts';
import { resumeAlarm } from './delivery';

export type Stage = 'sending' | 'retrying' | 'failed' | 'limited' | PanicStatus;

export interface Alarm {
  /** Undefined when there is nothing to tell. */
  stage?: Stage;
  /** What the server holds, when the stage is about it. */
  event?: PanicEvent;
  /** When a `limited` resident may send another. */
  until?: number;
}

const closedShownMs = 5 * minuteMs;

/** Where the resident's alarm stands: this phone's attempt until the server has it, and the server's word from then on. */
export function useAlarm(): Alarm {
  const { id } = useResident();
  const attempt = useAttempts((attempts) => attempts[id]);
  const { data, dataUpdatedAt } = useListPanics({ limit: 5 });
  useFrames(({ type }) => type === 'panic_status' && void refreshLists('/panic'));
  useEffect(() => void resumeAlarm(id), [id]);

  // Finding the attempt in the list settles it, though every reply to it was lost.
  const listed = attempt && data?.items.find((event) => event.idempotency_key === attempt.key);
  useEffect(() => {
    if (listed && attempt.phase !== 'stored') setAttempt(id, { ...attempt, phase: 'stored', event: listed });
  }, [id, attempt, listed]);

  if (attempt && attempt.phase !== 'stored' && attempt.phase !== 'limited') return { stage: attempt.phase };
  const latest = attempt?.phase === 'stored' && !listed ? attempt.event : data?.items[0];
  const over = latest?.closed_at && dataUpdatedAt - Date.parse(latest.closed_at) > closedShownMs;
  const event = over ? undefined : latest;
  return attempt?.phase === 'limited'
    ? { stage: 'limited', event, until: attempt.until }
    : { stage: event?.status, event };
}
