import { readAlert, useListAlerts, useListAlertsInfinite } from '@concierge/client';
import { useIsOnScreen } from '@concierge/navigation';
import { useEffect } from 'react';

/** Marks a message's alert read once the message is in front of the resident, however they came to it. */
export function useMarkMessageRead(messageId: string): void {
  const onScreen = useIsOnScreen();
  // All cards of a thread share this query. Socket frames keep it fresh, so a new card need not fetch it.
  const { data } = useListAlerts(
    { type: 'message', unread: 'true', limit: 200 },
    { query: { staleTime: 60_000 } },
  );
  // Offline it may never have loaded, but the inbox is always saved.
  const inbox = useListAlertsInfinite({}, { query: { enabled: false } }).data?.pages ?? [];
  const alerts = [...(data?.items ?? []), ...inbox.flatMap(({ items }) => items)];
  const alert = alerts.find(({ ref_id, read_at }) => ref_id === messageId && !read_at);
  useEffect(() => {
    if (alert && onScreen) readAlert(alert);
  }, [alert, onScreen]);
}
