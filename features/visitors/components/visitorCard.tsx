import type { Visitor } from '@concierge/client';
import { links } from '@concierge/rules';
import { AgendaCard } from '@concierge/ui';
import { router } from 'expo-router';
import { useVisitorWords } from '../useVisitorWords';

export function VisitorCard({ visitor }: { visitor: Visitor }) {
  const { t, periodOf, statusOf } = useVisitorWords();
  return (
    <AgendaCard
      title={visitor.name}
      detail={visitor.recurring ? `${periodOf(visitor)} · ${t('recurring')}` : periodOf(visitor)}
      status={statusOf(visitor)}
      onPress={() => router.navigate(links.visitor(visitor.id))}
    />
  );
}
