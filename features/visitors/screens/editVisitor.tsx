import { updateVisitor, useVisitor } from '@concierge/client';
import { links, validityOfDays } from '@concierge/rules';
import { QueryFallback, Screen } from '@concierge/ui';
import { useLocalSearchParams } from 'expo-router';
import { detailsOf, VisitorForm } from '../components/visitorForm';
import { refreshVisitors } from '../refreshVisitors';
import { useVisitorWords } from '../useVisitorWords';

export function EditVisitorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, daysOf } = useVisitorWords();
  const query = useVisitor(id);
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
      link={links.editVisitor(id)}
      save={(values, { changes, request }) => {
        // A day that was left alone keeps the hour that the concierge may have set.
        const picked = validityOfDays(values.valid_from, values.valid_until);
        const validity = {
          valid_from: changes.valid_from && picked.valid_from,
          valid_until: changes.valid_until && picked.valid_until,
        };
        return updateVisitor(id, { ...changes, ...validity }, request).finally(refreshVisitors);
      }}
      done={t('saved')}
    />
  );
}
