import { useCancelVisitor, type Visitor } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { Button, confirm, toast } from '@concierge/ui';
import { refreshVisitors } from '../refreshVisitors';
import { strings } from '../strings';

export function CancelVisitor({ visitor: { id, name } }: { visitor: Visitor }) {
  const t = useStrings(strings);
  const online = useOnline();
  const cancel = useCancelVisitor({
    mutation: {
      onSuccess: () => toast.done(t('cancel.done')),
      onError: toast.failed,
      onSettled: refreshVisitors,
    },
  });
  const ask = async () => {
    const agreed = await confirm({
      title: t('cancel.title', { name }),
      body: t('cancel.body'),
      action: t('cancel.action'),
      dismiss: t('cancel.keep'),
      destructive: true,
    });
    if (agreed) cancel.mutate({ id });
  };
  return (
    <Button
      variant="destructive"
      label={t('cancel.action')}
      busy={cancel.isPending}
      disabled={!online}
      onPress={ask}
    />
  );
}
