import { useListAlertsInfinite } from '@concierge/client';
import { afterPaint } from '@concierge/ui';
import { useEffect, useState } from 'react';

/**
 * Draws nothing. Keeps the unfiltered inbox loaded, and so saved, for a resident who first opens it offline. The shell
 * mounts it once, beside the tabs, and it waits for the first screen.
 */
export function SavedInbox() {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => afterPaint(() => setEnabled(true)), []);
  useListAlertsInfinite({}, { query: { enabled, notifyOnChangeProps: [] } });
  return null;
}
