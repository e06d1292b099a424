import { useListAlertsInfinite } from '@concierge/client';

/**
 * Draws nothing. Keeps the unfiltered inbox loaded, and so saved, for a resident who first opens it offline. The shell
 * mounts it once, beside the tabs.
 */
export function SavedInbox() {
  useListAlertsInfinite({}, { query: { notifyOnChangeProps: [] } });
  return null;
}
