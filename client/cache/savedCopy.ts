import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { isPaged } from './queryClient';

/** Android cannot read back a stored value over 2 MB, and a browser allows about 5 MB in all. */
export const savedCopyChars = 600_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function firstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** A query whose last refresh failed still has rows worth keeping; its failure is not kept. */
function settled(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(query) ? firstPage(data as InfiniteData<unknown>) : data,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      // However recent, a saved copy hears of no change while the app is closed or in another unit.
      isInvalidated: true,
    },
  };
}

/** Writes out the first page of each list, most recently fetched first, for as long as they fit. */
export function writeSavedCopy(client: PersistedClient): string {
  let charsLeft = savedCopyChars;
  const queries = client.clientState.queries
    .map(settled)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > charsLeft) return false;
      charsLeft -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
