import { cacheStore } from '@concierge/device';
import { dayMs } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { contractVersion } from '../generated/contractVersion';
import { restoreAlertRecords } from '../push/alertRecords';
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
function persistQueries(key: string, belongs: (query: Query) => boolean) {
  const { token } = useSession.getState();
  let stopped = false;
  const options = {
    queryClient,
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
  const save = () => {
    clearTimeout(due);
    due = undefined;
    // Saving starts only after the restore, or it would overwrite the copy that is still being read.
    if (isRestored) void persistQueryClientSave(options);
    else if (!stopped) due = setTimeout(save, saveDelayMs);
  };
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (changesData(event) && belongs(event.query)) due ??= setTimeout(save, saveDelayMs);
  });

  return {
    restored,
    stop() {
      stopped = true;
      unsubscribe();
      if (due) save();
    },
  };
}

/** Restores a resident's saved lists, then adds the records that alerts fetched and the reads not yet sent. */
function keepLists(residentId: string) {
  const lists = persistQueries(`lists.${residentId}`, isResidents);
  const restored = lists.restored
    .then(() => restoreAlertRecords(residentId))
    .catch(() => undefined)
    .then(() => showUnsentReads());
  return { ...lists, restored };
}

/**
 * Keeps the account and the chosen resident's lists on the device, and swaps the lists when the unit changes, until
 * stopped. A query stays out of it with `meta: { saved: false }`.
 */
export function keepSaved() {
  const listsOf = (id: string | null) => (id ? keepLists(id) : undefined);
  const account = persistQueries('account', isAccount);
  let lists = listsOf(useSession.getState().residentId);

  const unsubscribe = useSession.subscribe(({ token, residentId }, before) => {
    if (token !== before.token || residentId === before.residentId) return;
    lists?.stop();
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
      account.stop();
      lists?.stop();
    },
  };
}
