import { useEffect, useState } from 'react';
import { onForeground } from './foreground';
import { notifications } from './notifications';
import type { NotificationPermission } from './types';

/** Undefined until known. The system's question and its settings both end with the app coming back to the screen. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const read = () => void notifications.permission().then(setPermission);
    read();
    return onForeground(read);
  }, []);
  return permission;
}
