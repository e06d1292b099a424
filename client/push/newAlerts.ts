import { cacheStore, notifications } from '@concierge/device';
import { useSession } from '@concierge/state';
import { isEnabled, type ResidentRecord } from '../account/standing';
import { getMe, listAlerts } from '../generated';
import type { PushedAlert } from './pushChannel';

type Offer = (alert: PushedAlert, residents: ResidentRecord[]) => unknown;

/**
 * The device remembers the ids on the newest page of each inbox. That page only ever moves forward, so an id that is
 * not remembered is new, whatever any clock says.
 */
async function checkInbox(residentId: string, offer: (alert: PushedAlert) => unknown, heardId?: string) {
  const { token } = useSession.getState();
  const key = `announced.${residentId}`;
  const { items } = await listAlerts({ limit: 50 }, { residentId });
  const saved = await cacheStore.getItem(key);
  // What was there before this device first looked is for the inbox alone.
  const known = new Set<string>(saved ? JSON.parse(saved) : items.map(({ id }) => id));
  if (!saved && heardId) known.delete(heardId);

  const signedIn = () => useSession.getState().token === token;
  try {
    for (const alert of [...items].reverse()) {
      if (!alert.read_at && !known.has(alert.id) && signedIn()) await offer(alert);
      known.add(alert.id);
    }
  } finally {
    const ids = items.map(({ id }) => id).filter((id) => known.has(id));
    if (signedIn()) await cacheStore.setItem(key, JSON.stringify(ids));
  }
  await notifications.dismiss(items.filter((alert) => alert.read_at).map(({ id }) => id));
}

let lastCheck: Promise<unknown> = Promise.resolve();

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
  const check = lastCheck.then(async () => {
    if (!useSession.getState().token) return;
    const { heardId, residents = (await getMe()).residents } = options;
    const inboxes = residents
      .filter(isEnabled)
      .map(({ id }) => checkInbox(id, (alert) => offer(alert, residents), heardId));
    // The turn lasts until every inbox is done, even when one fails early.
    await Promise.allSettled(inboxes);
    await Promise.all(inboxes);
  });
  lastCheck = check.catch(() => undefined);
  return check;
}
