import { getGetVisitorQueryKey, type Visitor } from '@concierge/client';
import { links } from '@concierge/rules';
import { AgendaCard } from '@concierge/ui';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useVisitorWords } from '../useVisitorWords';

export function VisitorCard({ visitor }: { visitor: Visitor }) {
  const { t, periodOf, statusOf } = useVisitorWords();
  const queryClient = useQueryClient();
  const open = () => {
    // The row holds all that the visitor's screen shows, so that opens at once, also offline.
    queryClient.setQueryData(getGetVisitorQueryKey(visitor.id), visitor);
    router.push(links.visitor(visitor.id));
  };
  return (
    <AgendaCard
      title={visitor.name}
      detail={visitor.recurring ? `${periodOf(visitor)} · ${t('recurring')}` : periodOf(visitor)}
      status={statusOf(visitor)}
      onPress={open}
    />
  );
}
