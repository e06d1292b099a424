import { devicePushChannel, usePush } from '@concierge/client';
import type { Notice } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { toast, useFeatureAlerts } from '@concierge/ui';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { strings } from './strings';
import { useOpenAlert } from './useOpenAlert';

function useAlertToast() {
  const featureAlerts = useFeatureAlerts();
  const pathname = usePathname();
  return ({ title, data }: Notice) => {
    const screens = featureAlerts.find(({ type }) => type === data.type)?.shownAt?.(String(data.ref_id));
    if (!screens?.includes(pathname)) toast.notice(title);
  };
}

/** Tells the resident of new alerts and opens the ones they tap. The shell calls it once, around the tabs. */
export function useAlertDelivery(): void {
  const channelName = useStrings(strings)('channel');
  const [channel] = useState(() => devicePushChannel(channelName));
  usePush(channel, { onOpen: useOpenAlert(), onUnannounced: useAlertToast() });
}
