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

/** Gathers stale paths, and fetches them together. A path with no spread brings that moment forward. */
function refreshLater() {
  const stale = new Set<string>();
  let due: { timer: ReturnType<typeof setTimeout>; spreadMs: number } | undefined;
  const cancel = () => clearTimeout(due?.timer);
  const refresh = () => {
    void refreshLists(...stale);
    stale.clear();
    due = undefined;
  };
  const add = (path: string, spreadMs: number) => {
    stale.add(path);
    // Drawing a moment for each frame, and keeping the earliest, would bring the crowd together again.
    if (due && (due.spreadMs === 0 || spreadMs > 0)) return;
    cancel();
    due = { timer: setTimeout(refresh, gatherMs + Math.random() * spreadMs), spreadMs };
  };
  return { add, cancel };
}

/** Fetches again what each of the server's frames makes stale, as the features declare it. */
export function useLiveUpdates(features: readonly { follows?: Follows }[]): void {
  useEffect(() => {
    // Alerts never wait for a spread, and do not take along what does.
    const [alerts, records] = [refreshLater(), refreshLater()];
    const stop = onFrame((frame) => {
      const spreadMs = (frame.type === 'changed' && frame.spread_ms) || 0;
      for (const topic of topicsOf(frame))
        for (const path of features.flatMap(({ follows }) => follows?.[topic] ?? []))
          if (topic === 'alerts') alerts.add(path, 0);
          else records.add(path, spreadMs);
    });
    return () => {
      stop();
      alerts.cancel();
      records.cancel();
    };
  }, [features]);
}
