import { type ApiError, refreshLists, sendPanic } from '@concierge/client';
import { findPlace, type Place, randomId } from '@concierge/device';
import { minuteMs, panicLocationWaitMs, panicRetryMs } from '@concierge/rules';
import { attemptOf, isUnderWay, type Press, type Progress, savedPress, setAttempt } from './attempts';

const pauseMs = 2_000;
const replyWaitMs = 8_000;

/** For this long after a failure, pressing again is the same call for help. */
const sameEmergencyMs = 5 * minuteMs;

async function tryOnce(
  residentId: string,
  { key, pressedAt }: Press,
  place: Place | undefined,
): Promise<Progress> {
  const leftMs = () => pressedAt + panicRetryMs - Date.now();
  const timeout = Math.max(pauseMs, Math.min(replyWaitMs, leftMs()));
  try {
    const event = await sendPanic(place ?? {}, { residentId, idempotencyKey: key, timeout });
    return { phase: 'stored', event };
  } catch (error) {
    const { code, retryAfter = 0 } = error as ApiError;
    if (code === 'rate_limited') return { phase: 'limited', until: Date.now() + retryAfter * 1000 };
    if (code === 'unauthenticated' || code === 'not_enabled') return { phase: 'failed' };
  }
  return { phase: leftMs() > 0 ? 'retrying' : 'failed' };
}

async function deliver(residentId: string, press: Press): Promise<void> {
  setAttempt(residentId, { ...press, phase: 'sending' });
  const place = await findPlace(panicLocationWaitMs);
  for (let overdue = false; ;) {
    const progress = overdue ? ({ phase: 'failed' } as const) : await tryOnce(residentId, press, place);
    // The list of alarms may have shown meanwhile that an earlier try was stored.
    const current = attemptOf(residentId);
    if (current?.key !== press.key || !isUnderWay(current.phase)) return;
    setAttempt(residentId, { ...press, ...progress });
    if (progress.phase !== 'retrying') return void refreshLists('/panic');
    await new Promise((resume) => setTimeout(resume, pauseMs));
    // The pause lasts for as long as the app is off the screen, and an alarm must not go out long after its minute.
    overdue = Date.now() > press.pressedAt + panicRetryMs + pauseMs;
  }
}

/** Sends an alarm, and keeps trying for a minute. */
export async function raiseAlarm(residentId: string): Promise<void> {
  const before = attemptOf(residentId);
  if (isUnderWay(before?.phase)) return;
  const pressedAt = Date.now();
  // What looked like a failure may have been stored, with only its replies lost.
  const repeats = before?.phase === 'failed' && pressedAt - before.pressedAt < sameEmergencyMs;
  await deliver(residentId, { key: repeats ? before.key : randomId(), pressedAt });

  // If that one was stored and is already closed, nobody has heard this press.
  const after = attemptOf(residentId);
  if (repeats && after?.phase === 'stored' && after.event.status === 'closed') await raiseAlarm(residentId);
}

/** Takes up an alarm that closing the app interrupted, or reports it as not sent when its minute is over. */
export async function resumeAlarm(residentId: string): Promise<void> {
  const press = await savedPress(residentId);
  if (!press || attemptOf(residentId)) return;
  if (Date.now() < press.pressedAt + panicRetryMs) await deliver(residentId, press);
  else setAttempt(residentId, { ...press, phase: 'failed' });
}
