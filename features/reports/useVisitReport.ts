import {
  type DayToCheck,
  getVisitSummary,
  listDaysToCheck,
  listVisitRecords,
  listVisitsByVisitor,
  type VisitorTotals,
  type VisitRecord,
} from '@concierge/client';
import type { Period } from '@concierge/rules';
import { useWhenPast } from '@concierge/ui';
import { useInfiniteQuery } from '@tanstack/react-query';
import { reportQuery } from './reportQuery';
import { refreshReports } from './useClockChanges';

const lists = { visits: listVisitRecords, visitors: listVisitsByVisitor, 'to-check': listDaysToCheck };

export type ReportView = keyof typeof lists;
export type ReportItem = VisitRecord | VisitorTotals | DayToCheck;

export const readView = (text = '') => (Object.hasOwn(lists, text) ? (text as ReportView) : 'visits');

export interface ReportFilter extends Period {
  view: ReportView;
  q?: string;
}

/** The first page also holds the totals. */
async function fetchPage(filter: ReportFilter, cursor: string | undefined, signal: AbortSignal) {
  const { view, ...params } = filter;
  const [{ items, next_cursor }, summary] = await Promise.all([
    lists[view]({ ...params, cursor }, undefined, signal),
    cursor ? undefined : getVisitSummary(params, undefined, signal),
  ]);
  return { filter, summary, items: items as ReportItem[], next_cursor };
}

/** A guest who has not come is expected until their dates end. */
const expectedUntil = (item: ReportItem) =>
  'attendance' in item && item.attendance === 'expected' && item.dates_end_at
    ? Date.parse(item.dates_end_at)
    : [];

/** The totals and the rows are one query that names its own filter, so they change together and under the right heading. */
export function useVisitReport(wanted: ReportFilter) {
  const query = useInfiniteQuery({
    ...reportQuery,
    queryKey: ['infinite', '/visit-records', wanted],
    queryFn: ({ pageParam, signal }) => fetchPage(wanted, pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    // Searches would crowd whole periods out of the saved copy.
    meta: { saved: !wanted.q },
  });
  useWhenPast(query.data?.pages.flatMap(({ items }) => items.flatMap(expectedUntil)) ?? [], refreshReports);
  const first = query.data?.pages[0];
  return { query, summary: first?.summary, filter: first?.filter ?? wanted };
}
