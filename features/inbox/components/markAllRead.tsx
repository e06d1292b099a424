import { refreshLists, useMarkAllAlertsRead, useUnread } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import type { AlertType } from '@concierge/rules';
import { toast } from '@concierge/ui';
import { strings } from '../strings';
import { CountAndAction } from './countAndAction';

/** `upTo` is the newest alert on screen: one that arrives as the finger comes down stays unread. */
export function MarkAllRead({ upTo, type }: { upTo: string; type?: AlertType }) {
  const t = useStrings(strings);
  const online = useOnline();
  const { here } = useUnread();
  const count = type ? here?.countByType[type] : here?.count;
  const markAll = useMarkAllAlertsRead({
    mutation: { onSuccess: () => refreshLists('/alerts'), onError: toast.failed },
  });
  if (!count) return null;
  return (
    <CountAndAction
      count={count}
      action={t('markAll')}
      disabled={!online || markAll.isPending}
      onPress={() => markAll.mutate({ data: { up_to: upTo, type } })}
    />
  );
}
