import type { Visitor } from '@concierge/client';
import { formatDocument, formatPhone } from '@concierge/rules';
import { Group, StatusWord, ValueRow } from '@concierge/ui';
import { useVisitorWords } from '../useVisitorWords';

export function VisitorFacts({ visitor }: { visitor: Visitor }) {
  const { t, statusOf, startOf, endOf } = useVisitorWords();
  return (
    <>
      <Group title={t('access')} note={visitor.created_by ? undefined : t('byConcierge')}>
        <ValueRow label={t('status')} value={<StatusWord {...statusOf(visitor)} />} />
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
