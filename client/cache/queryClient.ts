import { dayMs } from '@concierge/rules';
import { onlineManager, type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../http/apiError';
import { isWorthRetrying, retryDelayMs } from './retries';

export const accountPath = '/me';

const failuresInARow = new WeakMap<object, number>();

/** Holds the account, and the chosen resident's data and no one else's. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      failuresInARow.set(query, (failuresInARow.get(query) ?? 0) + 1);
      // What the server no longer shows this resident must leave the screen and the saved copy too.
      if (error instanceof ApiError && error.status === 404) query.setState({ data: undefined });
    },
    onSuccess: (_data, query) => failuresInARow.delete(query),
  }),
  // Offline, a request fails at once: nothing spins for ever, and no save is sent later behind the resident's back.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      gcTime: 7 * dayMs,
      // A failure shows at once, and is tried again for as long as a screen wants the data.
      retry: false,
      refetchInterval(query) {
        const { error } = query.state;
        // Offline, the next try is made when the connection returns.
        if (!onlineManager.isOnline()) return false;
        return isWorthRetrying(error) && retryDelayMs(failuresInARow.get(query) ?? 1, error);
      },
    },
    mutations: { networkMode: 'always' },
  },
});

// Generated keys are `[path, params]`, led by this word for a paged list.
const paged = 'infinite';
const paging: object = { getNextPageParam: (page: { next_cursor: string | null }) => page.next_cursor };
queryClient.setQueryDefaults([paged], paging);

export const isPaged = ({ queryKey }: Pick<Query, 'queryKey'>) => queryKey[0] === paged;
export const pathOf = (query: Pick<Query, 'queryKey'>) => String(query.queryKey[isPaged(query) ? 1 : 0]);

/**
 * Fetches again whatever lies at or under these paths, or everything when none is given:
 * `refreshLists('/visitors')` covers each filter of the list and each visitor.
 */
export async function refreshLists(...paths: string[]): Promise<void> {
  const predicate = (query: Query) =>
    !query.isStatic() &&
    (paths.length === 0 || paths.some((path) => `${pathOf(query)}/`.startsWith(`${path}/`)));
  // Invalidating alone would wait on a first load that is under way, whose answer may predate the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}
