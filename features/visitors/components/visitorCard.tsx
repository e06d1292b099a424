import type { Visitor } from '@concierge/client';
import { links } from '@concierge/rules';
import { AgendaCard } from '@concierge/ui';
import { router } from 'expo-router';
import { usePassStatus } from '../useExpiry';
import { useVisitorWords } from '../useVisitorWords';

export function VisitorCard({ visitor }: { visitor: Visitor }) {
  const { t, periodOf } = useVisitorWords();
  const status = usePassStatus(visitor);
  return (
    <AgendaCard
      title={visitor.name}
      detail={visitor.recurring ? `${periodOf(visitor)} · ${t('recurring')}` : periodOf(visitor)}
      status={status}
      onPress={() => router.navigate(links.visitor(visitor.id))}
    />
  );
}
