import { cacheStore } from '@concierge/device';
import { dayMs } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { contractVersion } from '../generated/contractVersion';
import { accountPath, pathOf, queryClient } from './queryClient';
import { writeSavedCopy } from './savedCopy';

const isAccount = (query: Query) => pathOf(query) === accountPath;
const isWorthSaving = ({ state: { data }, meta }: Query) =>
  data !== undefined && !(data instanceof Blob) && meta?.saved !== false;
const isResidents = (query: Query) => !isAccount(query);

/** Restores the queries saved under a key, and saves them as they change. */
function keep(key: string, belongs: (query: Query) => boolean) {
  const { token } = useSession.getState();
  let stopped = false;
  const [unsubscribe, restoring] = persistQueryClient({
    queryClient,
    maxAge: 30 * dayMs,
    buster: contractVersion,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => belongs(query) && isWorthSaving(query),
    },
    persister: createAsyncStoragePersister({
      key,
      serialize: writeSavedCopy,
      storage: {
        // A read may end after the unit changed, and a delayed write may come due after sign-out.
        getItem: (name) => cacheStore.getItem(name).then((text) => (stopped ? null : text)),
        setItem: async (name, text) => {
          if (useSession.getState().token === token) await cacheStore.setItem(name, text);
        },
        removeItem: cacheStore.removeItem,
      },
    }),
  });
  return {
    restored: restoring.catch(() => undefined),
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}

/**
 * Keeps the account and the chosen resident's lists on the device, and swaps the lists when the unit changes, until
 * stopped. A query stays out of it with `meta: { saved: false }`.
 */
export function keepSaved() {
  const listsOf = (id: string | null) => (id ? keep(`lists.${id}`, isResidents) : undefined);
  const account = keep('account', isAccount);
  let lists = listsOf(useSession.getState().residentId);

  const unsubscribe = useSession.subscribe(({ token, residentId }, before) => {
    if (token !== before.token || residentId === before.residentId) return;
    lists?.stop();
    queryClient.removeQueries({ predicate: (query) => isResidents(query) && !query.getObserversCount() });
    if (residentId) void queryClient.resetQueries({ predicate: isResidents });
    lists = listsOf(residentId);
  });

  return {
    restored: Promise.all([account.restored, lists?.restored]),
    stop() {
      unsubscribe();
      account.stop();
      lists?.stop();
    },
  };
}
