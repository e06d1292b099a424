import { cancelVisitor, type Visitor } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { ConfirmButton } from '@concierge/ui';
import { refreshVisitors } from '../refreshVisitors';
import { strings } from '../strings';

export function CancelVisitor({ visitor: { id, name } }: { visitor: Visitor }) {
  const t = useStrings(strings);
  return (
    <ConfirmButton
      label={t('cancel.action')}
      question={{
        title: t('cancel.title', { name }),
        body: t('cancel.body'),
        action: t('cancel.action'),
        dismiss: t('cancel.keep'),
      }}
      onConfirm={() => cancelVisitor(id).finally(refreshVisitors)}
      done={t('cancel.done')}
    />
  );
}
