import { createVisitor, type CreateVisitorBody, useVisitor } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links, validityOfDays } from '@concierge/rules';
import { QueryFallback, Screen, useDates } from '@concierge/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { detailsOf, VisitorForm } from '../components/visitorForm';
import { refreshVisitors } from '../refreshVisitors';
import { strings } from '../strings';

const withInstants = (values: CreateVisitorBody) => ({
  ...values,
  ...validityOfDays(values.valid_from, values.valid_until),
});

/** With `again`, the form starts with the details of that past visitor, and today's date. */
export function NewVisitorScreen() {
  const { again = '' } = useLocalSearchParams<{ again?: string }>();
  const past = useVisitor(again, again !== '');
  const t = useStrings(strings);
  const { today } = useDates();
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
      link={again ? links.inviteAgain(again) : links.newVisitor}
      save={(values, { request }) => createVisitor(withInstants(values), request).finally(refreshVisitors)}
      done={t('added')}
      leave={({ id }) => router.replace(links.visitor(id))}
      createdLink={links.visitor}
    />
  );
}
