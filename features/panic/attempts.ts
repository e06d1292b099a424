import type { PanicEvent } from '@concierge/client';
import { cacheStore } from '@concierge/device';
import { create } from 'zustand';

export interface Press {
  /** Every request for this alarm carries it, so the server stores at most one. */
  key: string;
  pressedAt: number;
}

export type Progress =
  | { phase: 'sending' | 'retrying' }
  | { phase: 'failed'; /** The account may no longer raise alarms. */ refused?: boolean }
  | { phase: 'limited'; until: number }
  | { phase: 'stored'; event: PanicEvent };

export type Attempt = Press & Progress;

/** Each resident's latest attempt at an alarm. It lives outside any screen, so leaving one stops nothing. */
export const useAttempts = create<Record<string, Attempt | undefined>>(() => ({}));

export const attemptOf = (residentId: string) => useAttempts.getState()[residentId];

export const isUnderWay = (phase: string | undefined) => phase === 'sending' || phase === 'retrying';

const savedName = (residentId: string) => `panic.${residentId}`;

/** A press is kept on the device until its outcome is known or dismissed. A store that fails must not stop the alarm. */
export function setAttempt(residentId: string, attempt: Attempt | undefined): void {
  useAttempts.setState({ [residentId]: attempt });
  if (attempt?.phase === 'retrying' || attempt?.phase === 'failed') return;
  const saving =
    attempt?.phase === 'sending'
      ? cacheStore.setItem(savedName(residentId), JSON.stringify(attempt))
      : cacheStore.removeItem(savedName(residentId));
  saving.catch(() => undefined);
}

/** The press that the app was closed in the middle of, if any. */
export const savedPress = (residentId: string): Promise<Press | null> =>
  cacheStore
    .getItem(savedName(residentId))
    .then((text) => JSON.parse(text ?? 'null'))
    .catch(() => null);

/** Forgets an attempt that ended this way, once the resident has seen it. */
export function dismissAttempt(residentId: string, phase: 'failed' | 'limited'): void {
  if (attemptOf(residentId)?.phase === phase) setAttempt(residentId, undefined);
}
