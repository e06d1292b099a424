import { cacheStore, notifications } from '@concierge/device';
import { useSession } from '@concierge/state';
import pLimit from 'p-limit';
import { isEnabled, ownRecords, type ResidentRecord } from '../account/residentRecords';
import { getMe, listAlerts } from '../generated';
import { prefetchRecords } from './prefetchRecords';
import type { PushedAlert } from './pushChannel';

type Offer = (alert: PushedAlert, residents: ResidentRecord[]) => unknown;

const pageSize = 50;

const storageKey = (residentId: string) => `announced.${residentId}`;

/** A settled alert that stands again is news again. */
const newsKey = ({ id, stood_again_at }: PushedAlert) => (stood_again_at ? `${id} ${stood_again_at}` : id);
const idIn = (key: string) => key.replace(/ .*/, '');

/**
 * The device remembers the ids on the newest page of each inbox, so an id that is not remembered is new, whatever any
 * clock says. It remembers a page more, since a withdrawn alert brings an older one back onto the first.
 */
async function checkInbox(residentId: string, offer: (alert: PushedAlert) => unknown, heardId?: string) {
  const { token } = useSession.getState();
  const key = storageKey(residentId);
  const { items } = await listAlerts({ limit: pageSize }, { residentId });
  const saved = await cacheStore.getItem(key);
  // Alerts from before this device's first check show in the inbox, and get no notification.
  const known = new Set<string>(
    saved ? JSON.parse(saved) : items.filter(({ id }) => id !== heardId).map(newsKey),
  );
  const isNew = (alert: PushedAlert) => !alert.read_at && !known.has(newsKey(alert));

  const signedIn = () => useSession.getState().token === token;
  await prefetchRecords(residentId, items.filter(isNew));
  try {
    for (const alert of [...items].reverse()) {
      if (isNew(alert) && signedIn()) await offer(alert);
      known.add(newsKey(alert));
    }
  } finally {
    const listed = items.map(newsKey).filter((news) => known.has(news));
    const ids = [...new Set([...listed, ...known])].slice(0, 2 * pageSize);
    if (signedIn()) await cacheStore.setItem(key, JSON.stringify(ids));
  }
  const isUnread = (id: string) => items.some((alert) => alert.id === id && !alert.read_at);
  await notifications.dismiss([...known].map(idIn).filter((id) => !isUnread(id)));
}

const oneAtATime = pLimit(1);

export interface CheckOptions {
  /** An alert known to have arrived just now. Only its inbox is checked. */
  heard?: { id: string; resident_id: string };
  /** The account's records, where the caller has them. Otherwise the server is asked. */
  residents?: ResidentRecord[];
}

/**
 * Offers each unread alert that this device has not yet been told of, in all of the person's units, oldest first.
 * Checks take turns, so the socket and the background check never offer the same one.
 */
export function checkForAlerts(offer: Offer, options: CheckOptions = {}): Promise<void> {
  return oneAtATime(async () => {
    if (!useSession.getState().token) return;
    const { heard, residents = (await getMe()).residents } = options;
    const own = ownRecords(residents, useSession.getState().residentId);
    // Should the device change person, it starts afresh, and does not notify all that the other has left unread.
    for (const { id } of residents.filter((record) => isEnabled(record) && !own.includes(record)))
      await cacheStore.removeItem(storageKey(id));
    const inboxes = own
      .filter(({ id }) => !heard || id === heard.resident_id)
      .map(({ id }) => checkInbox(id, (alert) => offer(alert, residents), heard?.id));
    // Waits for every inbox, even when one fails, so that the next check does not overlap this one.
    await Promise.allSettled(inboxes);
    await Promise.all(inboxes);
  });
}
