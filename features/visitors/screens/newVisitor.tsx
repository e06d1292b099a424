import { useCreateVisitor, useIdempotencyKey } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links, validityOfDays } from '@concierge/rules';
import { toast, useDates } from '@concierge/ui';
import { router } from 'expo-router';
import { VisitorForm } from '../components/visitorForm';
import { refreshVisitors } from '../refreshVisitors';
import { strings } from '../strings';

export function NewVisitorScreen() {
  const t = useStrings(strings);
  const { today } = useDates();
  const { idempotencyKey } = useIdempotencyKey();
  const create = useCreateVisitor({ request: { idempotencyKey } });
  return (
    <VisitorForm
      title={t('add')}
      defaultValues={{
        name: '',
        document: '',
        phone: '',
        valid_from: today,
        valid_until: today,
        recurring: false,
      }}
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
