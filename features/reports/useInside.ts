import { refreshLists, useGetVisitSummary, useListening } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { minuteMs } from '@concierge/rules';
import { useDates, useNow } from '@concierge/ui';
import { useClockChanges } from './useClockChanges';

/** For a pull on the list, and a return to it. */
export const refreshInside = () => refreshLists('/visit-records/summary');

/** Who is inside, whatever the period on screen. `asOf` is set while that is an old copy, and says when it was true. */
export function useInside() {
  const { today } = useDates();
  const now = useNow();
  const online = useOnline();
  const listening = useListening();
  const { data, dataUpdatedAt, error, isFetching, isFetchedAfterMount } = useGetVisitSummary({
    from: today,
    to: today,
  });
  const inside = data?.inside;
  useClockChanges(inside?.map(({ arrived_at }) => arrived_at) ?? []);

  const failed = !online || !!error;
  const mayHaveChanged = isFetching || !listening;
  const isOld = failed || !isFetchedAfterMount || (mayHaveChanged && now - dataUpdatedAt > minuteMs);
  return { inside, failed, asOf: inside && isOld ? new Date(dataUpdatedAt).toISOString() : undefined };
}
