import type { Visitor } from '@concierge/client';
import { formatDocument, formatPhone } from '@concierge/rules';
import { Banner, Group, StatusWord, ValueRow } from '@concierge/ui';
import { usePassStatus } from '../useExpiry';
import { useVisitorWords } from '../useVisitorWords';

export function VisitorFacts({ visitor }: { visitor: Visitor }) {
  const { t, startOf, endOf } = useVisitorWords();
  const status = usePassStatus(visitor);
  return (
    <>
      {visitor.cancel_reason && <Banner tone="muted" message={t(`cancelledBy.${visitor.cancel_reason}`)} />}
      <Group title={t('access')} note={visitor.created_by ? undefined : t('byConcierge')}>
        <ValueRow label={t('status')} value={<StatusWord {...status} />} />
        <ValueRow label={t('validFrom')} value={startOf(visitor)} />
        <ValueRow label={t('validUntil')} value={endOf(visitor)} />
        <ValueRow label={t('recurring')} value={t(visitor.recurring ? 'yes' : 'no')} />
      </Group>
      <Group title={t('one')}>
        <ValueRow label={t('name')} value={visitor.name} />
        <ValueRow label={t('document')} value={formatDocument(visitor.document)} />
        {visitor.phone && <ValueRow label={t('phone')} value={formatPhone(visitor.phone)} />}
      </Group>
    </>
  );
}
