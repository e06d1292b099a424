import { refreshLists } from '@concierge/client';
import { believableStayMs } from '@concierge/rules';
import { useDates, useWhenPast } from '@concierge/ui';
import { useEffect, useRef } from 'react';

export const refreshReports = () => refreshLists('/visit-records');

/**
 * Fetches the reports again for changes that no gate event tells of: at midnight, yesterday's guests are no longer
 * expected, and a visit stops counting as inside after 24 hours.
 */
export function useClockChanges(insideSince: string[]): void {
  const { today } = useDates();
  const seenDay = useRef(today);
  useEffect(() => {
    if (seenDay.current !== today) void refreshReports();
    seenDay.current = today;
  }, [today]);
  useWhenPast(
    insideSince.map((arrival) => Date.parse(arrival) + believableStayMs),
    refreshReports,
  );
}
