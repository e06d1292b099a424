import { type Remote, useListRemotes } from '@concierge/client';

const urgency = { low: 2, silent: 1, ok: 0, unheard: 0 };

const urgentFirst = ({ items }: { items: Remote[] }) =>
  [...items].sort((a, b) => urgency[b.condition] - urgency[a.condition]);

/** The unit's remotes, the low and the silent first. A unit has a handful, so one page holds them all. */
export function useRemotes() {
  return useListRemotes({ limit: 200 }, { query: { select: urgentFirst } });
}
