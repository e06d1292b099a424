import { cacheStore, notifications } from '@concierge/device';
import { useSession } from '@concierge/state';
import pLimit from 'p-limit';
import { isEnabled, type ResidentRecord } from '../account/residentRecords';
import { getMe, listAlerts } from '../generated';
import { saveAlertRecords } from './alertRecords';
import type { PushedAlert } from './pushChannel';

type Offer = (alert: PushedAlert, residents: ResidentRecord[]) => unknown;

const pageSize = 50;

/**
 * The device remembers the ids on the newest page of each inbox, so an id that is not remembered is new, whatever any
 * clock says. It remembers a page more, since a withdrawn alert brings an older one back onto the first.
 */
async function checkInbox(residentId: string, offer: (alert: PushedAlert) => unknown, heardId?: string) {
  const { token } = useSession.getState();
  const key = `announced.${residentId}`;
  const { items } = await listAlerts({ limit: pageSize }, { residentId });
  const saved = await cacheStore.getItem(key);
  // Alerts from before this device's first check show in the inbox, and get no notification.
  const known = new Set<string>(saved ? JSON.parse(saved) : items.map(({ id }) => id));
  if (!saved && heardId) known.delete(heardId);

  const signedIn = () => useSession.getState().token === token;
  await saveAlertRecords(
    residentId,
    items.filter(({ id, read_at }) => !read_at && !known.has(id)),
  );
  try {
    for (const alert of [...items].reverse()) {
      if (!alert.read_at && !known.has(alert.id) && signedIn()) await offer(alert);
      known.add(alert.id);
    }
  } finally {
    const listed = items.map(({ id }) => id).filter((id) => known.has(id));
    const ids = [...new Set([...listed, ...known])].slice(0, 2 * pageSize);
    if (signedIn()) await cacheStore.setItem(key, JSON.stringify(ids));
  }
  const isUnread = (id: string) => items.some((alert) => alert.id === id && !alert.read_at);
  await notifications.dismiss([...known].filter((id) => !isUnread(id)));
}

const oneAtATime = pLimit(1);

export interface CheckOptions {
  /** An alert known to have arrived just now. */
  heardId?: string;
  /** The account's records, where the caller has them. Otherwise the server is asked. */
  residents?: ResidentRecord[];
}

/**
 * Offers each unread alert that this device has not yet been told of, in all of the account's units, oldest first.
 * Checks take turns, so the socket and the background check never offer the same one.
 */
export function checkForAlerts(offer: Offer, options: CheckOptions = {}): Promise<void> {
  return oneAtATime(async () => {
    if (!useSession.getState().token) return;
    const { heardId, residents = (await getMe()).residents } = options;
    const inboxes = residents
      .filter(isEnabled)
      .map(({ id }) => checkInbox(id, (alert) => offer(alert, residents), heardId));
    // Waits for every inbox, even when one fails, so that the next check does not overlap this one.
    await Promise.allSettled(inboxes);
    await Promise.all(inboxes);
  });
}
