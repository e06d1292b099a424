import { useStrings } from '@concierge/i18n';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { asFailure, explainFailure } from '../feedback/failure';
import { EmptyState, ErrorState, LoadingState } from '../feedback/states';
import { type QueryState, useQueryView } from './queryState';
import { strings } from './strings';

interface QueryFallbackProps {
  query: QueryState<unknown>;
  /** What to say when the server no longer has the record for this resident. */
  gone?: string;
}

/** Stands in for data that has not come: loading, gone, refused, failed, or offline with no saved copy. */
export function QueryFallback({ query, gone }: QueryFallbackProps) {
  const t = useStrings(strings);
  const { offline, refused } = useQueryView(query);
  if (asFailure(query.error).status === 404)
    return (
      <EmptyState icon={faCircleInfo} tone="muted" title={t('gone.title')} body={gone ?? t('gone.body')} />
    );
  if (refused)
    return (
      <EmptyState icon={faCircleInfo} tone="muted" title={t('refused')} body={explainFailure(query.error)} />
    );
  if (!offline && !query.error) return <LoadingState />;
  return <ErrorState error={query.error} offline={offline} onRetry={() => query.refetch()} />;
}
