import { useGetVisitor, useUpdateVisitor } from '@concierge/client';
import { validityOfDays } from '@concierge/rules';
import { goBack, QueryFallback, Screen, toast } from '@concierge/ui';
import { useLocalSearchParams } from 'expo-router';
import { detailsOf, VisitorForm } from '../components/visitorForm';
import { refreshVisitors } from '../refreshVisitors';
import { useVisitorWords } from '../useVisitorWords';

export function EditVisitorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, daysOf } = useVisitorWords();
  const query = useGetVisitor(id);
  const update = useUpdateVisitor();
  if (!query.data)
    return (
      <Screen title={t('edit')}>
        <QueryFallback query={query} />
      </Screen>
    );

  const { first, last } = daysOf(query.data);
  return (
    <VisitorForm
      title={t('edit')}
      edited={query.data}
      defaultValues={{
        ...detailsOf(query.data),
        valid_from: first,
        valid_until: last,
      }}
      onSubmit={async ({ valid_from, valid_until, ...details }) => {
        // A day that was left alone keeps the hour that the concierge may have set.
        const picked = validityOfDays(valid_from, valid_until);
        const validity = {
          valid_from: valid_from === first ? undefined : picked.valid_from,
          valid_until: valid_until === last ? undefined : picked.valid_until,
        };
        await update.mutateAsync({ id, data: { ...details, ...validity } });
        await refreshVisitors();
        toast.done(t('saved'));
        goBack();
      }}
    />
  );
}
