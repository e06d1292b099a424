import {
  useGetVisitSummary,
  useListVisitRecordsInfinite,
  useListVisitsByVisitorInfinite,
} from '@concierge/client';
import { useOnline } from '@concierge/device';
import type { Period } from '@concierge/rules';
import { type ListQuery, useLoadedFilter } from '@concierge/ui';

export type ReportView = 'visits' | 'visitors';

export interface VisitFilter extends Period {
  q?: string;
  visitor_id?: string;
}

function useReportQueries(filter: VisitFilter, enabled: boolean) {
  // Searches would crowd whole periods out of the saved copy.
  const options = { query: { enabled, meta: { saved: !filter.q } } };
  return {
    summary: useGetVisitSummary(filter, options),
    visits: useListVisitRecordsInfinite(filter, options),
    people: useListVisitsByVisitorInfinite(filter, options),
  };
}

/** Loads the report for the wanted filter, and gives the last filter whose report is in. */
export function useLoadedReport(wanted: VisitFilter): VisitFilter {
  const loading = Object.values(useReportQueries(wanted, true)).some((query) => query.isPending);
  return useLoadedFilter(wanted, loading);
}

/** Totals and both lists for the filter that `useLoadedReport` gave. They refresh together, so they always agree. */
export function useVisitReport(filter: VisitFilter) {
  const { summary, visits, people } = useReportQueries(filter, false);
  const online = useOnline();
  const parts = [summary, visits, people];

  const asList = <Item>(list: ListQuery<Item>): ListQuery<Item> => ({
    // Rows that came ahead of the totals would jump down the screen.
    data: summary.isPending ? undefined : list.data,
    error: parts.find((part) => part.error)?.error,
    refetch: (options) => Promise.all(parts.map((part) => part.refetch(options))),
    hasNextPage: list.hasNextPage,
    isFetching: list.isFetching,
    isFetchingNextPage: list.isFetchingNextPage,
    fetchNextPage: list.fetchNextPage,
  });
  return {
    summary: summary.data,
    /** When the totals were fetched, while they cannot be fetched again. */
    savedAt: !online || summary.error ? summary.dataUpdatedAt : undefined,
    visits: asList(visits),
    people: asList(people),
    firstPerson: people.data?.pages[0]?.items[0],
  };
}
