import { cacheStore } from '@concierge/device';
import type { AlertType } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { queryClient } from '../cache/queryClient';
import { type FetchedRecord, putRecord } from '../cache/shareRecords';
import { request } from '../http/request';
import type { PushedAlert } from './pushChannel';

/** Where the API keeps what each type of alert is about. */
const listPaths: Record<AlertType, string> = {
  visitor_registered: '/visitors',
  remote_battery_low: '/remotes',
  package_arrived: '/packages',
  plate_rotation: '/vehicles',
  message: '/messages',
};

/** For each resident. */
const mostRecords = 10;

const storageKey = (residentId: string) => `alert-records.${residentId}`;
const stored = async (residentId: string): Promise<FetchedRecord[]> =>
  JSON.parse((await cacheStore.getItem(storageKey(residentId))) ?? '[]');

/**
 * Fetches what a resident's new alerts are about, so that one tapped offline opens on the record as it is now, and not
 * on an older copy. They are stored apart from the saved lists, since the app may be closed or in another unit.
 */
export async function saveAlertRecords(residentId: string, newestFirst: PushedAlert[]): Promise<void> {
  const { token } = useSession.getState();
  const isChosen = () => useSession.getState().residentId === residentId;
  // A record that is on screen follows the server by itself.
  const isShown = (path: string) =>
    isChosen() && queryClient.getQueryCache().find({ queryKey: [path], type: 'active' });
  const paths = newestFirst
    .flatMap(({ type, ref_id }) => (ref_id ? `${listPaths[type]}/${ref_id}` : []))
    .filter((path) => !isShown(path))
    .slice(0, mostRecords);
  if (paths.length === 0) return;

  const fetchedAt = Date.now();
  const replies = await Promise.allSettled(
    paths.map(async (path) => ({ path, fetchedAt, data: await request({ url: path }, { residentId }) })),
  );
  const records = replies.flatMap((reply) => (reply.status === 'fulfilled' ? [reply.value] : []));
  const kept = [...records, ...(await stored(residentId))].slice(0, mostRecords);
  if (useSession.getState().token !== token) return;
  if (isChosen()) records.forEach(putRecord);
  await cacheStore.setItem(storageKey(residentId), JSON.stringify(kept));
}

/** Moves a resident's stored records into the cache, once their saved lists are in it. */
export async function restoreAlertRecords(residentId: string): Promise<void> {
  const records = await stored(residentId);
  if (records.length === 0 || useSession.getState().residentId !== residentId) return;
  records.forEach(putRecord);
  await cacheStore.removeItem(storageKey(residentId));
}
