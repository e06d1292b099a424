import {
  useGetVisitSummary,
  useListVisitRecordsInfinite,
  useListVisitsByVisitorInfinite,
} from '@concierge/client';
import type { Period } from '@concierge/rules';
import { type ListQuery, useLoadedFilter } from '@concierge/ui';
import { useDeferredValue } from 'react';

export type ReportView = 'visits' | 'visitors';

export interface VisitFilter extends Period {
  q?: string;
  visitor_id?: string;
}

const lacksData = ({ state }: { state: { data: unknown } }) => state.data === undefined;

function useReportQueries(filter: VisitFilter, enabled: boolean | typeof lacksData) {
  // Searches would crowd whole periods out of the saved copy.
  const options = { query: { enabled, meta: { saved: !filter.q } } };
  return {
    summary: useGetVisitSummary(filter, options),
    visits: useListVisitRecordsInfinite(filter, options),
    people: useListVisitsByVisitorInfinite(filter, options),
  };
}

/** Totals and both lists, which load, refresh and change filter together so that they always agree. */
export function useVisitReport(wanted: VisitFilter) {
  // A result that is at hand is drawn first, and refreshed after.
  const key = JSON.stringify(wanted);
  const drawn = useDeferredValue(key) === key;
  const loading = Object.values(useReportQueries(wanted, drawn || lacksData)).some(
    (query) => query.isPending,
  );
  const filter = useLoadedFilter(wanted, loading);
  const { summary, visits, people } = useReportQueries(filter, false);
  const parts = [summary, visits, people];

  const asList = <Item>(list: ListQuery<Item>): ListQuery<Item> => ({
    // Rows that came ahead of the totals would jump down the screen.
    data: summary.isPending ? undefined : list.data,
    error: parts.find((part) => part.error)?.error,
    refetch: () => Promise.all(parts.map((part) => part.refetch())),
    hasNextPage: list.hasNextPage,
    isFetching: list.isFetching,
    isFetchingNextPage: list.isFetchingNextPage,
    fetchNextPage: list.fetchNextPage,
  });
  return {
    filter,
    summary: summary.data,
    visits: asList(visits),
    people: asList(people),
    firstPerson: people.data?.pages[0]?.items[0],
  };
}
