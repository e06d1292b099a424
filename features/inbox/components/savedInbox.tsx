import { useListAlertsInfinite } from '@concierge/client';

/**
 * Draws nothing. Loads the unfiltered inbox, so that it has a saved copy even if first opened offline. The shell
 * mounts it once, beside the tabs.
 */
export function SavedInbox() {
  useListAlertsInfinite({}, { query: { notifyOnChangeProps: [] } });
  return null;
}
