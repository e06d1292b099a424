import { getVisitorStatement } from '@concierge/client';
import { type Period, wholeMonth } from '@concierge/rules';
import { useDates, useHasPeriodInRoute, usePeriod } from '@concierge/ui';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { reportQuery } from './reportQuery';
import { useClockChanges } from './useClockChanges';

// The reply's own dates are cut to the resident's history, so the period that was asked for is kept beside it.
const statementOf = (visitor_id: string, period: Period) =>
  queryOptions({
    ...reportQuery,
    queryKey: ['/visit-records/statement', { visitor_id, ...period }],
    queryFn: async ({ signal }) => ({
      period,
      statement: await getVisitorStatement({ visitor_id, ...period }, undefined, signal),
    }),
  });

/** A visitor's statement for the route's period, or else for the month of their last visit. */
export function useStatement(visitorId: string) {
  const { today } = useDates();
  const hasPeriod = useHasPeriodInRoute();
  const thisMonth = useQuery({ ...statementOf(visitorId, wholeMonth(today)), enabled: !hasPeriod });
  const control = usePeriod(wholeMonth(thisMonth.data?.statement.last_visit_on ?? today));
  const query = useQuery({
    ...statementOf(visitorId, control.period),
    // This month's empty result must not show on the way to the month of the last visit.
    ...(!control.isChosen && { placeholderData: undefined }),
  });
  const statement = query.data?.statement;
  useClockChanges(statement?.inside_since ? [statement.inside_since] : []);
  return { control, query, statement, period: query.data?.period ?? control.period };
}
