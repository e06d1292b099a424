import { useEffect, useEffectEvent } from 'react';
import { useNow } from '../calendar/dates';

/**
 * For data that the clock alone makes stale, of which no frame tells. Calls back once any of the times has come, and each
 * minute for as long as that time is still given: the server's clock may be behind the phone's.
 */
export function useWhenPast(times: number[], refresh: () => unknown): void {
  const now = useNow();
  const isPast = times.some((time) => time <= now);
  const onPast = useEffectEvent(refresh);
  useEffect(() => {
    if (isPast) onPast();
  }, [isPast, now]);
}
