import { type Remote, useListRemotes } from '@concierge/client';

const urgency = { low: 2, silent: 1, ok: 0, unheard: 0 };

const urgencyOf = ({ condition, alert_stands, battery_changed_at }: Remote) =>
  battery_changed_at ? urgency.silent : urgency[alert_stands ? 'low' : condition];

const urgentFirst = ({ items }: { items: Remote[] }) =>
  [...items].sort((a, b) => urgencyOf(b) - urgencyOf(a));

/** The unit's remotes, the low and the silent first. A unit has a handful, so one page holds them all. */
export function useRemotes() {
  return useListRemotes({ limit: 200 }, { query: { select: urgentFirst } });
}
