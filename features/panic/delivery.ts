import {
  type ApiError,
  type KnownAlarm,
  refreshAlarms,
  rememberAlarm,
  type ResidentRecord,
  sendPanic,
} from '@concierge/client';
import { keepAwake, type Place, type PlaceTracker, randomId, trackPlace } from '@concierge/device';
import { minuteMs, panicLocationWaitMs, panicRetryMs } from '@concierge/rules';
import { attemptOf, isUnderWay, type Press, type Progress, savedPress, setAttempt } from './attempts';
import { sendLaterFixes } from './laterFixes';
import { offerToCall } from './offerToCall';
import { isAlarmOf } from './situation';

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
    rememberAlarm(event);
    return { phase: 'stored', event };
  } catch (error) {
    const { code, retryAfter = 0 } = error as ApiError;
    if (code === 'rate_limited') return { phase: 'limited', until: Date.now() + retryAfter * 1000 };
    if (code === 'unauthenticated' || code === 'not_enabled') return { phase: 'failed', refused: true };
  }
  return { phase: leftMs() > 0 ? 'retrying' : 'failed' };
}

async function keepTrying(
  { id: residentId, condominium }: ResidentRecord,
  press: Press,
  place: PlaceTracker,
): Promise<void> {
  for (let overdue = false; ;) {
    const progress: Progress = overdue
      ? { phase: 'failed' }
      : await tryOnce(residentId, press, place.latest());
    // The list of alarms may have shown meanwhile that an earlier try was stored.
    const current = attemptOf(residentId);
    if (current?.key !== press.key || !isUnderWay(current.phase)) return;
    setAttempt(residentId, { ...press, ...progress });
    if (progress.phase === 'failed' && progress.refused) void offerToCall(condominium.concierge_phone);
    if (progress.phase !== 'retrying') return void refreshAlarms();
    await new Promise((resume) => setTimeout(resume, pauseMs));
    // Timers stop while the app is off screen, so check the deadline again: an alarm must not go out much later.
    overdue = Date.now() > press.pressedAt + panicRetryMs + pauseMs;
  }
}

/** A press that came too soon still brings its position to the alarm before it. */
async function followUp(residentId: string, place: PlaceTracker): Promise<void> {
  const attempt = attemptOf(residentId);
  if (attempt?.phase === 'limited') await sendLaterFixes(residentId, attempt.pressedAt, place);
  if (attempt?.phase !== 'stored') return;
  const { lat, lng } = attempt.event;
  await sendLaterFixes(
    residentId,
    attempt.pressedAt,
    place,
    lat === null || lng === null ? undefined : { lat, lng },
  );
}

async function deliver(resident: ResidentRecord, press: Press): Promise<void> {
  setAttempt(resident.id, { ...press, phase: 'sending' });
  const letSleep = keepAwake(`panic ${press.key}`);
  const place = trackPlace();
  try {
    await place.waitForFix(panicLocationWaitMs);
    await keepTrying(resident, press, place);
  } finally {
    letSleep();
    void followUp(resident.id, place).finally(place.stop);
  }
}

/** Sends an alarm, and keeps trying for a minute. */
export async function raiseAlarm(resident: ResidentRecord): Promise<void> {
  const before = attemptOf(resident.id);
  if (isUnderWay(before?.phase)) return;
  const pressedAt = Date.now();
  // What looked like a failure may have been stored, with only its replies lost.
  const repeats = before?.phase === 'failed' && pressedAt - before.pressedAt < sameEmergencyMs;
  await deliver(resident, { key: repeats ? before.key : randomId(), pressedAt });

  // If the earlier alarm was stored and is already closed, this press needs a new alarm.
  const after = attemptOf(resident.id);
  if (repeats && after?.phase === 'stored' && after.event.status === 'closed') await raiseAlarm(resident);
}

/** Takes up an alarm that closing the app interrupted, or reports it as not sent when its minute is over. */
export async function resumeAlarm(resident: ResidentRecord): Promise<void> {
  const press = await savedPress(resident.id);
  if (!press || attemptOf(resident.id)) return;
  if (Date.now() < press.pressedAt + panicRetryMs) await deliver(resident, press);
  else setAttempt(resident.id, { ...press, phase: 'failed' });
}

/** Ends an attempt that the server's list shows to be stored, although no reply said so. */
export function stopIfStored(residentId: string, alarms: KnownAlarm[]): void {
  const attempt = attemptOf(residentId);
  const event = alarms.find((alarm) => isAlarmOf(attempt, alarm));
  if (attempt && event && attempt.phase !== 'stored')
    setAttempt(residentId, { ...attempt, phase: 'stored', event });
}
