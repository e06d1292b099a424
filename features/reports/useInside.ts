import { refreshLists, useGetVisitSummary } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { believableStayMs, minuteMs } from '@concierge/rules';
import { useDates, useNow, useWhenPast } from '@concierge/ui';

/** For a pull on the list, and a return to it. */
export const refreshInside = () => refreshLists('/visit-records/summary');

/** Who is inside, whatever the period on screen. `asOf` is set while that is an old copy, and says when it was true. */
export function useInside() {
  const { today } = useDates();
  const now = useNow();
  const online = useOnline();
  const { data, dataUpdatedAt, error, isFetching, isFetchedAfterMount } = useGetVisitSummary({
    from: today,
    to: today,
  });
  const inside = data?.inside;
  // A visit stops counting as inside after a day, and no gate event tells of that.
  useWhenPast(inside?.map(({ arrived_at }) => Date.parse(arrived_at) + believableStayMs) ?? [], () =>
    refreshLists('/visit-records'),
  );

  const failed = !online || !!error;
  const isOld = failed || !isFetchedAfterMount || (isFetching && now - dataUpdatedAt > minuteMs);
  return { inside, failed, asOf: inside && isOld ? new Date(dataUpdatedAt).toISOString() : undefined };
}
