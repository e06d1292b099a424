import { useCreateVisitor, useGetVisitor, useIdempotencyKey } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links, validityOfDays } from '@concierge/rules';
import { QueryFallback, Screen, toast, useDates } from '@concierge/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { detailsOf, VisitorForm } from '../components/visitorForm';
import { refreshVisitors } from '../refreshVisitors';
import { strings } from '../strings';

/** With `again`, the form starts with the details of that past visitor, and today's date. */
export function NewVisitorScreen() {
  const { again = '' } = useLocalSearchParams<{ again?: string }>();
  const past = useGetVisitor(again, { query: { enabled: again !== '' } });
  const t = useStrings(strings);
  const { today } = useDates();
  const { idempotencyKey } = useIdempotencyKey();
  const create = useCreateVisitor({ request: { idempotencyKey } });
  const title = t(again ? 'inviteAgain' : 'add');
  if (again && !past.data)
    return (
      <Screen title={title}>
        <QueryFallback query={past} />
      </Screen>
    );

  return (
    <VisitorForm
      title={title}
      defaultValues={{ ...detailsOf(past.data), valid_from: today, valid_until: today }}
      onSubmit={async (values) => {
        const { id } = await create.mutateAsync({
          data: { ...values, ...validityOfDays(values.valid_from, values.valid_until) },
        });
        void refreshVisitors();
        toast.done(t('added'));
        router.replace(links.visitor(id));
      }}
    />
  );
}
