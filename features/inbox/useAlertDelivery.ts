import { devicePushChannel, usePush } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { toast } from '@concierge/ui';
import { useState } from 'react';
import { strings } from './strings';
import { useOpenAlert } from './useOpenAlert';

/** Tells the resident of new alerts and opens the ones they tap. The shell calls it once, around the tabs. */
export function useAlertDelivery(): void {
  const channelName = useStrings(strings)('channel');
  const [channel] = useState(() => devicePushChannel(channelName));
  usePush(channel, { onOpen: useOpenAlert(), onUnannounced: ({ title }) => toast.notice(title) });
}
