import type { Follows, TicketFrame, Topic } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { useEffect } from 'react';
import { refreshLists } from '../cache/queryClient';
import { onFrame } from './frames';

/** Frames that come within this long of the first are answered together, so that nothing is fetched twice. */
const gatherMs = 100;

function topicsOf(frame: TicketFrame): Topic[] {
  // The inbox counts the unread alerts of all the account's units. All else in the cache is the chosen unit's.
  if (frame.type === 'alert' || frame.type === 'alerts_read') return ['alerts'];
  if (frame.type !== 'changed') return [];
  const isChosen = frame.resident_id === useSession.getState().residentId;
  return frame.topics.filter((topic) => isChosen || topic === 'alerts');
}

/** Fetches again what each of the server's frames makes stale, as the features declare it. */
export function useLiveUpdates(features: readonly { follows?: Follows }[]): void {
  useEffect(() => {
    const stale = new Set<string>();
    let due: ReturnType<typeof setTimeout> | undefined;
    const refresh = () => {
      void refreshLists(...stale);
      stale.clear();
      due = undefined;
    };
    const stop = onFrame((frame) => {
      for (const topic of topicsOf(frame))
        for (const path of features.flatMap(({ follows }) => follows?.[topic] ?? [])) stale.add(path);
      if (stale.size > 0) due ??= setTimeout(refresh, gatherMs);
    });
    return () => {
      stop();
      clearTimeout(due);
    };
  }, [features]);
}
