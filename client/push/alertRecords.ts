import { cacheStore } from '@concierge/device';
import type { AlertType } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { queryClient } from '../cache/queryClient';
import { isWorthRetrying } from '../cache/retries';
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

const pathOf = ({ type, ref_id }: PushedAlert) => `${listPaths[type]}/${ref_id}`;

/** If the record cannot be fetched, gives the fields that the alert itself carries, such as a battery's level. */
async function fetchRecord(alert: PushedAlert): Promise<FetchedRecord[]> {
  const [path, fetchedAt] = [pathOf(alert), Date.now()];
  try {
    return [{ path, fetchedAt, data: await request({ url: path }, { residentId: alert.resident_id }) }];
  } catch (error) {
    if (!alert.record || !isWorthRetrying(error)) return [];
    return [{ path, fetchedAt: Date.parse(alert.created_at), data: alert.record, isPartial: true }];
  }
}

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
  const alerts = newestFirst.filter((alert) => alert.ref_id && !isShown(pathOf(alert))).slice(0, mostRecords);
  if (alerts.length === 0) return;

  const records = (await Promise.all(alerts.map(fetchRecord))).flat();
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
