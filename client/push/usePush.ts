import { type Notice, notifications, useNotificationPermission } from '@concierge/device';
import { useEffect, useEffectEvent } from 'react';
import { isEnabled } from '../account/residentRecords';
import { useAccount, useOwnRecords } from '../account/useAccount';
import { getMe, setPushToken } from '../generated';
import { type AlertPointer, announce, isAlertPointer } from './announce';
import type { PushChannel, PushedAlert } from './pushChannel';

interface PushHandlers {
  /** A notification was tapped. */
  onOpen(alert: AlertPointer): void;
  /** An alert that the resident wants to hear of arrived, and the system would not show it. */
  onUnannounced(notice: Notice): void;
}

/** Registers a channel for each of the person's units, and turns its alerts into notifications. */
export function usePush(channel: PushChannel, { onOpen, onUnannounced }: PushHandlers): void {
  const residents = useAccount().residents.filter(isEnabled);
  const permission = useNotificationPermission();
  const residentIds = useOwnRecords()
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!permission) return;
    const register = async () => {
      const push_token = await channel.register();
      for (const residentId of residentIds.split(',')) await setPushToken({ push_token }, { residentId });
    };
    // Delivery does not wait on the token, and the next start sends it again.
    register().catch(() => undefined);
  }, [channel, residentIds, permission]);

  // The toggles are read anew, since another device may have changed them a moment ago.
  const hear = useEffectEvent(async (alert: PushedAlert) =>
    announce(alert, (await getMe()).residents, onUnannounced),
  );
  // Listening anew takes a first look at the inboxes, which change with the person.
  useEffect(() => channel.onMessage((alert) => hear(alert)), [channel, residentIds]);

  const tapped = useEffectEvent((data: Record<string, unknown>) => {
    if (isAlertPointer(data) && residents.some(({ id }) => id === data.resident_id)) onOpen(data);
  });
  useEffect(() => notifications.onTap((data) => tapped(data)), []);
}
