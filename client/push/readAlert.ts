import { cacheStore, notifications } from '@concierge/device';
import { useSession } from '@concierge/state';
import { MutationObserver, type Query } from '@tanstack/react-query';
import { queryClient } from '../cache/queryClient';
import { isWorthRetrying, retryDelayMs } from '../cache/retries';
import { listsAt, rewritePages, rowsOf } from '../cache/listRows';
import { type Alert, type ListAlerts200, markAlertRead, markAllAlertsRead } from '../generated';
import type { AlertPointer } from './announce';

type Read = Pick<AlertPointer, 'id' | 'resident_id' | 'type'>;

const storageKey = 'unsent-reads';
const mutationKey = ['read alert'];

const unsentReads = () =>
  queryClient
    .getMutationCache()
    .findAll({ mutationKey, status: 'pending' })
    .map(({ state }) => state.variables as Read);

/** Where these lists have the alert unread, marks it and lowers the counts of its inbox. */
function showAsRead({ id, resident_id, type }: Read, lists: Query[]): void {
  const inbox = lists.filter((list) => rowsOf<Alert>(list)[0]?.resident_id === resident_id);
  const rowIn = (list: Query) => rowsOf<Alert>(list).find((alert) => alert.id === id);
  if (!inbox.some((list) => rowIn(list)?.read_at === null)) return;
  const read_at = new Date().toISOString();
  const oneLess = (count = 0) => Math.max(0, count - 1);
  for (const list of inbox.filter((other) => !rowIn(other)?.read_at))
    rewritePages<ListAlerts200>(list, (page) => ({
      ...page,
      items: page.items.map((alert) => (alert.id === id ? { ...alert, read_at } : alert)),
      unread_count: oneLess(page.unread_count),
      unread_by_type: { ...page.unread_by_type, [type]: oneLess(page.unread_by_type[type]) },
    }));
}

/** Shows alerts as read in newly loaded lists, while those reads have not reached the server. */
export function showUnsentReads(lists = listsAt('/alerts')): void {
  for (const read of unsentReads()) showAsRead(read, lists);
}

/** Marks an alert read here at once, and on the server as soon as it can be reached, also after a restart. */
export function readAlert({ id, resident_id, type }: Read): void {
  if (unsentReads().some((read) => read.id === id)) return;
  const { token } = useSession.getState();
  const isSignedIn = () => useSession.getState().token === token;
  const remember = async () => {
    if (isSignedIn())
      await cacheStore.setItem(storageKey, JSON.stringify(unsentReads())).catch(() => undefined);
  };

  void new MutationObserver<unknown, unknown, Read>(queryClient, {
    mutationKey,
    mutationFn: async () => isSignedIn() && markAlertRead(id, { read: true }, { residentId: resident_id }),
    // Marking twice does no harm, so this is the one write that waits for the connection.
    networkMode: 'online',
    retry: (_failures, error) => isWorthRetrying(error),
    retryDelay: (failures) => retryDelayMs(failures + 1),
  })
    .mutate({ id, resident_id, type })
    .then(remember, remember);
  void remember();
  showUnsentReads();
  notifications.dismiss([id]).catch(() => undefined);
}

/** Marks the chosen resident's alerts about one record read. Those that the device holds are marked offline too. */
export function readAlertsAbout(ref_id: string): void {
  const { residentId } = useSession.getState();
  for (const alert of listsAt('/alerts').flatMap(rowsOf<Alert>))
    if (alert.ref_id === ref_id && alert.resident_id === residentId && !alert.read_at) readAlert(alert);
  markAllAlertsRead({ ref_id }).catch(() => undefined);
}

/** Goes on with the reads that the last run of the app could not send. */
export async function resumeReads(): Promise<void> {
  const reads: Read[] = JSON.parse((await cacheStore.getItem(storageKey)) ?? '[]');
  reads.forEach(readAlert);
}
