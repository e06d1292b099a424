import { cancelVisitor, refreshLists, type Visitor } from '@concierge/client';
import { ConfirmButton } from '@concierge/ui';
import { useVisitorWords } from '../useVisitorWords';

export function CancelVisitor({
  visitor: { id, name },
  otherPass,
}: {
  visitor: Visitor;
  otherPass?: Visitor;
}) {
  const { t, periodOf } = useVisitorWords();
  const caveat = otherPass ? `\n\n${t('otherPass.another', { name, period: periodOf(otherPass) })}` : '';
  return (
    <ConfirmButton
      label={t('cancel.action')}
      question={{
        title: t('cancel.title', { name }),
        body: t('cancel.body') + caveat,
        action: t('cancel.action'),
        dismiss: t('cancel.keep'),
      }}
      onConfirm={() => cancelVisitor(id).finally(() => refreshLists('/visitors', '/visit-records'))}
      done={t('cancel.done')}
    />
  );
}
