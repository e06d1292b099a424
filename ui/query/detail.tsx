import { useRefreshOnReturn } from '@concierge/navigation';
import type { ReactNode } from 'react';
import { Page } from '../screen/screen';
import { QueryFallback } from './queryFallback';
import { SavedDataBanner, usePullToRefresh } from './queryParts';
import { type QueryState, useQueryView } from './queryState';

interface DetailProps<Data> {
  query: QueryState<Data>;
  /** What to say when the server no longer has the record for this resident. */
  gone?: string;
  children: (data: Data) => ReactNode;
}

/** The scaffold of a page that shows one query. Goes inside `<Screen scroll={false}>`. */
export function Detail<Data>({ query, gone, children }: DetailProps<Data>) {
  const { data } = useQueryView(query);
  const refreshControl = usePullToRefresh(query.refetch);
  useRefreshOnReturn(() => query.refetch({ cancelRefetch: false }));
  return (
    <>
      <SavedDataBanner query={query} />
      <Page refreshControl={refreshControl}>
        {data === undefined ? <QueryFallback query={query} gone={gone} /> : children(data)}
      </Page>
    </>
  );
}
