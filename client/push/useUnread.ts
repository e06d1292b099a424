import { useQueries } from '@tanstack/react-query';
import { useOwnRecords, useResident } from '../account/useAccount';
import { listAlerts } from '../generated';

/** Enough for Home's row. */
const limit = 6;

/** The newest unread alerts and their count, in the chosen unit and in each of the person's others. */
export function useUnread() {
  const chosenId = useResident().id;
  const residents = useOwnRecords();
  const results = useQueries({
    queries: residents.map(({ id }) => ({
      queryKey: ['/alerts', 'unread', id],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        listAlerts({ unread: 'true', limit }, { residentId: id }, signal),
      meta: { saved: id === chosenId },
    })),
  });
  const units = residents.map((resident, index) => {
    const { items = [], unread_count = 0, unread_by_type = {} } = results[index]?.data ?? {};
    // One that was read offline stays on the page until it is fetched again.
    const alerts = items.filter(({ read_at }) => !read_at);
    return { resident, alerts, count: unread_count, countByType: unread_by_type };
  });
  return {
    units,
    here: units.find(({ resident }) => resident.id === chosenId),
    elsewhere: units.filter(({ resident, count }) => resident.id !== chosenId && count > 0),
    total: units.reduce((sum, { count }) => sum + count, 0),
  };
}
