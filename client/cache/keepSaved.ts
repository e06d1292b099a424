import { cacheStore } from '@concierge/device';
import { dayMs } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, type QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { contractVersion } from '../generated/contractVersion';
import { resumeReads, showUnsentReads } from '../push/readAlert';
import { accountPath, pathOf, queryClient } from './queryClient';
import { writeSavedCopy } from './savedCopy';

const isAccount = (query: Query) => pathOf(query) === accountPath;
const isWorthSaving = ({ state: { data }, meta }: Query) =>
  data !== undefined && !(data instanceof Blob) && meta?.saved !== false;
const isResidents = (query: Query) => !isAccount(query);

const changesData = (event: QueryCacheNotifyEvent) =>
  event.type === 'removed' ||
  (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));

/** Long enough for new data to be drawn before it is written, and for answers that come together to be written once. */
const saveDelayMs = 400;

/** Restores the queries saved under a key, and saves them as they change. */
function persistQueries(key: string, belongs: (query: Query) => boolean, client = queryClient) {
  const { token } = useSession.getState();
  let stopped = false;
  const options = {
    queryClient: client,
    maxAge: 30 * dayMs,
    buster: contractVersion,
    dehydrateOptions: {
      shouldDehydrateQuery: (query: Query) => belongs(query) && isWorthSaving(query),
    },
    persister: createAsyncStoragePersister({
      key,
      throttleTime: 0,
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
  };

  let isRestored = false;
  const restored = persistQueryClientRestore(options)
    .catch(() => undefined)
    .then(() => void (isRestored = true));

  let due: ReturnType<typeof setTimeout> | undefined;
  const save = async () => {
    clearTimeout(due);
    due = undefined;
    // Saving starts only after the restore, or it would overwrite the copy that is still being read.
    if (isRestored) await persistQueryClientSave(options);
    else if (!stopped) due = setTimeout(save, saveDelayMs);
  };
  const unsubscribe = client.getQueryCache().subscribe((event) => {
    if (changesData(event) && belongs(event.query)) due ??= setTimeout(save, saveDelayMs);
  });

  return {
    restored,
    async stop() {
      stopped = true;
      unsubscribe();
      if (due) await save();
    },
  };
}

const persistLists = (residentId: string, client?: QueryClient) =>
  persistQueries(`lists.${residentId}`, isResidents, client);

/** Restores a resident's saved lists, then adds the reads not yet sent. */
function keepLists(residentId: string) {
  const { restored, stop } = persistLists(residentId);
  return { residentId, stop, restored: restored.then(() => showUnsentReads()) };
}

/** The lists that are in memory. */
let lists: ReturnType<typeof keepLists> | undefined;

/** Works on a resident's cache. When the app is closed or in another unit, their saved copy is opened for it. */
export async function withCacheOf(residentId: string, work: (client: QueryClient) => Promise<unknown>) {
  if (lists?.residentId === residentId) return void (await work(queryClient));
  const client = new QueryClient({ defaultOptions: queryClient.getDefaultOptions() });
  const saved = persistLists(residentId, client);
  try {
    await saved.restored;
    await work(client);
  } finally {
    await saved.stop();
    client.clear();
  }
}

/**
 * Keeps the account and the chosen resident's lists on the device, and swaps the lists when the unit changes, until
 * stopped. A query stays out of it with `meta: { saved: false }`.
 */
export function keepSaved() {
  const listsOf = (id: string | null) => (id ? keepLists(id) : undefined);
  const account = persistQueries('account', isAccount);
  lists = listsOf(useSession.getState().residentId);

  const unsubscribe = useSession.subscribe(({ token, residentId }, before) => {
    if (token !== before.token || residentId === before.residentId) return;
    void lists?.stop();
    queryClient.removeQueries({ predicate: (query) => isResidents(query) && !query.getObserversCount() });
    if (residentId) void queryClient.resetQueries({ predicate: isResidents });
    lists = listsOf(residentId);
  });

  const stopFollowingInbox = queryClient.getQueryCache().subscribe((event) => {
    const isFetched = event.type === 'updated' && event.action.type === 'success';
    if (isFetched && pathOf(event.query) === '/alerts') showUnsentReads([event.query]);
  });

  return {
    restored: Promise.allSettled([account.restored, lists?.restored, resumeReads()]),
    stop() {
      unsubscribe();
      stopFollowingInbox();
      void account.stop();
      void lists?.stop();
      lists = undefined;
    },
  };
}
